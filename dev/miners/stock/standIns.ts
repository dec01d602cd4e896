/** A stand-in for each stock firmware, by model. */
import type { MachineOptions } from '../machine';
import type { StandInFactory } from '../standIn';
import { createAntminer, type AntminerModel } from './antminer';
import { createAvalon } from './avalon';
import type { AvalonModel } from './avalonSensors';
import { createBraiinsS9, createMiniMiner } from './braiins';
import { createElphapex } from './elphapex';
import { createLuxos } from './luxos';
import { createVnish } from './vnish';
import { createWhatsminerV2, createWhatsminerV3 } from './whatsminer';

/** These models take no frequency or voltage, so one pair serves for all. */
const rated = (name: string, hashrateThs: number, powerW: number, chipTempC: number) => ({
  name,
  hashrateThs,
  powerW,
  chipTempC,
  frequencyMhz: 500,
  coreVoltageMv: 12_000,
});

const avalon = (model: AvalonModel) => (options?: MachineOptions) => createAvalon(model, options);
const antminer = (model: AntminerModel) => (options?: MachineOptions) =>
  createAntminer(model, options);

export const STOCK_STAND_INS = {
  'avalon-nano-3': avalon({
    ...rated('nano3', 3, 95, 88),
    code: 'nano3',
    product: 'Avalonnano',
    modeLoads: [0.7, 1, 1.3],
    options: ['reboot'],
  }),
  'avalon-nano-3s': avalon({
    ...rated('nano3s', 5, 100, 90),
    code: 'Nano3s',
    product: 'Avalon Nano3s',
    modeLoads: [0.7, 1, 1.25],
    options: ['reboot', 'workmode', 'fan-spd', 'ledset'],
  }),
  'avalon-mini-3': avalon({
    ...rated('mini3', 37.5, 800, 84),
    code: 'Mini3',
    product: 'Avalon Mini3',
    modeLoads: [0.9, 1, 0.6],
    options: ['reboot', 'workmode', 'worklevel', 'softoff', 'softon'],
  }),
  'avalon-q': avalon({
    ...rated('q', 75, 1300, 82),
    code: 'Q',
    product: 'Avalon Q',
    modeLoads: [0.65, 1, 1.25],
    options: ['reboot', 'workmode', 'fan-spd', 'softoff', 'softon'],
  }),
  'antminer-s9': antminer({
    ...rated('antminer-s9', 13.5, 1350, 82),
    type: 'Antminer S9',
    generation: 2017,
    rateUnit: 'GH',
  }),
  'antminer-s19': antminer({
    ...rated('antminer-s19', 95, 3250, 76),
    type: 'Antminer S19',
    generation: 2020,
    rateUnit: 'GH',
  }),
  'antminer-l3-plus': antminer({
    ...rated('antminer-l3', 0.000_504, 800, 56),
    type: 'Antminer L3+',
    generation: 2017,
    rateUnit: 'MH',
  }),
  'antminer-l9': antminer({
    ...rated('antminer-l9', 0.016, 3360, 72),
    type: 'Antminer L9',
    generation: 2024,
    rateUnit: 'GH',
  }),
  'braiins-mini-miner': createMiniMiner,
  'braiins-s9': createBraiinsS9,
  'luxos-s19': createLuxos,
  'vnish-s21': createVnish,
  'whatsminer-m30s': createWhatsminerV2,
  'whatsminer-m60s': createWhatsminerV3,
  'elphapex-dg-home': createElphapex,
} satisfies Record<string, StandInFactory>;
