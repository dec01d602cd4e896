/** What one poll does to one miner's dossier. */
import { judgeReading, judgeSilence } from '../alerts/judge';
import { NOT_HASHING_AFTER_MS } from '../alerts/judges/hashing';
import type { AlertEvent } from '../alerts/model';
import { hasRebooted, isRecent, type Scene } from '../alerts/observation';
import type { MinerFailure } from '../firmware/failure';
import type { Report } from '../firmware/report';
import { MINUTE_MS } from '../time';
import {
  isLost,
  isOffline,
  isOnLastPoll,
  SILENCE_TO_OFFLINE_MS,
  withAnswer,
  withoutMisses,
  type Contact,
} from './contact';
import type { Vitals } from './model';
import { dossiersOf, withDossiers, type Dossier, type Snapshot } from './snapshot';

/** A miner may go on answering for a moment after it has accepted a restart. */
const SHUTDOWN_MS = MINUTE_MS;

export interface Step {
  dossier: Dossier;
  events: AlertEvent[];
}

export const isLoginFailure = ({ reason }: MinerFailure) =>
  reason === 'login-needed' || reason === 'login-refused';

const isYetToRestart = ({ vitals, baseline }: Dossier, { measures }: Report, now: number) =>
  vitals.restarting &&
  vitals.failure === null &&
  !hasRebooted(vitals.reading, measures) &&
  Math.abs(now - (baseline.announcedAt.restart ?? 0)) < SHUTDOWN_MS;

export function afterReading(before: Dossier, report: Report, scene: Scene): Step {
  const { miner, now } = scene;
  const { baseline, events } = judgeReading(before.baseline, report, scene);
  const bestDiff = baseline.record?.difficulty ?? null;
  const vitals: Vitals = {
    status: 'online',
    lastSeenAt: now,
    reading: { ...report.measures, bestDiff, minerId: miner.id, takenAt: now },
    details: report.details,
    // Some firmware gives part of its readings without a login.
    failure: before.contact.loginRefused ? { reason: 'login-refused' } : null,
    restarting: isYetToRestart(before, report, now),
    locked: false,
    stalled: (baseline.idleMs ?? 0) >= NOT_HASHING_AFTER_MS,
  };
  return { dossier: { miner, vitals, baseline, contact: withAnswer(before.contact, now) }, events };
}

/** The miner answers, so it is not offline; but nothing is known of what it does. */
export const afterLoginFailure = (before: Dossier, failure: MinerFailure): Dossier => {
  const loginRefused = before.contact.loginRefused || failure.reason === 'login-refused';
  return {
    ...before,
    contact: { ...withoutMisses(before.contact), loginRefused },
    vitals: {
      ...before.vitals,
      status: 'unknown',
      failure: loginRefused ? { reason: 'login-refused' } : failure,
      restarting: false,
    },
  };
};

function statusOf({ status, lastSeenAt }: Vitals, contact: Contact, now: number) {
  if (isOffline(contact)) return 'offline';
  // One lost poll changes nothing, but a reading from before the app slept must not go on counting.
  const isStale = Math.abs(now - (lastSeenAt ?? 0)) > MINUTE_MS;
  return status === 'online' && isStale ? 'unknown' : status;
}

export function afterMiss(before: Dossier, failure: MinerFailure, contact: Contact, now: number) {
  const restarting = before.vitals.restarting && isRecent(before.baseline.announcedAt.restart, now);
  const status = restarting ? 'unknown' : statusOf(before.vitals, contact, now);
  return { ...before, contact, vitals: { ...before.vitals, status, failure, restarting } } as const;
}

/** After 30 s of silence a miner shows as offline. Its alert waits for the last poll to fail. */
export function withSilentOffline(snapshot: Snapshot, tryingSince: number, now: number) {
  const silent = dossiersOf(snapshot).filter(
    ({ contact, vitals }) =>
      isOnLastPoll(contact) &&
      !vitals.restarting &&
      now - Math.max(vitals.lastSeenAt ?? 0, tryingSince) >= SILENCE_TO_OFFLINE_MS
  );
  return withDossiers(
    snapshot,
    silent.map((one) => ({ ...one, vitals: { ...one.vitals, status: 'offline' } }))
  );
}

/** Raises the offline alert if the miner is lost. */
export function afterGivingUp(dossier: Dossier, scene: Scene): Step {
  if (!isLost(dossier.contact)) return { dossier, events: [] };
  const { baseline, events } = judgeSilence(dossier.baseline, scene);
  return { dossier: { ...dossier, baseline }, events };
}
