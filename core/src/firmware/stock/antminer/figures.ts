/** An Antminer's figures: from its socket, or from its web scripts while the socket is closed. */
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { amount, fields, positive, text, type Fields } from '../../fields';
import type { Measures } from '../../report';
import { hottestChipC } from '../boards';
import { ask, demandRow, type Reply } from '../cgminer/ask';
import { readChains } from '../cgminer/chains';
import { askPools, blockCountOf, countersOf } from '../cgminer/common';
import { shareTotals } from '../pools';
import { terahashes } from '../rates';
import type { StockDetails } from '../report';
import { askScript, readScriptChains, readScriptPools } from '../web/cgi';
import { stockBuild } from './build';
import { hardwareOf } from './models';

interface Figures {
  build: { model: string; firmwareVersion: string | null } | null;
  measures: Partial<Measures>;
  details: StockDetails;
}

/** By build: `chain_power` as `3250 W`, or a number under `power` or `watt`. */
function powerOf({ chain_power, power, watt }: Fields) {
  const watts = chain_power ?? power ?? watt;
  return positive(text(watts)?.replace(/W$/i, '') ?? watts);
}

/** Newer builds have a second layout of `stats`. One that adds nothing is not asked for again. */
async function askSecondLayout(link: MinerLink, build: string, first: Partial<Measures>) {
  const memoryKey = `one layout ${build}`;
  if ((first.powerW && first.chipTempC) || link.memory.has(memoryKey)) return {};
  const stats = fields((await ask(link, 'stats', { new_api: true })).rows[0]);
  const powerW = first.powerW ?? powerOf(stats);
  const chipTempC = first.chipTempC ?? hottestChipC(readScriptChains(stats, 1).boards);
  const addsNothing = powerW === first.powerW && chipTempC === first.chipTempC;
  if (addsNothing && first.hashrateThs) link.memory.set(memoryKey, true);
  return { powerW, chipTempC };
}

export async function socketFigures(link: MinerLink, statsReply: Reply): Promise<Figures> {
  const build = await stockBuild(link, statsReply, 'version');
  if (!build) throw new MinerError('not-a-miner');
  const stats = fields(statsReply.rows[1]);
  const summary = await demandRow(link, 'summary');
  const unit = text(stats.rate_unit ?? summary['RT HASHRATE']) ?? hardwareOf(build.model).rateUnit;
  const chains = readChains(stats, unit);
  const measures = {
    ...countersOf(summary),
    hashrateThs: terahashes(summary['GHS 5s'], unit),
    powerW: powerOf(stats),
    chipTempC: hottestChipC(chains.boards),
  };

  return {
    build,
    measures: { ...measures, ...(await askSecondLayout(link, JSON.stringify(build), measures)) },
    details: { ...chains, pools: await askPools(link), blockCount: blockCountOf(summary) },
  };
}

export async function scriptFigures(link: MinerLink): Promise<Figures> {
  const { rows, isStopped } = await askScript(link, 'stats');
  if (isStopped) return { build: null, measures: { hashrateThs: 0 }, details: { pools: null } };
  const stats = fields(rows[0]);
  const chains = readScriptChains(stats, 1);
  const pools = await readScriptPools(link);

  return {
    build: null,
    measures: {
      ...shareTotals(pools),
      hashrateThs: terahashes(stats.rate_5s, stats.rate_unit),
      powerW: powerOf(stats),
      chipTempC: hottestChipC(chains.boards),
      uptimeS: amount(stats.elapsed),
    },
    details: { ...chains, pools },
  };
}
