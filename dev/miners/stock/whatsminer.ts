/** Whatsminers: an M30S on version 2 of the API, and an M60S that has only version 3. */
import { fields, text, type Fields } from '@pitlamp/core/firmware/fields';

import { Machine, type MachineOptions } from '../machine';
import type { SocketApi } from '../standIn';
import { cgminerSocket, counters, poolRows, poolsAnswer, poolStates, type Answer } from './cgminer';
import { frontPage } from './web';

const CHAIN = { frequencyMhz: 610, coreVoltageMv: 12_000 };
const M30S = { name: 'whatsminer', hashrateThs: 88, powerW: 3340, chipTempC: 91, ...CHAIN };
const M60S = { name: 'whatsminer', hashrateThs: 178, powerW: 3290, chipTempC: 84, ...CHAIN };

export function createWhatsminerV2(options?: MachineOptions) {
  const machine = new Machine(M30S, options);
  const flat = (Msg: Fields) => machine.json({ STATUS: 'S', Code: 131, Msg });
  const whileMining = (answer: () => Answer) => () =>
    machine.paused ? 'Socket connect failed: Connection refused\n' : answer();

  function summary() {
    const now = machine.read();
    const row = {
      ...counters(machine),
      'MHS 1m': now.hashrateThs * 1e6,
      Power: Math.round(now.powerW),
      'Power Mode': 'Normal',
      Temperature: now.boardTempC,
      'Chip Temp Max': now.chipTempC,
      'Fan Speed In': now.fanRpm,
      'Fan Speed Out': now.fanRpm,
    };
    return { SUMMARY: [row] };
  }

  const socket = cgminerSocket(
    machine,
    {
      version: () => machine.json({ STATUS: 'E', Code: 14, Msg: 'invalid cmd' }),
      get_version: () => flat({ api_ver: '2.0.4', fw_ver: '20230411.15.REL' }),
      get_miner_info: () => flat({ mac: machine.mac, hostname: machine.hostname }),
      status: () => flat({ mineroff: String(machine.paused) }),
      devdetails: whileMining(() => ({ DEVDETAILS: [{ Driver: 'bitmicro', Model: 'M30S' }] })),
      summary: whileMining(summary),
      pools: whileMining(() => poolsAnswer(poolRows(machine))),
    },
    { spoil: (reply) => reply.replaceAll('}]', ',}\n]') }
  );
  return { machine, http: frontPage('<a href="/cgi-bin/luci"></a>'), sockets: [socket] };
}

function messagesV3(machine: Machine): Record<string, Fields> {
  const now = machine.read();
  return {
    'get.device.info': {
      miner: { type: 'M60S_VK30', working: String(!machine.paused) },
      network: { mac: machine.mac, hostname: machine.hostname },
      system: { fwversion: '20250610.12.REL' },
    },
    'get.miner.status summary': {
      summary: {
        elapsed: now.uptimeS,
        'hash-1min': now.hashrateThs,
        'power-realtime': Math.round(now.powerW),
        'chip-temp-max': now.chipTempC,
        'fan-speed-in': now.fanRpm,
        'fan-speed-out': now.fanRpm,
      },
    },
    'get.miner.status pools': {
      pools: poolStates(machine).map(({ url, worker, isAlive, isActive }) => ({
        url,
        account: worker,
        status: isAlive ? 'alive' : 'dead',
        'stratum-active': isActive,
      })),
    },
  };
}

export function createWhatsminerV3(options?: MachineOptions) {
  const machine = new Machine(M60S, options);
  const socket: SocketApi = {
    port: 4433,
    framing: 'length-prefixed',
    packetBytes: 100,
    answer(line) {
      const { cmd, param } = fields(JSON.parse(line));
      const msg = messagesV3(machine)[[text(cmd), text(param)].join(' ').trim()];
      return machine.json(msg ? { code: 0, msg } : { code: -2, msg: 'invalid command' });
    },
  };
  const http = () => ({ status: 307, headers: { location: 'https://whatsminer.invalid/' } });
  return { machine, http, sockets: [socket] };
}
