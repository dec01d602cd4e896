/** One poll of one miner, in the same shape for every firmware. `null` means "not reported". */
import { z } from 'zod';

import { algorithmSchema } from '../coins/model';

const figure = z.number().nullable();
const words = z.string().nullable();

export const capabilitySchema = z.enum([
  'frequency',
  'core-voltage',
  'fan',
  'work-mode',
  'power-target',
  'pause',
  'restart',
  'identify',
  'pools',
]);
export type Capability = z.infer<typeof capabilitySchema>;

export const identitySchema = z.object({
  /** The MAC as `AA:BB:CC:DD:EE:FF`, or a serial. A blank or all-zero one is none. */
  hardwareId: words,
  model: z.string(),
  firmwareVersion: words,
  algorithm: algorithmSchema,
  capabilities: z.array(capabilitySchema),
  /** The name that the miner gives itself. Not unique. */
  hostname: words,
  /** A fitting heat alarm for a model that runs hotter than the default by design. */
  heatThresholdC: figure,
});
export type Identity = z.infer<typeof identitySchema>;

/** A Reading before it is tied to a miner and a time. */
export const measuresSchema = z.object({
  hashrateThs: figure,
  powerW: figure,
  chipTempC: figure,
  vrTempC: figure,
  fanPct: figure,
  efficiencyJth: figure,
  uptimeS: figure,
  bestDiff: figure,
  sessionBestDiff: figure,
  sharesAccepted: figure,
  sharesRejected: figure,
  blockFound: z.boolean(),
});
export type Measures = z.infer<typeof measuresSchema>;

export const idleCauseSchema = z.enum(['paused', 'overheated', 'fault', 'no-pool', 'starting']);
export type IdleCause = z.infer<typeof idleCauseSchema>;

export const detailsSchema = z.object({
  /** Why a miner that answers is not mining; `null` while it is. */
  idleCause: idleCauseSchema.nullable(),
  /** The miner's own words for a fault. */
  faultText: words,
  /** Blocks found, by the counter that survives reboots where there is one. */
  blockCount: figure,
  /** Of the coin being mined, on the same scale as the best difficulties. */
  networkDifficulty: figure,
  /** How far above `bestDiff` its true value may be: 5,000 for "572.14 M", 0 for a number. */
  bestDiffRounding: z.number(),
  sessionBestDiffRounding: z.number(),
  /** The configured pools in order of priority, with whole URLs. Empty if they were not read. */
  pools: z.array(z.object({ url: z.string(), worker: z.string(), isActive: z.boolean() })),
  expectedHashrateThs: figure,
  /** Chip errors, not rejected shares. */
  errorPct: figure,
  frequencyMhz: figure,
  coreVoltageMv: figure,
  inputVoltageV: figure,
  /** A board sensor, which is not a chip. */
  boardTempC: figure,
  fansRpm: z.array(z.number()),
  workMode: words,
  chipModel: words,
  wifiSignalDbm: figure,
  boards: z.array(z.object({ hashrateThs: figure, chipTempC: figure, chipCount: figure })),
});
export type Details = z.infer<typeof detailsSchema>;

export const reportSchema = z.object({
  identity: identitySchema,
  measures: measuresSchema,
  details: detailsSchema,
});
export type Report = z.infer<typeof reportSchema>;

export const efficiencyOf = (powerW: number | null, hashrateThs: number | null) =>
  powerW && hashrateThs && Number.isFinite(powerW / hashrateThs) ? powerW / hashrateThs : null;

/** A report is stored and relayed, so it holds no password: not beside a URL, nor inside one. */
const withoutPassword = ({ url, worker, isActive }: Details['pools'][number]) => ({
  url: url.replace(/\/\/.*@/, '//'),
  worker,
  isActive,
});

/** Completes what a driver read: whatever it leaves out is "not reported". */
export function buildReport(
  identity: Pick<Identity, 'model' | 'algorithm'> & Partial<Identity>,
  measures: Partial<Omit<Measures, 'efficiencyJth'>>,
  details: Partial<Details> = {}
): Report {
  const { hashrateThs = null, powerW = null } = measures;
  return {
    identity: {
      hardwareId: null,
      firmwareVersion: null,
      capabilities: [],
      hostname: null,
      heatThresholdC: null,
      ...identity,
    },
    measures: {
      hashrateThs,
      powerW,
      chipTempC: null,
      vrTempC: null,
      fanPct: null,
      efficiencyJth: efficiencyOf(powerW, hashrateThs),
      uptimeS: null,
      bestDiff: null,
      sessionBestDiff: null,
      sharesAccepted: null,
      sharesRejected: null,
      blockFound: false,
      ...measures,
    },
    details: {
      idleCause: null,
      faultText: null,
      blockCount: null,
      networkDifficulty: null,
      bestDiffRounding: 0,
      sessionBestDiffRounding: 0,
      expectedHashrateThs: null,
      errorPct: null,
      frequencyMhz: null,
      coreVoltageMv: null,
      inputVoltageV: null,
      boardTempC: null,
      fansRpm: [],
      workMode: null,
      chipModel: null,
      wifiSignalDbm: null,
      boards: [],
      ...details,
      pools: details.pools?.map(withoutPassword) ?? [],
    },
  };
}
