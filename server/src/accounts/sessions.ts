/** Sessions: a bearer token on one phone, stored only as its hash. */
import type { Language } from '@pitlamp/core/format';
import { DAY_MS } from '@pitlamp/core/time';

import type { Context } from '../context';
import { hashToken, newToken } from '../secrets';

const IDLE_LIFE_MS = 365 * DAY_MS;

export interface Session {
  id: string;
  accountId: string;
}

export const createSessions = ({ db, clock }: Context) => ({
  /** Makes the account if it is new, and returns the token. */
  async open(email: string, language: Language) {
    const account = await db
      .insertInto('accounts')
      .values({ email, language, createdAt: clock.now() })
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ language }))
      .returning('id')
      .executeTakeFirstOrThrow();
    const token = newToken();
    const expiresAt = clock.now() + IDLE_LIFE_MS;
    await db
      .insertInto('sessions')
      .values({ accountId: account.id, tokenHash: hashToken(token), expiresAt })
      .execute();
    return token;
  },

  find: (token: string): Promise<Session | undefined> =>
    db
      .selectFrom('sessions')
      .select(['id', 'accountId'])
      .where('tokenHash', '=', hashToken(token))
      .where('expiresAt', '>', clock.now())
      .executeTakeFirst(),

  async prolong({ id }: Session) {
    const expiresAt = clock.now() + IDLE_LIFE_MS;
    await db.updateTable('sessions').set({ expiresAt }).where('id', '=', id).execute();
  },

  async close({ id }: Session) {
    await db.deleteFrom('sessions').where('id', '=', id).execute();
  },
});
