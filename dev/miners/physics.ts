/** How a simulated miner's hashrate, power and heat follow from its settings. */

export interface MachineSettings {
  frequencyMhz: number;
  coreVoltageMv: number;
  fanMode: 'auto' | 'manual';
  /** The manual speed. */
  fanPct: number;
  /** The share of full work that a work mode or a power target asks for; 1 is stock. */
  load: number;
}

/** What a model does as it leaves the factory. */
export interface Rating {
  hashrateThs: number;
  powerW: number;
  chipTempC: number;
  frequencyMhz: number;
  coreVoltageMv: number;
}

const ROOM_TEMP_C = 24;
const STOCK_FAN_PCT = 55;
const FULL_FAN_RPM = 6000;
const IDLE_POWER_SHARE = 0.1;

export const stockSettings = ({ frequencyMhz, coreVoltageMv }: Rating): MachineSettings => ({
  frequencyMhz,
  coreVoltageMv,
  fanMode: 'auto',
  fanPct: STOCK_FAN_PCT,
  load: 1,
});

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** At stock settings this gives the rating exactly. `effort` is 1 while mining and 0 while idle. */
export function simulate(rating: Rating, settings: MachineSettings, effort: number) {
  const speed = settings.frequencyMhz / rating.frequencyMhz;
  const voltage = settings.coreVoltageMv / rating.coreVoltageMv;
  const work = effort * speed * settings.load;
  // Chips need more voltage to go faster, and make errors once they lack more than 2% of it.
  const shortfall = 1 + (speed - 1) * 0.3 - voltage;
  const errorShare = effort && clamp((shortfall - 0.02) * 4, 0, 1);
  const heat = Math.max(IDLE_POWER_SHARE, work * voltage ** 2);
  const fanPct =
    settings.fanMode === 'manual' ? settings.fanPct : clamp(STOCK_FAN_PCT * heat, 25, 100);
  const cooling = Math.sqrt(Math.max(fanPct, 5) / STOCK_FAN_PCT);
  const riseC = ((rating.chipTempC - ROOM_TEMP_C) * heat) / cooling;

  return {
    hashrateThs: rating.hashrateThs * work * (1 - errorShare),
    expectedHashrateThs: rating.hashrateThs * speed * settings.load,
    errorPct: errorShare * 100,
    powerW: rating.powerW * heat,
    chipTempC: ROOM_TEMP_C + riseC,
    vrTempC: ROOM_TEMP_C + riseC * 0.75,
    boardTempC: ROOM_TEMP_C + riseC * 0.5,
    fanPct: Math.round(fanPct),
    fanRpm: Math.round((fanPct / 100) * FULL_FAN_RPM),
  };
}
