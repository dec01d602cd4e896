/** The one path of every write: announce, read, check the machine and the limits, send once, read back. */
import type { MinerFailure } from '../firmware/failure';
import { ok, type Result } from '../result';
import { SECOND_MS } from '../time';
import { logChange } from './changeLog';
import { failureOf, type Obstacle, type Outcome } from './model';
import type { ControlParts } from './parts';
import type { Job, Plan } from './plan';
import { readBack } from './readBack';
import type { Credentials, Visits } from './visits';

/** A hub that is down must not hold up a change, least of all the way back from a hot trial. */
const ANNOUNCE_WAIT_MS = 3 * SECOND_MS;

const TURNED_AWAY: MinerFailure['reason'][] = [
  'login-needed',
  'login-refused',
  'code-needed',
  'caller-refused',
];

/** The miner stopped the request at the door, so it changed nothing and may be asked again. */
export const isTurnedAway = (obstacle: Obstacle) =>
  obstacle.reason === 'miner' && TURNED_AWAY.includes(obstacle.failure.reason);

/** A failure means that nothing was changed. */
export type Written = Result<Outcome, Obstacle>;
export type Write = (minerId: string, job: Job, credentials?: Credentials) => Promise<Written>;

/** The miner took the change, as far as it can tell us. */
export function tookHold(written: Written) {
  if (!written.ok) return false;
  const outcome = written.value;
  if (outcome.status === 'unknown') return outcome.unreadable === true;
  return outcome.status === 'applied' || outcome.status === 'needs-restart';
}

export function createWritePath({ db, clock, fleet }: ControlParts, visits: Visits): Write {
  const waitBriefly = (telling: Promise<unknown>) =>
    new Promise<void>((resolve) => {
      const stopTimer = clock.after(ANNOUNCE_WAIT_MS, resolve);
      void telling.then(stopTimer).then(resolve);
    });

  /** Resolves with the way to take the announcement back. */
  async function announce(minerId: string, { topic, pools }: Job) {
    if (topic === 'identify') return null;
    const told = fleet.announceChange(minerId, topic, pools);
    await waitBriefly(told);
    return () => waitBriefly(told.then(() => fleet.withdrawChange(minerId, topic)));
  }

  return async (minerId, job, credentials = {}) => {
    const withdraw = await announce(minerId, job);

    const sent: { plan?: Plan; logOutcome?: ReturnType<typeof logChange> } = {};
    const reply = await visits.write(minerId, job.topic, credentials, async (sight, link) => {
      const planned = await job.plan(sight);
      if (!planned.ok) return planned;
      const plan = planned.value;
      sent.plan = plan;
      sent.logOutcome = logChange(db, minerId, clock.now(), plan.summary);
      return ok({ plan, effect: await plan.send(link) });
    });

    const look = () => visits.look(minerId, job.topic, credentials.login);
    async function conclude(): Promise<Written> {
      if (reply.ok) return ok(await readBack(reply.value.plan, reply.value.effect, look, clock));
      if (!sent.plan || isTurnedAway(reply.error)) return reply;
      const failure = failureOf(reply.error);
      if (failure?.reason === 'rejected') {
        const status = failure.partway ? 'partly-applied' : 'refused';
        return ok({ status, words: failure.detail ?? null });
      }
      // The write left and its reply was lost. It may have landed, so it is never sent again.
      return ok(await readBack(sent.plan, null, look, clock));
    }

    const written = await conclude();
    await sent.logOutcome?.(written.ok ? written.value : null);
    if (!written.ok || written.value.status === 'refused') await withdraw?.();
    return written;
  };
}
