/** Tells when a miner fell back, or its pools or payout address were changed outside the app. */
import { isOnFallback } from '../../fleet/health';
import { MINUTE_MS } from '../../time';
import type { AnnouncedPools, Baseline, Destination } from '../baseline';
import type { AlertFacts } from '../model';
import { isExcused, isRecent, type Observation } from '../observation';

type Pools = Baseline['pools'];

/** Time for an open app to tell a hub that is back of the edits that it missed. */
const CATCH_UP_MS = MINUTE_MS;

export const destinationsOf = (pools: AnnouncedPools) =>
  pools.map(({ url, worker }): Destination => ({
    // A miner may report another scheme than it was sent, and a report holds no login.
    address: url.toLowerCase().replace(/^[^/]*\/\/(.*@)?/, ''),
    // What follows the dot only labels the worker.
    payout: worker.replace(/\..*/, ''),
  }));

function editOf(before: Destination[], now: Destination[], count?: number) {
  const column = (list: Destination[], part: keyof Destination) => list.map((one) => one[part]);
  const differs = (part: keyof Destination) =>
    column(before.slice(0, count), part).join('\n') !==
    column(now.slice(0, count), part).join('\n');
  const payouts = column(before, 'payout');
  if (now.slice(0, count).some(({ payout }) => !payouts.includes(payout))) return 'payout';
  if (differs('address')) return 'pool';
  return differs('payout') ? 'payout' : undefined;
}

export const isSameDestinations = (a?: Destination[], b?: Destination[]) =>
  a !== undefined && b !== undefined && !editOf(a, b);

const isMixOf = (known: Destination[], list: Destination[]) =>
  list.every((one) => known.some((other) => !editOf([other], [one])));

/** If `list` is of the user's own making, their edits that have yet to show; otherwise `null`. */
function stillIntended({ pools, announcedAt }: Baseline, list: Destination[], now: number) {
  const { current, intended } = pools;
  const place = intended.map((one) => editOf(one, list)).lastIndexOf(undefined);
  if (place >= 0) return intended.slice(place + 1);
  // Some firmware is written pool by pool, and a poll can fall between two steps.
  const isHalfWritten =
    isRecent(announcedAt.pools, now) && isMixOf([...current, ...intended.flat()], list);
  return isHalfWritten ? intended : null;
}

export function judgePools(
  baseline: Baseline,
  { details, identity, now, returnedAt }: Observation
): { pools: Pools; change?: AlertFacts['poolChange'] } {
  const { last, pools: before } = baseline;
  if (!details.pools.length || details.idleCause === 'starting') return { pools: before };

  const current = destinationsOf(details.pools);
  if (!last || !before.current.length) {
    return { pools: { ...before, current, onFallback: isOnFallback(details.pools) } };
  }

  const isSettled = !isExcused(baseline, now) && details.pools.some(({ isActive }) => isActive);
  const onFallback = isSettled ? isOnFallback(details.pools) : before.onFallback;
  // An update can bring backup slots of its own, so only the first pool is compared across one.
  const wasUpdated = identity.firmwareVersion !== last.firmwareVersion;
  const edit = editOf(before.current, current, wasUpdated ? 1 : undefined);
  const intended = edit ? stillIntended(baseline, current, now) : before.intended;
  const isCatchingUp = Math.abs(now - (returnedAt ?? -Infinity)) < CATCH_UP_MS;
  if (!intended && isCatchingUp) return { pools: before };
  const fallback = onFallback && !before.onFallback ? 'fallback' : undefined;
  const change = intended ? fallback : edit;

  const serial = before.serial + (change ? 1 : 0);
  return { pools: { serial, current, onFallback, intended: intended ?? [] }, change };
}
