/** Reads and writes a miner's pools, and keeps this phone's copy of them. */
import type { MinerPool } from '../firmware/control';
import { fail, ok, type Result } from '../result';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { Obstacle, PoolLine } from './model';
import type { ControlParts } from './parts';
import type { Job, Planned, Sight } from './plan';
import {
  isEdited,
  isSameList,
  isSamePool,
  resolvePools,
  savedPassword,
  type PoolDraft,
  type PoolsView,
  type SavedPool,
} from './poolDrafts';
import { markActivePool, readSavedPools, savePools } from './storedPools';
import type { Credentials, Visits } from './visits';
import { tookHold, type Write } from './writePath';

export interface PoolsChange {
  kind: 'pools';
  drafts: PoolDraft[];
  /** What the drafts were made from. If the miner has other pools by now, their slots mean nothing. */
  basis: PoolsView;
}

const lineOf = ({ url, worker }: PoolLine) => ({ url, worker });
const withoutPassword = (pool: PoolLine): SavedPool => ({ ...lineOf(pool), password: null });
const slotsOf = (pools: MinerPool[]) => pools.map(({ slot }) => slot).join();

export function planPools(
  { drafts, basis }: PoolsChange,
  { control, report, pools: sheet }: Sight
): Planned {
  const writer = control.pools;
  if (!writer || !sheet || !report.identity.capabilities.includes('pools')) {
    return fail({ reason: 'unsupported' });
  }
  if (!isSameList(sheet.pools, basis.pools) || slotsOf(sheet.pools) !== slotsOf(basis.pools)) {
    return fail({ reason: 'pools-changed' });
  }
  // A list that was sent before may be waiting, unseen, for a restart. Sending this one ends that.
  if (!isEdited(drafts, sheet) && isSameList(basis.saved, sheet.pools)) {
    return fail({ reason: 'unchanged' });
  }
  const resolved = resolvePools(drafts, { ...sheet, saved: basis.saved });
  if (!resolved.ok) return resolved;

  const after = resolved.value.map((pool) => ({
    ...lineOf(pool),
    passwordSource: pool.passwordSource,
  }));
  const writes = resolved.value.map(({ passwordSource, ...pool }) => pool);
  const holds = (now: MinerPool[]) =>
    isSameList(now, writes) &&
    now.every(
      ({ password }, index) =>
        password === null || password === (writes[index]?.password ?? password)
    );

  // Where only a hidden password changes, the list reads the same whether the write landed or not.
  const isInvisible = holds(sheet.pools);

  return ok({
    summary: { kind: 'pools', before: sheet.pools.map(lineOf), after },
    cautions: [],
    send: (link) => writer.write(link, writes),
    readBack: isInvisible
      ? undefined
      : {
          patienceMs: 6 * SECOND_MS,
          silenceMs: MINUTE_MS,
          check: ({ pools }) => ({ is: holds(pools?.pools ?? []) ? 'matching' : 'different' }),
        },
  });
}

/** The list as it was sent, with the passwords that this phone knows. */
function sentPools({ drafts, basis }: PoolsChange): SavedPool[] {
  const resolved = resolvePools(drafts, basis);
  return (resolved.ok ? resolved.value : []).map((pool) => ({
    ...lineOf(pool),
    password: pool.password ?? savedPassword(pool, basis),
  }));
}

export function createPools(
  parts: ControlParts,
  visits: Visits,
  write: Write,
  whileListed: <T>(minerId: string, work: () => Promise<T>) => Promise<T | undefined>
) {
  /** The first list that is read is stored. After that, only a write replaces it. */
  async function reconcile(minerId: string, pools: MinerPool[]) {
    let saved = await readSavedPools(parts, minerId);
    if (!saved.length) {
      saved = pools.map(withoutPassword);
      await savePools(parts, minerId, saved);
    }
    const active = isSameList(saved, pools) ? pools.findIndex(({ isActive }) => isActive) : -1;
    await markActivePool(parts.db, minerId, active + 1);
    return saved;
  }

  const store = (minerId: string, pools: SavedPool[]) =>
    whileListed(minerId, () => savePools(parts, minerId, pools));

  return {
    async read(minerId: string): Promise<Result<PoolsView, Obstacle>> {
      const sight = await visits.look(minerId, 'pools');
      if (!sight.ok) return sight;
      const sheet = sight.value.pools;
      if (!sheet) return fail({ reason: 'unsupported' });
      const saved = await whileListed(minerId, () => reconcile(minerId, sheet.pools));
      return ok({ ...sheet, saved: saved ?? [] });
    },

    async apply(minerId: string, change: PoolsChange, credentials?: Credentials) {
      const { drafts, basis } = change;
      // While a new password is on its way, the old one can no longer be trusted to be the miner's.
      const doubted = basis.saved.filter(
        (pool) =>
          pool.password !== null &&
          drafts.some((one) => one.password !== null && isSamePool(one, pool))
      );
      const trusted = basis.saved.map((pool) =>
        doubted.includes(pool) ? withoutPassword(pool) : pool
      );
      if (doubted.length) await store(minerId, trusted);

      const sent = sentPools(change);
      const job: Job = {
        topic: 'pools',
        pools: sent.map(lineOf),
        plan: (sight) => planPools(change, sight),
      };
      const written = await write(minerId, job, credentials);
      if (tookHold(written)) await store(minerId, sent);
      // Part of it waits for a restart, and nobody knows which of its passwords.
      else if (written.ok && written.value.status === 'partly-applied')
        await store(minerId, sent.map(withoutPassword));
      else if (!written.ok && doubted.length) await store(minerId, basis.saved);
      return written;
    },
  };
}
