/** Pools as flat keys: `stratumURL` and its kin, and their `fallback…` twins for a second pool. */
import type { MinerPool, PoolRules, PoolWrite } from '../control';
import type { Fields } from '../fields';
import { BLANK_PASSWORD, POOL_TEXT_RULES, poolIn, withPool } from './poolRecord';
import { isOn } from './values';

const POOL_KEY = /^(stratum|sv2)[A-Z]/;

const keyAt = (slot: number, key: string) =>
  slot === 0 ? key : `fallback${key.charAt(0).toUpperCase()}${key.slice(1)}`;

const slotsOf = (info: Fields) => ('fallbackStratumURL' in info ? [0, 1] : [0]);

/** A slot's fields under the first slot's names. */
const fieldsAt = (info: Fields, slot: number, options: string[]): Fields =>
  Object.fromEntries(
    ['stratumURL', 'stratumPort', 'stratumUser', ...options].map((key) => [
      key,
      info[keyAt(slot, key)],
    ])
  );

/** A slot with all of its options. A key without a twin belongs to no one pool. */
function recordAt(info: Fields, slot: number): Fields {
  const keys = Object.keys(info).filter(
    (key) => POOL_KEY.test(key) && slotsOf(info).every((each) => keyAt(each, key) in info)
  );
  return fieldsAt(info, slot, keys);
}

export const flatPools = (
  info: Fields,
  activeSlots = [Number(isOn(info.isUsingFallbackStratum))]
): MinerPool[] =>
  slotsOf(info).flatMap((slot) =>
    poolIn(fieldsAt(info, slot, ['stratumTLS']), slot, activeSlots.includes(slot))
  );

export const flatPoolRules = (info: Fields): PoolRules => ({
  ...POOL_TEXT_RULES,
  maxPools: slotsOf(info).length,
  canRemove: true,
  supportsTls: 'stratumTLS' in info,
  // A password cannot be read, and stays with its slot.
  keepsPassword: 'in-place',
});

/** A new pool must not inherit Stratum V2 or a certificate from the one whose slot it takes. */
function vacated(record: Fields): Fields {
  const { stratumProtocol: protocol, stratumTLS: tls } = record;
  return {
    ...record,
    stratumProtocol: protocol && (typeof protocol === 'string' ? 'SV1' : 0),
    stratumTLS: tls === 2 ? 1 : tls,
  };
}

function recordFor(info: Fields, slot: number, pool: PoolWrite | undefined): Fields {
  if (!pool) return { stratumURL: '' };
  const { fromSlot, password } = pool;
  const options = fromSlot === null ? vacated(recordAt(info, slot)) : recordAt(info, fromSlot);
  const stratumPassword = password ?? (fromSlot === slot ? undefined : BLANK_PASSWORD);
  return { ...withPool(options, pool), stratumPassword };
}

/** Only the keys that differ. A pool that moves takes all its options along. */
export const flatPoolChange = (info: Fields, pools: PoolWrite[]): Fields =>
  Object.fromEntries(
    slotsOf(info).flatMap((slot) =>
      Object.entries(recordFor(info, slot, pools[slot]))
        .map(([key, value]) => [keyAt(slot, key), value] as const)
        .filter(([key, value]) => value !== info[key])
    )
  );
