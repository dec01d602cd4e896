/** Reads Braiins OS from before 25.07 over the cgminer socket, which has no login and no MAC. */
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { highest, positive } from '../../fields';
import { hardwareOf } from '../antminer/models';
import { ask, askRow, demandRow } from '../cgminer/ask';
import { askFans, askPools, blockCountOf, countersOf } from '../cgminer/common';
import { terahashes } from '../rates';
import { stockReport } from '../report';
import { askDevice, LABEL, socketBuild } from './api';

export async function readSocket(link: MinerLink) {
  const firmwareVersion = await socketBuild(link);
  if (!firmwareVersion) throw new MinerError('not-a-miner');
  const device = await askDevice(link);
  const summary = await demandRow(link, 'summary');
  const tuner = await askRow(link, 'tunerstatus');
  const temps = (await ask(link, 'temps')).rows;
  const { fanPct, fansRpm } = await askFans(link);
  const pools = await askPools(link);
  const model = device.model ?? LABEL;

  return stockReport(
    {
      model,
      firmwareVersion,
      algorithm: 'sha256d',
      capabilities: ['pause'],
      heatThresholdC: hardwareOf(model).heatThresholdC,
    },
    {
      ...countersOf(summary),
      // Its "Best Share" only repeats the pool's difficulty.
      sessionBestDiff: null,
      hashrateThs: terahashes(summary['MHS 1m'], 'MH'),
      powerW: positive(tuner.ApproximateMinerPowerConsumption),
      chipTempC: highest(temps.map(({ Chip }) => positive(Chip))),
      fanPct,
    },
    {
      pools,
      fansRpm,
      idleCause: device.isPaused ? 'paused' : null,
      blockCount: blockCountOf(summary),
      boardTempC: highest(temps.map(({ Board }) => positive(Board))),
    }
  );
}
