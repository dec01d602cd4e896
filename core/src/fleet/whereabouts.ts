/** Where the host is: away from the miners, among them, or on a network that only looks like theirs. */
import { subnetOf } from '../discovery/subnet';
import { POLL_INTERVAL_MS } from './contact';
import type { EngineParts } from './parts';
import { minersOf, unlessEqual, type Snapshot } from './snapshot';

/** A longer time between rounds means that the host was asleep. */
const MAX_ROUND_GAP_MS = 2.5 * POLL_INTERVAL_MS;

export interface Place extends Pick<Snapshot, 'away' | 'homeSubnets'> {
  /** A known miner has answered, and the connection has stayed up since. */
  isWitnessed: boolean;
}

const subnetsOf = (hosts: string[]) =>
  [...new Set(hosts.flatMap((host) => subnetOf(host) ?? []))].sort();

export function createWhereabouts({ network, clock }: Pick<EngineParts, 'network' | 'clock'>) {
  /** Counts unbroken stretches of watching one network. */
  let stint = 0;
  let subnets: string[] = [];
  let isWitnessed = !network;
  let lastAwake = { at: clock.now(), elapsedMs: clock.elapsedMs() };
  const answeringIds = new Set<string>();

  function interrupt() {
    stint += 1;
    isWitnessed = !network;
    answeringIds.clear();
  }

  return {
    stint: () => stint,
    isWitnessed: () => isWitnessed,
    /** The connection changed, or nobody watched it: what was known of it no longer holds. */
    interrupt,
    /** Whether the host slept since this was last asked. Every round and every batch asks. */
    hasSlept() {
      const awake = { at: clock.now(), elapsedMs: clock.elapsedMs() };
      // On phones, the elapsed clock may itself stand still in sleep.
      const gapMs = Math.max(awake.at - lastAwake.at, awake.elapsedMs - lastAwake.elapsedMs);
      lastAwake = awake;
      return gapMs > MAX_ROUND_GAP_MS;
    },
    async readAddresses() {
      if (!network) return;
      const now = unlessEqual(subnets, subnetsOf(await network.localAddresses().catch(() => [])));
      if (now !== subnets) interrupt();
      subnets = now;
    },
    /** Takes in which miners have just answered, and which have not. */
    locate(snapshot: Snapshot, heardIds: readonly string[], silentIds: readonly string[]): Place {
      for (const id of silentIds) answeringIds.delete(id);
      for (const id of heardIds) answeringIds.add(id);
      isWitnessed ||= heardIds.length > 0;
      const { homeSubnets, dossiers } = snapshot;
      if (heardIds.length) {
        return { away: false, isWitnessed, homeSubnets: unlessEqual(homeSubnets, subnets) };
      }
      const home = homeSubnets ?? subnetsOf(minersOf(snapshot).map(({ host }) => host));
      const isHome =
        !network ||
        subnets.some((subnet) => home.includes(subnet)) ||
        [...answeringIds].some((id) => dossiers.get(id)?.vitals.locked === false);
      return { away: !isHome, isWitnessed, homeSubnets };
    },
  };
}

export type Whereabouts = ReturnType<typeof createWhereabouts>;
