/** What a baseline remembers of the changes that the user has announced. */
import type { OwnChange } from '../fleet/fleet';
import type { AnnouncedPools, Baseline } from './baseline';
import { destinationsOf, isSameDestinations } from './judges/pools';

/** An edit may wait for a restart while later ones come to nothing. */
const INTENTIONS_KEPT = 5;
const ANNOUNCEMENTS_KEPT = 8;

export const lastAnnouncement = ({ announcements = [] }: Partial<Baseline>, change: OwnChange) =>
  announcements.filter((one) => one.change === change).at(-1);

export function withAnnouncement(
  baseline: Baseline,
  change: OwnChange,
  at: number,
  announced?: AnnouncedPools
): Baseline {
  const { announcedAt, announcements = [], pools: known } = baseline;
  const pools = announced && destinationsOf(announced);
  const intended = pools ? [...known.intended, pools].slice(-INTENTIONS_KEPT) : known.intended;
  return {
    ...baseline,
    announcedAt: { ...announcedAt, [change]: at },
    announcements: [...announcements, { change, at, pools }].slice(-ANNOUNCEMENTS_KEPT),
    pools: { ...known, intended },
  };
}

/** Takes back the last announcement of this kind. The one before it counts again. */
export function withoutAnnouncement(baseline: Baseline, change: OwnChange): Baseline {
  const last = lastAnnouncement(baseline, change);
  if (!last) return baseline;
  const announcements = baseline.announcements?.filter((one) => one !== last);
  const earlier = lastAnnouncement({ announcements }, change);
  const { [change]: withdrawn, ...others } = baseline.announcedAt;
  const { intended } = baseline.pools;
  const isIntended = isSameDestinations(intended.at(-1), last.pools);
  return {
    ...baseline,
    announcedAt: earlier ? { ...others, [change]: earlier.at } : others,
    announcements,
    pools: { ...baseline.pools, intended: isIntended ? intended.slice(0, -1) : intended },
  };
}
