/** Miners, their readings and the state of the whole fleet. Times are epoch milliseconds. */
import { z } from 'zod';

import { alertEventSchema, alertRuleSchema } from '../alerts/model';
import { coinSymbolSchema } from '../coins/model';
import { endpointSchema, loginSchema, minerKindSchema } from '../firmware/driver';
import { minerFailureSchema } from '../firmware/failure';
import { detailsSchema, identitySchema, measuresSchema, reportSchema } from '../firmware/report';
import { nameSchemaOf } from '../oneLine';

export const MAX_NAME_LENGTH = 60;

const targetSchema = endpointSchema.extend({ driverId: z.string() });
const nameSchema = nameSchemaOf(MAX_NAME_LENGTH);

export const minerSchema = z.object({
  /** Becomes part of keys in the secret store, which take few characters, and a key of records. */
  id: z
    .string()
    .regex(/^[A-Za-z0-9][\w.-]{0,63}$/)
    .refine((id) => !(id in Object.prototype)),
  name: nameSchema,
  ...targetSchema.shape,
  ...identitySchema.shape,
  kind: minerKindSchema,
  /** The firmware's name, for people. */
  firmware: z.string(),
  coin: coinSymbolSchema.nullable(),
  sortOrder: z.int(),
  addedAt: z.number(),
  mutedUntil: z.number().nullable(),
});
export type Miner = z.infer<typeof minerSchema>;

const readingSchema = measuresSchema.extend({ minerId: z.string(), takenAt: z.number() });
export type Reading = z.infer<typeof readingSchema>;

/** The part of a miner that changes with each poll. */
export const vitalsSchema = z.object({
  status: z.enum(['online', 'offline', 'unknown']),
  lastSeenAt: z.number().nullable(),
  /** The last good reading; it stays while the miner is silent. Its `bestDiff` is all-time. */
  reading: readingSchema.nullable(),
  details: detailsSchema.nullable(),
  /** Why the latest poll failed; `null` if it did not. */
  failure: minerFailureSchema.nullable(),
  /** A restart that the user asked for is under way. */
  restarting: z.boolean(),
  /** Past the limit on miners: kept, but not polled. */
  locked: z.boolean(),
  /** It claims a hashrate, but neither that nor its shares have moved for minutes. */
  stalled: z.boolean().optional(),
});
export type Vitals = z.infer<typeof vitalsSchema>;

/** Of a miner that has never been read. */
export const NO_VITALS: Vitals = {
  status: 'unknown',
  lastSeenAt: null,
  reading: null,
  details: null,
  failure: null,
  restarting: false,
  locked: false,
};

/** A miner that has been probed and can be added. */
export const newMinerSchema = targetSchema.extend({
  /** Left out, the miner is named after its hostname or model. */
  name: nameSchema.optional(),
  login: loginSchema.nullable(),
  report: reportSchema,
});
export type NewMiner = z.infer<typeof newMinerSchema>;

export const minerEditSchema = minerSchema
  .pick({ name: true, coin: true, mutedUntil: true, driverId: true })
  .extend({ endpoint: endpointSchema, login: loginSchema })
  .partial();

/** Parts that did not change keep their identity, so that screens can skip them. */
export const fleetStateSchema = z.object({
  /** By `sortOrder`. */
  miners: z.array(minerSchema),
  /** By miner id. */
  vitals: z.record(z.string(), vitalsSchema),
  rules: z.array(alertRuleSchema),
  /** The latest events, newest first, and every found block that has not been dismissed. */
  events: z.array(alertEventSchema),
  /** Whoever polls is not on the miners' network, so the vitals are the last known ones. */
  away: z.boolean(),
  /** The latest write to the database failed. Live readings go on. */
  storageFailed: z.boolean(),
});
export type FleetState = z.infer<typeof fleetStateSchema>;
