/** Every change that was sent to a miner, with how it ended. */
import type { Settings } from '../firmware/control';
import type { Database } from '../storage/database';
import { keysOf, outcomeSchema, summarySchema, type Outcome, type Summary } from './model';

const KEPT_PER_MINER = 200;

export interface LoggedChange {
  id: number;
  at: number;
  summary: Summary;
  outcome: Outcome;
}

const changesOf = (db: Database, minerId: string) =>
  db
    .selectFrom('changes')
    .where('minerId', '=', minerId)
    .orderBy('id', 'desc')
    .limit(KEPT_PER_MINER);

/**
 * Logs a change as unknown, which is what it stays if the app is closed now. Returns what records
 * its outcome, or withdraws it given `null`. A full disk must not keep a fan from being turned up,
 * so neither step fails.
 */
export function logChange(db: Database, minerId: string, at: number, summary: Summary) {
  const unknown = JSON.stringify({ status: 'unknown' } satisfies Outcome);
  const opened = db
    .insertInto('changes')
    .values({ minerId, at, summary: JSON.stringify(summary), outcome: unknown })
    .returning('id')
    .executeTakeFirst()
    .catch(() => undefined);

  async function close(id: number, outcome: Outcome | null) {
    const removal = db.deleteFrom('changes').where('minerId', '=', minerId);
    if (!outcome) return removal.where('id', '=', id).execute();
    await db
      .updateTable('changes')
      .set({ outcome: JSON.stringify(outcome) })
      .where('id', '=', id)
      .execute();
    return removal.where('id', 'not in', changesOf(db, minerId).select('id')).execute();
  }

  return async (outcome: Outcome | null) => {
    const row = await opened;
    if (row) await close(row.id, outcome).catch(() => undefined);
  };
}

/** Newest first. */
export async function listChanges(db: Database, minerId: string): Promise<LoggedChange[]> {
  const rows = await changesOf(db, minerId).select(['id', 'at', 'summary', 'outcome']).execute();
  return rows.map((row) => ({
    ...row,
    summary: summarySchema.parse(JSON.parse(row.summary)),
    outcome: outcomeSchema.parse(JSON.parse(row.outcome)),
  }));
}

/** The settings that take a change back, if it may have altered any. */
export function undoOf({ summary, outcome }: LoggedChange): Settings | null {
  const didNothing =
    outcome.status === 'refused' || (outcome.status === 'not-applied' && !outcome.found);
  // Undoing a way back would put a miner on a preset that it failed, with nobody watching.
  if (summary.kind !== 'settings' || summary.step === 'way-back' || didNothing) return null;
  return keysOf(summary.before).length ? summary.before : null;
}
