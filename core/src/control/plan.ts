/** What each kind of change gives the write path: what to send, and how to tell that it held. */
import type {
  MinerControl,
  PoolSheet,
  Settings,
  SettingsSheet,
  WriteEffect,
} from '../firmware/control';
import type { MinerLink } from '../firmware/driver';
import type { Report } from '../firmware/report';
import type { Result } from '../result';
import type { Caution, Obstacle, PoolLine, Summary } from './model';

export type Topic = Summary['kind'];

/** One fresh look at a miner. Only the sheet of the topic at hand is read. */
export interface Sight {
  control: MinerControl;
  report: Report;
  settings: SettingsSheet;
  pools: PoolSheet | null;
}

/** What one read-back shows. `unreadable` means that the miner does not say. */
export type Finding = { is: 'matching' | 'unreadable' } | { is: 'different'; found?: Settings };

export interface Preview {
  summary: Summary;
  cautions: Caution[];
}

export interface Plan extends Preview {
  send(link: MinerLink): Promise<WriteEffect>;
  /** Absent where there is nothing to read back, so that the miner's reply has to be believed. */
  readBack?: {
    /** How long the miner may go on showing the old state. */
    patienceMs: number;
    /** How long it may be silent. */
    silenceMs: number;
    check(sight: Sight, since: { elapsedMs: number; wasSilent: boolean }): Finding;
  };
}

export type Planned = Result<Plan, Obstacle>;

export interface Job {
  topic: Topic;
  /** The list that a pool edit is meant to leave, which alone raises no alert. */
  pools?: PoolLine[];
  plan(sight: Sight): Planned | Promise<Planned>;
}
