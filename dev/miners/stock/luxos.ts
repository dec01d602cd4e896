/** An Antminer S19 on LuxOS: no login, but one session that every write needs. */
import { randomUUID } from 'node:crypto';

import { Machine, type MachineOptions } from '../machine';
import {
  answered,
  cgminerSocket,
  chainKeys,
  counters,
  fansAnswer,
  poolRows,
  poolsAnswer,
  sensorList,
  type Commands,
} from './cgminer';
import { frontPage } from './web';

const S19J_PRO = {
  name: 'luxos',
  hashrateThs: 104,
  powerW: 3060,
  chipTempC: 76,
  frequencyMhz: 545,
  coreVoltageMv: 13_400,
};
const ABOUT = { Type: 'Antminer S19j Pro', LUXminer: '2026.2.3.101500-eeeeeeee' };
const PROFILES = [
  { name: 'default', step: 0, load: 1 },
  { name: '345MHz', step: -8, load: 0.63 },
  { name: '445MHz', step: -4, load: 0.82 },
  { name: '645MHz', step: 4, load: 1.18 },
];

interface State {
  profile: string;
  /** While thermal management is on, it alone may pick the profile. */
  isManaged: boolean;
  redLed: string;
  sessionId: string | null;
}

function reads(machine: Machine, state: State): Commands {
  const status = { STATUS: 'S', Description: `LUXminer ${ABOUT.LUXminer}` };
  const rates = () => ({ 'GHS 1m': machine.read().hashrateThs * 1e3, 'Best Share': 65_536 });
  const config = () => ({
    MACAddr: machine.mac,
    Hostname: machine.hostname,
    Profile: state.profile,
    CurtailMode: machine.paused ? 'Sleep' : 'None',
    IsAtmEnabled: state.isManaged,
    RedLed: state.redLed,
  });
  return {
    version: () => ({ status, VERSION: [ABOUT] }),
    config: () => ({ CONFIG: [config()] }),
    summary: () => ({ SUMMARY: [{ ...counters(machine), ...rates() }] }),
    stats() {
      const { hashrateThs, boardTempC } = machine.read();
      const sensors = { temp: Math.round(boardTempC), temp_chip: sensorList(boardTempC) };
      const board = { chain_acn: 126, chain_rate: String((hashrateThs * 1e3) / 3), ...sensors };
      return { status, STATS: [{ Type: ABOUT.Type }, chainKeys([1, 2, 3], board)] };
    },
    power: () => ({ POWER: [{ Watts: Math.round(machine.read().powerW) }] }),
    temps: () => ({
      METADATA: [{ TopLeft: { Label: 'Board outlet' } }],
      TEMPS: [{ ID: 0, TopLeft: machine.read().boardTempC }],
    }),
    fans: () => fansAnswer(machine),
    pools: () => poolsAnswer(poolRows(machine)),
    profiles: () => ({
      PROFILES: PROFILES.map(({ name, step, load }) => ({
        'Profile Name': name,
        Step: String(step),
        Watts: Math.round(machine.rating.powerW * load),
      })),
    }),
  };
}

function writes(machine: Machine, state: State): Commands {
  const write = (command: string, obey: (values: string[]) => unknown) => (parameter: string) => {
    const [sessionId, ...values] = parameter.split(',');
    if (sessionId !== state.sessionId) return answered('E', 400, 'Invalid session');
    if (command === 'profileset' && state.isManaged) return answered('E', 400, 'ATM is enabled');
    machine.receive(command, values, () => obey(values));
    return {};
  };
  return {
    logon() {
      if (state.sessionId) return answered('E', 402, 'Another session is active');
      state.sessionId = randomUUID().slice(0, 8);
      return { SESSION: [{ SessionID: state.sessionId }] };
    },
    logoff(sessionId) {
      if (sessionId === state.sessionId) state.sessionId = null;
      return {};
    },
    curtail: write('curtail', ([action]) => (machine.paused = action === 'sleep')),
    atmset: write('atmset', ([setting]) => (state.isManaged = setting === 'enabled=true')),
    ledset: write('ledset', ([, effect = '']) => (state.redLed = effect)),
    profileset: write('profileset', ([wanted]) => {
      const profile = PROFILES.find(({ name }) => name === wanted);
      if (!profile) return;
      state.profile = profile.name;
      machine.configure({ load: profile.load });
    }),
    rebootdevice: write('rebootdevice', () => {
      state.sessionId = null;
      machine.reboot();
    }),
  };
}

export function createLuxos(options?: MachineOptions) {
  const machine = new Machine(S19J_PRO, options);
  const state: State = { profile: 'default', isManaged: true, redLed: 'auto', sessionId: null };
  const commands = { ...reads(machine, state), ...writes(machine, state) };
  const sockets = [cgminerSocket(machine, commands, { omitsNul: true })];
  return { machine, state, http: frontPage('<title>Luxor Firmware</title>'), sockets };
}
