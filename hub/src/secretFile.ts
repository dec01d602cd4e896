/** Miner logins and the backend credential, in one file that only its owner can read. */
import { existsSync } from 'node:fs';
import { chmod, readFile } from 'node:fs/promises';

import type { SecretStore } from '@pitlamp/core/ports/secrets';
import { Mutex } from 'async-mutex';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';

import { OWNER_ONLY } from './database';

async function readSecrets(path: string) {
  if (!existsSync(path)) return {};
  // A copy from a backup may have come with a wider mode.
  await chmod(path, OWNER_ONLY);
  const text = await readFile(path, 'utf8');
  try {
    return z.record(z.string(), z.string()).parse(JSON.parse(text));
  } catch {
    // The parser's own message would quote the file.
    throw new Error(`${path} is damaged. Restore it, or delete it and enter the logins again.`);
  }
}

export async function openSecretFile(path: string): Promise<SecretStore> {
  let secrets = new Map(Object.entries(await readSecrets(path)));
  const turn = new Mutex();

  const save = (key: string, value?: string) =>
    turn.runExclusive(async () => {
      if (secrets.get(key) === value) return;
      const next = new Map(secrets);
      if (value === undefined) next.delete(key);
      else next.set(key, value);
      await writeFileAtomic(path, JSON.stringify(Object.fromEntries(next)), { mode: OWNER_ONLY });
      secrets = next;
    });

  return { get: async (key) => secrets.get(key) ?? null, set: save, remove: (key) => save(key) };
}
