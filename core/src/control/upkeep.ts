/** Deletes what is stored of miners that left the fleet, wherever and whenever they were deleted. */
import { Mutex } from 'async-mutex';

import type { ControlParts } from './parts';
import { forgetPools } from './storedPools';

/** `release` is called for each such miner while it can still be reached. */
export function createUpkeep(parts: ControlParts, release: (minerId: string) => Promise<void>) {
  const { db, fleet } = parts;
  const locks = new Map<string, Mutex>();
  const isListed = (minerId: string) =>
    fleet.state.getState().miners.some(({ id }) => id === minerId);

  function inTurn<T>(minerId: string, work: () => Promise<T>) {
    const lock = locks.get(minerId) ?? new Mutex();
    locks.set(minerId, lock);
    return lock.runExclusive(work);
  }

  async function forget(minerId: string) {
    await inTurn(minerId, () => forgetPools(parts, minerId));
    await release(minerId);
    await db.deleteFrom('changes').where('minerId', '=', minerId).execute();
  }

  async function sweep(justDeleted: string[]) {
    const owners = await db
      .selectFrom('poolConfigs')
      .select('minerId')
      .union(db.selectFrom('changes').select('minerId'))
      .union(db.selectFrom('trials').select('minerId'))
      .execute();
    const gone = owners.map(({ minerId }) => minerId).filter((minerId) => !isListed(minerId));
    await Promise.all([...new Set([...gone, ...justDeleted])].map(forget));
  }

  // What a failed sweep leaves is found again by the next one.
  const trySweep = (justDeleted: string[]) => void sweep(justDeleted).catch(() => undefined);
  trySweep([]);

  return {
    /** Keeps `work` from storing anything for a deleted miner. `undefined` if it failed or did not run. */
    whileListed: <T>(minerId: string, work: () => Promise<T>) =>
      inTurn(minerId, async () => (isListed(minerId) ? work().catch(() => undefined) : undefined)),
    close: fleet.state.subscribe(({ miners }, before) => {
      if (miners === before.miners) return;
      const deleted = before.miners.map(({ id }) => id).filter((id) => !isListed(id));
      if (deleted.length) trySweep(deleted);
    }),
  };
}
