/** Holds the current snapshot. Every change passes through here, to the screens and to the disk. */
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { History, HistoryEntry } from '../history/history';
import { done, fail, type Result } from '../result';
import type { Database } from '../storage/database';
import { readSnapshot, writeChanges } from './documents';
import type { FleetFailure, FleetResult } from './fleet';
import type { Policy } from './policy';
import { toFleetState, type Snapshot } from './snapshot';

export interface Intake {
  snapshot: Snapshot;
  entries: HistoryEntry[];
}

interface Parts {
  db: Database;
  history: History;
  policy: Policy;
  returnedAt?: number;
}

export async function openLedger({ db, history, policy, returnedAt }: Parts) {
  let current: Snapshot = { ...(await readSnapshot(db, policy)), returnedAt };
  /** Lags behind `current` while writes fail, so the first one that works makes up for them. */
  let stored = current;
  const state = createStore(() => toFleetState(current));
  const turn = new Mutex();

  function publish(next: Snapshot) {
    current = next;
    state.setState((before) => toFleetState(next, before), true);
  }

  /** Readings, baselines and the events that they raise are stored together or not at all. */
  async function store(next: Snapshot, entries: HistoryEntry[]) {
    let storageFailed = false;
    try {
      await db.transaction().execute(async (trx) => {
        await writeChanges(trx, stored, next);
        await history.record(trx, entries, next.policy.retentionDays);
        for (const minerId of stored.dossiers.keys()) {
          if (!next.dossiers.has(minerId)) await history.forget(trx, minerId);
        }
      });
      stored = next;
    } catch {
      storageFailed = true;
    }
    if (storageFailed !== state.getState().storageFailed) state.setState({ storageFailed });
    return !storageFailed;
  }

  /** Something that happened. It shows at once, and holds even if it cannot be stored. */
  const record = (change: (before: Snapshot) => Intake) =>
    turn.runExclusive(async () => {
      const { snapshot, entries } = change(current);
      if (snapshot === current) return;
      publish(snapshot);
      await store(snapshot, entries);
    });

  return {
    state,
    current: () => current,
    record,
    /** Like `record`, for what brings no readings. */
    note: (change: (before: Snapshot) => Snapshot) =>
      record((before) => ({ snapshot: change(before), entries: [] })),
    /** A change that the user asked for. It shows only once it is stored. */
    edit: (change: (before: Snapshot) => Result<Snapshot, FleetFailure>): FleetResult =>
      turn.runExclusive(async () => {
        const next = change(current);
        if (!next.ok) return next;
        if (!(await store(next.value, []))) return fail({ reason: 'storage' });
        publish(next.value);
        return done;
      }),
    /** Resolves once the changes asked for so far have been made. */
    settled: () => turn.runExclusive(() => undefined),
  };
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;
