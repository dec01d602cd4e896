/** Miners' logins, which are kept only in the secret store. */
import { loginSchema, type Login } from '../firmware/driver';
import type { SecretStore } from '../ports/secrets';

const keyOf = (minerId: string) => `miner-login.${minerId}`;

export async function readLogin(secrets: SecretStore, minerId: string): Promise<Login | null> {
  const stored = await secrets.get(keyOf(minerId));
  return stored === null ? null : loginSchema.parse(JSON.parse(stored));
}

/** `null` forgets the login. */
export const writeLogin = (secrets: SecretStore, minerId: string, login: Login | null) =>
  login ? secrets.set(keyOf(minerId), JSON.stringify(login)) : secrets.remove(keyOf(minerId));

/** The engine's view of the logins. A keychain is too slow to ask at every poll. */
export function createKeyring(secrets: SecretStore) {
  const known = new Map<string, Login | null>();
  return {
    /** A keychain that cannot be read now gives no login, and is asked again next time. */
    async read(minerId: string) {
      try {
        if (!known.has(minerId)) known.set(minerId, await readLogin(secrets, minerId));
        return known.get(minerId) ?? null;
      } catch {
        return null;
      }
    },
    /** Tells whether it was stored. */
    async write(minerId: string, login: Login | null) {
      try {
        await writeLogin(secrets, minerId, login);
        return true;
      } catch {
        return false;
      } finally {
        known.delete(minerId);
      }
    },
    reload: () => known.clear(),
  };
}

export type Keyring = ReturnType<typeof createKeyring>;
