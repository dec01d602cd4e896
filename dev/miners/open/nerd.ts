/** A Nerd from 1.0.27 on. Like the real one, it answers 200 to a wrong type and ignores it. */
import type { Fields } from '@pitlamp/core/firmware/fields';

import { Machine, type MachineOptions } from '../machine';
import { jsonReply, type StandIn } from '../standIn';
import { axeOsAsic, type Bitaxe } from './axeOsInfo';
import { createFlatPools } from './flatPools';
import { commonInfo, threeDigits } from './info';
import { createGate } from './nerdGate';
import { patching, restarting, serve } from './web';

type NerdBoard = Omit<Bitaxe, 'boardVersion'>;

const LIMITS = { absMaxFrequency: 800, absMaxVoltage: 1400, ecoFrequency: 0, ecoVoltage: 0 };

/** `release` is the 37 of 1.0.37. */
function nerdInfo(machine: Machine, board: NerdBoard, release: number) {
  const common = commonInfo(machine, board);
  const since = (first: number, keys: object) => (release >= first ? keys : {});
  const usingFallback = machine.activePool === 1;
  const pools = [{ connected: machine.activePool !== null }];
  return {
    ...common,
    deviceModel: board.deviceModel,
    asicCount: board.chipCount,
    vrTemp: board.hasVrSensor ? machine.read().vrTempC : 0,
    hashRate_10m: common.hashRate,
    bestDiff: threeDigits(machine.bestDiff),
    bestSessionDiff: threeDigits(machine.sessionBestDiff),
    isUsingFallbackStratum: release < 35 ? usingFallback : undefined,
    overheat_temp: 70,
    jobInterval: 500,
    ...since(29, { pidTargetTemp: 55, autofanspeed: common.autofanspeed * 2 }),
    ...since(30, { macAddr: machine.mac, wifiRSSI: -61 }),
    ...since(33, { foundBlocks: machine.sessionBlockCount, totalFoundBlocks: machine.blockCount }),
    ...since(34, { asicTemps: Array<number>(board.chipCount).fill(0) }),
    ...since(35, {
      bestDiff: machine.bestDiff,
      bestSessionDiff: machine.sessionBestDiff,
      manualFanSpeed: machine.settings.fanPct,
      stratum: { poolMode: 0, activePoolMode: 0, usingFallback, pools },
    }),
    ...since(36, { shutdown: machine.paused }),
    ...since(37, { networkDifficulty: machine.networkDifficulty }),
  };
}

function obeySettings(machine: Machine, release: number, body: Fields) {
  function take(key: string, store: (value: number) => void) {
    if (Number.isInteger(body[key])) store(Number(body[key]));
  }
  const capped = (value: number, max: number) => (release >= 34 ? Math.min(value, max) : value);
  const setFanMode = (mode: number) => {
    const isFlatOut = release >= 31 && mode === 1;
    machine.configure({ fanMode: mode && !isFlatOut ? 'auto' : 'manual' });
    if (isFlatOut) machine.configure({ fanPct: 100 });
  };
  take('frequency', (mhz) =>
    machine.configure({ frequencyMhz: capped(mhz, LIMITS.absMaxFrequency) })
  );
  take('coreVoltage', (mv) =>
    machine.configure({ coreVoltageMv: capped(mv, LIMITS.absMaxVoltage) })
  );
  take(release >= 35 ? 'manualFanSpeed' : 'fanspeed', (fanPct) => machine.configure({ fanPct }));
  if (release >= 29) take('autofanspeed', setFanMode);
  else if (typeof body.autofanspeed === 'boolean') setFanMode(Number(body.autofanspeed));
}

export const nerd =
  (board: NerdBoard, version: string, { otp = false } = {}) =>
  (options?: MachineOptions): StandIn => {
    const machine = new Machine(board, options);
    const release = Number(version.split('.')[2]);
    const poolOptions = release >= 37 ? { TLS: false, EnonceSubscribe: false, Protocol: 0 } : {};
    const pools = createFlatPools(machine, 2, poolOptions);
    const gate = otp && createGate(machine);
    const settings = patching(machine, {
      obey(body) {
        obeySettings(machine, release, body);
        pools.write(body);
      },
    });
    const info = () => ({ ...nerdInfo(machine, board, release), ...pools.report(), version });

    const http = serve({
      'GET /api/system/info': () => jsonReply(machine, release >= 34 ? { ...info(), otp } : info()),
      'GET /api/system/asic':
        release >= 32 && (() => jsonReply(machine, { ...axeOsAsic(board), ...LIMITS })),
      'PATCH /api/system': gate ? gate.guard(settings) : settings,
      'POST /api/otp/session': gate && gate.openSession,
      'POST /api/system/restart': restarting(machine),
    });
    return { machine, http };
  };
