/** An Elphapex DG Home 1: Scrypt, with no socket, and everything behind a Digest login. */
import { Machine, type MachineOptions } from '../machine';
import { jsonReply } from '../standIn';
import { scriptPools, scriptStats, systemInfo } from './scripts';
import { digestScripts, rebootAtOnce } from './web';

const DG_HOME = {
  name: 'dg-home',
  hashrateThs: 0.0021,
  powerW: 630,
  chipTempC: 62,
  frequencyMhz: 1800,
  coreVoltageMv: 14_500,
};

export function createElphapex(options?: MachineOptions) {
  const machine = new Machine(DG_HOME, options);
  const login = { user: 'root', password: 'root' };

  function stats() {
    const row = scriptStats(machine, (tempC) => String(Math.round(tempC * 1000)));
    const rates = { rate_5s: row.rate_5s * 1.25, rate_15m: row.rate_5s, rate_30m: 0 };
    return jsonReply(machine, { STATUS: { STATUS: 'S' }, STATS: [{ ...row, ...rates }] });
  }

  const http = digestScripts(machine, 'Daoge Configuration', login, {
    'GET get_system_info': () => systemInfo(machine, 'DG-Home1', 'DG-Home1_V1.0.7', 'Scrypt'),
    'GET stats': stats,
    'GET pools': () => scriptPools(machine),
    'GET get_power': () => jsonReply(machine, { power_output: machine.read().powerW.toFixed() }),
    'GET reboot': () => rebootAtOnce(machine),
  });
  return { machine, login, http };
}
