/** Reads VNish, a replacement firmware for Antminers. Only its controls need the login. */
import { algorithmSchema } from '../../../coins/model';
import type { Driver, MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { fields, macAddress, text } from '../../fields';
import type { Identity } from '../../report';
import { hardwareOf } from '../antminer/models';
import { ask, askRow } from '../cgminer/ask';
import { unlessClosed } from '../closedPort';
import { stockReport } from '../report';
import { peekRest } from './api';
import { vnishControl } from './control';
import { restFigures, socketFigures } from './figures';

interface Build extends Partial<Identity> {
  model: string;
  rateUnit?: unknown;
}

async function restBuild(link: MinerLink): Promise<Build | null> {
  const info = await peekRest(link, 'info');
  const model = text(info.miner);
  // Resellers rename the firmware, so it is known by its fields.
  if (!model || !('fw_version' in info && 'hr_measure' in info)) return null;
  const network = fields(fields(info.system).network_status);
  return {
    model,
    hardwareId: macAddress(network.mac),
    hostname: text(network.hostname),
    firmwareVersion: text(info.fw_version),
    algorithm: algorithmSchema.safeParse(info.algorithm).data ?? hardwareOf(model).algorithm,
    capabilities: ['work-mode', 'pause', 'identify', 'restart', 'pools'],
    rateUnit: info.hr_measure,
  };
}

/** Without REST, a miner can still be watched. Its type is `Antminer S19 (Vnish 1.2.6)`. */
async function socketBuild(link: MinerLink): Promise<Build | null> {
  const type = text((await askRow(link, 'stats')).Type) ?? '';
  const [, model, version] = /^([^(]+) \(vnish ?([^)]*)\)/i.exec(type) ?? [];
  return model ? { model, firmwareVersion: text(version) } : null;
}

/** The socket comes first here, since a scan has already asked it for `stats`. */
async function recognise(link: MinerLink) {
  const build = (await unlessClosed(socketBuild(link))) ?? (await restBuild(link));
  return build && { model: build.model };
}

async function read(link: MinerLink) {
  const build = (await unlessClosed(restBuild(link))) ?? (await socketBuild(link));
  if (!build) throw new MinerError('not-a-miner');
  const { algorithm, heatThresholdC, rateUnit: usualUnit } = hardwareOf(build.model);
  const { rateUnit = usualUnit, ...identity } = build;
  const stats = await unlessClosed(ask(link, 'stats'));
  const { measures, details } = stats
    ? await socketFigures(link, fields(stats.rows[1]), rateUnit)
    : await restFigures(link, rateUnit);
  return stockReport({ algorithm, heatThresholdC, ...identity }, measures, details);
}

export const vnish: Driver = {
  id: 'vnish',
  label: 'VNish',
  kind: 'stock-firmware',
  login: { factory: { user: 'admin', password: 'admin' } },
  recognise,
  read,
  control: vnishControl,
};
