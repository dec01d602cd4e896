/** Reads a Whatsminer over version 3 of its API, which has a port and a framing of its own. */
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { amount, fields, highest, list, parseJson, positive, present } from '../../fields';
import { livePools } from '../pools';
import { stockReport } from '../report';
import { identityOf } from './identity';

const PORT = 4433;

/** No fields if the miner answers with an error. */
async function call(link: MinerLink, cmd: string, param?: string) {
  const request = JSON.stringify({ cmd, param });
  const reply = await link.socket(request, { port: PORT, framing: 'length-prefixed' });
  const { code, msg } = fields(parseJson(reply));
  return code === 0 ? fields(msg) : {};
}

export async function askDevice(link: MinerLink) {
  const { miner, network, system } = await call(link, 'get.device.info');
  const { type: model, working } = fields(miner);
  const { mac, hostname } = fields(network);
  const firmware = fields(system).fwversion;
  if (!firmware) return null;
  return { identity: identityOf({ model, mac, hostname, firmware }), isOff: working === 'false' };
}

async function askPools(link: MinerLink) {
  const { pools } = await call(link, 'get.miner.status', 'pools');
  if (!Array.isArray(pools)) return null;
  return livePools(
    pools
      .map(fields)
      .map((pool) => ({ ...pool, worker: pool.account, isActive: pool['stratum-active'] }))
  );
}

export async function readV3(link: MinerLink) {
  const device = await askDevice(link);
  if (!device) throw new MinerError('not-a-miner');
  const summary = fields((await call(link, 'get.miner.status', 'summary')).summary);
  const pools = await askPools(link);

  return stockReport(
    device.identity,
    {
      hashrateThs: amount(summary['hash-1min']),
      powerW: positive(summary['power-realtime']),
      chipTempC: positive(summary['chip-temp-max']),
      uptimeS: amount(summary.elapsed),
    },
    {
      pools,
      idleCause: device.isOff ? 'paused' : null,
      expectedHashrateThs: positive(summary['factory-hash']),
      frequencyMhz: positive(summary['freq-avg']),
      boardTempC: highest(list(summary['board-temperature']).map(positive)),
      fansRpm: present([summary['fan-speed-in'], summary['fan-speed-out']].map(amount)),
    }
  );
}
