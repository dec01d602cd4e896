/** Hands the fleet over and takes one over, for the hub and for backups. */
import type { AlertEvent } from '../alerts/model';
import type { Outbox } from '../alerts/outbox';
import { done, fail, ok } from '../result';
import type { FleetResult } from './fleet';
import type { Ledger } from './ledger';
import type { Keyring } from './logins';
import { withReplica, withRoster } from './merge';
import { isUnread, minersOf, partsOf } from './snapshot';
import type { MergeOptions, MergeOutcome, Replica, Roster } from './transfer';
import type { Watch } from './watch';

export interface Handover {
  exportRoster(): Roster;
  /** Only adds. Miners are matched by hardware id, else by address. */
  mergeRoster(roster: Roster, options: MergeOptions): FleetResult<MergeOutcome>;
  exportReplica(): Replica;
  /**
   * Replaces the fleet with a hub's, matched by id; a miner that stays keeps its history. An event
   * that is new here and not silent notifies if `shouldNotify` says so.
   */
  adoptReplica(replica: Replica, shouldNotify: (event: AlertEvent) => boolean): FleetResult;
}

interface Parts {
  ledger: Ledger;
  keyring: Keyring;
  outbox: Outbox;
  watch: Watch;
  newId: () => string;
}

export function createHandover({ ledger, keyring, outbox, watch, newId }: Parts): Handover {
  function exportRoster(): Roster {
    const { miners, rules } = ledger.state.getState();
    return { miners, rules, baselines: Object.fromEntries(partsOf(ledger.current(), 'baseline')) };
  }

  async function addLogins(logins: NonNullable<MergeOptions['logins']>, ids: MergeOutcome['ids']) {
    for (const [theirId, id] of Object.entries(ids)) {
      const login = logins[theirId];
      if (login && !(await keyring.read(id)) && !(await keyring.write(id, login))) return false;
    }
    return true;
  }

  return {
    exportRoster,

    exportReplica() {
      const { vitals, events } = ledger.state.getState();
      return { ...exportRoster(), vitals, events };
    },

    async mergeRoster(roster, { source, logins = {}, preview }) {
      let merge = withRoster(ledger.current(), roster, { source, newId });
      if (preview) return ok(merge.outcome);
      const stored = await ledger.edit((before) => {
        merge = withRoster(before, roster, { source, newId });
        return ok(merge.snapshot);
      });
      if (!stored.ok) return stored;
      if (!(await addLogins(logins, merge.outcome.ids))) return fail({ reason: 'storage' });
      watch.pollSoon(isUnread);
      return ok(merge.outcome);
    },

    async adoptReplica(replica, shouldNotify) {
      const miners = minersOf(ledger.current());
      await ledger.note((before) => withReplica(before, replica, shouldNotify));
      const gone = miners.filter(({ id }) => !ledger.current().dossiers.has(id));
      for (const { id } of gone) await keyring.write(id, null);
      // While a hub watches, logins are edited without this engine.
      keyring.reload();
      await outbox.sendReady();
      return ledger.state.getState().storageFailed ? fail({ reason: 'storage' }) : done;
    },
  };
}
