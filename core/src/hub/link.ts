/** What a phone keeps of its pairing, and how it tells its miners' ids from the hub's. */
import type { AlertRule } from '../alerts/model';
import { identifyRule } from '../alerts/rules';
import type { Replica, Roster } from '../fleet/transfer';

export const HUB_TOKEN_KEY = 'hub-token';

/** Holds no secret: the token is in secure storage. */
export interface HubLink {
  url: string;
  hubId: string;
  phoneId: string;
  /**
   * The hub's ids by the phone's, for miners that each had before they were paired. The phone keeps
   * its own, because its history, pool passwords and widget go by them.
   */
  aliases: Record<string, string>;
}

type Translate = (minerId: string) => string;

export function translatorsOf({ aliases }: Pick<HubLink, 'aliases'>) {
  const hubIds = new Map(Object.entries(aliases));
  const phoneIds = new Map([...hubIds].map(([phoneId, hubId]) => [hubId, phoneId]));
  const toHub: Translate = (id) => hubIds.get(id) ?? id;
  const toPhone: Translate = (id) => phoneIds.get(id) ?? id;
  return { toHub, toPhone };
}

const rekey = <T>(byMiner: Record<string, T>, translate: Translate) =>
  Object.entries(byMiner).map(([minerId, value]) => [translate(minerId), value] as const);

export const rekeyRule = (rule: Omit<AlertRule, 'id'>, translate: Translate) =>
  identifyRule({ ...rule, minerId: rule.minerId && translate(rule.minerId) });

export const rekeyRoster = (roster: Roster, translate: Translate): Roster => ({
  miners: roster.miners.map((miner) => ({ ...miner, id: translate(miner.id) })),
  rules: roster.rules.map((rule) => rekeyRule(rule, translate)),
  baselines: Object.fromEntries(rekey(roster.baselines, translate)),
});

export const rekeyReplica = (replica: Replica, translate: Translate): Replica => ({
  ...rekeyRoster(replica, translate),
  events: replica.events.map((event) => ({ ...event, minerId: translate(event.minerId) })),
  vitals: Object.fromEntries(
    rekey(replica.vitals, translate).map(([minerId, vitals]) => [
      minerId,
      { ...vitals, reading: vitals.reading && { ...vitals.reading, minerId } },
    ])
  ),
});
