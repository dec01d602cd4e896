/** Tuning and the fan under the keys that AxeOS named. */
import type { Settings, SettingsSheet } from '../control';
import { number, positive, type Fields } from '../fields';
import type { Capability } from '../report';
import { reportsStoredFanSpeed } from './readings';
import type { TuningOffers } from './tuning';
import { isOn, known, wholePercent } from './values';

export function fanModeOf({ autofanspeed: mode }: Fields) {
  if (typeof mode !== 'boolean' && number(mode) === null) return null;
  return isOn(mode) ? 'auto' : 'manual';
}

/** Between the two keys that hold it, the stored speed shows only while the fan runs at it. */
function storedFanPct(info: Fields) {
  if ('manualFanSpeed' in info) return wholePercent(info.manualFanSpeed);
  const isStored = reportsStoredFanSpeed(info) || fanModeOf(info) === 'manual';
  return isStored ? wholePercent(info.fanspeed) : null;
}

export const flatSheet = (info: Fields, tuning: TuningOffers): SettingsSheet => ({
  current: known<Settings>({
    frequencyMhz: positive(info.frequency),
    coreVoltageMv: positive(info.coreVoltage),
    fanMode: fanModeOf(info),
    fanPct: storedFanPct(info),
    paused: 'miningPaused' in info ? isOn(info.miningPaused) : null,
  }),
  offers: fanModeOf(info) ? { ...tuning, fanPct: {} } : tuning,
});

export const capabilitiesOf = (
  { frequencyMhz, coreVoltageMv }: TuningOffers,
  others: Partial<Record<Capability, boolean>>
) =>
  Object.entries({ frequency: frequencyMhz, 'core-voltage': coreVoltageMv, ...others })
    .filter(([, has]) => has)
    .map(([capability]) => capability as Capability);

/** The key that sets the manual speed was renamed. The old one is still reported, and ignored. */
export const flatChange = (
  info: Fields,
  { frequencyMhz, coreVoltageMv, fanMode, fanPct }: Settings
) => ({
  frequency: frequencyMhz,
  coreVoltage: coreVoltageMv,
  autofanspeed: fanMode && Number(fanMode === 'auto'),
  ['manualFanSpeed' in info ? 'manualFanSpeed' : 'fanspeed']: fanPct,
});
