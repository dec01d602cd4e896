/** MicroBT's Whatsminer. Watch-only: its writes are encrypted, and off until the owner allows them. */
import type { Driver, MinerLink } from '../../driver';
import { askRow } from '../cgminer/ask';
import { unlessClosed } from '../closedPort';
import { LABEL, modelName } from './identity';
import { identifyV2, readV2 } from './readV2';
import { askDevice, readV3 } from './readV3';

const askVersion = (link: MinerLink) => unlessClosed(askRow(link, 'get_version'));

/** Routers look the same, so this only decides whether one more port is worth trying. */
async function hasLikelyPage(link: MinerLink) {
  const { status, body } = await link.http('/');
  return status === 307 || body.includes('/cgi-bin/luci');
}

async function recognise(link: MinerLink) {
  const version = await askVersion(link);
  if (version) {
    const build = await identifyV2(link, version);
    return build && { model: modelName(build.model) };
  }
  const isWorthTrying = (await unlessClosed(hasLikelyPage(link))) ?? true;
  const device = isWorthTrying ? await askDevice(link) : null;
  return device && { model: device.identity.model };
}

export const whatsminer: Driver = {
  id: 'whatsminer',
  label: LABEL,
  kind: 'stock-firmware',
  recognise,
  // The older API comes first, since only it has shares, the best share and the block counter.
  async read(link) {
    const version = await askVersion(link);
    return version ? readV2(link, version) : readV3(link);
  },
};
