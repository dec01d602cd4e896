/** Pools as they are being edited, and how each keeps its own password. */
import type { MinerPool, PoolSheet, PoolWrite } from '../firmware/control';
import { fail, ok, type Result } from '../result';
import type { Obstacle, PasswordSource, PoolLine, PoolProblem } from './model';
import { POOL_FIELDS, poolProblem, tidyPoolField } from './poolRules';

/** What pools expect from a miner that has no password. */
const USUAL_PASSWORD = 'x';

/** Here a `null` password is one that the user has not touched, and an empty one is none. */
export type PoolDraft = PoolWrite;

/** A pool that this phone has stored, with its password if the keychain has one. */
export type SavedPool = PoolLine & { password: string | null };

export interface PoolsView extends PoolSheet {
  saved: SavedPool[];
}

export type ResolvedPool = PoolWrite & { passwordSource: PasswordSource };

export const isSamePool = (one: PoolLine, other: PoolLine | undefined) =>
  one.url.toLowerCase() === other?.url.toLowerCase() && one.worker === other.worker;

export const isSameList = (one: PoolLine[], other: PoolLine[]) =>
  one.length === other.length && one.every((pool, index) => isSamePool(pool, other[index]));

export const draftsOf = (pools: MinerPool[]): PoolDraft[] =>
  pools.map(({ slot, url, worker }) => ({ fromSlot: slot, url, worker, password: null }));

export const originOf = ({ fromSlot }: PoolDraft, { pools }: PoolSheet) =>
  pools.find(({ slot }) => slot === fromSlot);

/** Two pools can differ by password alone, and then neither can be told by its address. */
function onlyMatch<Pool extends PoolLine>(pool: PoolLine, among: Pool[]) {
  const matches = among.filter((one) => isSamePool(one, pool));
  return matches.length === 1 ? matches[0] : undefined;
}

/** The stored list, to put back on a miner that was reset or changed elsewhere. */
export const savedDrafts = ({ saved, pools }: PoolsView): PoolDraft[] =>
  saved.map((pool) => ({
    ...pool,
    fromSlot: (onlyMatch(pool, saved) && onlyMatch(pool, pools)?.slot) ?? null,
    password: null,
  }));

export const isEdited = (drafts: PoolDraft[], { pools }: PoolSheet) =>
  !isSameList(drafts, pools) ||
  drafts.some(
    ({ fromSlot, password }, index) => password !== null || fromSlot !== pools[index]?.slot
  );

/** The keychain's password for the pool that a draft came from. */
export function savedPassword(draft: PoolDraft, view: PoolsView) {
  const origin = originOf(draft, view);
  if (origin && isSameList(view.pools, view.saved)) {
    return view.saved[view.pools.indexOf(origin)]?.password ?? null;
  }
  if (origin && !onlyMatch(origin, view.pools)) return null;
  return onlyMatch(origin ?? draft, view.saved)?.password ?? null;
}

function passwordFor(
  draft: PoolDraft,
  index: number,
  view: PoolsView
): Pick<ResolvedPool, 'password' | 'passwordSource'> | null {
  if (draft.password !== null)
    return { password: draft.password || USUAL_PASSWORD, passwordSource: 'typed' };
  const origin = originOf(draft, view);
  const { keepsPassword } = view.rules;
  const survives =
    keepsPassword === 'always' || (keepsPassword === 'in-place' && origin === view.pools[index]);
  if (origin && (survives || origin.password !== null)) {
    return { password: origin.password, passwordSource: 'kept' };
  }
  const password = savedPassword(draft, view);
  return password === null ? null : { password, passwordSource: 'saved' };
}

/** What to write for the draft at this place in the order, or what stands in the way. */
export function resolvePool(
  draft: PoolDraft,
  index: number,
  view: PoolsView
): Result<ResolvedPool, PoolProblem> {
  const origin = originOf(draft, view);
  const secret = passwordFor(draft, index, view);
  const pool = { ...draft, ...secret };
  for (const field of POOL_FIELDS) {
    const text = pool[field];
    if (text === null || text === origin?.[field]) continue;
    const tidy = tidyPoolField(field, text);
    const problem = poolProblem(field, tidy, view.rules);
    if (problem) return fail(problem);
    pool[field] = tidy;
  }
  if (!secret) return fail({ field: 'password', kind: 'required' });
  return ok({ ...pool, passwordSource: secret.passwordSource });
}

export function resolvePools(
  drafts: PoolDraft[],
  view: PoolsView
): Result<ResolvedPool[], Obstacle> {
  const { maxPools, canRemove } = view.rules;
  if (!drafts.length) return fail({ reason: 'no-pools' });
  if (drafts.length > maxPools) return fail({ reason: 'too-many-pools', maxPools });
  if (drafts.length < view.pools.length && !canRemove) return fail({ reason: 'cannot-remove' });

  const pools: ResolvedPool[] = [];
  for (const [index, draft] of drafts.entries()) {
    const pool = resolvePool(draft, index, view);
    if (!pool.ok) return fail({ reason: 'bad-pool', index, problem: pool.error });
    pools.push(pool.value);
  }
  return ok(pools);
}
