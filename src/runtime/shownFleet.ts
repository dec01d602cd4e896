/** Feeds the screens' copy of the fleet, and keeps what the next launch opens on. */
import type { Fleet } from '@pitlamp/core/fleet/fleet';
import type { FleetState, Vitals } from '@pitlamp/core/fleet/model';
import type { Clock } from '@pitlamp/core/ports/clock';
import { MINUTE_MS } from '@pitlamp/core/time';
import Constants from 'expo-constants';

import { useFleet, useLaunchView } from '@/store/fleet';

const RELEASE = Constants.expoConfig?.version;

export function showLastKnownFleet() {
  const { release, fleet } = useLaunchView.getState();
  if (fleet && release === RELEASE) useFleet.setState(fleet);
}

/** Pools hold wallets, which have no place in a cache. */
const withoutPools = ({ details, ...vitals }: Vitals) => ({
  ...vitals,
  details: details && { ...details, pools: [] },
});

function saveLaunchView({ miners, vitals, rules, away }: FleetState) {
  const kept = Object.entries(vitals).map(([id, one]) => [id, withoutPools(one)] as const);
  useLaunchView.setState({
    release: RELEASE,
    fleet: { miners, vitals: Object.fromEntries(kept), rules, away },
  });
}

/** Figures change at every poll and can wait a minute. Who is there, and who is up, cannot. */
const changesLineUp = (now: FleetState, before: FleetState) =>
  now.miners !== before.miners ||
  now.miners.some(({ id }) => now.vitals[id]?.status !== before.vitals[id]?.status);

/** Taking a round in, drawing it and saving it each get a task, so that taps are heard between. */
export function showFleet({ state }: Fleet, clock: Clock) {
  let savedMs = -Infinity;
  const show = () => useFleet.setState(state.getState(), true);
  show();
  state.subscribe((now, before) => {
    const isNews = changesLineUp(now, before);
    if (isNews || now.vitals === before.vitals) show();
    else clock.after(0, show);

    if (!isNews && clock.elapsedMs() - savedMs < MINUTE_MS) return;
    savedMs = clock.elapsedMs();
    clock.after(0, () => saveLaunchView(state.getState()));
  });
}
