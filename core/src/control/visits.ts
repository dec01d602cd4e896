/** A visit is one operation on a miner: read it, check that it is the same machine, then act. */
import pLimit from 'p-limit';

import type { Driver, Login, MinerLink } from '../firmware/driver';
import { MinerError } from '../firmware/failure';
import type { Report } from '../firmware/report';
import { readLogin } from '../fleet/logins';
import type { Miner } from '../fleet/model';
import { fail, ok, type Result } from '../result';
import { SECOND_MS } from '../time';
import { listChanges } from './changeLog';
import type { Obstacle } from './model';
import type { ControlParts } from './parts';
import { withHiddenChanges } from './pending';
import type { Sight, Topic } from './plan';
import { isContinuous, isIntendedMachine, type Sighting } from './sameMachine';

const LOOK_DEADLINE_MS = 10 * SECOND_MS;
/** Some firmware takes over 20 s to answer a write. */
const VISIT_DEADLINE_MS = 45 * SECOND_MS;
/** Half of the requests that Android runs at once; the rest are for polling. */
const VISITS_AT_ONCE = 32;

export interface Credentials {
  login?: Login;
  oneTimeCode?: string;
}

type Act<T> = (sight: Sight, link: MinerLink) => Promise<Result<T, Obstacle>>;

async function see(
  driver: Driver,
  link: MinerLink,
  topic: Topic | null,
  toWrite: boolean
): Promise<Sight> {
  const { control = {} } = driver;
  const settings = topic === 'settings' ? await control.settings?.read(link) : undefined;
  const pools = topic === 'pools' ? await control.pools?.read(link) : undefined;
  // The identity is read last, to be as close as it can be to a write, and then from no memory.
  const report = await driver.read(toWrite ? { ...link, memory: new Map() } : link);
  return {
    control,
    report,
    settings: settings ?? { current: {}, offers: {} },
    pools: pools ?? null,
  };
}

function mismatchReason(miner: Miner, { identity }: Report, driver: Driver, link: MinerLink) {
  const idIsBehindLogin = driver.login && !identity.hardwareId && identity.model === miner.model;
  if (!miner.hardwareId || !idIsBehindLogin) return 'wrong-machine';
  return link.login ? 'login-refused' : 'login-needed';
}

export function createVisits({ db, client, clock, secrets, fleet }: ControlParts) {
  const limit = pLimit(VISITS_AT_ONCE);
  const lastSeen = new Map<string, Sighting & { miner: Miner; login: Login | null }>();

  async function withStoredSettings(minerId: string, sight: Sight): Promise<Sight> {
    const changes = await listChanges(db, minerId).catch(() => []);
    const uptime = { takenAt: clock.now(), uptimeS: sight.report.measures.uptimeS };
    const current = withHiddenChanges(sight.settings.current, changes, uptime);
    return { ...sight, settings: { ...sight.settings, current } };
  }

  async function visit<T>(
    minerId: string,
    topic: Topic | null,
    act: Act<T>,
    { toWrite = false, ...credentials }: Credentials & { toWrite?: boolean }
  ): Promise<Result<T, Obstacle>> {
    const { miners } = fleet.state.getState();
    const earlier = lastSeen.get(minerId);
    // Until it is forgotten, a deleted miner can still be taken off a trial.
    const miner = miners.find(({ id }) => id === minerId) ?? earlier?.miner;
    if (!miner) return fail({ reason: 'gone' });
    const login = (await readLogin(secrets, minerId).catch(() => null)) ?? earlier?.login ?? null;
    const slowLook = new AbortController();

    const visited = await client.operate(
      miner,
      async (driver, link) => {
        const stopTimer = clock.after(LOOK_DEADLINE_MS, () => slowLook.abort());
        const sight = await see(driver, link, topic, toWrite).finally(stopTimer);
        const sighting = { report: sight.report, at: clock.now(), miner, login };
        const mayBeTwin =
          toWrite && !miner.hardwareId && earlier && !isContinuous(earlier, sighting);
        if (mayBeTwin || !isIntendedMachine(miner, sight.report, miners)) {
          throw new MinerError(mismatchReason(miner, sight.report, driver, link));
        }
        lastSeen.set(minerId, sighting);
        return act(topic === 'settings' ? await withStoredSettings(minerId, sight) : sight, link);
      },
      {
        ...credentials,
        login: credentials.login ?? login,
        deadlineMs: toWrite ? VISIT_DEADLINE_MS : LOOK_DEADLINE_MS,
        signal: slowLook.signal,
      }
    );
    if (visited.ok) return visited.value;
    return fail({
      reason: 'miner',
      failure: slowLook.signal.aborted ? { reason: 'timeout' } : visited.error,
    });
  }

  return {
    look: (minerId: string, topic: Topic | null, login?: Login) =>
      limit(() => visit(minerId, topic, async (sight) => ok(sight), { login })),
    write: <T>(minerId: string, topic: Topic, credentials: Credentials, act: Act<T>) =>
      limit(() => visit(minerId, topic, act, { ...credentials, toWrite: true })),
    forget: (minerId: string) => lastSeen.delete(minerId),
  };
}

export type Visits = ReturnType<typeof createVisits>;
