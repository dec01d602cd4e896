/** Braiins OS: a Mini Miner, which has only REST, and an S9, which has only the socket. */
import { fields, list, number } from '@pitlamp/core/firmware/fields';

import { Machine, type MachineOptions } from '../machine';
import { jsonReply } from '../standIn';
import {
  answered,
  cgminerSocket,
  counters,
  fansAnswer,
  poolRows,
  poolsAnswer,
  poolStates,
} from './cgminer';
import { createTokenGate, frontPage, poolsFrom, REST_PATH, route, type Routes } from './web';

const PAGE = '<title>Braiins OS</title>';
const CHAIN = { frequencyMhz: 450, coreVoltageMv: 9000 };
const MINI_MINER = { name: 'mini-miner', hashrateThs: 1.1, powerW: 38, chipTempC: 64, ...CHAIN };
const S9 = { name: 'braiins-s9', hashrateThs: 10.5, powerW: 850, chipTempC: 88, ...CHAIN };
const POWER_RANGE_W = { min: 20, max: 45 };

function statsOf(machine: Machine) {
  const now = machine.read();
  const rate = (hashrateThs: number) => ({ gigahash_per_second: hashrateThs * 1e3 });
  return {
    miner_stats: {
      real_hashrate: { last_1m: rate(now.hashrateThs), last_24h: rate(now.hashrateThs / 12) },
      nominal_hashrate: rate(now.expectedHashrateThs),
      best_share_str: String(machine.sessionBestDiff),
      found_blocks: machine.sessionBlockCount,
    },
    pool_stats: { accepted_shares: now.sharesAccepted, rejected_shares: now.sharesRejected },
    power_stats: { approximated_consumption: { watt: Math.round(now.powerW) } },
  };
}

function restReads(machine: Machine, state: { otherGroups: unknown[] }): Routes {
  const reply = (value: unknown) => jsonReply(machine, value);
  return {
    'GET miner/details': () =>
      reply({
        miner_identity: { miner_model: 'Braiins Mini Miner BMM 101' },
        bos_version: { current: '2026-05-02-0-cccccccc-26.05-plus' },
        mac_address: machine.mac.toLowerCase(),
        hostname: machine.hostname,
        bosminer_uptime_s: machine.read().uptimeS,
        status: machine.isMining ? 2 : machine.paused ? 3 : 4,
      }),
    'GET miner/stats': () => reply(statsOf(machine)),
    'GET cooling/state'() {
      const { fanRpm, fanPct, chipTempC } = machine.read();
      const hottest = { location: 1, temperature: { degree_c: chipTempC } };
      return reply({
        fans: [{ rpm: fanRpm, target_speed_ratio: fanPct / 100 }],
        highest_temperature: machine.isMining ? hottest : null,
      });
    },
    'GET pools'() {
      const pools = poolStates(machine).map(({ url, worker, isActive, isAlive }) => ({
        url,
        user: worker,
        enabled: true,
        active: isActive,
        alive: isAlive,
      }));
      return reply([{ name: 'Home', pools }, ...state.otherGroups]);
    },
    'GET performance/tuner-state'() {
      const watt = Math.round(machine.rating.powerW * machine.settings.load);
      return reply({ mode_state: { powertargetmodestate: { current_target: { watt } } } });
    },
    'GET configuration/constraints'() {
      const limits = {
        min: { watt: POWER_RANGE_W.min },
        max: { watt: POWER_RANGE_W.max },
        default: { watt: machine.rating.powerW },
      };
      return reply({ tuner_constraints: { power_target: limits } });
    },
  };
}

function restWrites(machine: Machine, state: { isBlinking: boolean }): Routes {
  const done = (command: string, body: unknown, obey: () => unknown) => {
    machine.receive(command, body, obey);
    return jsonReply(machine, body);
  };
  return {
    'PUT actions/pause': () => done('pause', null, () => (machine.paused = true)),
    'PUT actions/resume': () => done('resume', null, () => (machine.paused = false)),
    'PUT actions/reboot': () => done('reboot', null, () => machine.reboot()),
    'GET actions/locate': () => jsonReply(machine, state.isBlinking),
    'PUT actions/locate': (body) => done('locate', body, () => (state.isBlinking = body === true)),
    'PUT pools/batch': (body) =>
      done('pools', body, () => {
        machine.pools = poolsFrom(fields(list(body)[0]).pools, 'password');
      }),
    'PUT performance/power-target'(body) {
      const watt = number(fields(body).watt) ?? 0;
      const { min, max } = POWER_RANGE_W;
      if (watt >= min && watt <= max) {
        const load = watt / machine.rating.powerW;
        return done('power-target', body, () => machine.configure({ load }));
      }
      machine.receive('power-target', body);
      return jsonReply(machine, { message: `Power target must be ${min} to ${max} W` }, 422);
    },
  };
}

export function createMiniMiner(options?: MachineOptions) {
  const machine = new Machine(MINI_MINER, options);
  const login = { user: 'root', password: '' };
  const state = { isBlinking: false, otherGroups: [] as unknown[] };
  const tokens = createTokenGate(machine, '');
  const open: Routes = {
    'GET version': () => jsonReply(machine, { major: 1, minor: 4, patch: 0 }),
    'POST auth/login'(body) {
      const { username, password } = fields(body);
      const isRight = username === login.user && password === login.password;
      return isRight ? jsonReply(machine, { token: tokens.issue() }) : { status: 401 };
    },
  };
  const guarded = route(REST_PATH, { ...restReads(machine, state), ...restWrites(machine, state) });
  const http = frontPage(PAGE, route(REST_PATH, open, tokens.guard(guarded)));
  return { machine, login, state, http };
}

export function createBraiinsS9(options?: MachineOptions) {
  const machine = new Machine(S9, options);
  const setPaused = (paused: boolean) => () => {
    machine.receive(paused ? 'pause' : 'resume', null, () => (machine.paused = paused));
    return {};
  };
  const rates = () => ({ 'MHS 1m': machine.read().hashrateThs * 1e6, 'Best Share': 8192 });
  const socket = cgminerSocket(machine, {
    version: () => ({ VERSION: [{ BOSer: 'boser-openwrt 0.1.0-dddddddd' }] }),
    devdetails: () =>
      machine.paused ? answered('E', 0, 'Unavailable') : { DEVDETAILS: [{ Model: 'Antminer S9' }] },
    summary: () => ({ SUMMARY: [{ ...counters(machine), ...rates() }] }),
    tunerstatus: () => ({
      TUNERSTATUS: [{ PowerLimit: 900, ApproximateMinerPowerConsumption: machine.read().powerW }],
    }),
    temps() {
      const { boardTempC, chipTempC } = machine.read();
      return { TEMPS: [0, chipTempC].map((Chip) => ({ Board: boardTempC, Chip })) };
    },
    fans: () => fansAnswer(machine),
    pools: () => poolsAnswer(poolRows(machine)),
    pause: setPaused(true),
    resume: setPaused(false),
  });
  return { machine, http: frontPage(PAGE), sockets: [socket] };
}
