/** The phone's connection, as the system reports it. */
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkService } from '@/services/network';

import { requestLocalAccess } from './localAccess';

// Left on, NetInfo keeps asking a third party's server whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** What an interface reports when no router has given it an address. */
const UNASSIGNED = /^(0\.|169\.254\.)/;

function addressesOf({ details }: NetInfoState) {
  const address = details && 'ipAddress' in details ? details.ipAddress : null;
  return typeof address === 'string' && !UNASSIGNED.test(address) ? [address] : [];
}

export const network: NetworkService = {
  requestLocalAccess,
  async localAddresses() {
    // Wi-Fi is asked for by name too, since a VPN can be the connection in use on top of it.
    const states = await Promise.all([NetInfo.fetch('wifi'), NetInfo.refresh()]);
    return [...new Set(states.flatMap(addressesOf))];
  },
  onChange(listener) {
    let known: string | undefined;
    // NetInfo also calls at once, and for each change in signal strength.
    return NetInfo.addEventListener((state) => {
      const connection = [state.type, state.isConnected, ...addressesOf(state)].join();
      const hasChanged = known !== undefined && connection !== known;
      known = connection;
      if (hasChanged) listener();
    });
  },
};
