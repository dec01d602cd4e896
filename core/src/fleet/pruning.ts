/** Prunes the history once a day, and whenever the user's limit on it changes. */
import type { History } from '../history/history';
import type { Clock } from '../ports/clock';
import { DAY_MS } from '../time';
import type { Ledger } from './ledger';

export function createPruning({
  history,
  ledger,
  clock,
}: {
  history: History;
  ledger: Ledger;
  clock: Clock;
}) {
  let last: { at: number; capDays: number | null } | null = null;

  return async function pruneIfDue() {
    const capDays = ledger.current().policy.retentionCapDays;
    if (last?.capDays === capDays && Math.abs(clock.now() - last.at) < DAY_MS) return;
    last = { at: clock.now(), capDays };
    // The next round's own write reports a failing disk, and tries this again.
    await history.prune(capDays).catch(() => (last = null));
  };
}
