/** A Canaan Avalon on its factory firmware. */
import { Machine, type MachineOptions, type MachinePool } from '../machine';
import { avalonStats, type AvalonModel, type AvalonState } from './avalonSensors';
import {
  answered,
  cgminerSocket,
  counters,
  poolRows,
  poolsAnswer,
  unixSeconds,
  type Commands,
} from './cgminer';
import { frontPage } from './web';

/** What a write has stored but not yet brought about. */
interface Pending {
  pools?: { list: MachinePool[]; rebootCount: number };
  standby?: { paused: boolean; atS: number };
}

function settle(machine: Machine, pending: Pending) {
  if (pending.pools && pending.pools.rebootCount < machine.rebootCount) {
    machine.pools = pending.pools.list.filter(Boolean);
    delete pending.pools;
  }
  if (pending.standby && pending.standby.atS <= unixSeconds(machine)) {
    machine.paused = pending.standby.paused;
    delete pending.standby;
  }
}

function reads(machine: Machine, model: AvalonModel, state: AvalonState): Commands {
  const build = () =>
    model.code === 'nano3'
      ? { VERSION: '24090201_aaaaaaa' }
      : { LVERSION: '25080401_bbbbbbb', MAC: machine.mac.replaceAll(':', '').toLowerCase() };
  const rates = (liveMhs: number) => ({
    'MHS av': model.hashrateThs * 0.98e6,
    'MHS 5s': liveMhs * 1.2,
    'MHS 1m': liveMhs * 1.01,
  });
  const withPassword = (row: { POOL: number }) => ({
    ...row,
    Password: model.code === 'nano3' ? undefined : machine.pools[row.POOL]?.password,
  });
  return {
    version: () => ({
      VERSION: [{ CGMiner: '4.11.1', PROD: model.product, MODEL: model.code, ...build() }],
    }),
    summary: () => ({
      SUMMARY: [{ ...counters(machine), ...rates(machine.read().hashrateThs * 1e6) }],
    }),
    estats: () => avalonStats(machine, model, state),
    pools: () => poolsAnswer(poolRows(machine).map(withPassword)),
    coin: () => ({ COIN: [{ 'Network Difficulty': machine.networkDifficulty }] }),
  };
}

/** Each takes the option's last value, and gives what to do or the reason for refusing. */
function setters(machine: Machine, model: AvalonModel, state: AvalonState, pending: Pending) {
  const standby = (paused: boolean) => (value: string) => () => {
    pending.standby = { paused, atS: Number(value.split(':')[1]) };
  };
  const table: Record<string, (value: string) => string | (() => unknown)> = {
    reboot: () => () => machine.reboot(),
    workmode(value) {
      const load = model.modeLoads[Number(value)];
      if (load === undefined) return 'not support set workmode';
      if (state.isCalibrating) return `current mode ${state.mode} is caling`;
      return () => {
        state.mode = Number(value);
        machine.configure({ load });
      };
    },
    worklevel: (value) => () => (state.level = Number(value)),
    'fan-spd'(value) {
      const fanPct = Number(value);
      if (fanPct === -1) return () => machine.configure({ fanMode: 'auto' });
      if (!(fanPct >= 15 && fanPct <= 100)) return 'fan speed must be 15 to 100';
      return () => machine.configure({ fanMode: 'manual', fanPct });
    },
    softoff: standby(true),
    softon: standby(false),
    ledset: (value) => () => (state.lamp = value),
  };
  return table;
}

export function createAvalon(model: AvalonModel, options?: MachineOptions) {
  const machine = new Machine(model, options);
  const login = { user: 'admin', password: 'admin' };
  const state = { mode: 1, level: 0, lamp: '3-80-40-255-120-0', isCalibrating: false };
  const pending: Pending = {};
  const optionSetters = setters(machine, model, state, pending);

  function ascset(parameter: string) {
    const [, option = '', ...values] = parameter.split(',');
    const setter = model.options.includes(option) ? optionSetters[option] : undefined;
    const obey = setter?.(values.at(-1) ?? '') ?? `Unknown option: ${option}`;
    machine.receive('ascset', parameter, typeof obey === 'string' ? undefined : obey);
    settle(machine, pending);
    if (typeof obey === 'string') return answered('E', 120, `ASC 0 set failed: ${obey}`);
    if (option.startsWith('soft')) return answered('I', 118, `ASC 0 set info: success ${option}`);
    return answered('S', 119, 'ASC 0 set OK');
  }

  function setpool(parameter: string) {
    // Whatever follows a comma in the pool's password is dropped without a word.
    const [user, secret, slot, url, worker, password = ''] = parameter.split(',');
    if (!url || !worker) return answered('E', 132, 'too few arguments');
    if (user !== login.user) return answered('E', 132, 'username err');
    if (secret !== login.password) return answered('E', 132, 'userpass err');
    machine.receive('setpool', { slot, url, worker, password }, () => {
      pending.pools ??= { list: [...machine.pools], rebootCount: machine.rebootCount };
      pending.pools.list[Number(slot)] = { url, worker, password };
    });
    return answered('S', 133, `\npool ${slot} is ${url}\n${worker}\n${password}\nPlease reboot\n`);
  }

  const socket = cgminerSocket(
    machine,
    { ...reads(machine, model, state), ascset, setpool },
    {
      joins: true,
      tick: () => settle(machine, pending),
      spoil: (reply) => reply.replaceAll('\\n', '\n'),
    }
  );
  return { machine, login, state, http: frontPage('<title>Avalon</title>'), sockets: [socket] };
}
