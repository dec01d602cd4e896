/** Values that these firmwares write in several ways. */
import { amount, positive, text } from '../fields';

/** A flag is 0 or 1 in one version and a boolean in the next. */
export const isOn = (value: unknown) => value === true || positive(value) !== null;

/** 0 and -1 stand for no sensor or no power, and 127 and up for a broken sensor. */
export function temperature(value: unknown) {
  const celsius = positive(value);
  return celsius !== null && celsius < 127 ? celsius : null;
}

export function percent(value: unknown) {
  const pct = amount(value);
  return pct !== null && pct <= 100 ? pct : null;
}

export function wholePercent(value: unknown) {
  const pct = percent(value);
  return pct === null ? null : Math.round(pct);
}

const SUFFIXES = 'KMGTPEZY';
const SUFFIXED = new RegExp(`^(\\d+(?:\\.(\\d+))?(?:E\\+?\\d\\d?)?) *([${SUFFIXES}])$`);

/** A number, or rounded text such as `483k`, `572.14 M` or `1e+03M`, with what the rounding hides. */
export function difficulty(field: unknown): { value: number | null; rounding: number } {
  const [, digits, decimals = '', suffix] = SUFFIXED.exec(text(field)?.toUpperCase() ?? '') ?? [];
  if (!suffix) return { value: amount(field), rounding: 0 };
  const scale = 1000 ** (SUFFIXES.indexOf(suffix) + 1);
  // Three significant digits are printed without their trailing zeros, so `13M` is 13.0 M.
  const places = Math.max(decimals.length, 2 - Math.floor(Math.log10(Number(digits))));
  return { value: amount(Math.round(Number(digits) * scale)), rounding: scale / 10 ** places / 2 };
}

/** Compares the numbers in a version such as `V1.0.37.2-LTS`. An unreadable one is the oldest. */
export function isAtLeast(version: unknown, least: readonly number[]) {
  const parts = /\d+(\.\d+)+/.exec(text(version) ?? '')?.[0].split('.') ?? [];
  const gap = least.map((part, place) => Number(parts[place] ?? 0) - part).find(Boolean);
  return (gap ?? 0) >= 0;
}

/** Leaves out the keys that have no value. */
export const known = <T extends object>(values: { [Key in keyof T]: T[Key] | null }) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => (value ?? null) !== null)) as T;
