/** Notifies of stored events. An event stays due until that is done, so a kill cannot lose it. */
import { Mutex } from 'async-mutex';

import type { Ledger } from '../fleet/ledger';
import type { EngineParts } from '../fleet/parts';
import { dossiersOf, type Dossier } from '../fleet/snapshot';
import { SECOND_MS } from '../time';
import { groupAlerts } from './grouping';
import { NOT_HASHING_AFTER_MS } from './judges/hashing';
import { dueEvents, logNotified } from './log';
import type { AlertEvent } from './model';

/** The longest that an event waits for the same news from other miners. */
const MAX_WAIT_MS = { began: 45 * SECOND_MS, over: 15 * SECOND_MS };

function isLikelyToFollow({ ruleType: type, facts }: AlertEvent, { baseline, contact }: Dossier) {
  if (type !== 'offline' && type !== 'not-hashing') return false;
  const { stage } = baseline.incidents[type];
  if (facts.phase === 'over') return stage === 'notified';
  if (stage !== 'none') return false;
  return type === 'offline'
    ? contact.witnessedMisses > 0
    : (baseline.idleMs ?? 0) > NOT_HASHING_AFTER_MS - MAX_WAIT_MS.began;
}

type Parts = Pick<EngineParts, 'clock' | 'notify'> & { ledger: Ledger };

export function createOutbox({ ledger, clock, notify }: Parts) {
  const turn = new Mutex();

  /** One power cut takes miners down over several rounds, and should still be one notification. */
  const waitsForOthers = (event: AlertEvent) =>
    Math.abs(clock.now() - event.occurredAt) < MAX_WAIT_MS[event.facts.phase] &&
    dossiersOf(ledger.current()).some((one) => !one.vitals.locked && isLikelyToFollow(event, one));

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
