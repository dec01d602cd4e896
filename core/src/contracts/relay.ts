/** The backend's routes for alerts away from home: the app's, then the hub's. */
import { z } from 'zod';

import { alertNoticeSchema, type AlertNotice } from '../alerts/model';
import { LANGUAGES } from '../format';
import type { Contract } from '../http/contract';
import { isoTimeSchema, pairingRecordSchema, pairingSchema, RATE_LIMITED } from './account';

export const MAX_EVENTS_PER_CALL = 50;

const eventIdSchema = alertNoticeSchema.shape.id.regex(/^[!-~]+$/, 'Not an event id');

const relayedEventSchema = alertNoticeSchema.extend({
  id: eventIdSchema,
  minerId: alertNoticeSchema.shape.minerId.regex(/^[!-~]+$/, 'Not a miner id'),
  occurredAt: isoTimeSchema,
});
export type RelayedEvent = z.infer<typeof relayedEventSchema>;

/** Keeps only what the message needs. */
export function toRelayedEvent(event: AlertNotice): RelayedEvent {
  const { id, ruleType, minerId, facts } = event;
  return { id, ruleType, minerId, facts, occurredAt: new Date(event.occurredAt).toISOString() };
}

function isTimeZone(timeZone: string) {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

const deliverySchema = z.object({
  byEmail: z.boolean(),
  byPush: z.boolean(),
  language: z.enum(LANGUAGES),
  temperatureUnit: z.enum(['C', 'F']),
  timeZone: z.string().max(64).refine(isTimeZone, 'Not an IANA time zone'),
});
export type Delivery = z.infer<typeof deliverySchema>;

const deviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[\w.:-]{1,1024}$/),
  /** The token of an iOS development build works only with Apple's sandbox. */
  sandbox: z.boolean().default(false),
});
export type Device = z.infer<typeof deviceSchema>;

const channelSchema = z.enum(['email', 'push']);
export type Channel = z.infer<typeof channelSchema>;

const remoteAlertsSchema = deliverySchema.extend({
  hub: pairingRecordSchema.nullable(),
  /** Whether the operator has set a push gateway. */
  pushAvailable: z.boolean(),
  /** Whether the backend holds a live token of the phone that asks. */
  deviceRegistered: z.boolean(),
  /** Where an alert would go now. Push that can reach no phone falls back to e-mail. */
  channels: z.array(channelSchema),
});
export type RemoteAlerts = z.infer<typeof remoteAlertsSchema>;

const PREMIUM_ONLY = { 403: '`premium-required`: the account owns no live purchase.' };

/** Called by the app, with its session token. */
export const remoteAlertsApi = {
  pair: {
    method: 'put',
    path: '/me/hub',
    summary: "Record the account's one hub and issue its credential, which ends any earlier one.",
    body: pairingSchema,
    reply: z.object({ credential: z.string() }),
    refusals: { ...PREMIUM_ONLY, ...RATE_LIMITED },
  },
  unpair: {
    method: 'delete',
    path: '/me/hub',
    summary: "End the hub's credential and delete what is held of it.",
  },
  status: {
    method: 'get',
    path: '/me/alerts',
    summary: 'Read how alerts are delivered, and when the hub was last heard.',
    reply: remoteAlertsSchema,
  },
  setDelivery: {
    method: 'patch',
    path: '/me/alerts',
    summary: 'Choose the channels and the wording of alerts.',
    body: deliverySchema.partial(),
    reply: remoteAlertsSchema,
  },
  sendTest: {
    method: 'post',
    path: '/me/alerts/test',
    summary: 'Queue a test alert.',
    reply: z.object({ channels: z.array(channelSchema) }),
    refusals: { ...PREMIUM_ONLY, ...RATE_LIMITED },
  },
  registerDevice: {
    method: 'put',
    path: '/me/device',
    summary: "Keep this phone's push token for as long as its session lasts.",
    body: deviceSchema,
    refusals: { 409: '`too-many-devices`: sign out on another phone first.' },
  },
  claimEvents: {
    method: 'post',
    path: '/me/device/claims',
    summary:
      'Ask before notifying. The answer names the events that were pushed to this phone; the others never will be.',
    body: z.object({ eventIds: z.array(eventIdSchema).min(1).max(MAX_EVENTS_PER_CALL) }),
    reply: z.object({ pushed: z.array(z.string()) }),
    refusals: RATE_LIMITED,
  },
} as const satisfies Record<string, Contract>;

/** Called by the hub, with its credential. */
export const relayApi = {
  heartbeat: { method: 'post', path: '/hub/heartbeat', summary: 'Say that home is reachable.' },
  sendEvents: {
    method: 'post',
    path: '/hub/events',
    summary:
      'Hand over events, safely repeatable. Those over the hourly limit are `deferred`: send them later.',
    body: z.object({ events: z.array(relayedEventSchema).min(1).max(MAX_EVENTS_PER_CALL) }),
    reply: z.object({ deferred: z.array(z.string()) }),
  },
  unlink: {
    method: 'delete',
    path: '/hub',
    summary: 'End this credential and delete what is held of the hub.',
  },
} as const satisfies Record<string, Contract>;
