/** The rules of the Controls form, which turns typed text into settings. */
import { z } from 'zod';

import type { Range, Settings, SettingsSheet } from '../firmware/control';
import { fail, ok, type Result } from '../result';
import { readTypedNumber, type TypedNumberProblem, type Units } from '../typedNumber';
import { isAllowed, isWithin, rangeOf } from './limits';
import { NUMBER_KEYS, type NumberKey } from './model';

export type SettingProblem = TypedNumberProblem | 'out-of-range' | 'not-whole';

const UNITS: Record<NumberKey, Units> = {
  frequencyMhz: { mhz: 1, ghz: 1000 },
  coreVoltageMv: { mv: 1, v: 1000 },
  powerTargetW: { w: 1, watt: 1, watts: 1, kw: 1000 },
  fanPct: { '%': 1 },
};

export function readSetting(
  key: NumberKey,
  text: string,
  sheet: SettingsSheet
): Result<number, SettingProblem> {
  const range = rangeOf(key, sheet);
  const isPlausible = (value: number) => range !== null && isWithin(value, range);
  const typed = readTypedNumber(text, { units: UNITS[key], isPlausible });
  if (!typed.ok) return typed;
  if (!isAllowed(key, typed.value, sheet)) return fail('out-of-range');
  // Some firmware ignores a fraction, so only the miner's own figures may have one.
  const ownFigures = [sheet.current[key], ...(sheet.offers[key]?.options ?? [])];
  return Number.isInteger(typed.value) || ownFigures.includes(typed.value)
    ? ok(typed.value)
    : fail('not-whole');
}

/** An empty field leaves its setting as it is. */
const fieldsSchema = z.object({
  frequencyMhz: z.string(),
  coreVoltageMv: z.string(),
  powerTargetW: z.string(),
  fanPct: z.string(),
  fanMode: z.enum(['', 'auto', 'manual']),
  workMode: z.string(),
  workLevel: z.string(),
});
export type SettingsFields = z.infer<typeof fieldsSchema>;

export const UNTOUCHED_FIELDS: SettingsFields = {
  frequencyMhz: '',
  coreVoltageMv: '',
  powerTargetW: '',
  fanPct: '',
  fanMode: '',
  workMode: '',
  workLevel: '',
};

export const settingsFormSchema = (
  sheet: SettingsSheet,
  word: (problem: SettingProblem, key: NumberKey, range: Range) => string
) =>
  fieldsSchema.transform((fields, context) => {
    const wanted: Settings = {
      fanMode: fields.fanMode || undefined,
      workMode: fields.workMode || undefined,
      workLevel: fields.workLevel || undefined,
    };
    const isManual = (wanted.fanMode ?? sheet.current.fanMode) === 'manual';
    const turnsManual = isManual && sheet.current.fanMode !== 'manual';

    for (const key of NUMBER_KEYS) {
      const range = rangeOf(key, sheet);
      const isTyped = fields[key].trim() !== '';
      const counts = key === 'fanPct' ? turnsManual || (isManual && isTyped) : isTyped;
      if (!range || !counts) continue;
      const read = readSetting(key, fields[key], sheet);
      if (read.ok) wanted[key] = read.value;
      else context.addIssue({ code: 'custom', path: [key], message: word(read.error, key, range) });
    }
    return wanted;
  });

/** Authenticator apps show a code as "123 456". */
export const oneTimeCodeFormSchema = z.object({
  code: z
    .string()
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/),
});
