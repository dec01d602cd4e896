/** Notifies of stored events. An event stays due until that is done, so a kill cannot lose it. */
import { Mutex } from 'async-mutex';

import type { Ledger } from '../fleet/ledger';
import type { EngineParts } from '../fleet/parts';
import { dossiersOf, type Dossier, type Snapshot } from '../fleet/snapshot';
import { SECOND_MS } from '../time';
import { groupAlerts } from './grouping';
import { NOT_HASHING_AFTER_MS } from './judges/hashing';
import { dueEvents, logNotified } from './log';
import type { AlertEvent } from './model';

/** The longest that an event waits for the same news from other miners. */
const MAX_WAIT_MS = 45 * SECOND_MS;

/** One power cut or pool outage hits miners over several rounds, and so does its end. */
function areOthersToFollow({ ruleType: type, facts, minerId }: AlertEvent, snapshot: Snapshot) {
  if (type !== 'offline' && type !== 'not-hashing') return false;
  const beganAt = snapshot.dossiers.get(minerId)?.baseline.notifiedAt[type] ?? 0;

  const isToFollow = ({ baseline: { incidents, notifiedAt, idleMs }, contact }: Dossier) => {
    const { stage } = incidents[type];
    if (facts.phase === 'over') {
      return stage === 'notified' && Math.abs((notifiedAt[type] ?? 0) - beganAt) <= MAX_WAIT_MS;
    }
    if (stage !== 'none') return false;
    return type === 'offline'
      ? contact.witnessedMisses > 0
      : (idleMs ?? 0) > NOT_HASHING_AFTER_MS - MAX_WAIT_MS;
  };
  return dossiersOf(snapshot).some((other) => !other.vitals.locked && isToFollow(other));
}

type Parts = Pick<EngineParts, 'clock' | 'notify'> & { ledger: Ledger };

export function createOutbox({ ledger, clock, notify }: Parts) {
  const turn = new Mutex();

  const waitsForOthers = (event: AlertEvent) =>
    Math.abs(clock.now() - event.occurredAt) < MAX_WAIT_MS &&
    areOthersToFollow(event, ledger.current());

  const send = (mayWait: boolean) =>
    turn.runExclusive(async () => {
      const waitingTypes = new Set<string>();
      for (const group of groupAlerts(dueEvents(ledger.current().log))) {
        const [first] = group;
        if (mayWait && waitsForOthers(first)) waitingTypes.add(first.ruleType);
        // "Back online" must not overtake "offline".
        if (waitingTypes.has(first.ruleType)) continue;
        const delivered = await notify(group).catch(() => null);
        if (delivered === null) continue;
        await ledger.note((before) => ({
          ...before,
          log: logNotified(before.log, group, delivered),
        }));
      }
    });

  return { sendReady: () => send(true), sendAll: () => send(false) };
}

export type Outbox = ReturnType<typeof createOutbox>;
