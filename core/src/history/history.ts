/** The recorded history: it takes readings, answers queries and drops what has expired. */
import type { Clock } from '../ports/clock';
import type { Database } from '../storage/database';
import { DAY_MS, MINUTE_MS } from '../time';
import type { HistoryQuery, Series } from './model';
import { pruneExpired, trimRun } from './prune';
import { readSeries } from './read';
import { rollUp } from './rollUp';
import { toSample, type HistoryEntry } from './sample';
import { insertSamples } from './store';

export type { HistoryEntry };

const ROLL_UP_EVERY_MS = MINUTE_MS;

export interface History {
  /** Stores readings in the caller's transaction. A round may be split over several calls. */
  record(trx: Database, entries: readonly HistoryEntry[], retentionDays: number): Promise<void>;
  /** Deletes a miner's own history. The fleet's past totals stay as they were. */
  forget(trx: Database, minerId: string): Promise<void>;
  read(query: HistoryQuery): Promise<Series>;
  /** Deletes what has expired. From now on, nothing older than `capDays` is shown either. */
  prune(capDays: number | null): Promise<void>;
}

export function createHistory({ db, clock }: { db: Database; clock: Clock }): History {
  let rolledUpAt = -Infinity;
  let runStartedAt = Infinity;
  let prunedMs = clock.elapsedMs();
  let knownCapMs: number | undefined;

  return {
    async record(trx, entries, retentionDays) {
      const samples = entries.map((entry) => toSample(entry, retentionDays));
      const newestAt = samples.at(-1)?.takenAt;
      if (newestAt === undefined) return;
      await insertSamples(trx, samples);
      const waitedMs = Math.abs(newestAt - rolledUpAt);
      if (waitedMs < ROLL_UP_EVERY_MS) return;
      // A break may be a jump of the wall clock, which must not push good samples out.
      if (waitedMs > 2 * ROLL_UP_EVERY_MS) runStartedAt = newestAt;
      await rollUp(trx, newestAt);
      await trimRun(trx, runStartedAt, newestAt);
      rolledUpAt = newestAt;
    },
    async forget(trx, minerId) {
      await trx.deleteFrom('samples').where('subject', '=', minerId).execute();
      await trx.deleteFrom('rollUps').where('subject', '=', minerId).execute();
    },
    read: (query) => readSeries(db, query, clock.now(), knownCapMs ?? Infinity),
    async prune(capDays) {
      const capMs = (capDays ?? Infinity) * DAY_MS;
      const capIsNew = capMs < (knownCapMs ?? capMs);
      const ranMs = clock.elapsedMs() - prunedMs;
      knownCapMs = capMs;
      prunedMs += ranMs;
      const occasion = { now: clock.now(), ranMs, capMs, capIsNew };
      await db.transaction().execute((trx) => pruneExpired(trx, occasion));
    },
  };
}
