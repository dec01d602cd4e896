/** Pools as stock firmware lists and takes them. */
import type { MinerPool, PoolRules, PoolWrite } from '../control';
import { MinerError } from '../failure';
import { amount, fields, list, text, total } from '../fields';

export interface LivePool extends MinerPool {
  isDown: boolean;
  accepted: number | null;
  rejected: number | null;
}

type PoolFields = Partial<
  Record<'url' | 'worker' | 'password' | 'status' | 'isActive' | 'accepted' | 'rejected', unknown>
>;

export const POOL_SLOTS = 3;

/** What is safe to assume of a firmware that states no limits of its own. */
export const PLAIN_POOL_RULES: PoolRules = {
  maxPools: POOL_SLOTS,
  canRemove: true,
  supportsTls: false,
  forbiddenCharacters: '',
  maxBytes: { url: 255, worker: 255, password: 255 },
  keepsPassword: 'never',
};

/** A word that is not listed here raises no alarm. "Deed" is Bitmain's own spelling. */
const DOWN = /^(dead|deed|disabled|offline|unreachable)$/i;

/** A password goes back to the miner, so it is never trimmed. A masked one is not known. */
const passwordFrom = (value: unknown) =>
  typeof value === 'string' && !/^\*+$/.test(value) ? value : null;

/** Takes each slot's fields in order of priority, and leaves out the empty slots. */
const filledSlots = (slots: PoolFields[]): LivePool[] =>
  slots.flatMap((pool, slot) => {
    const url = text(pool.url);
    if (!url) return [];
    return {
      slot,
      url: url.includes('://') ? url : `stratum+tcp://${url}`,
      worker: text(pool.worker) ?? '',
      password: passwordFrom(pool.password),
      isActive: pool.isActive === true,
      isDown: DOWN.test(text(pool.status) ?? ''),
      accepted: amount(pool.accepted),
      rejected: amount(pool.rejected),
    };
  });

/** `null` for a list whose slots have no URL field, which says nothing of the miner's pools. */
export const livePools = (slots: PoolFields[]) =>
  slots.length > 0 && slots.every(({ url }) => typeof url !== 'string') ? null : filledSlots(slots);

export const shareTotals = (pools: LivePool[] | null) => ({
  sharesAccepted: total((pools ?? []).map(({ accepted }) => accepted)),
  sharesRejected: total((pools ?? []).map(({ rejected }) => rejected)),
});

export const editablePool = ({ slot, url, worker, password, isActive }: LivePool): MinerPool => ({
  slot,
  url,
  worker,
  password,
  isActive,
});

/** The `{ url, user, pass }` slots of a saved configuration, with the one in use marked. */
export function savedPools(slots: unknown, running: LivePool[] | null): MinerPool[] {
  const active = running?.find(({ isActive }) => isActive);
  const saved = filledSlots(
    list(slots)
      .map(fields)
      .map(({ url, user, pass }) => ({ url, worker: user, password: pass }))
  );
  const inUse = saved.find(({ url, worker }) => url === active?.url && worker === active.worker);
  return saved.map((pool) => ({ ...editablePool(pool), isActive: pool === inUse }));
}

/** No stock firmware keeps a password that a write leaves out, so such a write is never sent. */
export function passwordOf({ password }: PoolWrite) {
  if (password === null) throw new MinerError('rejected');
  return password;
}

/** Every `{ url, user, pass }` slot of a configuration. Empty strings clear one. */
export const slotsToSave = (pools: PoolWrite[]) =>
  Array.from({ length: POOL_SLOTS }, (_, slot) => pools[slot]).map((pool) => ({
    url: pool?.url ?? '',
    user: pool?.worker ?? '',
    pass: pool ? passwordOf(pool) : '',
  }));
