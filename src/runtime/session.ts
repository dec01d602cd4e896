/** The session with the backend: signing in and out, and calls that carry its token. */
import { accountApi } from '@pitlamp/core/contracts/account';
import type { Language } from '@pitlamp/core/format';
import type { Caller } from '@pitlamp/core/http/caller';
import { done, fail } from '@pitlamp/core/result';

import { createBackend } from '@/api/backend';
import type { Services } from '@/services/services';
import { SIGNED_OUT, useAccount } from '@/store/account';

const TOKEN_KEY = 'account.token';
/** A token that was signed out of while the backend could not be told. */
const ENDED_TOKEN_KEY = 'account.ended-token';

const NO_SESSION = fail({ code: 'unauthorized', message: 'Nobody is signed in.', status: null });
const NO_STORAGE = fail({ code: 'storage', message: 'Secure storage failed.', status: null });

export function createSession({ backendUrl, secureStorage: secrets }: Services) {
  const backend = createBackend(backendUrl);
  let generation = 0;

  function become(state: Partial<ReturnType<typeof useAccount.getState>>) {
    generation += 1;
    useAccount.setState(state);
  }

  const call: Caller = async (contract, request) => {
    const { email } = useAccount.getState();
    if (email === null) return NO_SESSION;
    const askedIn = generation;
    // A keychain can be locked, which says nothing about the session.
    const token = await secrets.get(TOKEN_KEY).catch(() => undefined);
    if (token === undefined) return NO_STORAGE;

    const reply = token === null ? NO_SESSION : await backend(contract, { ...request, token });
    if (askedIn !== generation) return NO_SESSION;
    if (!reply.ok && reply.error.code === 'unauthorized')
      become({ email: null, expiredEmail: email });
    return reply;
  };

  /** Until the backend hears of a sign-out it goes on pushing alerts to this phone. */
  async function reportSignOut() {
    const token = await secrets.get(ENDED_TOKEN_KEY);
    if (token === null) return;
    const reply = await backend(accountApi.signOut, { token });
    if (reply.ok || reply.error.code === 'unauthorized') await secrets.remove(ENDED_TOKEN_KEY);
  }

  async function forget() {
    become(SIGNED_OUT);
    await secrets.remove(TOKEN_KEY);
  }

  /** Safe to call at any time, and tried again at the next. */
  const finishSignOut = () => reportSignOut().catch(() => undefined);

  return {
    /** Adds the session's token. A 401 asks the user to sign in again, and changes nothing else. */
    call,
    finishSignOut,

    requestCode: (email: string, language: Language) =>
      backend(accountApi.requestCode, { body: { email, language } }),

    async signIn(email: string, code: string) {
      const reply = await backend(accountApi.signIn, { body: { email, code } });
      if (!reply.ok) return reply;
      // The last user's alerts must not reach this one.
      await finishSignOut();
      try {
        await secrets.set(TOKEN_KEY, reply.value.token);
      } catch {
        return NO_STORAGE;
      }
      const isReturning = useAccount.getState().expiredEmail === email;
      become(isReturning ? { email, expiredEmail: null } : { ...SIGNED_OUT, email });
      return done;
    },

    async signOut() {
      const token = await secrets.get(TOKEN_KEY);
      if (token !== null) await secrets.set(ENDED_TOKEN_KEY, token);
      await forget();
      void finishSignOut();
    },

    async deleteAccount() {
      const reply = await call(accountApi.deleteAccount, {});
      if (reply.ok) await forget();
      return reply;
    },
  };
}
