/** Reads an Elphapex DG, a Scrypt miner whose every figure is behind its login. */
import type { Driver, MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { amount, fields, positive } from '../../fields';
import { hottestChipC } from '../boards';
import { shareTotals } from '../pools';
import { terahashes } from '../rates';
import { stockReport } from '../report';
import {
  askScript,
  cgi,
  CGI_FACTORY_LOGIN,
  loginRealm,
  readScriptChains,
  readScriptPools,
  readSystemInfo,
} from '../web/cgi';
import { elphapexControl } from './control';

const LABEL = 'Elphapex';
const HEAT_THRESHOLD_C = 85;
const STEPS_PER_DEGREE = 1000;

const recognise = async (link: MinerLink) =>
  (await loginRealm(link)).startsWith('daoge') ? { model: null } : null;

async function read(link: MinerLink) {
  // A miner that is gone must not show as one that waits for its login.
  if (!link.login) throw new MinerError((await recognise(link)) ? 'login-needed' : 'not-a-miner');
  const system = await readSystemInfo(link);
  const { rows, isStopped } = await askScript(link, 'stats');
  const stats = fields(rows[0]);
  const chains = readScriptChains(stats, STEPS_PER_DEGREE);
  const pools = await readScriptPools(link);
  const power = fields(await cgi(link).find('get_power'));

  return stockReport(
    {
      ...system,
      model: system.model ?? LABEL,
      algorithm: /^scrypt$/i.test(system.algorithm ?? 'scrypt') ? 'scrypt' : 'unknown',
      capabilities: ['restart'],
      heatThresholdC: HEAT_THRESHOLD_C,
    },
    {
      ...shareTotals(pools),
      // The five-second rate swings by a quarter.
      hashrateThs: isStopped ? 0 : terahashes(stats.rate_15m, stats.rate_unit),
      powerW: positive(power.power_output),
      chipTempC: hottestChipC(chains.boards),
      uptimeS: amount(stats.elapsed),
    },
    { ...chains, pools }
  );
}

export const elphapex: Driver = {
  id: 'elphapex',
  label: LABEL,
  kind: 'stock-firmware',
  login: { factory: CGI_FACTORY_LOGIN },
  recognise,
  read,
  control: elphapexControl,
};
