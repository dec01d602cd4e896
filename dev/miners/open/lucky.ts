/** A Lucky Miner on its maker's firmware, which gives its pool password to anyone. */
import { Machine, type MachineOptions } from '../machine';
import { jsonReply, type StandIn } from '../standIn';
import { createFlatPools } from './flatPools';
import { commonInfo, earliestFan, threeDigits, type Board } from './info';
import { serve } from './web';

export const luckyMiner =
  (board: Board) =>
  (options?: MachineOptions): StandIn => {
    const machine = new Machine(board, options);
    const pools = createFlatPools(machine, 1);

    function info() {
      const { voltage, hostname, ...common } = commonInfo(machine, board);
      return jsonReply(machine, {
        ...common,
        ...earliestFan(machine),
        ...pools.report(),
        stratumPassword: machine.pools[0]?.password,
        voltagei: voltage,
        bestDiff: threeDigits(machine.bestDiff),
        minerModel: board.deviceModel,
        boardVersion: '302',
        version: '1.1.0',
        initMiner: 'lucky',
      });
    }

    return { machine, http: serve({ 'GET /api/system/info': info }) };
  };
