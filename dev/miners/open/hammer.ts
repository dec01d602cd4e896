/** Hammer miners: version 2 with the names of AxeOS, and version 3 with an API of its own. */
import { Machine, type MachineOptions } from '../machine';
import { jsonReply, type StandIn } from '../standIn';
import { createFlatPools, partsOf } from './flatPools';
import { commonInfo, threeDigits, type Board } from './info';
import { patching, restarting, serve } from './web';

export const hammer2 =
  (board: Board) =>
  (options?: MachineOptions): StandIn => {
    const machine = new Machine(board, options);
    const pools = createFlatPools(machine, 2);
    const http = serve({
      'GET /api/system/info': () =>
        jsonReply(machine, {
          ...commonInfo(machine, board),
          ...pools.report(),
          temp: machine.read().boardTempC,
          coreVoltage: machine.settings.coreVoltageMv / 10,
          bestDiff: threeDigits(machine.bestDiff),
          bestSessionDiff: threeDigits(machine.sessionBestDiff),
          isUsingFallbackStratum: Number(machine.activePool === 1),
          overheat_mode: Number(machine.halted === 'overheated'),
          hwRate: null,
          macAddr: machine.mac,
          DeviceModel: board.deviceModel,
          sn_str: `H${machine.serial}`,
          version: '2.0.0 20260309',
        }),
      'PATCH /api/system': patching(machine, { obey: pools.write }),
      'POST /api/system/restart': restarting(machine),
    });
    return { machine, http };
  };

function minerStatus(machine: Machine) {
  const now = machine.read();
  const pool = partsOf(machine.pools[0]);
  return {
    current_hashrate: now.hashrateThs * 1e12,
    power_consumption: now.powerW,
    temp_board: now.boardTempC,
    chips: [2, 0, 3, 1].map((coolerC) => ({ temperature: now.chipTempC - coolerC })),
    fan_target_speed: now.fanPct,
    bestDiff: machine.bestDiff,
    bestSessionDiff: machine.sessionBestDiff,
    shares_accepted: now.sharesAccepted,
    shares_rejected: now.sharesRejected,
    pool_url: pool.URL,
    pool_port: pool.Port,
    pool_worker: pool.User,
  };
}

export const hammer3 =
  (board: Board) =>
  (options?: MachineOptions): StandIn => {
    const machine = new Machine(board, options);
    machine.pools = machine.pools.slice(0, 1);
    const wrapped = (data: object) => jsonReply(machine, { ok: true, data });
    const http = serve({
      'GET /v2/device/info': () =>
        wrapped({
          device_model: board.deviceModel,
          firmware_version: '3.0.2',
          mac_address: machine.mac,
        }),
      'GET /v2/device/status': () => wrapped({ uptime_seconds: machine.read().uptimeS }),
      'GET /v2/miner/status': () => wrapped(minerStatus(machine)),
    });
    return { machine, http };
  };
