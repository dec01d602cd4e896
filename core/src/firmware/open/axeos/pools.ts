/** AxeOS pools: flat keys up to 2.14, and from 2.15 eight slots of which two are selected. */
import type { MinerPool, PoolRules, PoolWrite, WriteEffect } from '../../control';
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { amount, fields, list, type Fields } from '../../fields';
import { getInfo, patch, SETTINGS_PATH } from '../api';
import { flatPoolChange, flatPoolRules, flatPools } from '../flatPools';
import { BLANK_PASSWORD, POOL_TEXT_RULES, poolIn, withPool } from '../poolRecord';
import { isOn } from '../values';

const SLOTS = [0, 1, 2, 3, 4, 5, 6, 7];

/** Keeps a slot's password. One that is left out is reset, and flat keys would store the stars. */
const KEEP_PASSWORD = '*****';

const SLOT_RULES: PoolRules = {
  ...POOL_TEXT_RULES,
  maxPools: 2,
  canRemove: true,
  supportsTls: true,
  keepsPassword: 'always',
};

/** Such firmware still reports the flat keys, but ignores a write to them. */
const hasSlots = (info: Fields) => Array.isArray(info.pools);

/** Only filled slots are listed, so a slot is found by its id. */
const recordAt = (info: Fields, slot: number | null) =>
  list(info.pools)
    .map(fields)
    .find(({ id }) => id === slot);

const selectedSlots = (info: Fields) => [
  amount(info.primaryPoolIndex) ?? 0,
  amount(info.secondaryPoolIndex) ?? 1,
];

export function poolsOf(info: Fields): MinerPool[] {
  if (!hasSlots(info)) return flatPools(info);
  const selected = selectedSlots(info);
  const active = selected[Number(isOn(info.isUsingFallbackStratum))];
  return [...new Set(selected)].flatMap((slot) =>
    poolIn(recordAt(info, slot) ?? {}, slot, slot === active)
  );
}

/** A pool stays in its slot with its password, and the order is set by selecting slots. */
function slotChange(info: Fields, pools: PoolWrite[]) {
  const empty = SLOTS.filter((slot) => !recordAt(info, slot));
  const free = [...new Set([...selectedSlots(info), ...empty])].filter((slot) =>
    pools.every(({ fromSlot }) => fromSlot !== slot)
  );
  // A write replaces the whole record, so every option is sent back.
  const records = pools.map((pool) => {
    const id = pool.fromSlot ?? free.shift();
    if (id === undefined) throw new MinerError('rejected', 'All eight pool slots are filled');
    const kept = pool.fromSlot === null ? BLANK_PASSWORD : KEEP_PASSWORD;
    const record = withPool(recordAt(info, pool.fromSlot) ?? {}, pool);
    return { ...record, id, stratumPassword: pool.password ?? kept };
  });
  // Two slots are always selected, so a lone pool is its own fallback.
  return {
    pools: records,
    primaryPoolIndex: records[0]?.id,
    secondaryPoolIndex: records.at(-1)?.id,
  };
}

/** A miner can be pinned to its second pool, which would undo a new order at the restart. */
function unpinning(info: Fields, pools: PoolWrite[]) {
  const keepsSecond = pools[1] && pools[1].fromSlot === poolsOf(info)[1]?.slot;
  const mayBePinned = isOn(info.useFallbackStratum) || isOn(info.isUsingFallbackStratum);
  return mayBePinned && !keepsSecond ? { useFallbackStratum: 0 } : {};
}

export async function readPools(link: MinerLink) {
  const info = await getInfo(link, 'axeos');
  return { pools: poolsOf(info), rules: hasSlots(info) ? SLOT_RULES : flatPoolRules(info) };
}

export async function writePools(link: MinerLink, pools: PoolWrite[]): Promise<WriteEffect> {
  const info = await getInfo(link, 'axeos');
  const change = hasSlots(info) ? slotChange(info, pools) : flatPoolChange(info, pools);
  await patch(link, SETTINGS_PATH, { ...change, ...unpinning(info, pools) });
  const isReselected = String(selectedSlots(change)) !== String(selectedSlots(info));
  return isReselected ? 'hidden-until-restart' : 'after-restart';
}
