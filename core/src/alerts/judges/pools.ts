/** Tells when a miner fell back, or its pools or payout address were changed outside the app. */
import { isOnFallback } from '../../fleet/health';
import { DAY_MS } from '../../time';
import type { Baseline } from '../baseline';
import type { AlertFacts } from '../model';
import { isExcused, isRecent, type Observation } from '../observation';

type Pools = Baseline['pools'];
type Listing = Pick<Pools, 'urls' | 'payouts'>;

const listingOf = ({ details: { pools } }: Observation): Listing => ({
  urls: pools.map(({ url }) => url.toLowerCase()),
  // What follows the dot only labels the worker.
  payouts: pools.map(({ worker }) => worker.replace(/\..*/, '')),
});

function editOf(before: Listing, now: Listing, count?: number) {
  const differs = (part: keyof Listing) =>
    before[part].slice(0, count).join('\n') !== now[part].slice(0, count).join('\n');
  const paysAnother = now.payouts.slice(0, count).some((one) => !before.payouts.includes(one));
  if (paysAnother) return 'payout';
  if (differs('urls')) return 'pool';
  return differs('payouts') ? 'payout' : undefined;
}

export function judgePools(
  baseline: Baseline,
  seen: Observation
): { pools: Pools; change?: AlertFacts['poolChange'] } {
  const { last, pools: before, announcedAt } = baseline;
  const { details, identity, now } = seen;
  if (!details.pools.length || details.idleCause === 'starting') return { pools: before };

  const listing = listingOf(seen);
  if (!last || !before.urls.length) {
    return { pools: { ...before, ...listing, onFallback: isOnFallback(details.pools) } };
  }

  const isSettled = !isExcused(baseline, now) && details.pools.some(({ isActive }) => isActive);
  const onFallback = isSettled ? isOnFallback(details.pools) : before.onFallback;
  // An update can bring backup slots of its own, so only the first pool is compared across one.
  const edit = editOf(
    before,
    listing,
    identity.firmwareVersion === last.firmwareVersion ? undefined : 1
  );
  const outsideEdit = before.awaitsEdit || isRecent(announcedAt.pools, now) ? undefined : edit;
  const change = outsideEdit ?? (onFallback && !before.onFallback ? 'fallback' : undefined);

  const awaitsEdit = before.awaitsEdit && !edit && now - (announcedAt.pools ?? 0) < DAY_MS;
  const serial = before.serial + (change ? 1 : 0);
  return { pools: { ...listing, serial, onFallback, awaitsEdit }, change };
}
