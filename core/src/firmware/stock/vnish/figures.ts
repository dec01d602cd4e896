/** VNish's figures: from its socket, which alone has the uptime, or else from REST. */
import type { MinerLink } from '../../driver';
import { amount, fields, list, positive, present, text, total, type Fields } from '../../fields';
import { hottestChipC } from '../boards';
import { demandRow } from '../cgminer/ask';
import { numbered, readChains } from '../cgminer/chains';
import { blockCountOf, countersOf } from '../cgminer/common';
import { livePools, shareTotals } from '../pools';
import { terahashes } from '../rates';
import { askUserPools, idleCauseOf, peekRest, rest } from './api';

export async function socketFigures(link: MinerLink, stats: Fields, rateUnit: unknown) {
  const summary = await demandRow(link, 'summary');
  const pools = await askUserPools(link);
  const chains = readChains(stats, rateUnit);

  return {
    measures: {
      ...countersOf(summary),
      ...shareTotals(pools),
      hashrateThs: terahashes(summary['GHS 5s'], rateUnit),
      powerW: total(numbered(stats, 'chain_consumption')),
      chipTempC: hottestChipC(chains.boards),
      fanPct: amount(stats.fan_pwm),
    },
    details: {
      ...chains,
      pools,
      idleCause: idleCauseOf(stats.state),
      blockCount: blockCountOf(summary),
    },
  };
}

const restPools = (pools: unknown[]) =>
  livePools(
    pools
      .map(fields)
      .filter((pool) => pool.pool_type === 'UserPool')
      .map((pool) => ({ ...pool, worker: pool.user, isActive: pool.status === 'active' }))
  );

export async function restFigures(link: MinerLink, rateUnit: unknown) {
  const open = await peekRest(link, 'summary');
  const miner = fields(('miner' in open ? open : fields(await rest(link).get('summary'))).miner);
  const pools = Array.isArray(miner.pools) ? restPools(miner.pools) : null;
  const status = fields(miner.miner_status);
  const cooling = fields(miner.cooling);

  return {
    measures: {
      ...shareTotals(pools),
      hashrateThs: terahashes(miner.hr_realtime, rateUnit),
      powerW: positive(miner.power_consumption),
      chipTempC: positive(fields(miner.chip_temp).max),
      fanPct: amount(cooling.fan_duty),
      sessionBestDiff: amount(miner.best_share),
    },
    details: {
      pools,
      blockCount: amount(miner.found_blocks),
      idleCause: idleCauseOf(status.miner_state),
      faultText: text(status.description),
      boardTempC: positive(fields(miner.pcb_temp).max),
      fansRpm: present(list(cooling.fans).map((fan) => amount(fields(fan).rpm))),
    },
  };
}
