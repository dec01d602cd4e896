/** The web scripts of Bitmain's firmware, which Elphapex's are modelled on. */
import type { MinerLink } from '../../driver';
import {
  divided,
  fields,
  highest,
  list,
  macAddress,
  number,
  positive,
  present,
  text,
  type Fields,
} from '../../fields';
import { parseReply } from '../cgminer/ask';
import { livePools } from '../pools';
import { terahashes } from '../rates';
import { webApi } from './api';
import { challengeOf, withDigest } from './digest';

export const CGI_FACTORY_LOGIN = { user: 'root', password: 'root' };

export const cgi = (link: MinerLink) => webApi(withDigest(link), (name) => `/cgi-bin/${name}.cgi`);

/** The name under which the front page asks for a login, in lower case. */
export const loginRealm = async (link: MinerLink) =>
  challengeOf(await link.http('/'))?.realm?.toLowerCase() ?? '';

export async function readSystemInfo(link: MinerLink) {
  const info = fields(await cgi(link).get('get_system_info'));
  return {
    model: text(info.minertype),
    algorithm: text(info.Algorithm),
    hardwareId: macAddress(info.macaddr),
    hostname: text(info.hostname),
    firmwareVersion: text(info.system_filesystem_version),
  };
}

/** The scripts pass on what the mining process says, or that it is not running. */
export const askScript = async (link: MinerLink, name: 'stats' | 'pools') =>
  parseReply(await cgi(link).getText(name), name.toUpperCase());

export async function readScriptPools(link: MinerLink) {
  const { rows, body } = await askScript(link, 'pools');
  if (!Array.isArray(body.POOLS)) return null;
  rows.sort((a, b) => (number(a.priority) ?? 0) - (number(b.priority) ?? 0));
  // Nothing marks the pool in use, which is the first that answers.
  const active = rows.find(({ status }) => text(status)?.toLowerCase() === 'alive');
  return livePools(rows.map((row) => ({ ...row, worker: row.user, isActive: row === active })));
}

/** `stepsPerDegree` is how many of the firmware's temperature units make one degree. */
export const readScriptChains = (stats: Fields, stepsPerDegree: number) => ({
  boards: list(stats.chain)
    .map(fields)
    .filter((chain) => number(chain.asic_num) !== 0)
    .map((chain) => ({
      hashrateThs: terahashes(chain.rate_real, stats.rate_unit),
      chipTempC: divided(highest(list(chain.temp_chip).map(positive)), stepsPerDegree),
      chipCount: positive(chain.asic_num),
    })),
  fansRpm: present(list(stats.fan).map(positive)),
  expectedHashrateThs: terahashes(positive(stats.rate_ideal), stats.rate_unit),
});
