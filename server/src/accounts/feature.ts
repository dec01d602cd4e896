/** Sign-in and the account. */
import { accountApi } from '@pitlamp/core/contracts/account';

import type { Feature } from '../context';
import { readPairing } from '../relay/pairings';
import { createCodes } from './codes';
import { createSessions } from './sessions';

export const accounts: Feature = (api, context) => {
  const { db, clock } = context;
  const codes = createCodes(context);
  const sessions = createSessions(context);
  const signedIn = api.guarded(sessions.find);

  api.open(accountApi.requestCode, ({ http, body }) => codes.send(http, body.email, body.language));

  api.open(accountApi.signIn, async ({ http, body }) => {
    const language = await codes.redeem(http, body.email, body.code);
    return { token: await sessions.open(body.email, language) };
  });

  signedIn(accountApi.signOut, ({ caller }) => sessions.close(caller));

  signedIn(accountApi.me, async ({ caller }) => {
    await sessions.prolong(caller);
    const account = await db
      .selectFrom('accounts')
      .select(['id', 'email'])
      .where('id', '=', caller.accountId)
      .executeTakeFirstOrThrow();
    return { ...account, hub: await readPairing(db, account.id) };
  });

  signedIn(accountApi.deleteAccount, async ({ caller }) => {
    await db.deleteFrom('accounts').where('id', '=', caller.accountId).execute();
  });

  async function forgetExpired() {
    await db.deleteFrom('signInCodes').where('expiresAt', '<=', clock.now()).execute();
    await db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
    // The limiter stamps its rows by the system's clock.
    await db.deleteFrom('rateLimits').where('expire', '<=', Date.now()).execute();
  }

  return { jobs: [{ name: 'tidy-accounts', schedule: '7 * * * *', run: forgetExpired }] };
};
