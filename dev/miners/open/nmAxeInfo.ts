/** The three shapes in which an NMAxe has reported itself. */
import type { Machine, MachinePool } from '../machine';
import { commonInfo, suffixed, type Board } from './info';

const printed = (difficulty: number) =>
  suffixed(difficulty, (scaled) => scaled.toPrecision(4)).toUpperCase();

const recordOf = (pool?: MachinePool) => ({
  url: pool?.url,
  user: pool?.worker,
  pwd: pool?.password,
});

export const stratumOf = ({ pools, activePool }: Machine) => ({
  used: recordOf(pools[activePool ?? 0]),
  primary: recordOf(pools[0]),
  fallback: recordOf(pools[1]),
});

function flat(machine: Machine, board: Board) {
  const { used: USED, primary, fallback } = stratumOf(machine);
  const pools = Object.entries({ USED, 1: primary, 2: fallback }).flatMap(([suffix, pool]) =>
    Object.entries({ URL: pool.url, User: pool.user, Password: pool.pwd }).map(
      ([key, value]) => [`stratum${key}${suffix}`, value] as const
    )
  );
  return {
    ...commonInfo(machine, board),
    ...Object.fromEntries(pools),
    frequency: machine.running.frequencyMhz,
    vrTemp: machine.read().vrTempC,
    bestDiff: printed(machine.bestDiff),
    bestSessionDiff: printed(machine.sessionBestDiff),
    asicCount: board.chipCount,
    boardVersion: board.deviceModel,
    version: 'v2.9.21',
  };
}

function renamed(machine: Machine, board: Board) {
  const old = flat(machine, board);
  const { power, voltage, hashRate, sharesAccepted, sharesRejected, uptimeSeconds } = old;
  return {
    ...{ power, voltage, hashRate, sharesAccepted, sharesRejected, uptimeSeconds },
    asicTemp: old.temp,
    vcoreTemp: old.vrTemp,
    asic: board.chip,
    asicCount: board.chipCount,
    smallCoreCnt: old.smallCoreCount,
    freqReq: machine.settings.frequencyMhz,
    vcoreReq: old.coreVoltage,
    bestDiffEver: old.bestDiff,
    bestDiffSession: old.bestSessionDiff,
    fwVersion: 'v2.9.31',
    hwModel: board.deviceModel,
    hostName: machine.hostname,
    fanAutoSpeed: machine.settings.fanMode === 'auto',
    stratum: stratumOf(machine),
    fans: [{ id: 0, speed: old.fanspeed, rpm: old.fanrpm }],
  };
}

function nested(machine: Machine, board: Board) {
  const old = renamed(machine, board);
  const { freqReq, vcoreReq, smallCoreCnt, hwModel, hostName } = old;
  const state = machine.paused ? 'paused' : 'running';
  return {
    power: { power: old.power, vbus: old.voltage },
    temps: { asic: old.asicTemp, vcore: old.vcoreTemp },
    asic: { count: old.asicCount, model: old.asic, freqReq, vcoreReq, smallCoreCnt },
    miner: {
      state: machine.halted ? 'error' : state,
      paused: machine.paused,
      hashRate: old.hashRate,
      bestDiffEver: old.bestDiffEver,
      bestDiffSession: old.bestDiffSession,
      networkDiff: printed(machine.networkDifficulty),
      blkhits: machine.blockCount,
      sAccepted: old.sharesAccepted,
      sRejected: old.sharesRejected,
      uptimeSeconds: old.uptimeSeconds,
    },
    identity: { fwVersion: 'v3.0.21', hwModel, hostName, rssi: -58 },
    stratum: old.stratum.used,
    fans: old.fans,
  };
}

export const NMAXE_SHAPES = { flat, renamed, nested };
