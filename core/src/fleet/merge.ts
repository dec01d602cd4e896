/** Brings another fleet into this one: a roster is added to it, and a hub's replica replaces it. */
import { emptyBaseline, type Baseline } from '../alerts/baseline';
import { logAdopted } from '../alerts/log';
import type { AlertEvent, AlertRule } from '../alerts/model';
import { DEFAULT_RULES, findRule, identifyRule, withRules } from '../alerts/rules';
import { withoutMisses } from './contact';
import { findSameMiner } from './identity';
import {
  minersOf,
  newDossier,
  unlessEqual,
  withLineUp,
  type Dossier,
  type Snapshot,
} from './snapshot';
import type { MergeOptions, MergeOutcome, Replica, Roster } from './transfer';

const saysTheSame = (a: AlertRule, b: AlertRule | undefined) =>
  a.enabled === b?.enabled && a.thresholdC === b.thresholdC;

/** A rule is added where there is none, or where the default was never touched. */
function newRules(ours: AlertRule[], theirs: AlertRule[], ids: MergeOutcome['ids']) {
  return theirs.flatMap((rule) => {
    const minerId = rule.minerId === null ? null : ids[rule.minerId];
    if (minerId === undefined) return [];
    const own = findRule(ours, rule.type, minerId);
    const isFree = !own || saysTheSame(own, findRule(DEFAULT_RULES, rule.type, minerId));
    return isFree && !saysTheSame(rule, own) ? identifyRule({ ...rule, minerId }) : [];
  });
}

const withBetterRecord = (baseline: Baseline, other: Baseline | undefined): Baseline =>
  other?.record && other.record.difficulty > (baseline.record?.difficulty ?? 0)
    ? { ...baseline, record: other.record }
    : baseline;

export function withRoster(
  before: Snapshot,
  roster: Roster,
  { source, newId }: Pick<MergeOptions, 'source'> & { newId: () => string }
) {
  const outcome: MergeOutcome = { ids: {}, added: [], leftOut: [], rulesAdded: 0 };
  const dossiers = new Map(before.dossiers);
  const miners = minersOf(before);

  for (const theirs of roster.miners) {
    const baseline = roster.baselines[theirs.id];
    let dossier = dossiers.get(findSameMiner(miners, theirs, roster.miners)?.id ?? '');
    if (!dossier && source === 'backup' && miners.length >= before.policy.maxMiners) {
      outcome.leftOut.push(theirs.id);
      continue;
    }
    if (!dossier) {
      const miner = { ...theirs, id: dossiers.has(theirs.id) ? newId() : theirs.id };
      dossier = newDossier(miner, (source === 'pairing' && baseline) || emptyBaseline(newId()));
      miners.push(miner);
      outcome.added.push(theirs.id);
    }
    const { id } = dossier.miner;
    dossiers.set(id, { ...dossier, baseline: withBetterRecord(dossier.baseline, baseline) });
    outcome.ids[theirs.id] = id;
  }

  const added = newRules(before.rules, roster.rules, outcome.ids);
  const rules = withRules(before.rules, added);
  return {
    snapshot: withLineUp({ ...before, rules }, [...dossiers.values()]),
    outcome: { ...outcome, rulesAdded: added.length },
  };
}

export function withReplica(
  before: Snapshot,
  replica: Replica,
  shouldNotify: (event: AlertEvent) => boolean
): Snapshot {
  const lineUp = replica.miners.map((miner): Dossier => {
    const own = before.dossiers.get(miner.id) ?? newDossier(miner);
    const vitals = replica.vitals[miner.id];
    const baseline = withBetterRecord(replica.baselines[miner.id] ?? own.baseline, own.baseline);
    return {
      miner: unlessEqual(own.miner, miner),
      // A hub that has yet to poll a miner knows less of it than the phone does.
      vitals: vitals?.reading || vitals?.failure ? unlessEqual(own.vitals, vitals) : own.vitals,
      baseline: unlessEqual(own.baseline, baseline),
      contact: withoutMisses(own.contact),
    };
  });
  const rules = unlessEqual(
    before.rules,
    withRules(DEFAULT_RULES, replica.rules.map(identifyRule))
  );
  const log = logAdopted(before.log, replica.events, shouldNotify);
  return withLineUp({ ...before, rules, log, away: false }, lineUp);
}
