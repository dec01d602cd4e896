/** What the history keeps of a reading, and the subjects that it files samples under. */
import type { Algorithm } from '../coins/model';
import type { Reading } from '../fleet/model';
import { DAY_MS } from '../time';
import { metricSchema, type HistoryQuery, type Metric } from './model';

export const METRICS = metricSchema.options;

export interface Sample extends Record<Metric, number | null> {
  /** A miner's id, or one of the fleet's lines. */
  subject: string;
  /** `null` on the fleet's lines. */
  algorithm: Algorithm | null;
  takenAt: number;
  expiresAt: number;
}

export interface HistoryEntry {
  reading: Pick<Reading, 'minerId' | 'takenAt' | Metric>;
  algorithm: Algorithm;
  /** The miner answers but is not mining, whatever hashrate it still reports. */
  idle: boolean;
}

export const toSample = (
  { reading, algorithm, idle }: HistoryEntry,
  retentionDays: number
): Sample => ({
  subject: reading.minerId,
  algorithm,
  takenAt: reading.takenAt,
  expiresAt: reading.takenAt + retentionDays * DAY_MS,
  hashrateThs: idle ? 0 : reading.hashrateThs,
  chipTempC: reading.chipTempC,
  vrTempC: reading.vrTempC,
  powerW: reading.powerW,
  efficiencyJth: idle ? null : reading.efficiencyJth,
});

export const fleetSubject = (algorithm: Algorithm | 'all') => `fleet:${algorithm}`;

/** Hashes of different algorithms do not add up. */
export const goesByAlgorithm = (metric: Metric) =>
  metric === 'hashrateThs' || metric === 'efficiencyJth';

export const subjectOf = ({ minerId, metric, algorithm = 'sha256d' }: HistoryQuery) =>
  minerId ?? fleetSubject(goesByAlgorithm(metric) ? algorithm : 'all');

/** A metric's values, from the samples that report it. */
export const valuesOf = (samples: Sample[], metric: Metric) =>
  samples.map((sample) => sample[metric]).filter((value) => value !== null);

export const latestExpiry = (samples: Sample[]) =>
  samples.reduce((latest, { expiresAt }) => Math.max(latest, expiresAt), 0);
