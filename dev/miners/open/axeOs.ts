/** A Bitaxe on any release of AxeOS 2. Like the real one, it stores harmful values with a 200. */
import type { Fields } from '@pitlamp/core/firmware/fields';

import { Machine, type MachineOptions } from '../machine';
import { jsonReply, type StandIn } from '../standIn';
import { axeOsAsic, axeOsInfo, type Bitaxe } from './axeOsInfo';
import { createFlatPools } from './flatPools';
import { createSlotPools } from './slotPools';
import { command, patching, restarting, serve } from './web';

/** All that is checked from 2.11 on. */
const BOUNDS = {
  frequency: [1, 65_535],
  coreVoltage: [1, 65_535],
  manualFanSpeed: [0, 100],
  autofanspeed: [0, 1],
  overheat_mode: [0, 0],
} as const;

const isWellFormed = (body: Fields) =>
  Object.entries(BOUNDS).every(([key, [min, max]]) => {
    const value = body[key];
    return value === undefined || (typeof value === 'number' && value >= min && value <= max);
  });

function obeySettings(machine: Machine, minor: number, body: Fields) {
  /** Older releases read anything but a number as 0. */
  function take(key: string, store: (value: number) => void) {
    const value = body[key];
    if (value !== undefined) store(typeof value === 'number' ? value : 0);
  }
  const liveFrom = (release: number) => (minor >= release ? 'live' : 'after-restart');
  take('frequency', (frequencyMhz) => machine.configure({ frequencyMhz }, liveFrom(6)));
  take('coreVoltage', (coreVoltageMv) => machine.configure({ coreVoltageMv }, liveFrom(2)));
  take('autofanspeed', (mode) => machine.configure({ fanMode: mode ? 'auto' : 'manual' }));
  take(minor >= 11 ? 'manualFanSpeed' : 'fanspeed', (fanPct) => machine.configure({ fanPct }));
  if ('overheat_mode' in body && machine.halted === 'overheated') machine.halted = null;
}

function poolsFor(machine: Machine, minor: number) {
  if (minor >= 15) return createSlotPools(machine);
  return createFlatPools(machine, minor >= 3 ? 2 : 1, {
    ...(minor >= 9 && { SuggestedDifficulty: 1000, ExtranonceSubscribe: 0 }),
    ...(minor >= 13 && { TLS: 0, Cert: 'x' }),
    ...(minor >= 14 && { Protocol: 'SV1', ExtranonceSubscribe: false }),
  });
}

/** `ownLimits` makes it a fork that turns some values down, with words of its own. */
export const axeOs =
  (board: Bitaxe, version: string, ownLimits?: (body: Fields) => string | undefined) =>
  (options?: MachineOptions): StandIn => {
    const machine = new Machine(board, options);
    const minor = Number(version.split('.')[1]);
    const pools = poolsFor(machine, minor);
    let lastHashRate = machine.rating.hashrateThs * 1000;

    function info() {
      const listed = pools.report();
      const reading = axeOsInfo(machine, board, minor);
      // Up to 2.10 the hashrate is worked out when a nonce arrives, so it freezes when none does.
      if (minor >= 11 || machine.isMining) lastHashRate = reading.hashRate;
      return jsonReply(machine, { ...reading, ...listed, hashRate: lastHashRate, version });
    }

    const message = (text: string, obey?: () => void) =>
      command(machine, jsonReply(machine, { message: text }), obey);

    const routes = {
      'GET /api/system/info': info,
      'GET /api/system/asic': minor >= 9 && (() => jsonReply(machine, axeOsAsic(board))),
      'PATCH /api/system': patching(machine, {
        objection: (body) =>
          minor >= 11 && !isWellFormed(body) ? 'Wrong API input' : ownLimits?.(body),
        obey(body) {
          obeySettings(machine, minor, body);
          pools.write(body);
        },
      }),
      // A reboot can cut its own answer off. The oldest stand-in always lets it.
      'POST /api/system/restart': restarting(machine, minor < 2),
      'POST /api/system/identify': minor >= 12 && message('The device says "Hi!" for 30 seconds.'),
      'POST /api/system/pause':
        minor >= 14 && message('Mining paused', () => (machine.paused = true)),
      'POST /api/system/resume':
        minor >= 14 && message('Mining resumed', () => (machine.paused = false)),
    };
    const notFound = minor >= 9 ? jsonReply(machine, { error: 'unknown route' }, 404) : undefined;
    return { machine, http: serve(routes, notFound) };
  };
