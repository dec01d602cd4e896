/** The fields that AxeOS named and its forks kept, and the ways in which they print a difficulty. */
import type { Machine } from '../machine';
import type { Rating } from '../physics';

export interface Board extends Rating {
  /** Begins the hostname. */
  name: string;
  deviceModel: string;
  chip: 'BM1397' | 'BM1366' | 'BM1368' | 'BM1370' | 'MSBT0501';
  chipCount: number;
}

export function suffixed(difficulty: number, print: (scaled: number) => string) {
  const step = Math.max(0, Math.floor(Math.log10(difficulty) / 3));
  return step ? `${print(difficulty / 1000 ** step)}${'kMGTPE'[step - 1]}` : String(difficulty);
}

export const threeDigits = (difficulty: number) =>
  suffixed(difficulty, (scaled) => String(Number(scaled.toPrecision(3))).replace('1000', '1e+03'));

export function commonInfo(machine: Machine, board: Board) {
  const now = machine.read();
  const coreCount = (machine.rating.hashrateThs * 1e6) / machine.rating.frequencyMhz;
  return {
    power: now.powerW,
    voltage: board.chipCount > 1 ? 12_062.5 : 5039.0625,
    temp: now.chipTempC,
    hashRate: now.hashrateThs * 1000,
    coreVoltage: machine.settings.coreVoltageMv,
    coreVoltageActual: machine.halted ? 0 : machine.running.coreVoltageMv - 4,
    frequency: machine.settings.frequencyMhz,
    ssid: 'Home',
    hostname: machine.hostname,
    sharesAccepted: now.sharesAccepted,
    sharesRejected: now.sharesRejected,
    uptimeSeconds: now.uptimeS,
    ASICModel: board.chip,
    smallCoreCount: Math.round(coreCount / board.chipCount),
    autofanspeed: Number(machine.settings.fanMode === 'auto'),
    fanspeed: now.fanPct,
    fanrpm: now.fanRpm,
  };
}

/** The earliest shape: `fanSpeed` is the RPM, and `fanspeed` the stored manual speed. */
export const earliestFan = (machine: Machine) => ({
  fanrpm: undefined,
  fanSpeed: machine.read().fanRpm,
  fanspeed: machine.settings.fanPct,
});

/** Returns a function that tells whether the machine has rebooted since it was last called. */
export function watchReboots(machine: Machine) {
  let seen = machine.rebootCount;
  return () => seen !== (seen = machine.rebootCount);
}
