/** Finds the pool edits that this phone made while its hub could not be told. */
import { lastAnnouncement } from '../alerts/announcements';
import { isSameDestinations } from '../alerts/judges/pools';
import type { Replica } from '../fleet/transfer';

/** Both replicas go by the phone's ids. `falseAlertId` names an alert that the edit has caused. */
export const missedEdits = (phone: Replica, hub: Replica) =>
  Object.entries(hub.baselines).flatMap(([minerId, theirs]) => {
    const { at, pools } = lastAnnouncement(phone.baselines[minerId] ?? {}, 'pools') ?? {};
    if (!pools || theirs.announcements?.some((one) => one.at === at)) return [];
    if (isSameDestinations(lastAnnouncement(theirs, 'pools')?.pools, pools)) return [];

    const alert = hub.events.find(
      ({ ruleType, facts, ...event }) =>
        event.minerId === minerId && ruleType === 'pool-changed' && facts.poolChange !== 'fallback'
    );
    const isFalse =
      isSameDestinations(theirs.pools.current, pools) &&
      !phone.events.some(({ id }) => id === alert?.id);
    return {
      minerId,
      pools: pools.map(({ address, payout }) => ({ url: address, worker: payout })),
      falseAlertId: isFalse ? alert?.id : undefined,
    };
  });
