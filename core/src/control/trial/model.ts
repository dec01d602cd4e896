/** A preset on trial: what was set, the way back, and how it is going. */
import { z } from 'zod';

import { measuresSchema } from '../../firmware/report';
import { MINUTE_MS } from '../../time';
import { tuningSchema, type Tuning } from '../model';
import { presetLabelSchema } from '../presets';

export const figuresSchema = measuresSchema.pick({
  hashrateThs: true,
  powerW: true,
  efficiencyJth: true,
  chipTempC: true,
  vrTempC: true,
});
export type Figures = z.infer<typeof figuresSchema>;

export const trialSchema = z.object({
  minerId: z.string(),
  label: presetLabelSchema,
  tried: tuningSchema,
  wayBack: tuningSchema,
  worksHarder: z.boolean(),
  /** This miner takes up new tuning only at a restart. */
  restarts: z.boolean(),
  before: figuresSchema,
  after: figuresSchema.nullable(),
  watchedMs: z.number(),
  stage: z.enum([
    'starting',
    'running',
    /** The way back is taken as soon as the miner answers. */
    'reverting',
    /** The way back was tried and did not hold, so the user has to act. */
    'stuck',
    'kept',
    'reverted',
    /** Ended below its old tuning, because going back up was not safe. */
    'left-lower',
  ]),
  /** Why it did not pass. */
  cause: z
    .enum([
      'heat',
      'errors',
      'lost-hashrate',
      'silence',
      'retuned',
      'interrupted',
      'cancelled',
      'not-applied',
    ])
    .nullable(),
});
export type Trial = z.infer<typeof trialSchema>;
export type TrialCause = NonNullable<Trial['cause']>;

/** The miner may still be on tuning that has not proved itself. */
export const isUnsettled = (trial: Trial | undefined) =>
  trial !== undefined && ['starting', 'running', 'reverting', 'stuck'].includes(trial.stage);

/** Chips follow a new frequency in seconds; whole boards take minutes to retune to a mode. */
export const timingOf = ({ workMode, workLevel, powerTargetW }: Tuning) =>
  (workMode ?? workLevel ?? powerTargetW) === undefined
    ? { settleMs: MINUTE_MS, lengthMs: 10 * MINUTE_MS }
    : { settleMs: 10 * MINUTE_MS, lengthMs: 15 * MINUTE_MS };
