/** An Antminer S21 on VNish: pools without a scheme, a fee pool, and a token for writes. */
import { fields, text, type Fields } from '@pitlamp/core/firmware/fields';

import { Machine, type MachineOptions } from '../machine';
import { jsonReply } from '../standIn';
import {
  cgminerSocket,
  chainKeys,
  counters,
  poolRows,
  poolStates,
  sensorList,
  type Commands,
} from './cgminer';
import {
  createTokenGate,
  frontPage,
  poolSlots,
  poolsFrom,
  rebootAtOnce,
  REST_PATH,
  route,
  type Routes,
} from './web';

const S21 = {
  name: 'vnish',
  hashrateThs: 200,
  powerW: 3300,
  chipTempC: 68,
  frequencyMhz: 490,
  coreVoltageMv: 13_200,
};
const FEE_SHARES = 310;
const SCHEME = 'stratum+tcp://';

const bare = (url: string) => url.replace(SCHEME, '');
const stateOf = ({ paused, halted }: Machine) =>
  halted ? 'failure' : paused ? 'stopped' : 'mining';

function commands(machine: Machine): Commands {
  const fee = { URL: 'DevFee', User: 'DevFee', Type: 1, Status: 'Alive', Accepted: FEE_SHARES };
  return {
    summary() {
      const { hashrateThs, sharesAccepted } = machine.read();
      const own = { 'GHS 5s': hashrateThs * 1e3, Accepted: sharesAccepted + FEE_SHARES };
      return { SUMMARY: [{ ...counters(machine), ...own }] };
    },
    stats() {
      const now = machine.read();
      const boards = chainKeys([1, 2, 3], {
        chain_acn: 108,
        chain_rate: (now.hashrateThs * 1e3) / 3,
        chain_consumption: Math.round(now.powerW / 3),
        temp_chip: sensorList(now.chipTempC),
      });
      const whole = { state: stateOf(machine), fan_pwm: now.fanPct, fan1: now.fanRpm };
      return { STATS: [{ Type: 'Antminer S21 (Vnish 1.3.1)' }, { ...whole, ...boards }] };
    },
    pools: () => ({
      POOLS: [...poolRows(machine).map((row) => ({ ...row, URL: bare(row.URL), Type: 0 })), fee],
    }),
  };
}

function summaryOf(machine: Machine) {
  const now = machine.read();
  const pools = poolStates(machine).map(({ url, worker, accepted, rejected, ...pool }) => ({
    url: bare(url),
    user: worker,
    pool_type: 'UserPool',
    status: pool.isActive ? 'active' : pool.isAlive ? 'working' : 'offline',
    accepted,
    rejected,
  }));
  return {
    miner_status: { miner_state: stateOf(machine) },
    hr_realtime: now.hashrateThs * 1e3,
    power_consumption: Math.round(now.powerW),
    chip_temp: { max: Math.round(now.chipTempC) },
    cooling: { fan_duty: now.fanPct, fans: [{ rpm: now.fanRpm }] },
    best_share: machine.sessionBestDiff,
    found_blocks: machine.sessionBlockCount,
    pools: [...pools, { url: 'DevFee', pool_type: 'DevFee', accepted: FEE_SHARES }],
  };
}

function guardedRoutes(
  machine: Machine,
  state: { isBlinking: boolean; overclock: Fields }
): Routes {
  const done = (command: string, obey: () => unknown) => () => {
    machine.receive(command, null, obey);
    return { status: 200 };
  };
  function store({ pools, overclock }: Fields) {
    if (pools) machine.pools = poolsFrom(pools).map((one) => ({ ...one, url: SCHEME + one.url }));
    if (!overclock) return;
    state.overclock = fields(overclock);
    const load = Number(text(state.overclock.preset)) / S21.powerW || 1;
    machine.configure({ load }, 'after-restart');
  }
  return {
    'GET settings'() {
      const pools = poolSlots(machine.pools).map((slot) => ({ ...slot, url: bare(slot.url) }));
      return jsonReply(machine, { miner: { pools, overclock: state.overclock } });
    },
    'POST settings'(body) {
      const miner = fields(fields(body).miner);
      machine.receive('settings', body, () => store(miner));
      return jsonReply(machine, { restart_required: 'overclock' in miner, reboot_required: false });
    },
    'GET autotune/presets'() {
      const names = ['disabled', '2400', '2850', '3300', '4800'];
      const presets = names.map((name) => ({ name, modded_psu_required: name === '4800' }));
      return jsonReply(machine, presets);
    },
    'POST mining/stop': done('stop', () => (machine.paused = true)),
    'POST mining/start': done('start', () => (machine.paused = false)),
    'POST find-miner': done('find-miner', () => (state.isBlinking = !state.isBlinking)),
    'POST system/reboot': () => rebootAtOnce(machine),
  };
}

export function createVnish(options?: MachineOptions) {
  const machine = new Machine(S21, options);
  const login = { user: 'admin', password: 'admin' };
  const overclock: Fields = { preset: '3300', modded_psu: false, globals: { freq: 490 } };
  const state = { isBlinking: false, overclock };
  const tokens = createTokenGate(machine, 'Bearer ');
  const open: Routes = {
    'GET info': () =>
      jsonReply(machine, {
        miner: 'Antminer S21',
        fw_version: '1.3.1',
        algorithm: 'sha256d',
        hr_measure: 'GH/s',
        system: { network_status: { mac: machine.mac, hostname: machine.hostname } },
      }),
    'GET status': () =>
      jsonReply(machine, { miner_state: stateOf(machine), find_miner: state.isBlinking }),
    'GET summary': () => jsonReply(machine, { miner: summaryOf(machine) }),
    'POST unlock': (body) =>
      fields(body).pw === login.password
        ? jsonReply(machine, { token: tokens.issue() })
        : { status: 403 },
  };
  const guarded = tokens.guard(route(REST_PATH, guardedRoutes(machine, state)));
  const socket = cgminerSocket(machine, commands(machine));
  // The socket belongs to the mining process, and goes when that stops.
  const answer = (line: string) => (stateOf(machine) === 'mining' ? socket.answer(line) : null);
  const http = frontPage('<title>AnthillOS</title>', route(REST_PATH, open, guarded));
  return { machine, login, state, http, sockets: [{ ...socket, answer }] };
}
