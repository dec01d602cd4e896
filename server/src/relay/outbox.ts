/** Puts messages in the outbox, once for each recipient. */
import type { Context } from '../context';
import { createEntitlements } from '../purchases/entitlements';
import { readAudience } from './audience';
import type { Draft } from './messages';

/** Runs `work` with a context whose `db` is one transaction. */
export const inTransaction = <T>(context: Context, work: (context: Context) => Promise<T>) =>
  context.db.transaction().execute((db) => work({ ...context, db }));

/**
 * A transaction on one account's rows. Deleting an account locks it and then all that it owns, so
 * work that took its locks in any other order could deadlock with that.
 */
export const holdingAccount = <T>(
  outer: Context,
  accountId: string,
  work: (context: Context) => Promise<T>
) =>
  inTransaction(outer, async (context) => {
    const account = context.db.selectFrom('accounts').select('id').where('id', '=', accountId);
    await account.forKeyShare().execute();
    return work(context);
  });

export const isPremium = async (context: Context, accountId: string) =>
  (await createEntitlements(context).ofAccount(accountId)).tier === 'premium';

/** Returns the channels that will carry the messages: none for an account that has lapsed. */
export async function enqueue(context: Context, accountId: string, drafts: Draft[]) {
  const { db, clock } = context;
  if (drafts.length === 0 || !(await isPremium(context, accountId))) return [];
  const { delivery, recipients, channels } = await readAudience(context, accountId);
  if (recipients.length === 0) return [];

  const now = clock.now();
  const rows = drafts
    .map((draft) => ({ ...draft(delivery), accountId, queuedAt: now, dueAt: now }))
    .flatMap((message) => recipients.map((recipient) => ({ ...message, ...recipient })));
  // What waits for a retry is ahead in line, so it must be tried now for these to go at once.
  const waiting = db
    .selectFrom('outbox')
    .select('id')
    .where('accountId', '=', accountId)
    .forUpdate()
    .skipLocked();
  await db.updateTable('outbox').set({ dueAt: now }).where('id', 'in', waiting).execute();
  await db.insertInto('outbox').values(rows).execute();
  return channels;
}
