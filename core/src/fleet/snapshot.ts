/** All that the engine knows at one moment. It never changes; each step makes the next one. */
import { shallow } from 'zustand/vanilla/shallow';

import { emptyBaseline, type Baseline } from '../alerts/baseline';
import type { AlertLog } from '../alerts/log';
import type { AlertRule } from '../alerts/model';
import { NEW_CONTACT, type Contact } from './contact';
import { NO_VITALS, type FleetState, type Miner, type Vitals } from './model';
import type { Policy } from './policy';

/** All that is known of one miner. */
export interface Dossier {
  miner: Miner;
  vitals: Vitals;
  baseline: Baseline;
  contact: Contact;
}

export interface Snapshot {
  /** By miner id, in the user's order. */
  dossiers: ReadonlyMap<string, Dossier>;
  rules: AlertRule[];
  log: AlertLog;
  /** The host's own subnets when a miner last answered; `null` if none ever has. */
  homeSubnets: string[] | null;
  away: boolean;
  policy: Policy;
  /** On a hub, when it started. */
  returnedAt?: number;
}

export const newDossier = (miner: Miner, baseline = emptyBaseline(miner.id)): Dossier => ({
  miner,
  vitals: NO_VITALS,
  baseline,
  contact: NEW_CONTACT,
});

export const dossiersOf = ({ dossiers }: Snapshot) => [...dossiers.values()];

export const minersOf = (snapshot: Snapshot) => dossiersOf(snapshot).map(({ miner }) => miner);

/** One part of every dossier, by miner id. */
export const partsOf = <Part extends keyof Dossier>(snapshot: Snapshot, part: Part) =>
  new Map(dossiersOf(snapshot).map((dossier) => [dossier.miner.id, dossier[part]]));

/** `before` if `after` says the same, so that screens and storage can skip it. */
export const unlessEqual = <T>(before: T | undefined, after: T) =>
  before !== undefined && JSON.stringify(before) === JSON.stringify(after) ? before : after;

/** Replaces some dossiers in place. */
export function withDossiers(snapshot: Snapshot, changed: readonly Dossier[]): Snapshot {
  if (!changed.length) return snapshot;
  const dossiers = new Map(snapshot.dossiers);
  for (const dossier of changed) dossiers.set(dossier.miner.id, dossier);
  return { ...snapshot, dossiers };
}

function seated(dossier: Dossier, sortOrder: number, locked: boolean): Dossier {
  const { miner, vitals } = dossier;
  const placed = {
    ...dossier,
    miner: miner.sortOrder === sortOrder ? miner : { ...miner, sortOrder },
  };
  if (vitals.locked === locked) return placed;
  return {
    ...placed,
    vitals: { ...vitals, locked, status: 'unknown', failure: null, restarting: false },
    contact: NEW_CONTACT,
  };
}

/** Makes these the fleet, in this order. Those past the limit are locked. */
export function withLineUp(snapshot: Snapshot, lineUp: readonly Dossier[]): Snapshot {
  const dossiers = new Map(
    lineUp.map((dossier, place) => [
      dossier.miner.id,
      seated(dossier, place, place >= snapshot.policy.maxMiners),
    ])
  );
  const rules = snapshot.rules.filter(({ minerId }) => minerId === null || dossiers.has(minerId));
  return { ...snapshot, dossiers, rules };
}

const unlessShallowEqual = <T>(before: T | undefined, after: T) =>
  before !== undefined && shallow(before, after) ? before : after;

/** What screens see of a snapshot. Whatever is the same as in `before` keeps its identity. */
export const toFleetState = (snapshot: Snapshot, before?: FleetState): FleetState =>
  unlessShallowEqual(before, {
    miners: unlessShallowEqual(before?.miners, minersOf(snapshot)),
    vitals: unlessShallowEqual(before?.vitals, Object.fromEntries(partsOf(snapshot, 'vitals'))),
    rules: unlessShallowEqual(before?.rules, snapshot.rules),
    events: unlessShallowEqual(before?.events, snapshot.log.events),
    away: snapshot.away && snapshot.dossiers.size > 0,
    storageFailed: before?.storageFailed ?? false,
  });

/** Not polled since it was unlocked or brought in. */
export const isUnread = ({ vitals }: Dossier) => vitals.status === 'unknown' && !vitals.failure;
