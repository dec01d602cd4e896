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

/** The list that an announced pool edit is meant to leave on the miner. */
export const announcedPoolsSchema = z
  .array(z.object({ url: z.string().max(1024), worker: z.string().max(1024) }))
  .max(16);
export type AnnouncedPools = z.infer<typeof announcedPoolsSchema>;

/** Where a pool's work goes, and whom it pays. */
const destinationSchema = z.object({ address: z.string(), payout: z.string() });
export type Destination = z.infer<typeof destinationSchema>;

const announcementSchema = z.object({
  change: ownChangeSchema,
  at: z.number(),
  pools: z.array(destinationSchema).optional(),
});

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
    /** The last reading showed a block by this sign alone, and the other may yet catch up. */
    shownOnlyBy: z.enum(['share', 'counter']).nullable(),
  }),
  heat: z.object({ hotReadings: z.int(), coolReadings: z.int(), belowMs: z.number() }),
  /** For how long it has done no work; `null` while it works. */
  idleMs: figure,
  pools: z.object({
    serial: z.int(),
    current: z.array(destinationSchema),
    onFallback: z.boolean(),
    /** The user's own edits that have yet to show, oldest first. That may take a restart. */
    intended: z.array(z.array(destinationSchema)),
  }),
  incidents: z.record(incidentTypeSchema, incidentSchema),
  notifiedAt: z.partialRecord(alertTypeSchema, z.number()),
  /** When the user last announced each kind of change. */
  announcedAt: z.partialRecord(ownChangeSchema, z.number()),
  /** The latest ones, oldest first, so that one can be taken back or repeated to a hub. */
  announcements: z.array(announcementSchema).optional(),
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
    shownOnlyBy: null,
  },
  heat: { hotReadings: 0, coolReadings: 0, belowMs: 0 },
  idleMs: null,
  pools: { serial: 0, current: [], onFallback: false, intended: [] },
  incidents: { offline: NO_INCIDENT, 'over-temp': NO_INCIDENT, 'not-hashing': NO_INCIDENT },
  notifiedAt: {},
  announcedAt: {},
});
