/** The rows behind alerts away from home. */
import type { Channel, Device } from '@pitlamp/core/contracts/relay';
import type { Generated, Selectable } from 'kysely';

export interface Message {
  title: string;
  body: string;
  occurredAt: number;
  isBlock: boolean;
  /** The hub's events that it tells of; none in the backend's own messages. */
  eventIds: string[];
  /** The miner that a tap on it opens. */
  minerId: string | null;
}

export type QueuedMessage = Selectable<RelayTables['outbox']>;

export interface RelayTables {
  hubs: {
    accountId: string;
    hubId: string;
    url: string;
    credentialHash: Buffer;
    pairedAt: number;
    /** `null` until the hub first uses its credential, and until then silence is no alarm. */
    lastHeardAt: number | null;
    unreachable: Generated<boolean>;
  };
  /** The ids that were taken, without their text: they stop repeats and count toward the limit. */
  hubEvents: {
    accountId: string;
    eventId: string;
    /** Which hourly limit it counts toward; `null` if it shared another event's message. */
    allowance: 'blocks' | 'others' | null;
    receivedAt: number;
  };
  devices: Device & { sessionId: string; accountId: string };
  /** Who tells a phone's user of an event: whichever of the push and the phone came first. */
  deviceEvents: {
    sessionId: string;
    eventId: string;
    accountId: string;
    pushed: boolean;
    notedAt: number;
  };
  /** One row for each message and recipient, deleted once it is sent. */
  outbox: Message & {
    id: Generated<string>;
    position: Generated<number>;
    accountId: string;
    channel: Channel;
    /** The phone that a push is for. */
    sessionId: string | null;
    queuedAt: number;
    dueAt: number;
  };
  /** One row: since when the backend has been able to hear hubs without a break. */
  silenceWatch: { sweptAt: number; listeningSince: number };
}
