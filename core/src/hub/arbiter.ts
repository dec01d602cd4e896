/** Decides who polls the miners: the hub while it answers, and otherwise the phone. Never both. */
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { HubStatus } from '../contracts/hub';
import type { Engine } from '../fleet/engine';
import type { Clock } from '../ports/clock';
import { SECOND_MS } from '../time';
import type { HubFleet } from './hubFleet';
import type { HubTrouble } from './line';

/** Twice in each of the hub's rounds, so that reading through it adds little delay. */
export const PULL_INTERVAL_MS = 5 * SECOND_MS;

export interface WatchState {
  watcher: 'hub' | 'phone';
  /** Why a paired hub is not the watcher; `null` if that is not its fault. */
  trouble: HubTrouble | null;
  /** From the hub's last answer since the app started. */
  heard: { at: number; status: HubStatus } | null;
}

interface Parts {
  engine: Engine;
  clock: Clock;
  /** False while the user's plan has no hub. The hub then still holds the list of miners. */
  mayReadHub: () => boolean;
}

export function createArbiter(first: HubFleet | null, { engine, clock, mayReadHub }: Parts) {
  let hub = first;
  const untried = (): WatchState => ({
    watcher: hub && mayReadHub() ? 'hub' : 'phone',
    trouble: null,
    heard: null,
  });
  const state = createStore(untried);
  /** One at a time, so that an older copy never lands on a newer one. */
  const turn = new Mutex();
  let stint: { cancelTimer?: () => void } | null = null;

  const isPhonesTurn = () => state.getState().watcher === 'phone';

  function resumeEngine() {
    if (stint && isPhonesTurn()) engine.start();
  }

  const inTurn = <T>(work: () => Promise<T>) =>
    turn.runExclusive(() => work().finally(resumeEngine));

  /** Tells whether the hub answered. */
  async function pull({ isPatient = false } = {}) {
    const pulled = await hub?.pull();
    if (pulled?.ok)
      state.setState({ ...untried(), heard: { at: clock.now(), status: pulled.value } });
    else if (pulled && !isPatient) state.setState({ watcher: 'phone', trouble: pulled.error });
    return pulled?.ok ?? false;
  }

  const consult = (options?: { isPatient: boolean }) =>
    inTurn(async () => {
      if (mayReadHub()) return pull(options);
      if (!isPhonesTurn() || state.getState().trouble) state.setState(untried());
      await hub?.sendPolicy();
      return false;
    });

  /** One lost answer after a good one hands nothing over: mobile data drops single requests. */
  async function keepConsulting(own: NonNullable<typeof stint>, isPatient: boolean) {
    const answered = await consult({ isPatient }).catch(() => false);
    if (stint !== own) return;
    own.cancelTimer = clock.after(PULL_INTERVAL_MS, () => void keepConsulting(own, answered));
  }

  return {
    state,
    start() {
      if (stint) return;
      stint = {};
      resumeEngine();
      void keepConsulting(stint, false);
    },
    async stop() {
      stint?.cancelTimer?.();
      stint = null;
      await Promise.all([engine.stop(), turn.runExclusive(() => undefined)]);
    },
    async refresh() {
      // A phone that has taken over need not wait for the hub, which it keeps asking anyway.
      if (hub && !(stint && isPhonesTurn())) await consult();
      if (isPhonesTurn()) await engine.refresh();
    },
    /** Asks the hub now. */
    consult: async () => void (await consult()),
    /** Fetches what an edit has changed on the hub. */
    catchUp: () => inTurn(pull),
    /** Runs work that may change the hub, while nothing is being copied from it. */
    changeHub: <T>(work: (switchTo: (next: HubFleet | null) => void) => Promise<T>) =>
      inTurn(() =>
        work((next) => {
          hub = next;
          state.setState(untried());
        })
      ),
  };
}

export type Arbiter = ReturnType<typeof createArbiter>;
