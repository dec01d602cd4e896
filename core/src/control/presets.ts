/** Eco, Stock and Performance, drawn from what one miner itself offers. */
import { z } from 'zod';

import type { SettingsSheet } from '../firmware/control';
import type { Capability } from '../firmware/report';
import { isWithin, rangeOf } from './limits';
import { keysOf, pick, TUNING_KEYS, type NumberKey, type Tuning } from './model';
import { differingKeys } from './settingsPlan';

const gradeSchema = z.enum(['eco', 'stock', 'performance']);
export const GRADES = gradeSchema.options;
type Grade = z.infer<typeof gradeSchema>;

/** One of the three built in, or one that the user named. */
export const presetLabelSchema = z.union([
  z.object({ grade: gradeSchema }),
  z.object({ name: z.string() }),
]);
export type PresetLabel = z.infer<typeof presetLabelSchema>;

export interface Preset {
  label: PresetLabel;
  tuning: Tuning;
}

/** The same for one preset on every model. */
export const presetKey = (label: PresetLabel) =>
  'grade' in label ? label.grade : `saved:${label.name.toLowerCase()}`;

const TUNING_CAPABILITIES: Capability[] = [
  'frequency',
  'core-voltage',
  'work-mode',
  'power-target',
];

export const isTunable = (capabilities: Capability[]) =>
  capabilities.some((capability) => TUNING_CAPABILITIES.includes(capability));

const MODE_NAMES: Record<Grade, string[]> = {
  eco: ['eco', 'low'],
  stock: ['standard', 'medium', 'default'],
  performance: ['super', 'high'],
};
const DIRECTIONS: Record<Grade, number> = { eco: -1, stock: 0, performance: 1 };
/** How many listed options a preset is from stock. Voltage costs far more heat than frequency. */
const STEPS: Partial<Record<NumberKey, number>> = { frequencyMhz: 2 };

function numberFor(grade: Grade, key: NumberKey, sheet: SettingsSheet) {
  const [offer, range] = [sheet.offers[key], rangeOf(key, sheet)];
  if (!offer?.stock || !range || !isWithin(offer.stock, range)) return undefined;
  const { stock, eco, options } = offer;
  if (grade === 'eco' && eco && isWithin(eco, range)) return eco;

  const direction = DIRECTIONS[grade];
  const halfwayTo = (end: number) => Math.round((stock + end) / 10) * 5;
  const rungs = (options?.length ? options : [range.min, range.max].map(halfwayTo))
    .filter((option) => isWithin(option, range) && (option - stock) * direction > 0)
    .sort((one, other) => (one - other) * direction);
  return rungs.slice(0, STEPS[key] ?? 1).at(-1) ?? stock;
}

/** `names` run from the coolest. Where none is called eco, Eco is halfway down from stock. */
function modeFor(grade: Grade, names: string[] = []) {
  const placeOf = (wanted: Grade) => names.findIndex((name) => MODE_NAMES[wanted].includes(name));
  const halfway = grade === 'eco' ? names[Math.floor(placeOf('stock') / 2)] : undefined;
  return names[placeOf(grade)] ?? halfway;
}

function tuningFor(grade: Grade, sheet: SettingsSheet): Tuning {
  const tuning = {
    frequencyMhz: numberFor(grade, 'frequencyMhz', sheet),
    coreVoltageMv: numberFor(grade, 'coreVoltageMv', sheet),
    powerTargetW: numberFor(grade, 'powerTargetW', sheet),
    workMode: modeFor(grade, sheet.offers.workMode),
    workLevel: modeFor(grade, sheet.offers.workLevel),
  };
  return pick(tuning, TUNING_KEYS);
}

/** A miner whose stock frequency is the top of its list has no Performance. */
export function builtInPresets(sheet: SettingsSheet): Preset[] {
  const stock = tuningFor('stock', sheet);
  return GRADES.flatMap((grade) => {
    const tuning = tuningFor(grade, sheet);
    const keys = grade === 'stock' ? keysOf(tuning) : differingKeys(tuning, stock);
    return keys.some((key) => key !== 'coreVoltageMv') ? [{ label: { grade }, tuning }] : [];
  });
}

/** What the miner runs on now, as far as it can be written. */
export const currentTuning = ({ current, offers }: SettingsSheet): Tuning =>
  pick(
    current,
    TUNING_KEYS.filter((key) => offers[key])
  );
