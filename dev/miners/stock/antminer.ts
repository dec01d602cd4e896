/** An Antminer on Bitmain's firmware, of any of three generations. */
import { fields, type Fields } from '@pitlamp/core/firmware/fields';

import { Machine, type MachineOptions } from '../machine';
import type { Rating } from '../physics';
import { jsonReply } from '../standIn';
import { cgminerSocket, chainKeys, counters, poolRows, sensorList, type Commands } from './cgminer';
import { scriptPools, scriptStats, systemInfo } from './scripts';
import { digestScripts, poolSlots, poolsFrom, rebootAtOnce, type Routes } from './web';

export interface AntminerModel extends Rating {
  name: string;
  type: string;
  /** 2017 takes a form and sends broken JSON. 2024 has a second `stats`, with the power in it. */
  generation: 2017 | 2020 | 2024;
  /** What the fields named `GHS` really count. */
  rateUnit: 'GH' | 'MH';
}

const compileTime = ({ generation }: AntminerModel) => `Mon Jun  3 10:00:00 CST ${generation}`;

function commands(machine: Machine, model: AntminerModel): Commands {
  const isOld = model.generation === 2017;
  const about = { Type: model.type, CompileTime: compileTime(model) };
  const rate = (hashrateThs: number) => {
    const scaled = hashrateThs * (model.rateUnit === 'GH' ? 1e3 : 1e6);
    return isOld ? scaled.toFixed(2) : scaled;
  };

  function sensors() {
    const now = machine.read();
    return {
      rate_unit: model.generation === 2020 ? model.rateUnit : undefined,
      total_rateideal: Number(rate(now.expectedHashrateThs)),
      frequency: machine.running.frequencyMhz,
      temp_max: 0,
      fan1: 0,
      fan3: now.fanRpm,
      fan6: now.fanRpm,
      ...chainKeys(isOld ? [6, 7, 8] : [1, 2, 3], {
        chain_acn: 76,
        chain_rate: String(rate(now.hashrateThs / 3)),
        temp: Math.round(now.boardTempC),
        temp2_: Math.round(model.generation === 2020 ? now.boardTempC : now.chipTempC),
        temp_chip: model.generation === 2020 ? sensorList(now.chipTempC) : undefined,
      }),
      ...chainKeys([4], { chain_acn: 0, chain_rate: '', temp2_: 0 }),
    };
  }

  const secondLayout = () => ({ ...scriptStats(machine), power: machine.read().powerW });
  return {
    version: () => ({ VERSION: [about] }),
    summary: () => ({
      SUMMARY: [{ ...counters(machine), 'GHS 5s': rate(machine.read().hashrateThs) }],
    }),
    stats: (_, { new_api }) => ({
      STATS: new_api && model.generation === 2024 ? [secondLayout()] : [about, sensors()],
    }),
    pools: () => ({
      POOLS: [0, 1, 2].map((POOL) => poolRows(machine)[POOL] ?? { POOL, Priority: POOL, URL: '' }),
    }),
  };
}

/** The scripts of an S19 or later. A write stores the whole of what it is sent, and no more. */
function configScripts(machine: Machine, state: { isBlinking: boolean; config: Fields }): Routes {
  function store(body: Fields) {
    machine.pools = poolsFrom(body.pools);
    machine.paused = body['miner-mode'] === 1;
    state.config = {
      'bitmain-fan-ctrl': body['bitmain-fan-ctrl'],
      'bitmain-fan-pwm': body['bitmain-fan-pwm'],
      'bitmain-freq-level': body['freq-level'],
      'bitmain-work-mode': body['miner-mode'] === 3 ? '3' : '0',
    };
  }
  return {
    'GET get_miner_conf': () =>
      jsonReply(machine, {
        pools: poolSlots(machine.pools),
        ...state.config,
        ...(machine.paused && { 'bitmain-work-mode': '1' }),
      }),
    'POST set_miner_conf'(body) {
      machine.receive('set_miner_conf', body, () => store(fields(body)));
      return jsonReply(machine, { stats: 'success', code: 'M000', msg: 'OK!' });
    },
    'GET get_blink_status': () => jsonReply(machine, { blink: state.isBlinking }),
    'POST blink'(body) {
      machine.receive('blink', body, () => (state.isBlinking = fields(body).blink === 'true'));
      return jsonReply(machine, { code: state.isBlinking ? 'B000' : 'B100' });
    },
    'GET stats': () => jsonReply(machine, { STATS: [scriptStats(machine)] }),
    'GET pools': () => scriptPools(machine),
    'POST reboot': () => rebootAtOnce(machine),
  };
}

/** An S9 or L3+ reads its form by position, so any JSON posted to it blanks the pools. */
const formScripts = (machine: Machine): Routes => ({
  'POST set_miner_conf'(body) {
    machine.receive('set_miner_conf', body, () => (machine.pools = []));
    return { status: 200, body: 'ok' };
  },
  'GET reboot': () => rebootAtOnce(machine),
});

export function createAntminer(model: AntminerModel, options?: MachineOptions) {
  const machine = new Machine(model, options);
  const isOld = model.generation === 2017;
  const login = { user: 'root', password: 'root' };
  const config: Fields = {
    'bitmain-fan-ctrl': false,
    'bitmain-fan-pwm': '100',
    'bitmain-freq-level': '100',
    'bitmain-work-mode': '0',
  };
  const state = { isBlinking: false, config };
  const http = digestScripts(machine, 'antMiner Configuration', login, {
    'GET get_system_info': () => systemInfo(machine, model.type, compileTime(model)),
    ...(isOld ? formScripts(machine) : configScripts(machine, state)),
  });
  const spoil = (reply: string) =>
    isOld && reply.includes('"STATS"') ? reply.replace('},{', '}{') : reply;
  const sockets = [cgminerSocket(machine, commands(machine, model), { spoil })];
  return { machine, login, state, http, sockets };
}
