/** The fleet as a hub holds it. Edits go to the hub; the phone's engine keeps a copy for screens. */
import type { AlertEvent } from '../alerts/model';
import { hubFleetApi as routes, type HubStatus } from '../contracts/hub';
import type { Login } from '../firmware/driver';
import type { Engine } from '../fleet/engine';
import type { Fleet, FleetFailure, FleetResult } from '../fleet/fleet';
import { writeLogin } from '../fleet/logins';
import type { Policy } from '../fleet/policy';
import type { MergeOutcome, Roster } from '../fleet/transfer';
import type { Caller, CallFailure } from '../http/caller';
import type { SecretStore } from '../ports/secrets';
import { done, fail, ok, type Result } from '../result';
import { troubleOf, type HubTrouble } from './line';
import { rekeyReplica, rekeyRoster, rekeyRule, translatorsOf, type HubLink } from './link';
import { missedEdits } from './missedEdits';

export interface HubFleetParts {
  engine: Engine;
  secrets: SecretStore;
  policy: () => Policy;
  /** Given events that the phone is about to announce, names those that a push already has. */
  findPushed: (eventIds: string[]) => Promise<string[]>;
}

/** A `Fleet` that somebody else keeps in step, by calling `pull`. */
export interface HubFleet extends Omit<Fleet, 'state' | 'start' | 'stop' | 'refresh'> {
  /** Tells the hub the phone's policy, unless it has been told this one. */
  sendPolicy(): Promise<Result<void, CallFailure>>;
  /** Stops the phone's engine, and makes its fleet a copy of the hub's. */
  pull(): Promise<Result<HubStatus, HubTrouble>>;
  mergeRoster(roster: Roster, options: { source: 'backup' }): FleetResult<MergeOutcome>;
}

const PLAIN_REASONS = ['limit-reached', 'not-found', 'invalid', 'storage'] as const;

function toFleetFailure({ code, message }: CallFailure): FleetFailure {
  if (code === 'duplicate') return { reason: code, name: message };
  if (code === 'bad-request') return { reason: 'invalid' };
  return { reason: PLAIN_REASONS.find((reason) => reason === code) ?? 'hub-unreachable' };
}

async function asFleet<T>(call: Promise<Result<T, CallFailure>>): FleetResult<T> {
  const result = await call;
  return result.ok ? result : fail(toFleetFailure(result.error));
}

export function createHubFleet(link: HubLink, call: Caller, parts: HubFleetParts): HubFleet {
  const { engine, secrets } = parts;
  const { toHub, toPhone } = translatorsOf(link);
  const miner = (minerId: string) => ({ id: toHub(minerId) });
  let sentPolicy = '';

  async function sendPolicy() {
    const body = parts.policy();
    if (JSON.stringify(body) === sentPolicy) return done;
    const sent = await call(routes.setPolicy, { body });
    if (sent.ok) sentPolicy = JSON.stringify(body);
    return sent;
  }

  async function pushedAmong(events: AlertEvent[]) {
    const audible = (all: AlertEvent[]) => all.flatMap(({ id, silent }) => (silent ? [] : id));
    const known = new Set(audible(engine.state.getState().events));
    const news = audible(events).filter((id) => !known.has(id));
    return new Set(news.length ? await parts.findPushed(news) : []);
  }

  /** The phone needs a login too: for controls, and to poll while the hub is down. */
  const keepLogin = async (minerId: string, login?: Login | null) =>
    login
      ? writeLogin(secrets, minerId, login).then(
          () => done,
          () => fail({ reason: 'storage' })
        )
      : done;

  const dismissEvent = (id: string) => asFleet(call(routes.dismissEvent, { params: { id } }));
  const announceChange: Fleet['announceChange'] = (minerId, change, pools) =>
    asFleet(call(routes.announceChange, { params: miner(minerId), body: { change, pools } }));

  async function readFleet() {
    const read = await call(routes.read, {});
    return read.ok
      ? ok({ ...read.value, replica: rekeyReplica(read.value.replica, toPhone) })
      : read;
  }

  /** Tells the hub of the pool edits that it missed, before its baselines replace the phone's. */
  async function readCaughtUp(falseAlertIds: Set<string>) {
    const read = await readFleet();
    const missed = read.ok ? missedEdits(engine.exportReplica(), read.value.replica) : [];
    for (const { minerId, pools, falseAlertId } of missed) {
      if (falseAlertId) falseAlertIds.add(falseAlertId);
      await (falseAlertId ? dismissEvent(falseAlertId) : announceChange(minerId, 'pools', pools));
    }
    return missed.length ? readFleet() : read;
  }

  return {
    sendPolicy,
    async pull() {
      // A hub that answers but cannot store the policy is still worth reading.
      const sent = await sendPolicy();
      const falseAlertIds = new Set<string>();
      const read = sent.ok || sent.error.status ? await readCaughtUp(falseAlertIds) : sent;
      if (!read.ok) return fail(troubleOf(read.error));
      await engine.stop();
      const { replica, status } = read.value;
      const pushed = await pushedAmong(replica.events);
      await engine.adoptReplica(replica, ({ id }) => !pushed.has(id) && !falseAlertIds.has(id));
      return ok(status);
    },
    async mergeRoster(roster, { source }) {
      const body = { roster: rekeyRoster(roster, toHub), source };
      const merged = await asFleet(call(routes.merge, { body }));
      if (!merged.ok) return merged;
      const { ids, added, leftOut, rulesAdded } = merged.value.outcome;
      const given = roster.miners.map(({ id }) => id);
      const among = (sent: string[]) => given.filter((id) => sent.includes(toHub(id)));
      const matches = among(Object.keys(ids)).map(
        (id) => [id, toPhone(ids[toHub(id)] ?? id)] as const
      );
      return ok({
        ids: Object.fromEntries(matches),
        added: among(added),
        leftOut: among(leftOut),
        rulesAdded,
      });
    },
    async addMiner(body) {
      const added = await asFleet(call(routes.addMiner, { body }));
      const kept = added.ok ? await keepLogin(added.value.id, body.login) : done;
      return kept.ok ? added : kept;
    },
    async editMiner(minerId, body) {
      const edited = await asFleet(call(routes.editMiner, { params: miner(minerId), body }));
      return edited.ok ? keepLogin(minerId, body.login) : edited;
    },
    removeMiner: (minerId) => asFleet(call(routes.removeMiner, { params: miner(minerId) })),
    reorderMiners: (minerIds) =>
      asFleet(call(routes.reorderMiners, { body: { minerIds: minerIds.map(toHub) } })),
    saveRule: (rule) => asFleet(call(routes.saveRule, { body: rekeyRule(rule, toHub) })),
    removeRule(ruleId) {
      const rule = engine.state.getState().rules.find(({ id }) => id === ruleId);
      const id = rule ? rekeyRule(rule, toHub).id : ruleId;
      return asFleet(call(routes.removeRule, { params: { id } }));
    },
    dismissEvent,
    announceChange,
    withdrawChange: (minerId, change) =>
      asFleet(call(routes.withdrawChange, { params: miner(minerId), body: { change } })),
    readHistory: ({ minerId, ...query }) =>
      asFleet(
        call(routes.readHistory, {
          query: minerId === null ? query : { ...query, minerId: toHub(minerId) },
        })
      ),
  };
}
