/** Folds a batch of polls into the snapshot: whose reading each is, and what each silence means. */
import { logRaised } from '../alerts/log';
import type { Scene } from '../alerts/observation';
import type { MinerFailure } from '../firmware/failure';
import type { HistoryEntry } from '../history/history';
import { NEW_CONTACT, withMiss, withoutMisses } from './contact';
import { countedHashrateThs } from './health';
import { addressKey, findOwner, isSameMachine, withIdentity } from './identity';
import type { Intake } from './ledger';
import type { Miner } from './model';
import {
  afterGivingUp,
  afterLoginFailure,
  afterMiss,
  afterReading,
  isLoginFailure,
  type Step,
} from './presence';
import type { Poll, Answer } from './reader';
import { awaitsSearch } from './search';
import { minersOf, unlessEqual, withDossiers, type Dossier, type Snapshot } from './snapshot';
import type { Place, Whereabouts } from './whereabouts';

type Failed = Poll & { failure: MinerFailure };

export const sceneOf = (
  { rules, policy, returnedAt }: Snapshot,
  miner: Miner,
  now: number
): Scene => ({
  miner,
  rules,
  policy,
  now,
  returnedAt,
});

export const withSteps = (snapshot: Snapshot, steps: readonly Step[]): Snapshot => ({
  ...withDossiers(
    snapshot,
    steps.map(({ dossier }) => dossier)
  ),
  log: logRaised(
    snapshot.log,
    steps.flatMap(({ events }) => events)
  ),
});

/** Gives each reply to the machine that sent it, which may not be the one that was asked. */
function attribute(snapshot: Snapshot, polls: readonly Poll[], stint: number) {
  const miners = minersOf(snapshot);
  const answers = new Map<string, Poll & { answer: Answer }>();
  const failures = new Map<string, Failed>();
  const strays: (Poll & { answer: Answer })[] = [];

  for (const poll of polls) {
    const { outcome } = poll;
    const miner = snapshot.dossiers.get(poll.miner.id)?.miner;
    if (!miner) continue;
    if (outcome.ok && isSameMachine(miner, outcome.value.report.identity, miners)) {
      answers.set(miner.id, { ...poll, answer: outcome.value });
      continue;
    }
    if (outcome.ok) strays.push({ ...poll, answer: outcome.value });
    // A failure says nothing once the host or the miner has moved on from where it happened.
    if (poll.stint !== stint || addressKey(poll.miner) !== addressKey(miner)) continue;
    const failure = outcome.ok ? ({ reason: 'wrong-machine' } as const) : outcome.error;
    failures.set(miner.id, { ...poll, failure });
  }

  for (const stray of strays) {
    const id = findOwner(miners, stray.answer.report.identity)?.id;
    const isMissing = id && (failures.has(id) || snapshot.dossiers.get(id)?.vitals.failure);
    if (isMissing && !answers.has(id)) answers.set(id, stray);
  }
  for (const id of answers.keys()) failures.delete(id);
  return { answers, failures };
}

function answerStep(snapshot: Snapshot, before: Dossier, { site, report, seenAt }: Answer) {
  const miner = unlessEqual(
    before.miner,
    withIdentity({ ...before.miner, ...site }, report.identity)
  );
  const hasMoved = addressKey(miner) !== addressKey(before.miner);
  const dossier = hasMoved ? { ...before, contact: NEW_CONTACT } : before;
  return afterReading(dossier, report, sceneOf(snapshot, miner, seenAt));
}

function failureStep(snapshot: Snapshot, before: Dossier, poll: Failed, place: Place): Step {
  const { failure, endedAt } = poll;
  if (place.away) {
    return { dossier: { ...before, contact: withoutMisses(before.contact) }, events: [] };
  }
  if (isLoginFailure(failure)) return { dossier: afterLoginFailure(before, failure), events: [] };

  const contact = withMiss(before.contact, { ...poll, isWitnessed: place.isWitnessed });
  const dossier = afterMiss(before, failure, contact, endedAt);
  // A miner that only changed its address is not worth an alert, so the search comes first.
  if (awaitsSearch(dossier, endedAt)) return { dossier, events: [] };
  return afterGivingUp(dossier, sceneOf(snapshot, dossier.miner, endedAt));
}

const historyEntriesOf = ({ dossier: { miner, vitals } }: Step): HistoryEntry[] =>
  vitals.reading
    ? [
        {
          reading: vitals.reading,
          algorithm: miner.algorithm,
          idle: countedHashrateThs(vitals) === 0,
        },
      ]
    : [];

export function takeIn(before: Snapshot, polls: readonly Poll[], whereabouts: Whereabouts): Intake {
  const stint = whereabouts.stint();
  const { answers, failures } = attribute(before, polls, stint);
  if (!answers.size && !failures.size) return { snapshot: before, entries: [] };

  const heardIds = [...answers].flatMap(([id, poll]) => (poll.stint === stint ? id : []));
  const place = whereabouts.locate(before, heardIds, [...failures.keys()]);
  const stepsOf = <T>(byId: Map<string, T>, step: (dossier: Dossier, poll: T) => Step) =>
    [...byId].flatMap(([id, poll]) => {
      const dossier = before.dossiers.get(id);
      return dossier && !dossier.vitals.locked ? step(dossier, poll) : [];
    });
  const read = stepsOf(answers, (dossier, { answer }) => answerStep(before, dossier, answer));
  const failed = stepsOf(failures, (dossier, poll) => failureStep(before, dossier, poll, place));

  const { away, homeSubnets } = place;
  return {
    snapshot: withSteps({ ...before, away, homeSubnets }, [...read, ...failed]),
    entries: read.flatMap(historyEntriesOf),
  };
}
