/** The engine's commands on miners: each checks its input, stores the change and keeps logins in step. */
import { fail, ok } from '../result';
import type { Fleet } from './fleet';
import { siteOf } from './identity';
import type { Ledger } from './ledger';
import type { Keyring } from './logins';
import { minerEditSchema, newMinerSchema } from './model';
import type { EngineParts } from './parts';
import { withMinerEdit, withNewMiner, withOrder, withoutMiner } from './roster';
import { isUnread } from './snapshot';
import type { Watch } from './watch';

interface Parts extends EngineParts {
  ledger: Ledger;
  keyring: Keyring;
  watch: Watch;
}

type MinerCommands = Pick<Fleet, 'addMiner' | 'editMiner' | 'removeMiner' | 'reorderMiners'>;

export function createMinerCommands(parts: Parts): MinerCommands {
  const { client, clock, newId, ledger, keyring, watch } = parts;
  const driverOf = (driverId?: string) => client.drivers.find(({ id }) => id === driverId);
  return {
    async addMiner(input) {
      const candidate = newMinerSchema.safeParse(input).data;
      const driver = driverOf(candidate?.driverId);
      if (!candidate || !driver) return fail({ reason: 'invalid' });

      const id = newId();
      const now = clock.now();
      const { login, report } = candidate;
      const answer = { site: siteOf(candidate, driver), report, seenAt: now };
      if (login && !(await keyring.write(id, login))) return fail({ reason: 'storage' });
      const added = await ledger.edit((before) =>
        withNewMiner(before, candidate, { id, driver, now })
      );
      if (!added.ok) {
        if (login) await keyring.write(id, null);
        // After a router has renumbered every miner, the user's own scan is what finds one again.
        await watch.takeIfMissing(answer);
        return added;
      }

      const miner = ledger.current().dossiers.get(id)?.miner;
      if (!miner) return fail({ reason: 'not-found' });
      await watch.takeAnswer(miner, answer);
      return ok(miner);
    },

    async editMiner(minerId, input) {
      const edit = minerEditSchema.safeParse(input).data;
      if (!edit || (edit.driverId !== undefined && !driverOf(edit.driverId)))
        return fail({ reason: 'invalid' });
      if (edit.login) {
        const tried = withMinerEdit(ledger.current(), minerId, edit);
        if (!tried.ok) return tried;
        if (!(await keyring.write(minerId, edit.login))) return fail({ reason: 'storage' });
      }
      const edited = await ledger.edit((before) => withMinerEdit(before, minerId, edit));
      if (edit.login || edit.endpoint) watch.pollSoon(({ miner }) => miner.id === minerId);
      return edited;
    },

    async removeMiner(minerId) {
      const removed = await ledger.edit((before) => withoutMiner(before, minerId));
      if (removed.ok) await keyring.write(minerId, null);
      watch.pollSoon(isUnread);
      return removed;
    },

    async reorderMiners(minerIds) {
      const reordered = await ledger.edit((before) => withOrder(before, minerIds));
      watch.pollSoon(isUnread);
      return reordered;
    },
  };
}
