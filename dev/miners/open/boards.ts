/** The boards that the open-firmware stand-ins run on, as they leave the factory. */
import type { Bitaxe } from './axeOsInfo';
import type { Board } from './info';

type Figures = [hashrateThs: number, powerW: number, chipTempC: number, mhz: number, mv: number];

const board = (
  name: string,
  deviceModel: string,
  [chipCount, chip]: [number, Board['chip']],
  [hashrateThs, powerW, chipTempC, frequencyMhz, coreVoltageMv]: Figures
): Board => ({
  ...{ name, deviceModel, chip, chipCount },
  ...{ hashrateThs, powerW, chipTempC, frequencyMhz, coreVoltageMv },
});

export const GAMMA: Bitaxe = {
  ...board('gamma', 'Gamma', [1, 'BM1370'], [1.07, 18, 58, 525, 1150]),
  boardVersion: '601',
  hasVrSensor: true,
  frequencyOptions: [400, 490, 525, 550, 600, 625],
  voltageOptions: [1000, 1060, 1100, 1150, 1200, 1250],
};

export const SUPRA: Bitaxe = {
  ...board('supra', 'Supra', [1, 'BM1368'], [0.625, 14, 55, 490, 1166]),
  boardVersion: '402',
  hasVrSensor: true,
  frequencyOptions: [400, 425, 450, 475, 485, 490, 500, 525, 550, 575],
  voltageOptions: [1100, 1150, 1166, 1200, 1250, 1300],
};

export const ULTRA: Bitaxe = {
  ...board('ultra', 'Ultra', [1, 'BM1366'], [0.43, 12, 52, 485, 1200]),
  boardVersion: '204',
  hasVrSensor: false,
  frequencyOptions: [400, 425, 450, 475, 485, 500, 525, 550, 575],
  voltageOptions: [1100, 1150, 1200, 1250, 1300],
};

export const NERDAXE = { ...ULTRA, name: 'nerdaxe', deviceModel: 'NerdAxe' };

export const NERDQAXE = {
  ...board('nerdqaxe', 'NerdQAxe++', [4, 'BM1370'], [4.9, 76, 56, 600, 1150]),
  hasVrSensor: true,
  frequencyOptions: [500, 515, 525, 550, 575, 590, 600],
  voltageOptions: [1120, 1130, 1140, 1150, 1160, 1170, 1180, 1190, 1200],
};

export const NMAXE_GAMMA = {
  ...board('nmaxe', 'NMAxeGamma', [1, 'BM1370'], [1.22, 20, 54, 600, 1125]),
  frequencyOptions: [400, 440, 490, 550, 575, 600, 650, 700],
  voltageOptions: [1000, 1025, 1050, 1100, 1125, 1150, 1175, 1200, 1225, 1250],
};

export const LV07 = board('lucky', 'LV07', [2, 'BM1366'], [0.86, 26, 60, 485, 1200]);
export const DC02 = board('hammer', 'DC02', [2, 'MSBT0501'], [0.00015, 50, 60, 2000, 1270]);
export const BC04 = board('hammer', 'BC04', [4, 'BM1370'], [6, 100, 62, 750, 1200]);
