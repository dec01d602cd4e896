/** Reads LuxOS, Luxor's firmware for Antminers. Everything is on the socket, with no login. */
import type { Driver, MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { fields, highest, list, macAddress, positive, text } from '../../fields';
import { hardwareOf } from '../antminer/models';
import { ask, askRow, demandRow } from '../cgminer/ask';
import { readChains } from '../cgminer/chains';
import { askFans, askPools, blockCountOf, countersOf } from '../cgminer/common';
import { terahashes } from '../rates';
import { stockReport } from '../report';
import { isAsleep, luxosControl } from './control';

const LABEL = 'LuxOS';

async function askBuild(link: MinerLink) {
  const { LUXminer, Type } = await askRow(link, 'version');
  const firmwareVersion = text(LUXminer);
  return firmwareVersion ? { model: text(Type) ?? LABEL, firmwareVersion } : null;
}

/** Only a sensor's label tells a chip from a board. */
async function askChipTemp(link: MinerLink) {
  const { rows, body } = await ask(link, 'temps');
  const chipSensors = Object.entries(fields(list(body.METADATA)[0]))
    .filter(([, sensor]) => /chip/i.test(text(fields(sensor).Label) ?? ''))
    .map(([key]) => key);
  const isChip = new Set(chipSensors);
  const readings = rows.flatMap((board) => Object.entries(board));
  return highest(readings.map(([key, value]) => (isChip.has(key) ? positive(value) : null)));
}

async function askChains(link: MinerLink) {
  const chains = readChains(fields((await ask(link, 'stats')).rows[1]), 'GH');
  // The chip keys of `stats` are copies of the board sensors.
  return { ...chains, boards: chains.boards.map((board) => ({ ...board, chipTempC: null })) };
}

async function read(link: MinerLink) {
  const build = await askBuild(link);
  if (!build) throw new MinerError('not-a-miner');
  const config = await demandRow(link, 'config');
  const summary = await demandRow(link, 'summary');
  const { fanPct, fansRpm } = await askFans(link);
  const pools = await askPools(link);

  return stockReport(
    {
      ...build,
      hardwareId: macAddress(config.MACAddr),
      hostname: text(config.Hostname),
      algorithm: 'sha256d',
      capabilities: ['work-mode', 'pause', 'identify', 'restart'],
      heatThresholdC: hardwareOf(build.model).heatThresholdC,
    },
    {
      ...countersOf(summary),
      // Its "Best Share" only repeats the pool's difficulty.
      sessionBestDiff: null,
      hashrateThs: terahashes(summary['GHS 1m'], 'GH'),
      powerW: positive((await askRow(link, 'power')).Watts),
      chipTempC: await askChipTemp(link),
      fanPct,
    },
    {
      ...(await askChains(link)),
      pools,
      fansRpm,
      idleCause: isAsleep(config) ? 'paused' : null,
      blockCount: blockCountOf(summary),
      workMode: text(config.Profile),
    }
  );
}

export const luxos: Driver = {
  id: 'luxos',
  label: LABEL,
  kind: 'stock-firmware',
  async recognise(link) {
    const build = await askBuild(link);
    return build && { model: build.model };
  },
  read,
  control: luxosControl,
};
