/** What a part of the dev world is given, and what it may provide. */
import type { Clock } from '@pitlamp/core/ports/clock';
import type { Hono } from 'hono';
import type { z } from 'zod';

import type { Lan } from '../miners/lan';

export interface WorldContext {
  /** The front server, such as `http://127.0.0.1:8081`. It serves once every part has started. */
  origin: string;
  clock: Clock;
  lan: Lan;
  /** A folder for whatever the parts keep. */
  dataDir: string;
  /** True under `npm run dev`, whose data outlives the run. A test's world leaves nothing. */
  keepsData: boolean;
  /** The servers that this world runs. A test asks only for those that it needs. */
  runs: { backend: boolean; hub: boolean };
  /** Tells every open app, which listens with `onWorldEvent`. */
  emit(event: string, payload?: unknown): void;
  /** A line for the terminal. */
  log(line: string): void;
}

export interface Action {
  label: string;
  /** Present on a switch, and true while it is on. */
  pressed?: boolean;
  run(): unknown;
}

export interface Row {
  /** Unique in its panel if the row has actions. */
  title: string;
  detail?: string;
  tone?: 'good' | 'caution' | 'danger' | 'muted';
  /** A block of text, such as a mail or a code. */
  text?: string;
  /** The `data:` URL of a picture. */
  image?: string;
  actions?: Action[];
}

export interface Panel {
  title: string;
  note?: string;
  actions?: Action[];
  rows?: Row[];
}

export type Call = (input: unknown, signal: AbortSignal) => unknown;

export interface Part {
  /** Served on the front server's origin, under their full paths. */
  routes?: Hono;
  /** What the app may ask for with `askWorld`, by name. */
  calls?: Record<string, Call>;
  /** Asked about once a second while the workbench is open. */
  panels?: () => Panel[] | Promise<Panel[]>;
  stop?: () => Promise<void>;
}

export const call =
  <Input>(schema: z.ZodType<Input>, answer: (input: Input, signal: AbortSignal) => unknown): Call =>
  (input, signal) =>
    answer(schema.parse(input), signal);
