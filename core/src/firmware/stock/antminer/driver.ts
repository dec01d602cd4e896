/** Reads an Antminer on Bitmain's firmware. The figures are open; the MAC is behind the login. */
import type { Driver, MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import type { Capability } from '../../report';
import { ask } from '../cgminer/ask';
import { unlessClosed } from '../closedPort';
import { stockReport } from '../report';
import { CGI_FACTORY_LOGIN, loginRealm, readSystemInfo } from '../web/cgi';
import { stockBuild } from './build';
import { readConfig, WORK_MODES } from './config';
import { antminerControl } from './control';
import { scriptFigures, socketFigures } from './figures';
import { hardwareOf } from './models';

const LABEL = 'Antminer';

const hasAntminerPage = async (link: MinerLink) => (await loginRealm(link)).startsWith('antminer');

async function recognise(link: MinerLink) {
  const version = await unlessClosed(ask(link, 'version'));
  if (!version) return (await hasAntminerPage(link)) ? { model: null } : null;
  // A flat reply is another maker's, and a scan is spared the second request.
  const build = Array.isArray(version.body.STATUS)
    ? await stockBuild(link, version, 'stats')
    : null;
  return build && { model: build.model };
}

async function readFigures(link: MinerLink) {
  const stats = await unlessClosed(ask(link, 'stats'));
  if (stats) return socketFigures(link, stats);
  if (!(await hasAntminerPage(link))) throw new MinerError('not-a-miner');
  return scriptFigures(link);
}

function capabilitiesOf({ algorithm, hasJsonConfig }: ReturnType<typeof hardwareOf>): Capability[] {
  if (hasJsonConfig) return ['pause', 'identify', 'restart', 'pools'];
  return algorithm === 'unknown' ? [] : ['restart'];
}

async function read(link: MinerLink) {
  const { build, measures, details } = await readFigures(link);
  const system = link.login && (await unlessClosed(readSystemInfo(link)));
  const model = build?.model ?? system?.model ?? LABEL;
  const hardware = hardwareOf(model);
  // Only the configuration tells sleep from a fault, and some builds hash on though it says sleep.
  const mayBeAsleep = system && hardware.hasJsonConfig && !measures.hashrateThs;
  const isAsleep = mayBeAsleep && (await unlessClosed(readConfig(link)))?.mode === WORK_MODES.sleep;

  return stockReport(
    {
      model,
      hardwareId: system?.hardwareId ?? null,
      hostname: system?.hostname ?? null,
      firmwareVersion: system?.firmwareVersion ?? build?.firmwareVersion ?? null,
      algorithm: hardware.algorithm,
      capabilities: capabilitiesOf(hardware),
      heatThresholdC: hardware.heatThresholdC,
    },
    measures,
    isAsleep ? { ...details, idleCause: 'paused' } : details
  );
}

export const antminer: Driver = {
  id: 'antminer',
  label: LABEL,
  kind: 'stock-firmware',
  login: { factory: CGI_FACTORY_LOGIN },
  recognise,
  read,
  control: antminerControl,
};
