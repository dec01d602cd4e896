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

export type HealthTone = 'good' | 'caution' | 'danger' | 'muted';
type HeatTone = 'text' | 'caution' | 'danger';

/** In the order in which they are shown. */
const BADGE_TONES = {
  locked: 'muted',
  restarting: 'muted',
  offline: 'danger',
  'login-needed': 'caution',
  'login-refused': 'caution',
  overheated: 'danger',
  fault: 'danger',
  'no-pool': 'danger',
  'not-hashing': 'danger',
  paused: 'muted',
  starting: 'muted',
  hot: 'danger',
  'fallback-pool': 'caution',
  'rejected-shares': 'caution',
} as const satisfies Record<string, HealthTone>;

type BadgeKind = keyof typeof BADGE_TONES;

export interface MinerHealth {
  /** For the status dot. */
  tone: HealthTone;
  /** The most telling one first. */
  badges: { kind: BadgeKind; tone: HealthTone }[];
  /** What it adds to the totals: 0 while it idles, `null` unless it is online and reports one. */
  hashrateThs: number | null;
  /** Of chip and regulator, in the last reading. */
  hottestC: number | null;
  /** The worse of the two sensors' tones. Each goes by its own limit. */
  heatTone: HeatTone;
  chipTone: HeatTone;
  vrTone: HeatTone;
}

export const isOnline = (vitals: Vitals) => vitals.status === 'online' && !vitals.locked;

export const isDown = (vitals: Vitals) => vitals.status === 'offline' && !vitals.locked;

export const isOnFallback = (pools: Details['pools']) =>
  pools.findIndex(({ isActive }) => isActive) > 0;

/** Answering is not mining: an idle miner may go on reporting its last hashrate. */
export function countedHashrateThs(vitals: Vitals) {
  if (!isOnline(vitals)) return null;
  return vitals.details?.idleCause || vitals.stalled ? 0 : (vitals.reading?.hashrateThs ?? null);
}

function heatToneOf(marginC: number): HeatTone {
  if (marginC <= 0) return 'danger';
  return marginC <= NEAR_LIMIT_C ? 'caution' : 'text';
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
  if (isOnline(vitals)) return first ? 'caution' : 'good';
  return first?.tone ?? 'muted';
}

export function minerHealth(
  miner: Pick<Miner, 'id'>,
  vitals: Vitals,
  rules: readonly AlertRule[]
): MinerHealth {
  const { reading } = vitals;
  const live = isOnline(vitals) ? reading : null;
  const chipMarginC = heatThresholdC(rules, miner.id) - (live?.chipTempC ?? 0);
  const vrMarginC = VR_LIMIT_C - (live?.vrTempC ?? 0);
  const heatTone = heatToneOf(Math.min(chipMarginC, vrMarginC));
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
    chipTone: heatToneOf(chipMarginC),
    vrTone: heatToneOf(vrMarginC),
  };
}
