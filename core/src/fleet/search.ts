/** Which miners are looked for at another address, where and when. */
import { USUAL_PORTS } from '../discovery/address';
import { parseSubnet } from '../discovery/subnet';
import { isExcused } from '../alerts/observation';
import { isLost, isSearchDue } from './contact';
import type { Dossier } from './snapshot';

/**
 * The /24 of a missing miner's last address. There is none for a miner that could not be told from
 * others, or one behind a name, a forwarded port or a public address.
 */
export function searchAreaOf({ miner, contact }: Dossier) {
  // A refusal may come from another miner of the same make that was given this address.
  const isMissing = isLost(contact) || (contact.loginRefused && !contact.searches);
  if (!isMissing || !miner.hardwareId || miner.port !== USUAL_PORTS.port) return null;
  const subnet = parseSubnet(miner.host);
  return subnet.ok ? subnet.value : null;
}

export const awaitsSearch = (dossier: Dossier, now: number) =>
  isSearchDue(dossier.contact, now) &&
  !isExcused(dossier.baseline, now) &&
  searchAreaOf(dossier) !== null;
