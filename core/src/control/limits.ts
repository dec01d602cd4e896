/** Which values may be sent. Firmware stores harmful ones without a word, so this is the guard. */
import type { NumberOffer, Range, Settings, SettingsSheet } from '../firmware/control';
import { NUMBER_KEYS, TUNING_KEYS, type Caution, type NumberKey } from './model';

/** For a miner that reports no range. A power target has none, and is then not offered. */
const FALLBACK_RANGES: Partial<Record<NumberKey, Range>> = {
  frequencyMhz: { min: 100, max: 1000 },
  coreVoltageMv: { min: 1000, max: 1400 },
  fanPct: { min: 20, max: 100 },
};

export const isWithin = (value: number, { min, max }: Range) => value >= min && value <= max;

const listedRange = ({ options }: NumberOffer): Range | undefined =>
  options?.length ? { min: Math.min(...options), max: Math.max(...options) } : undefined;

/** `null` where the setting cannot be written. */
export function rangeOf(key: NumberKey, { offers }: SettingsSheet): Range | null {
  const offer = offers[key];
  const range = offer && (offer.range ?? listedRange(offer) ?? FALLBACK_RANGES[key]);
  return range ? { min: range.min, max: offer.absoluteMax || range.max } : null;
}

/** Inside the range or, for a miner that is outside it, on the way there. */
export function isAllowed(key: NumberKey, value: number, sheet: SettingsSheet) {
  const range = rangeOf(key, sheet);
  if (!range) return false;
  // A stored manual speed says nothing of how the miner runs while its fan is automatic.
  const isInForce = key !== 'fanPct' || sheet.current.fanMode === 'manual';
  const from = (isInForce ? sheet.current[key] : undefined) ?? range.min;
  return isWithin(value, { min: Math.min(range.min, from), max: Math.max(range.max, from) });
}

/** The settings in `to` that would work the miner harder than it works now. */
export function raisedKeys(to: Settings, { current, offers }: SettingsSheet) {
  return TUNING_KEYS.filter((key) => {
    const rank = (settings: Settings) =>
      key === 'workMode' || key === 'workLevel'
        ? offers[key]?.indexOf(settings[key] ?? '')
        : settings[key];
    return (rank(to) ?? -1) > (rank(current) ?? -1);
  });
}

export function cautionsFor(change: Settings, sheet: SettingsSheet) {
  const cautions = NUMBER_KEYS.flatMap((key): Caution[] => {
    const [value, offer] = [change[key], sheet.offers[key]];
    const range = offer && (offer.makerRange ?? listedRange(offer));
    const isOutside = value !== undefined && range && !isWithin(value, range);
    return isOutside ? [{ kind: 'outside-maker-list', key, range }] : [];
  });
  if (raisedKeys(change, sheet).length) cautions.push({ kind: 'more-power' });
  if (change.fanMode === 'manual') cautions.push({ kind: 'manual-fan' });
  return cautions;
}
