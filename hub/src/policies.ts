/** What the phones allow. The widest counts, so that one phone's lapse costs another nothing. */
import type { Policy } from '@pitlamp/core/fleet/policy';
import { Mutex } from 'async-mutex';

import type { Phones } from './phones';
import type { Settings } from './settings';

/** Given oldest first. With none there is nothing to watch yet. */
function widestOf(policies: Policy[]): Policy {
  const most = (of: (policy: Policy) => number) => Math.max(1, ...policies.map(of));
  const capDays = most(({ retentionCapDays }) => retentionCapDays ?? Infinity);
  return {
    maxMiners: most(({ maxMiners }) => maxMiners),
    alertTypes: [...new Set(policies.flatMap(({ alertTypes }) => alertTypes))],
    retentionDays: most(({ retentionDays }) => retentionDays),
    retentionCapDays: policies.length > 0 && capDays < Infinity ? capDays : null,
    difficulties: Object.fromEntries(
      policies.flatMap(({ difficulties }) => Object.entries(difficulties))
    ),
  };
}

export function createPolicies(settings: Settings, phones: Phones) {
  const turn = new Mutex();
  const readAll = async () => (await settings.read('policies')) ?? [];

  return {
    inForce: async () => widestOf(await readAll()),
    /** Takes one phone's word, drops that of phones that are gone, and gives what is now in force. */
    hear: (phoneId: string, policy: Policy) =>
      turn.runExclusive(async () => {
        const otherIds = (await phones.list()).map(({ id }) => id).filter((id) => id !== phoneId);
        const others = (await readAll()).filter((one) => otherIds.includes(one.phoneId));
        return widestOf(await settings.write('policies', [...others, { ...policy, phoneId }]));
      }),
  };
}

export type Policies = ReturnType<typeof createPolicies>;
