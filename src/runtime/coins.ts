/** Keeps the saved coin data fresh. The block rule needs it even if the Odds tab is never opened. */
import { coinsApi } from '@pitlamp/core/contracts/coins';
import { MINUTE_MS } from '@pitlamp/core/time';

import { createBackend } from '@/api/backend';
import type { Services } from '@/services/services';
import { useCoins } from '@/store/coins';

const REFRESH_EVERY_MS = 5 * MINUTE_MS;

export function createCoinFeed({ services }: { services: Services }) {
  const { clock, backendUrl } = services;
  const call = createBackend(backendUrl);

  /** Tells whether the backend answered. Saved figures stay until there are new ones. */
  async function refresh() {
    const [coins, rates] = await Promise.all([
      call(coinsApi.listCoins, {}),
      call(coinsApi.listRates, {}),
    ]);
    if (coins.ok && coins.value.length > 0) useCoins.setState({ coins: coins.value });
    if (rates.ok && rates.value.length > 0) useCoins.setState({ rates: rates.value });
    return coins.ok;
  }

  return {
    refresh,
    start() {
      let cancel = clock.after(0, function turn() {
        void refresh();
        cancel = clock.after(REFRESH_EVERY_MS, turn);
      });
      return () => cancel();
    },
  };
}
