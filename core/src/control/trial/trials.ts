/** Runs trials: stores the way back, applies the preset, watches, and reverts what does not pass. */
import { Mutex } from 'async-mutex';

import { heatThresholdC } from '../../alerts/rules';
import { fail } from '../../result';
import { failureOf } from '../model';
import type { ControlParts } from '../parts';
import type { Planned, Sight } from '../plan';
import type { Preset } from '../presets';
import type { Credentials, Visits } from '../visits';
import type { Write, Written } from '../writePath';
import { isUnsettled, type Trial } from './model';
import { planTrial, recentHashrateThs, steadied } from './start';
import { createTrialStore } from './store';
import { createWatch, failed, READING_INTERVAL_MS } from './watch';
import { RESTART, takeWayBack } from './wayBack';

interface Runner {
  /** One step at a time for each miner, whether the timer or the user asks for it. */
  lock: Mutex;
  watch?: ReturnType<typeof createWatch>;
  stopTimer?: () => void;
}

export function createTrials(parts: ControlParts, visits: Visits, write: Write) {
  const { db, clock, fleet } = parts;
  const store = createTrialStore(db);
  const runners = new Map<string, Runner>();
  let isClosed = false;
  const thresholdOf = (minerId: string) => heatThresholdC(fleet.state.getState().rules, minerId);

  /** Runs one step, takes the way back if that is now due, and sets the timer for the next step. */
  function inTurn<T>(minerId: string, work: (runner: Runner) => Promise<T>) {
    const runner = runners.get(minerId) ?? { lock: new Mutex() };
    runners.set(minerId, runner);
    return runner.lock.runExclusive(async () => {
      runner.stopTimer?.();
      const result = await work(runner);
      await revertIfDue(store.get(minerId));
      const stage = store.get(minerId)?.stage;
      if (!isClosed && (stage === 'running' || stage === 'reverting')) {
        const step = () => void inTurn(minerId, () => observe(minerId, runner));
        runner.stopTimer = clock.after(READING_INTERVAL_MS, step);
      }
      return result;
    });
  }

  async function advance(next: Trial) {
    if (next.stage === 'running') store.show(next);
    else await store.save(next);
  }

  async function observe(minerId: string, { watch }: Runner) {
    const trial = store.get(minerId);
    if (trial?.stage !== 'running' || !watch) return;
    const sight = await visits.look(minerId, null);
    await advance(watch(trial, sight.ok ? sight.value.report : null, thresholdOf(minerId)));
  }

  async function revertIfDue(trial: Trial | undefined) {
    if (trial?.stage !== 'reverting') return;
    const stage = await takeWayBack(trial, {
      visits,
      write,
      thresholdC: thresholdOf(trial.minerId),
    });
    if (stage !== trial.stage) await store.save({ ...trial, stage });
  }

  const plan = (minerId: string, preset: Preset, sight: Sight) =>
    planTrial(minerId, preset, sight, thresholdOf(minerId));

  async function begin(minerId: string, preset: Preset, { login }: Credentials, runner: Runner) {
    const recentThs = await recentHashrateThs(parts, minerId);
    const begun: { trial?: Trial; errorPct?: number | null } = {};
    async function storeWayBack(sight: Sight): Promise<Planned> {
      const planned = plan(minerId, preset, sight);
      if (!planned.ok) return planned;
      const { trial } = planned.value;
      begun.trial = { ...trial, before: steadied(trial.before, recentThs) };
      begun.errorPct = sight.report.details.errorPct;
      return (await store.save(begun.trial)) ? planned : fail({ reason: 'storage' });
    }

    let written = await write(minerId, { topic: 'settings', plan: storeWayBack }, { login });
    if (!begun.trial) return written;
    if (!written.ok) return store.remove(minerId).then(() => written);

    const trial = { ...begun.trial, restarts: written.value.status === 'needs-restart' };
    if (trial.restarts) {
      await store.save(trial);
      written = await write(minerId, RESTART, { login });
    }
    const isLive = written.ok && written.value.status === 'applied' && !written.value.replyLost;
    runner.watch = createWatch(clock, begun.errorPct ?? 0);
    await advance(isLive ? { ...trial, stage: 'running' } : failed(trial, 'not-applied'));
    return written;
  }

  /** Ends an unsettled trial as `end` says. */
  const settle = (minerId: string, end: (trial: Trial) => Trial) =>
    inTurn(minerId, async () => {
      const trial = store.get(minerId);
      if (trial && isUnsettled(trial)) await store.save(end(trial));
    });

  // A trial that is found unsettled on disk was cut short. It is shown at once, so that nothing
  // can be started over it, and reverted by `resume`.
  const loaded = store.stored().then(
    (trials) => {
      for (const trial of trials) {
        store.show(isUnsettled(trial) ? failed(trial, trial.cause ?? 'interrupted') : trial);
      }
    },
    () => undefined
  );
  const isOpen = (minerId: string) => loaded.then(() => isUnsettled(store.get(minerId)));

  return {
    state: store.state,
    isOpen,
    plan,
    start: (minerId: string, preset: Preset, credentials: Credentials) =>
      inTurn(minerId, async (runner): Promise<Written> => {
        if (await isOpen(minerId)) return fail({ reason: 'trial-running' });
        const written = await begin(minerId, preset, credentials, runner);
        // Nobody may be there to type a code when the way back is needed.
        const wantsCode = !written.ok && failureOf(written.error)?.reason === 'code-needed';
        return wantsCode ? fail({ reason: 'no-way-back' }) : written;
      }),
    keep: (minerId: string) => settle(minerId, (trial) => ({ ...trial, stage: 'kept' })),
    goBack: (minerId: string) =>
      settle(minerId, (trial) => failed(trial, trial.cause ?? 'cancelled')),
    dismiss: (minerId: string) => inTurn(minerId, () => store.remove(minerId)),
    /** Takes the way back of every trial that was cut short. */
    async resume() {
      await loaded;
      const due = Object.values(store.state.getState()).filter(
        ({ stage }) => stage === 'reverting'
      );
      await Promise.all(due.map(({ minerId }) => settle(minerId, (trial) => trial)));
    },
    close() {
      isClosed = true;
      for (const { stopTimer } of runners.values()) stopTimer?.();
    },
  };
}
