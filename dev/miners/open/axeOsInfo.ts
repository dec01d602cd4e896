/** What AxeOS reports, with each key from the release that brought it. */
import type { Machine } from '../machine';
import { commonInfo, earliestFan, suffixed, threeDigits, type Board } from './info';

export interface Bitaxe extends Board {
  boardVersion: string;
  hasVrSensor: boolean;
  frequencyOptions: number[];
  voltageOptions: number[];
}

function printed(difficulty: number, minor: number) {
  if (minor >= 11) return difficulty;
  if (minor < 8) return threeDigits(difficulty);
  return suffixed(difficulty, (scaled) => scaled.toFixed(2) + (minor === 10 ? ' ' : ''));
}

/** `minor` is the 15 of 2.15. */
export function axeOsInfo(machine: Machine, board: Bitaxe, minor: number) {
  const now = machine.read();
  const since = (release: number, keys: object) => (minor >= release ? keys : {});
  return {
    ...commonInfo(machine, board),
    ...(minor < 2 && { ...earliestFan(machine), hostname: undefined }),
    boardVersion: board.boardVersion,
    bestDiff: printed(machine.bestDiff, minor),
    ...since(2, {
      vrTemp: board.hasVrSensor ? now.vrTempC : 0,
      bestSessionDiff: printed(machine.sessionBestDiff, minor),
      overheat_mode: Number(machine.halted === 'overheated'),
      asicCount: minor < 9 ? board.chipCount : undefined,
    }),
    ...since(3, { macAddr: machine.mac, isUsingFallbackStratum: Number(machine.activePool === 1) }),
    ...since(6, {
      overclockEnabled: 0,
      wifiRSSI: -54,
      power_fault: machine.halted === 'fault' ? 'Power Fault Detected.' : undefined,
    }),
    ...since(8, { expectedHashrate: now.expectedHashrateThs * 1000 }),
    ...since(10, { temp2: 0 }),
    ...since(11, {
      temp2: -1,
      fan2rpm: 0,
      manualFanSpeed: machine.settings.fanPct,
      errorPercentage: now.errorPct,
      networkDifficulty: machine.networkDifficulty,
      blockFound: Math.min(1, machine.sessionBlockCount),
    }),
    ...since(12, { hashRate_1m: now.expectedHashrateThs * 1000 }),
    ...since(13, { blockFound: machine.sessionBlockCount }),
    ...since(14, { miningPaused: machine.paused }),
    ...(minor >= 14 && !machine.isMining && { expectedHashrate: 0 }),
    ...(minor < 11 && machine.halted === 'overheated' && { frequency: 50, coreVoltage: 1000 }),
  };
}

export const axeOsAsic = (board: Omit<Bitaxe, 'boardVersion'>) => ({
  ASICModel: board.chip,
  deviceModel: board.deviceModel,
  asicCount: board.chipCount,
  defaultFrequency: board.frequencyMhz,
  frequencyOptions: board.frequencyOptions,
  defaultVoltage: board.coreVoltageMv,
  voltageOptions: board.voltageOptions,
});
