/** The two ways into Braiins OS: REST from 25.07 on, and the cgminer socket before it. */
import type { MinerLink } from '../../driver';
import { fields, list, text } from '../../fields';
import { ask, askRow } from '../cgminer/ask';
import { unlessClosed } from '../closedPort';
import { livePools, POOL_SLOTS } from '../pools';
import { peek, webApi } from '../web/api';
import { withToken } from '../web/token';

export const LABEL = 'Braiins OS';

const pathOf = (name: string) => `/api/v1/${name}`;

export const rest = (link: MinerLink) =>
  webApi(
    withToken(link, {
      loginPath: pathOf('auth/login'),
      loginBody: ({ user, password }) => ({ username: user, password }),
      prefix: '',
    }),
    pathOf
  );

/** A field deep in a reply, any level of which may be `null`. */
export const dig = (value: unknown, path: string) =>
  path.split('.').reduce((inner, key) => fields(inner)[key], value);

export async function hasRest(link: MinerLink) {
  const version = (await unlessClosed(peek(link, pathOf('version')))) ?? {};
  return [version.major, version.minor, version.patch].every(Number.isInteger);
}

/** Many a device that is no miner gives the same three numbers, so its front page has to agree. */
export const hasFrontPage = async (link: MinerLink) => /braiins/i.test((await link.http('/')).body);

/** The build of the mining program, if the socket is that of Braiins OS. */
export async function socketBuild(link: MinerLink) {
  const version = await askRow(link, 'version');
  return text(version.BOSer ?? version['BOSminer+'] ?? version.BOSminer);
}

export async function askDevice(link: MinerLink) {
  const { status, rows } = await ask(link, 'devdetails');
  // Paused boards are powered down, and can no longer be asked for their model.
  return { model: text(rows[0]?.Model), isPaused: status.Msg === 'Unavailable' };
}

const poolsIn = (groups: unknown) =>
  list(groups).flatMap((group) => list(fields(group).pools).map(fields));

export const restPools = (groups: unknown) =>
  livePools(
    poolsIn(groups)
      .filter(({ enabled }) => enabled !== false)
      .map(({ url, user, active, alive }) => ({
        url,
        worker: user,
        isActive: active,
        status: alive === false ? 'dead' : 'alive',
      }))
  );

/** A write replaces every group, so it would lose whatever a plain list of three cannot show. */
export const isPlainPoolList = (groups: unknown) =>
  list(groups).length <= 1 &&
  poolsIn(groups).length <= POOL_SLOTS &&
  poolsIn(groups).every(({ enabled }) => enabled !== false);
