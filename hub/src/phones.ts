/** Who may use the hub: the pairing code, and the phones that were paired with one. */
import { createHash, randomBytes, randomInt, randomUUID } from 'node:crypto';

import { CODE_DIGITS } from '@pitlamp/core/hub/address';
import type { Clock } from '@pitlamp/core/ports/clock';
import { fail, ok } from '@pitlamp/core/result';
import { MINUTE_MS } from '@pitlamp/core/time';

import type { HubDatabase } from './database';

export const CODE_LIFE_MS = 15 * MINUTE_MS;
const TRIES_PER_CODE = 5;

const hashOf = (secret: string) => createHash('sha256').update(secret).digest('hex');

export function createPhones(db: HubDatabase, clock: Clock) {
  /** Counts the try before it is judged, so that guesses made at once get no more of them. */
  const spendTry = (trx: HubDatabase) =>
    trx
      .updateTable('pairingCodes')
      .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
      .where('triesLeft', '>', 0)
      .where('expiresAt', '>', clock.now())
      .returning('codeHash')
      .executeTakeFirst();

  return {
    /** Makes a new code, which ends the one before. */
    async issueCode() {
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
      const expiresAt = clock.now() + CODE_LIFE_MS;
      await db.transaction().execute(async (trx) => {
        await trx.deleteFrom('pairingCodes').execute();
        await trx
          .insertInto('pairingCodes')
          .values({ codeHash: hashOf(code), expiresAt, triesLeft: TRIES_PER_CODE })
          .execute();
      });
      return code;
    },

    pair: (code: string, name: string) =>
      db.transaction().execute(async (trx) => {
        const live = await spendTry(trx);
        if (!live) return fail('no-code');
        if (live.codeHash !== hashOf(code)) return fail('wrong-code');

        const [id, token, now] = [randomUUID(), randomBytes(32).toString('base64url'), clock.now()];
        await trx.deleteFrom('pairingCodes').execute();
        await trx
          .insertInto('phones')
          .values({ id, name, tokenHash: hashOf(token), pairedAt: now, lastSeenAt: now })
          .execute();
        return ok({ phoneId: id, token });
      }),

    /** The id of the phone that holds this token. */
    async identify(token: string) {
      const phone = await db
        .selectFrom('phones')
        .select(['id', 'lastSeenAt'])
        .where('tokenHash', '=', hashOf(token))
        .executeTakeFirst();
      const lastSeenAt = clock.now();
      if (phone && Math.abs(lastSeenAt - phone.lastSeenAt) >= MINUTE_MS) {
        const stamp = db.updateTable('phones').set({ lastSeenAt }).where('id', '=', phone.id);
        // A full disk must not lock out the phone that would show it.
        await stamp.execute().catch(() => undefined);
      }
      return phone?.id;
    },

    list: () =>
      db
        .selectFrom('phones')
        .select(['id', 'name', 'pairedAt', 'lastSeenAt'])
        .orderBy('pairedAt')
        .execute(),

    async revoke(phoneId: string) {
      await db.deleteFrom('phones').where('id', '=', phoneId).execute();
    },
  };
}

export type Phones = ReturnType<typeof createPhones>;
