/** The stand-in for a phone's keychain. Each browser profile has its own, as each phone does. */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { z } from 'zod';

import { call, type WorldContext } from './part';

const entrySchema = z.tuple([z.string(), z.string()]);

export function startSecrets({ dataDir }: WorldContext) {
  const file = join(dataDir, 'secure-storage.json');
  const saved: unknown = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [];
  const entries = new Map(z.array(entrySchema).parse(saved));
  const save = () => writeFileSync(file, JSON.stringify([...entries]), { mode: 0o600 });

  return {
    /** By `PROFILE/KEY`. */
    entries,
    calls: {
      'secrets.get': call(z.string(), (key) => entries.get(key) ?? null),
      'secrets.set': call(entrySchema, ([key, value]) => {
        entries.set(key, value);
        save();
      }),
      'secrets.remove': call(z.string(), (key) => {
        if (entries.delete(key)) save();
      }),
    },
  };
}
