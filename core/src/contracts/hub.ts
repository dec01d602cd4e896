/** The hub's routes. All but `openHubApi` need a paired phone's token. */
import { z } from 'zod';

import { announcedPoolsSchema, ownChangeSchema } from '../alerts/baseline';
import { alertRuleSchema } from '../alerts/model';
import { loginSchema } from '../firmware/driver';
import { minerEditSchema, minerSchema, newMinerSchema } from '../fleet/model';
import { policySchema } from '../fleet/policy';
import { mergeOutcomeSchema, replicaSchema, rosterSchema } from '../fleet/transfer';
import { historyQuerySchema, seriesSchema } from '../history/model';
import type { Contract } from '../http/contract';
import { CODE_DIGITS, isSafeForTokens } from '../hub/address';
import { nameSchemaOf } from '../oneLine';

/** Goes up with each change that an older app or hub could not follow. */
export const HUB_PROTOCOL = 1;
export const MAX_PHONE_NAME_LENGTH = 60;
const MAX_MINERS = 1000;

const byId = z.object({ id: z.string() });

const phoneSchema = z.object({
  id: z.string(),
  name: nameSchemaOf(MAX_PHONE_NAME_LENGTH),
  pairedAt: z.number(),
  lastSeenAt: z.number(),
});
export type PairedPhone = z.infer<typeof phoneSchema>;

const hubStatusSchema = z.object({
  uptimeS: z.number(),
  storageFailed: z.boolean(),
  /** Whose remote alerts the hub sends, and how many wait; `null` without a credential. */
  relay: z.object({ email: z.string(), queuedCount: z.int() }).nullable(),
});
export type HubStatus = z.infer<typeof hubStatusSchema>;

const relayGrantSchema = z.object({
  email: z.string().max(254),
  backendUrl: z.string().max(300).refine(isSafeForTokens, 'Not https, and not a private address'),
  credential: z.string().regex(/^[!-~]{1,200}$/),
});
export type RelayGrant = z.infer<typeof relayGrantSchema>;

export const openHubApi = {
  health: {
    method: 'get',
    path: '/health',
    summary: 'Say which hub this is, and which version of this API it speaks.',
    reply: z.object({ service: z.literal('pitlamp-hub'), hubId: z.string(), protocol: z.int() }),
  },
  pair: {
    method: 'post',
    path: '/pair',
    summary: "Swap the pairing code for a phone's token.",
    body: z.object({ code: z.string().length(CODE_DIGITS), name: phoneSchema.shape.name }),
    reply: z.object({ phoneId: z.string(), token: z.string() }),
    refusals: { 403: '`wrong-code`, or `no-code` when it is expired, used or out of tries.' },
  },
} as const satisfies Record<string, Contract>;

const NOT_FOUND = { 404: '`not-found`' };
const DUPLICATE = { 409: '`duplicate`: the message is the name of the miner that is in the way.' };

export const hubFleetApi = {
  read: {
    method: 'get',
    path: '/fleet',
    summary: 'Read the miners with their vitals, rules, baselines and events.',
    reply: z.object({ replica: replicaSchema, status: hubStatusSchema }),
  },
  merge: {
    method: 'post',
    path: '/fleet',
    summary: 'Add the miners and rules of a phone or a backup. None that is here is removed.',
    body: z.object({
      roster: rosterSchema.extend({ miners: rosterSchema.shape.miners.max(MAX_MINERS) }),
      source: z.enum(['pairing', 'backup']),
      logins: z.record(z.string(), loginSchema).optional(),
    }),
    reply: z.object({ outcome: mergeOutcomeSchema, replica: replicaSchema }),
  },
  setPolicy: {
    method: 'put',
    path: '/policy',
    summary: 'Say what this phone allows. The widest policy of all paired phones is in force.',
    body: policySchema,
  },
  addMiner: {
    method: 'post',
    path: '/miners',
    summary: 'Add a miner that the phone has probed.',
    body: newMinerSchema,
    reply: minerSchema,
    refusals: { 403: '`limit-reached`', ...DUPLICATE },
  },
  editMiner: {
    method: 'patch',
    path: '/miners/{id}',
    summary: "Change the hub's record of a miner. Nothing is sent to the miner.",
    params: byId,
    body: minerEditSchema,
    refusals: { ...NOT_FOUND, ...DUPLICATE },
  },
  removeMiner: {
    method: 'delete',
    path: '/miners/{id}',
    summary: 'Forget a miner with its login and history.',
    params: byId,
    refusals: NOT_FOUND,
  },
  reorderMiners: {
    method: 'put',
    path: '/miners/order',
    summary: 'Put the miners in this order. Those past the limit are locked.',
    body: z.object({ minerIds: z.array(z.string()).max(MAX_MINERS) }),
  },
  announceChange: {
    method: 'post',
    path: '/miners/{id}/announcements',
    summary: 'Say that the phone is about to change a miner, so that this raises no alert.',
    params: byId,
    body: z.object({ change: ownChangeSchema, pools: announcedPoolsSchema.optional() }),
    refusals: NOT_FOUND,
  },
  withdrawChange: {
    method: 'post',
    path: '/miners/{id}/withdrawals',
    summary: 'Say that the change last announced did not happen, so that it excuses nothing.',
    params: byId,
    body: z.object({ change: ownChangeSchema }),
    refusals: NOT_FOUND,
  },
  saveRule: {
    method: 'put',
    path: '/rules',
    summary: 'Make or replace the rule for one type and miner.',
    body: alertRuleSchema.omit({ id: true }),
  },
  removeRule: { method: 'delete', path: '/rules/{id}', summary: 'Remove a rule.', params: byId },
  dismissEvent: {
    method: 'put',
    path: '/events/{id}/dismissal',
    summary: 'Dismiss an event for every phone.',
    params: byId,
  },
  readHistory: {
    method: 'get',
    path: '/history',
    summary: 'Read one series of a miner or, without `minerId`, of the whole fleet.',
    query: historyQuerySchema.extend({ minerId: z.string().optional() }),
    reply: seriesSchema,
  },
} as const satisfies Record<string, Contract>;

export const hubAccessApi = {
  listPhones: {
    method: 'get',
    path: '/phones',
    summary: 'List the paired phones.',
    reply: z.array(phoneSchema),
  },
  revokePhone: {
    method: 'delete',
    path: '/phones/{id}',
    summary: "End a phone's token, and the backend credential if that phone handed it over.",
    params: byId,
  },
  grantRelay: {
    method: 'put',
    path: '/relay',
    summary: 'Give the hub its credential for the backend, in place of any earlier one.',
    body: relayGrantSchema,
  },
} as const satisfies Record<string, Contract>;
