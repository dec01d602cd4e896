/** The cgminer socket as stock firmware serves it: one client at a time, in small packets. */
import { fields, text, type Fields } from '@pitlamp/core/firmware/fields';

import type { Machine } from '../machine';
import type { SocketApi } from '../standIn';

/** A reply's sections, and its status if that is not plain success. A string is sent as it is. */
export type Answer = string | (Fields & { status?: Fields });
export type Commands = Record<string, (parameter: string, request: Fields) => Answer>;

export const answered = (STATUS: 'S' | 'I' | 'E', Code: number, Msg: string) => ({
  status: { STATUS, Code, Msg },
});

export const unixSeconds = ({ clock }: Machine) => Math.floor(clock.now() / 1000);

interface Habits {
  /** Breaks a reply's JSON in the way that this firmware does. */
  spoil?: (reply: string) => string;
  /** Runs before each command. */
  tick?: () => void;
  omitsNul?: boolean;
  /** It takes `summary+pools`. */
  joins?: boolean;
}

function run(commands: Commands, line: string): Answer {
  let request: Fields;
  try {
    request = fields(JSON.parse(line));
  } catch {
    return answered('E', 23, 'Invalid JSON');
  }
  const parameter = typeof request.parameter === 'string' ? request.parameter : '';
  const command = commands[text(request.command) ?? ''];
  return command?.(parameter, request) ?? answered('E', 14, 'Invalid command');
}

export function cgminerSocket(
  machine: Machine,
  commands: Commands,
  habits: Habits = {}
): SocketApi {
  const { spoil = (reply) => reply, tick, omitsNul, joins } = habits;
  function replyTo(line: string) {
    const answer = run(commands, line);
    if (typeof answer === 'string') return answer;
    const { status = { STATUS: 'S' }, ...sections } = answer;
    const STATUS = [{ ...status, When: unixSeconds(machine) }];
    return machine.json({ STATUS, ...sections, id: 1 });
  }
  const partFor = (command: string) => `"${command}":[${replyTo(JSON.stringify({ command }))}]`;

  return {
    port: 4028,
    framing: 'nul-terminated',
    oneClientAtATime: true,
    packetBytes: 400,
    omitsNul,
    answer(line) {
      tick?.();
      const joined = joins && /^\{"command":"(\w+(?:\+\w+)+)"\}$/.exec(line)?.[1]?.split('+');
      return spoil(joined ? `{${joined.map(partFor).join()},"id":1}` : replyTo(line));
    },
  };
}

export function counters(machine: Machine) {
  const { uptimeS, sharesAccepted, sharesRejected } = machine.read();
  return {
    Elapsed: uptimeS,
    Accepted: sharesAccepted,
    Rejected: sharesRejected,
    'Best Share': machine.sessionBestDiff,
    'Found Blocks': machine.sessionBlockCount,
  };
}

/** Each pool with its state. Standby pools are alive too, and only the one in use has shares. */
export function poolStates(machine: Machine) {
  const { sharesAccepted, sharesRejected } = machine.read();
  return machine.pools.map((pool, index) => {
    const isActive = index === machine.activePool;
    return {
      ...pool,
      index,
      isActive,
      isAlive: machine.activePool !== null && index >= machine.activePool,
      accepted: isActive ? sharesAccepted : 0,
      rejected: isActive ? sharesRejected : 0,
    };
  });
}

export const poolRows = (machine: Machine) =>
  poolStates(machine).map((pool) => ({
    POOL: pool.index,
    URL: pool.url,
    User: pool.worker,
    Priority: pool.index,
    Status: pool.isAlive ? 'Alive' : 'Dead',
    'Stratum Active': pool.isActive,
    Accepted: pool.accepted,
    Rejected: pool.rejected,
  }));

export const poolsAnswer = (POOLS: Fields[]): Answer =>
  POOLS.length > 0 ? { POOLS } : answered('E', 8, 'No pools');

export function fansAnswer(machine: Machine): Answer {
  const { fanRpm, fanPct } = machine.read();
  return { FANS: [fanRpm, fanRpm, 0, 0].map((RPM) => ({ RPM, Speed: fanPct })) };
}

/** The numbered keys that Antminer hardware gives each board in `stats`. */
export function chainKeys(connectors: number[], board: Fields) {
  const keys = connectors.flatMap((connector) =>
    Object.entries(board).map(([key, value]) => [`${key}${connector}`, value] as const)
  );
  return Object.fromEntries(keys);
}

/** Four sensors of one board, of which the third is the hottest. */
export const sensorList = (hottestC: number) =>
  [-14, -11, 0, -2].map((offsetC) => Math.round(hottestC + offsetC)).join('-');
