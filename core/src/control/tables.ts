/** The tables behind controls. Columns that hold JSON are read through their zod schemas. */
import type { Generated } from 'kysely';

export interface ControlTables {
  changes: { id: Generated<number>; minerId: string; at: number; summary: string; outcome: string };
  poolConfigs: {
    id: string;
    minerId: string;
    priority: number;
    url: string;
    worker: string;
    isActive: number;
  };
  presets: { id: string; name: string; model: string; tuning: string };
  trials: { minerId: string; document: string };
}
