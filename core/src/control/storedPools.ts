/** PoolConfig rows, and their passwords, which are kept only in the secret store. */
import { sql } from 'kysely';
import { z } from 'zod';

import type { Database } from '../storage/database';
import type { ControlParts } from './parts';
import type { SavedPool } from './poolDrafts';

export const poolConfigSchema = z.object({
  /** Becomes part of a keychain key, so it holds only what those may. */
  id: z.string().regex(/^[\w.-]{1,64}$/),
  minerId: z.string(),
  priority: z.int().min(1),
  url: z.string().max(1024),
  worker: z.string().max(1024),
  isActive: z.boolean(),
});
export type PoolConfig = z.infer<typeof poolConfigSchema>;

type Stores = Pick<ControlParts, 'db' | 'secrets'>;

const keyOf = ({ id }: PoolConfig) => `pool-password.${id}`;

/** Of one miner or of all, in order of priority. */
export async function listPoolConfigs(db: Database, minerId?: string): Promise<PoolConfig[]> {
  const all = db.selectFrom('poolConfigs').selectAll().orderBy('minerId').orderBy('priority');
  const rows = await (minerId === undefined ? all : all.where('minerId', '=', minerId)).execute();
  return rows.map((row) => ({ ...row, isActive: row.isActive === 1 }));
}

/** A miner that already has stored pools keeps those. */
export async function addPoolConfigs(db: Database, configs: PoolConfig[]) {
  const owners = await db.selectFrom('poolConfigs').select('minerId').distinct().execute();
  const taken = new Set(owners.map(({ minerId }) => minerId));
  const rows = configs
    .filter(({ minerId }) => !taken.has(minerId))
    .map((config) => ({ ...config, isActive: Number(config.isActive) }));
  if (!rows.length) return;
  await db
    .insertInto('poolConfigs')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function readSavedPools(
  { db, secrets }: Stores,
  minerId: string
): Promise<SavedPool[]> {
  const configs = await listPoolConfigs(db, minerId);
  return Promise.all(
    configs.map(async (config) => ({
      url: config.url,
      worker: config.worker,
      password: await secrets.get(keyOf(config)),
    }))
  );
}

/** Passwords go first, since only their rows lead to them. */
export async function forgetPools({ db, secrets }: Stores, minerId: string) {
  for (const config of await listPoolConfigs(db, minerId)) await secrets.remove(keyOf(config));
  await db.deleteFrom('poolConfigs').where('minerId', '=', minerId).execute();
}

/** Each row gets a new id, so being cut short cannot leave a pool with another's password. */
export async function savePools(
  parts: Stores & Pick<ControlParts, 'newId'>,
  minerId: string,
  pools: SavedPool[]
) {
  await forgetPools(parts, minerId);
  const entries = pools.map(({ url, worker, password }, index) => ({
    config: { id: parts.newId(), minerId, priority: index + 1, url, worker, isActive: index === 0 },
    password,
  }));
  await addPoolConfigs(
    parts.db,
    entries.map(({ config }) => config)
  );
  for (const { config, password } of entries) {
    if (password !== null) await parts.secrets.set(keyOf(config), password);
  }
}

/** Writes nothing if the right pool is marked already. */
export const markActivePool = (db: Database, minerId: string, priority: number) =>
  db
    .updateTable('poolConfigs')
    .set({ isActive: sql`not isActive` })
    .where('minerId', '=', minerId)
    .where('isActive', '!=', sql<number>`(priority = ${priority})`)
    .execute();
