/** A stand-in for each open firmware, by model. */
import type { Fields } from '@pitlamp/core/firmware/fields';

import type { StandInFactory } from '../standIn';
import { axeOs } from './axeOs';
import { BC04, DC02, GAMMA, LV07, NERDAXE, NERDQAXE, NMAXE_GAMMA, SUPRA, ULTRA } from './boards';
import { hammer2, hammer3 } from './hammer';
import { luckyMiner } from './lucky';
import { nerd } from './nerd';
import { nmAxe } from './nmAxe';

/** Narrower than the lists that the miner gives, so that the app can run into them. */
function strictLimits({ frequency, coreVoltage }: Fields) {
  if (Number(frequency) > 600) return 'Frequency out of range (400-600 MHz)';
  if (Number(coreVoltage) > 1200) return 'Core voltage out of range (1000-1200 mV)';
  return undefined;
}

export const OPEN_STAND_INS = {
  'bitaxe-gamma': axeOs(GAMMA, 'v2.15.0'),
  'bitaxe-gamma-2.10': axeOs(GAMMA, 'v2.10.1'),
  'bitaxe-strict': axeOs(GAMMA, 'v2.14.0-strict', strictLimits),
  'bitaxe-supra': axeOs(SUPRA, 'v2.12.2'),
  'bitaxe-ultra': axeOs(ULTRA, 'v2.4.5'),
  'bitaxe-ultra-2.1': axeOs(ULTRA, 'v2.1.3'),
  'nerdqaxe-plusplus': nerd(NERDQAXE, 'v1.0.37.1'),
  'nerdqaxe-otp': nerd(NERDQAXE, 'v1.0.37.1', { otp: true }),
  nerdaxe: nerd(NERDAXE, 'v1.0.28'),
  'nmaxe-gamma': nmAxe(NMAXE_GAMMA, 'nested'),
  'nmaxe-gamma-2.9.31': nmAxe(NMAXE_GAMMA, 'renamed'),
  'nmaxe-gamma-2.9.21': nmAxe(NMAXE_GAMMA, 'flat'),
  'lucky-lv07': luckyMiner(LV07),
  'hammer-dc02': hammer2(DC02),
  'hammer-bc04': hammer3(BC04),
} satisfies Record<string, StandInFactory>;
