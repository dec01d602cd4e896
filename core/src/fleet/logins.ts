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
