/** Two made-up firmwares that send a whole Report, so that engine tests depend on no real driver. */
import type { Driver } from '@pitlamp/core/firmware/driver';
import { MinerError } from '@pitlamp/core/firmware/failure';
import { buildReport, type Details, type Identity } from '@pitlamp/core/firmware/report';

import { Machine, type MachineOptions } from '../../dev/miners/machine';
import { jsonReply, type StandIn } from '../../dev/miners/standIn';

const driverOf = (id: string): Driver => ({
  id,
  label: id,
  kind: 'unknown',
  recognise: async (link) => ((await link.http('/')).body === `"${id}"` ? { model: null } : null),
  async read(link) {
    const headers = link.login ? { authorization: link.login.password } : undefined;
    const { status, body } = await link.http(`/${id}`, { headers });
    if (status === 401) throw new MinerError(link.login ? 'login-refused' : 'login-needed');
    if (status !== 200) throw new MinerError('not-a-miner');
    return JSON.parse(body);
  },
});

export const PLAIN_DRIVERS = [
  driverOf('plain'),
  { ...driverOf('other'), login: { factory: null } },
];

export interface PlainOptions extends MachineOptions {
  firmware?: 'plain' | 'other';
  password?: string;
  identity?: Partial<Identity>;
  details?: Partial<Details>;
  /** False for firmware that keeps no all-time best. */
  keepsBest?: boolean;
}

const RATING = {
  hashrateThs: 1.2,
  powerW: 18,
  chipTempC: 58,
  frequencyMhz: 525,
  coreVoltageMv: 1150,
};

function reportOf(machine: Machine, { identity, details, keepsBest = true }: PlainOptions) {
  const { hashrateThs, powerW, chipTempC, uptimeS, sharesAccepted } = machine.read();
  const { mac, hostname, bestDiff, sessionBestDiff, sessionBlockCount, activePool } = machine;
  const poolless = activePool === null ? 'no-pool' : null;
  return buildReport(
    {
      model: 'Plain',
      algorithm: 'sha256d',
      hardwareId: mac,
      hostname,
      firmwareVersion: '1',
      ...identity,
    },
    {
      ...{ hashrateThs, powerW, chipTempC, uptimeS, sharesAccepted, sessionBestDiff },
      bestDiff: keepsBest ? bestDiff : null,
      blockFound: sessionBlockCount > 0,
    },
    {
      idleCause: machine.paused ? 'paused' : (machine.halted ?? poolless),
      blockCount: sessionBlockCount,
      networkDifficulty: machine.networkDifficulty,
      pools: machine.pools.map(({ url, worker }, place) => ({
        url,
        worker,
        isActive: place === activePool,
      })),
      ...details,
    }
  );
}

/** Its options stay open to change, as `traits`. */
export function plainMiner(options: PlainOptions) {
  const traits = { firmware: 'plain' as const, ...options };
  const machine = new Machine({ name: 'plain', ...RATING }, options);
  const reads: { password?: string }[] = [];
  const http: StandIn['http'] = ({ path, headers }) => {
    if (path === '/') return jsonReply(machine, traits.firmware);
    const password = headers.authorization;
    reads.push({ password });
    if (path !== `/${traits.firmware}`) return { status: 404, headers: {}, body: '' };
    if (traits.password && password !== traits.password)
      return { status: 401, headers: {}, body: '' };
    return jsonReply(machine, reportOf(machine, traits));
  };
  return { machine, http, traits, reads };
}
