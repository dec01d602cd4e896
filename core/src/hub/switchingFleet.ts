/** The one `Fleet` that screens get, so that none asks whether the phone or a hub is watching. */
import type { Engine } from '../fleet/engine';
import type { Fleet, FleetResult } from '../fleet/fleet';
import type { MergeOutcome, Roster } from '../fleet/transfer';
import { fillGaps } from '../history/series';
import { ok } from '../result';
import type { Arbiter } from './arbiter';
import type { HubFleet } from './hubFleet';

interface Parts {
  engine: Engine;
  arbiter: Arbiter;
  pairedHub: () => HubFleet | null;
}

interface SwitchingFleet extends Fleet {
  mergeRoster(
    roster: Roster,
    options: { source: 'backup'; preview?: boolean }
  ): FleetResult<MergeOutcome>;
}

export function createSwitchingFleet({ engine, arbiter, pairedHub }: Parts): SwitchingFleet {
  const watchingHub = () => (arbiter.state.getState().watcher === 'hub' ? pairedHub() : null);
  const answeringHub = () => (arbiter.state.getState().trouble ? null : pairedHub());

  /** A paired hub owns the miners and the rules, whether it answers or not. */
  async function edit<T>(change: (owner: HubFleet | Engine) => FleetResult<T>) {
    const hub = pairedHub();
    const result = await change(hub ?? engine);
    if (hub && result.ok) await arbiter.catchUp();
    return result;
  }

  /** For what each side has to know, and what must work without the hub. */
  async function tellBoth(tell: (side: HubFleet | Engine) => FleetResult) {
    const result = await tell(engine);
    const hub = answeringHub();
    if (hub && (await tell(hub)).ok && watchingHub()) await arbiter.catchUp();
    return result;
  }

  return {
    state: engine.state,
    start: arbiter.start,
    stop: arbiter.stop,
    refresh: arbiter.refresh,
    addMiner: (miner) => edit((owner) => owner.addMiner(miner)),
    editMiner: (minerId, change) => edit((owner) => owner.editMiner(minerId, change)),
    removeMiner: (minerId) => edit((owner) => owner.removeMiner(minerId)),
    reorderMiners: (minerIds) => edit((owner) => owner.reorderMiners(minerIds)),
    saveRule: (rule) => edit((owner) => owner.saveRule(rule)),
    removeRule: (ruleId) => edit((owner) => owner.removeRule(ruleId)),
    mergeRoster: (roster, options) =>
      options.preview
        ? engine.mergeRoster(roster, options)
        : edit((owner) => owner.mergeRoster(roster, options)),
    dismissEvent: (eventId) => tellBoth((side) => side.dismissEvent(eventId)),
    announceChange: (...change) => tellBoth((side) => side.announceChange(...change)),
    withdrawChange: (...change) => tellBoth((side) => side.withdrawChange(...change)),
    async readHistory(query) {
      const [own, hubs] = await Promise.all([
        engine.readHistory(query),
        watchingHub()?.readHistory(query),
      ]);
      return hubs?.ok && own.ok ? ok(fillGaps(hubs.value, own.value)) : (hubs ?? own);
    },
  };
}
