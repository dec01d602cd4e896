/** Plans a change of settings: only what differs, and only within the limits. */
import type { Settings } from '../firmware/control';
import { fail, ok } from '../result';
import { MINUTE_MS, SECOND_MS } from '../time';
import { cautionsFor, isAllowed, rangeOf } from './limits';
import { keysOf, NUMBER_KEYS, pick, type SettingKey, type TrialStep } from './model';
import type { Finding, Planned, Sight } from './plan';

/** These make a miner stop or retune its boards before it shows them. */
const SLOW_KEYS: SettingKey[] = ['paused', 'workMode', 'workLevel', 'powerTargetW'];

/** Firmware keeps a frequency as a 32-bit float, so it reads back with stray decimals. */
const isSame = (one: unknown, other: unknown) =>
  typeof one === 'number' && typeof other === 'number'
    ? Math.abs(one - other) < 0.01
    : one === other;

export const differingKeys = (wanted: Settings, current: Settings) =>
  keysOf(wanted).filter((key) => !isSame(wanted[key], current[key]));

/** A fan's mode and speed travel together, and an automatic fan has no speed. */
function withWholeFan(settings: Settings, keys: SettingKey[]) {
  const others = keys.filter((key) => key !== 'fanMode' && key !== 'fanPct');
  if (others.length === keys.length) return pick(settings, keys);
  const fan: SettingKey[] = settings.fanMode === 'manual' ? ['fanMode', 'fanPct'] : ['fanMode'];
  return pick(settings, [...others, ...fan]);
}

/** The part of `wanted` that the miner does not have yet. */
export function changeFrom(current: Settings, wanted: Settings) {
  const fanMode = wanted.fanMode ?? (wanted.fanPct === undefined ? undefined : 'manual');
  const fanPct = fanMode === 'manual' ? (wanted.fanPct ?? current.fanPct ?? NaN) : undefined;
  const whole = { ...wanted, fanMode, fanPct };
  return withWholeFan(whole, differingKeys(whole, current));
}

function isOffered(key: SettingKey, change: Settings, { settings, report }: Sight) {
  switch (key) {
    case 'paused':
      return report.identity.capabilities.includes('pause');
    case 'workMode':
    case 'workLevel':
      return settings.offers[key]?.includes(change[key] ?? '') === true;
    default:
      return rangeOf(key === 'fanMode' ? 'fanPct' : key, settings) !== null;
  }
}

function compare(before: Settings, change: Settings, now: Settings): Finding {
  const missed = differingKeys(change, now);
  if (!missed.length) return { is: 'matching' };
  if (missed.every((key) => now[key] === undefined)) return { is: 'unreadable' };
  const found = withWholeFan(now, keysOf(change));
  return differingKeys(found, before).length ? { is: 'different', found } : { is: 'different' };
}

/** Skips the ranges, so it is only for values that this very miner was running on. */
export function planRestore(wanted: Settings, sight: Sight, step?: TrialStep): Planned {
  const { settings: sheet, control } = sight;
  const writer = control.settings;
  const change = changeFrom(sheet.current, wanted);
  const keys = keysOf(change);
  if (!writer || !keys.every((key) => isOffered(key, change, sight))) {
    return fail({ reason: 'unsupported' });
  }
  if (!keys.length) return fail({ reason: 'unchanged' });

  const before = withWholeFan(sheet.current, keys);
  return ok({
    summary: { kind: 'settings', before, after: change, step },
    cautions: cautionsFor(change, sheet),
    send: (link) => writer.write(link, change),
    readBack: {
      patienceMs: (keys.some((key) => SLOW_KEYS.includes(key)) ? 20 : 3) * SECOND_MS,
      silenceMs: MINUTE_MS,
      check: ({ settings }) => compare(before, change, settings.current),
    },
  });
}

export function planSettings(wanted: Settings, sight: Sight, step?: TrialStep): Planned {
  const change = changeFrom(sight.settings.current, wanted);
  for (const key of NUMBER_KEYS) {
    const [value, range] = [change[key], rangeOf(key, sight.settings)];
    if (value !== undefined && range && !isAllowed(key, value, sight.settings)) {
      return fail({ reason: 'out-of-range', key, range });
    }
  }
  return planRestore(wanted, sight, step);
}
