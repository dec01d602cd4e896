/** How one miner is doing, as every list, detail screen and widget shows it. */
import type { AlertRule } from '../alerts/model';
import { heatThresholdC } from '../alerts/rules';
import { highest } from '../firmware/fields';
import type { Details } from '../firmware/report';
import type { Miner, Reading, Vitals } from './model';

const NEAR_LIMIT_C = 3;
/** Regulators run far hotter than chips by design; firmware cuts the power at about 105 °C. */
const VR_LIMIT_C = 100;
const REJECTS = { minShares: 100, ratio: 0.05 };

export type HealthTone = 'success' | 'warning' | 'danger' | 'neutral';

/** In the order in which they are shown. */
const BADGE_TONES = {
  locked: 'neutral',
  restarting: 'neutral',
  offline: 'danger',
  'login-needed': 'warning',
  'login-refused': 'warning',
  overheated: 'danger',
  fault: 'danger',
  'no-pool': 'danger',
  'not-hashing': 'danger',
  paused: 'neutral',
  starting: 'neutral',
  hot: 'danger',
  'fallback-pool': 'warning',
  'rejected-shares': 'warning',
} as const satisfies Record<string, HealthTone>;

export type BadgeKind = keyof typeof BADGE_TONES;

export interface MinerHealth {
  /** For the status dot. */
  tone: HealthTone;
  /** The most telling one first. */
  badges: { kind: BadgeKind; tone: HealthTone }[];
  /** What it adds to the totals: 0 while it idles, `null` unless it is online and reports one. */
  hashrateThs: number | null;
  /** Of chip and regulator, in the last reading. */
  hottestC: number | null;
  heatTone: Exclude<HealthTone, 'success'>;
}

export const isOnline = (vitals: Vitals) => vitals.status === 'online' && !vitals.locked;

export const isOnFallback = (pools: Details['pools']) =>
  pools.findIndex(({ isActive }) => isActive) > 0;

/** Answering is not mining: an idle miner may go on reporting its last hashrate. */
export function countedHashrateThs(vitals: Vitals) {
  if (!isOnline(vitals)) return null;
  return vitals.details?.idleCause || vitals.stalled ? 0 : (vitals.reading?.hashrateThs ?? null);
}

function heatToneOf({ chipTempC, vrTempC }: Reading, thresholdC: number) {
  const marginC = Math.min(thresholdC - (chipTempC ?? 0), VR_LIMIT_C - (vrTempC ?? 0));
  if (marginC <= 0) return 'danger';
  return marginC <= NEAR_LIMIT_C ? 'warning' : 'neutral';
}

function rejectsMany({ sharesAccepted, sharesRejected }: Reading) {
  if (sharesAccepted === null || sharesRejected === null) return false;
  const shares = sharesAccepted + sharesRejected;
  return shares >= REJECTS.minShares && sharesRejected / shares >= REJECTS.ratio;
}

function badgesOf(vitals: Vitals, isHot: boolean): BadgeKind[] {
  const { reading, details, failure } = vitals;
  if (vitals.locked) return ['locked'];
  if (vitals.restarting) return ['restarting'];
  if (vitals.status === 'offline') return ['offline'];

  const kinds: BadgeKind[] = [];
  const reason = failure?.reason;
  if (reason === 'login-needed' || reason === 'login-refused') kinds.push(reason);
  if (!isOnline(vitals) || !reading || !details) return kinds;

  if (countedHashrateThs(vitals) === 0) kinds.push(details.idleCause ?? 'not-hashing');
  if (isHot && details.idleCause !== 'overheated') kinds.push('hot');
  if (isOnFallback(details.pools)) kinds.push('fallback-pool');
  if (rejectsMany(reading)) kinds.push('rejected-shares');
  return kinds;
}

function toneOf(vitals: Vitals, [first]: MinerHealth['badges']): HealthTone {
  if (isOnline(vitals)) return first ? 'warning' : 'success';
  return first?.tone ?? 'neutral';
}

export function minerHealth(
  miner: Pick<Miner, 'id'>,
  vitals: Vitals,
  rules: readonly AlertRule[]
): MinerHealth {
  const { reading } = vitals;
  const heatTone =
    reading && isOnline(vitals) ? heatToneOf(reading, heatThresholdC(rules, miner.id)) : 'neutral';
  const badges = badgesOf(vitals, heatTone === 'danger').map((kind) => ({
    kind,
    tone: BADGE_TONES[kind],
  }));
  return {
    tone: toneOf(vitals, badges),
    badges,
    hashrateThs: countedHashrateThs(vitals),
    hottestC: reading && highest([reading.chipTempC, reading.vrTempC]),
    heatTone,
  };
}
