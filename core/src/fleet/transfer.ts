/** The shapes in which a fleet travels: to a hub, from a hub, and through a backup file. */
import { z } from 'zod';

import { baselineSchema } from '../alerts/baseline';
import type { Login } from '../firmware/driver';
import { fleetStateSchema } from './model';

/** Holds no login or password. */
export const rosterSchema = fleetStateSchema.pick({ miners: true, rules: true }).extend({
  /** By miner id. */
  baselines: z.record(z.string(), baselineSchema),
});
export type Roster = z.infer<typeof rosterSchema>;

/** All that a phone needs to carry on where its hub left off. */
export const replicaSchema = rosterSchema.extend(
  fleetStateSchema.pick({ vitals: true, events: true }).shape
);
export type Replica = z.infer<typeof replicaSchema>;

export interface MergeOptions {
  /**
   * A `backup` is old: only its all-time bests are taken from its baselines, and miners past the
   * limit are left out. A `pairing` is current and loses nothing: miners past the limit are locked.
   */
  source: 'backup' | 'pairing';
  /** By the roster's miner ids. A miner that already has a login keeps it. */
  logins?: Record<string, Login>;
  /** Tells the outcome and changes nothing. */
  preview?: boolean;
}

export const mergeOutcomeSchema = z.object({
  /** From the roster's id to the id here, for each miner that was matched or added. */
  ids: z.record(z.string(), z.string()),
  /** The roster's ids of the miners that were new. */
  added: z.array(z.string()),
  /** The roster's ids of the miners that did not fit. */
  leftOut: z.array(z.string()),
  rulesAdded: z.int(),
});
export type MergeOutcome = z.infer<typeof mergeOutcomeSchema>;
