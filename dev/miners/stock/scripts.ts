/** The replies that the web scripts of an Antminer and an Elphapex have in common. */
import type { Machine } from '../machine';
import { jsonReply } from '../standIn';
import { poolStates } from './cgminer';

export const systemInfo = (machine: Machine, type: string, build: string, Algorithm?: string) =>
  jsonReply(machine, {
    minertype: type,
    system_filesystem_version: build,
    macaddr: machine.mac,
    hostname: machine.hostname,
    Algorithm,
  });

export const scriptPools = (machine: Machine) =>
  jsonReply(machine, {
    STATUS: { STATUS: 'S' },
    POOLS: poolStates(machine).map(({ index, url, worker, isAlive, accepted, rejected }) => ({
      priority: index,
      url,
      user: worker,
      status: isAlive ? 'Alive' : 'Unreachable',
      accepted,
      rejected,
    })),
  });

/** `writeTemp` turns degrees into what this firmware sends. */
export function scriptStats(machine: Machine, writeTemp: (tempC: number) => unknown = Math.round) {
  const now = machine.read();
  const rateMhs = now.hashrateThs * 1e6;
  // The board figures are constants, there even for a board that is not.
  const absent = { asic_num: 0, rate_real: 0, temp_chip: ['', ''], temp_pcb: [47, 46, 67, 66] };
  const temps = [now.chipTempC - 3, now.chipTempC].map((tempC) => writeTemp(tempC));
  return {
    elapsed: now.uptimeS,
    rate_5s: rateMhs,
    rate_ideal: now.expectedHashrateThs * 1e6,
    rate_unit: 'MH/s',
    fan: [String(now.fanRpm), String(now.fanRpm)],
    chain: [absent, { ...absent, asic_num: 120, rate_real: rateMhs, temp_chip: temps }],
  };
}
