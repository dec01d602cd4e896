/** What of an event may leave the house. */
import type { AlertEvent } from '@pitlamp/core/alerts/model';
import { toRelayedEvent } from '@pitlamp/core/contracts/relay';
import type { FleetState } from '@pitlamp/core/fleet/model';

/** An IPv4 address, a MAC, or one word as long as a wallet. */
const TELLTALE = /\d{1,3}([._-]\d{1,3}){3}|[\da-f]{2}([:-][\da-f]{2}){5}|[\da-z]{26}/i;

/** People name miners after their address or their worker. Such a miner goes by its model. */
export function toDiscreetEvent(event: AlertEvent, { miners }: Pick<FleetState, 'miners'>) {
  const miner = miners.find(({ id }) => id === event.minerId);
  const name = event.facts.minerName.toLowerCase();
  const namesHost = miner?.host.includes('.') && name.includes(miner.host.toLowerCase());
  if (!namesHost && !TELLTALE.test(name)) return toRelayedEvent(event);

  const minerName = miner ? `${miner.model.slice(0, 60)} #${miner.sortOrder + 1}` : '#';
  return toRelayedEvent({ ...event, facts: { ...event.facts, minerName } });
}
