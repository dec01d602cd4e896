/** The engine: it polls the fleet, records its history and raises its alerts. */
import { createAlertCommands } from '../alerts/commands';
import { createOutbox } from '../alerts/outbox';
import { createHistory } from '../history/history';
import { fail, ok } from '../result';
import type { Fleet } from './fleet';
import { createHandover, type Handover } from './handover';
import { openLedger } from './ledger';
import { createKeyring } from './logins';
import { createMinerCommands } from './minerCommands';
import type { EngineParts } from './parts';
import type { Policy } from './policy';
import { createPruning } from './pruning';
import { createReader } from './reader';
import { dossiersOf, isUnread, withLineUp } from './snapshot';
import { createWatch } from './watch';

export type { EngineParts, Policy };

export interface Engine extends Fleet, Handover {
  setPolicy(policy: Policy): void;
}

export async function createEngine(given: EngineParts): Promise<Engine> {
  const history = createHistory(given);
  const ledger = await openLedger({ ...given, history });
  const parts = { ...given, history, ledger, keyring: createKeyring(given.secrets) };
  const outbox = createOutbox(parts);
  const pruneIfDue = createPruning(parts);
  const watch = createWatch({
    ...parts,
    outbox,
    reader: createReader(parts),
    afterRound: pruneIfDue,
  });

  return {
    state: ledger.state,
    start() {
      parts.keyring.reload();
      watch.start();
    },
    stop: watch.stop,
    refresh: watch.refresh,
    ...createMinerCommands({ ...parts, watch }),
    ...createAlertCommands(parts),
    ...createHandover({ ...parts, outbox, watch }),
    setPolicy(policy) {
      void ledger
        .note((before) => withLineUp({ ...before, policy }, dossiersOf(before)))
        .then(() => watch.pollSoon(isUnread));
    },
    async readHistory(query) {
      await ledger.settled();
      await pruneIfDue();
      return history.read(query).then(ok, () => fail({ reason: 'storage' }));
    },
  };
}
