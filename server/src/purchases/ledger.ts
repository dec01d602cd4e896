/** Keeps the stores' latest word on each purchase, and who owns it. */
import type { Database } from '../database/database';
import { latest, type Purchase } from './purchase';

export const identityOf = ({ store, environment, key }: Purchase) => ({ store, environment, key });

/** Ends the purchase that this one replaces, and returns who owned it. */
async function retireReplaced(db: Database, purchase: Purchase) {
  const key = purchase.replacesKey;
  if (!key) return null;
  await voidPurchases(db, purchase.store, [key]);
  const replaced = await db
    .selectFrom('purchases')
    .select('accountId')
    .where((eb) => eb.and({ ...identityOf(purchase), key }))
    .executeTakeFirst();
  return replaced?.accountId ?? null;
}

export const createLedger = (db: Database) => ({
  /** Returns the id of the account that owns the purchase, if one does. */
  record: (purchase: Purchase) =>
    db.transaction().execute(async (tx) => {
      const identity = identityOf(purchase);
      // The empty update locks a row that exists, so news of one purchase is merged in turn.
      const known = await tx
        .insertInto('purchases')
        .values({ ...identity, term: purchase.term, renewal: purchase.renewal })
        .onConflict((conflict) =>
          conflict.columns(['store', 'key', 'environment']).doUpdateSet({ key: purchase.key })
        )
        .returning(['term', 'renewal', 'accountId'])
        .executeTakeFirstOrThrow();
      // A plan that is changed on a signed-out phone stays with its account.
      const heir = await retireReplaced(tx, purchase);
      const accountId = known.accountId ?? heir;
      await tx
        .updateTable('purchases')
        .set({ ...latest(known, purchase), accountId, recheckAt: purchase.recheckAt ?? null })
        .where((eb) => eb.and(identity))
        .execute();
      return accountId;
    }),

  /** False if `from` is no longer the owner. */
  async transfer(purchase: Purchase, from: string | null, to: string) {
    const { numUpdatedRows } = await db
      .updateTable('purchases')
      .set({ accountId: to })
      .where((eb) => eb.and(identityOf(purchase)))
      .where((eb) => eb('accountId', 'is not distinct from', from).or('accountId', '=', to))
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  },
});

/** Ends purchases for good, also those that nobody has shown yet. */
export async function voidPurchases(db: Database, store: string, keys: string[]) {
  if (keys.length === 0) return;
  await db
    .insertInto('voidedPurchases')
    .values(keys.map((key) => ({ store, key })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
