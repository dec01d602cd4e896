/** The user's edits to the list of miners. Each takes a snapshot and gives the next, or a refusal. */
import { HEAT_THRESHOLD_C } from '../alerts/model';
import { identifyRule } from '../alerts/rules';
import { coinsFor, DEFAULT_COIN } from '../coins/model';
import type { Driver } from '../firmware/driver';
import { oneLine } from '../oneLine';
import { fail, ok, type Result } from '../result';
import { NEW_CONTACT } from './contact';
import type { FleetFailure, MinerEdit } from './fleet';
import { addressKey, findByHardware, siteOf } from './identity';
import { MAX_NAME_LENGTH, type Miner, type NewMiner } from './model';
import {
  dossiersOf,
  minersOf,
  newDossier,
  withDossiers,
  withLineUp,
  type Snapshot,
} from './snapshot';

type Edited = Result<Snapshot, FleetFailure>;

/** Leaves room for a number after a name that is taken. */
const MAX_STEM_LENGTH = MAX_NAME_LENGTH - 5;

/** Hostnames repeat: every new miner of one make may call itself the same. */
function freeName({ report: { identity } }: NewMiner, driver: Driver, miners: readonly Miner[]) {
  const stem =
    oneLine(identity.hostname ?? identity.model)
      .slice(0, MAX_STEM_LENGTH)
      .trim() || driver.label;
  const taken = new Set(miners.map(({ name }) => name));
  let name = stem;
  for (let count = 2; taken.has(name); count += 1) name = `${stem} ${count}`;
  return name;
}

/** A model that runs hot by design gets a threshold of its own. */
function heatRulesOf({ id, heatThresholdC }: Miner) {
  if (heatThresholdC === null) return [];
  const thresholdC = Math.min(Math.max(heatThresholdC, HEAT_THRESHOLD_C.min), HEAT_THRESHOLD_C.max);
  return [identifyRule({ type: 'over-temp', enabled: true, thresholdC, minerId: id })];
}

export function withNewMiner(
  snapshot: Snapshot,
  candidate: NewMiner,
  { id, driver, now }: { id: string; driver: Driver; now: number }
): Edited {
  const miners = minersOf(snapshot);
  const { report } = candidate;
  const twin =
    findByHardware(miners, report.identity.hardwareId) ??
    miners.find((miner) => addressKey(miner) === addressKey(candidate));
  if (twin) return fail({ reason: 'duplicate', name: twin.name });
  if (miners.length >= snapshot.policy.maxMiners) return fail({ reason: 'limit-reached' });

  const miner: Miner = {
    id,
    name: candidate.name ?? freeName(candidate, driver, miners),
    ...report.identity,
    ...siteOf(candidate, driver),
    coin: DEFAULT_COIN[report.identity.algorithm],
    sortOrder: miners.length,
    addedAt: now,
    mutedUntil: null,
  };
  const rules = [...snapshot.rules, ...heatRulesOf(miner)];
  return ok(withDossiers({ ...snapshot, rules }, [newDossier(miner)]));
}

export function withMinerEdit(snapshot: Snapshot, minerId: string, edit: MinerEdit): Edited {
  const dossier = snapshot.dossiers.get(minerId);
  if (!dossier) return fail({ reason: 'not-found' });
  const before = dossier.miner;
  const { name = before.name, coin = before.coin, mutedUntil = before.mutedUntil } = edit;
  if (edit.coin && !coinsFor(before.algorithm).includes(edit.coin)) {
    return fail({ reason: 'invalid' });
  }

  const driverId = edit.driverId ?? before.driverId;
  const miner = { ...before, ...edit.endpoint, name, coin, mutedUntil, driverId };
  const hasMoved = addressKey(miner) !== addressKey(before);
  const twin = hasMoved && minersOf(snapshot).find((one) => addressKey(one) === addressKey(miner));
  if (twin) return fail({ reason: 'duplicate', name: twin.name });

  const contact = hasMoved || edit.login ? NEW_CONTACT : dossier.contact;
  return ok(withDossiers(snapshot, [{ ...dossier, miner, contact }]));
}

export function withoutMiner(snapshot: Snapshot, minerId: string): Edited {
  if (!snapshot.dossiers.has(minerId)) return fail({ reason: 'not-found' });
  const others = dossiersOf(snapshot).filter(({ miner }) => miner.id !== minerId);
  return ok(withLineUp(snapshot, others));
}

/** Miners that are not named keep their order, after those that are. */
export function withOrder(snapshot: Snapshot, minerIds: readonly string[]): Edited {
  const named = minerIds.flatMap((id) => snapshot.dossiers.get(id) ?? []);
  return ok(withLineUp(snapshot, [...new Set([...named, ...dossiersOf(snapshot)])]));
}
