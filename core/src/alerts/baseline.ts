/** What is remembered of a miner between readings, so that alerts fire on a change. */
import { z } from 'zod';

import { alertTypeSchema } from './model';

const figure = z.number().nullable();

/** A share difficulty, and how far from it the true value may be. */
const shareSchema = z.object({ difficulty: z.number(), rounding: z.number() });
export type Share = z.infer<typeof shareSchema>;

const incidentSchema = z.object({
  /** Counts this miner's incidents of one type, and so names each of them. */
  serial: z.int(),
  /** A `listed` incident is in the Alerts list but has not notified. */
  stage: z.enum(['none', 'listed', 'notified']),
});
type Incident = z.infer<typeof incidentSchema>;

const incidentTypeSchema = alertTypeSchema.extract(['offline', 'over-temp', 'not-hashing']);
export type IncidentType = z.infer<typeof incidentTypeSchema>;

/** A change that the user is about to make, which must raise no alert. */
export const ownChangeSchema = z.enum(['restart', 'settings', 'pools']);

export const baselineSchema = z.object({
  /** Random. It goes into the id of each event, wherever this baseline is copied to. */
  lineage: z.string(),
  /** The reading before. Without one, the next reading only sets the baseline. */
  last: z
    .object({
      takenAt: z.number(),
      uptimeS: figure,
      hashrateThs: figure,
      bestDiff: figure,
      sharesAccepted: figure,
      firmwareVersion: z.string().nullable(),
    })
    .nullable(),
  /** The all-time best, which some firmware forgets at each reboot. */
  record: shareSchema.nullable(),
  blocks: z.object({
    serial: z.int(),
    counter: figure,
    flag: z.boolean(),
    sessionBest: shareSchema.nullable(),
    networkDifficulty: figure,
    /** The last reading showed a block by its share, which the counter may yet catch up with. */
    aheadOfCounter: z.boolean(),
  }),
  heat: z.object({ hotReadings: z.int(), coolReadings: z.int(), belowMs: z.number() }),
  /** For how long it has done no work; `null` while it works. */
  idleMs: figure,
  pools: z.object({
    serial: z.int(),
    urls: z.array(z.string()),
    payouts: z.array(z.string()),
    onFallback: z.boolean(),
    /** The user's own edit has yet to show; on some firmware that takes a restart. */
    awaitsEdit: z.boolean(),
  }),
  incidents: z.record(incidentTypeSchema, incidentSchema),
  notifiedAt: z.partialRecord(alertTypeSchema, z.number()),
  /** When the user last announced each kind of change. */
  announcedAt: z.partialRecord(ownChangeSchema, z.number()),
});
export type Baseline = z.infer<typeof baselineSchema>;

const NO_INCIDENT: Incident = { serial: 0, stage: 'none' };

export const emptyBaseline = (lineage: string): Baseline => ({
  lineage,
  last: null,
  record: null,
  blocks: {
    serial: 0,
    counter: null,
    flag: false,
    sessionBest: null,
    networkDifficulty: null,
    aheadOfCounter: false,
  },
  heat: { hotReadings: 0, coolReadings: 0, belowMs: 0 },
  idleMs: null,
  pools: { serial: 0, urls: [], payouts: [], onFallback: false, awaitsEdit: false },
  incidents: { offline: NO_INCIDENT, 'over-temp': NO_INCIDENT, 'not-hashing': NO_INCIDENT },
  notifiedAt: {},
  announcedAt: {},
});
