/** Reads a Whatsminer over the cgminer socket: versions 1 and 2 of its API. */
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { amount, positive, present, text, type Fields } from '../../fields';
import { ask, askRow } from '../cgminer/ask';
import { askPools, blockCountOf, countersOf } from '../cgminer/common';
import { shareTotals } from '../pools';
import { terahashes } from '../rates';
import { stockReport } from '../report';
import { identityOf } from './identity';

export async function identifyV2(link: MinerLink, version: Fields) {
  if (!text(version.fw_ver)) return null;
  const { Model: model } = await askRow(link, 'devdetails');
  return { model, firmware: version.fw_ver };
}

async function askStopCause(link: MinerLink) {
  const { mineroff, btmineroff } = await askRow(link, 'status');
  return (mineroff ?? btmineroff) === 'true' ? 'paused' : null;
}

export async function readV2(link: MinerLink, version: Fields) {
  const build = await identifyV2(link, version);
  if (!build) throw new MinerError('not-a-miner');
  const { mac, hostname } = await askRow(link, 'get_miner_info');
  const { rows, isStopped } = await ask(link, 'summary');
  const [summary] = rows;
  const identity = identityOf({ ...build, hostname, mac: mac ?? summary?.MAC });
  if (isStopped) {
    const idleCause = await askStopCause(link);
    return stockReport(identity, { hashrateThs: 0 }, { idleCause, pools: null });
  }
  if (!summary) throw new MinerError('garbled');
  const pools = await askPools(link);
  const hashrateThs = terahashes(summary['MHS 1m'] ?? summary['HS RT'], 'MH');

  return stockReport(
    identity,
    {
      ...countersOf(summary),
      // Newer builds count shares only by pool.
      ...('Accepted' in summary ? {} : shareTotals(pools)),
      hashrateThs,
      powerW: positive(summary.Power),
      chipTempC: positive(summary['Chip Temp Max']),
    },
    {
      pools,
      idleCause: hashrateThs ? null : await askStopCause(link),
      blockCount: blockCountOf(summary),
      expectedHashrateThs: terahashes(positive(summary['Factory GHS']), 'GH'),
      frequencyMhz: positive(summary.freq_avg),
      boardTempC: positive(summary.Temperature),
      fansRpm: present([summary['Fan Speed In'], summary['Fan Speed Out']].map(amount)),
      workMode: text(summary['Power Mode'])?.toLowerCase() ?? null,
    }
  );
}
