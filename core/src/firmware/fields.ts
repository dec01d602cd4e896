/** Reads single fields of a miner's reply. A missing or wrongly typed one spoils nothing else. */
import { MinerError } from './failure';

export type Fields = Record<string, unknown>;

/** The longest text that is taken from a miner; real names, URLs and workers are far shorter. */
const MAX_TEXT_LENGTH = 512;

export const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const fields = (value: unknown): Fields => (isFields(value) ? value : {});

export const list = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);

export const text = (value: unknown): string | null =>
  (typeof value === 'string' && value.trim().slice(0, MAX_TEXT_LENGTH)) || null;

/** A finite number, which firmware often sends as a string. */
export function number(value: unknown): number | null {
  const parsed = typeof value === 'string' && value.trim() ? Number(value) : value;
  return typeof parsed === 'number' && Number.isFinite(parsed) ? parsed : null;
}

const numberWhere = (holds: (value: number) => boolean) => (value: unknown) => {
  const parsed = number(value);
  return parsed !== null && holds(parsed) ? parsed : null;
};

/** A count or a rate: zero is a true value. */
export const amount = numberWhere((value) => value >= 0);

/** A sensor's figure, where zero and below stand for "no sensor". */
export const positive = numberWhere((value) => value > 0);

export const divided = (value: number | null, divisor: number) =>
  value === null ? null : value / divisor;

export const present = <T>(values: (T | null)[]) => values.filter((value) => value !== null);

export const highest = (values: (number | null)[]) =>
  present(values).reduce<number | null>((top, value) => Math.max(top ?? value, value), null);

export const total = (values: (number | null)[]) =>
  number(present(values).reduce<number | null>((sum, value) => (sum ?? 0) + value, null));

/** A MAC in any spelling, as `AA:BB:CC:DD:EE:FF`. */
export function macAddress(value: unknown): string | null {
  const digits = text(value)?.replace(/[:.-]/g, '').toUpperCase() ?? '';
  return /^(?!0+$)[0-9A-F]{12}$/.test(digits) ? digits.replace(/..(?!$)/g, '$&:') : null;
}

export function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    // The parser's own message quotes the reply, which may hold a wallet or a password.
    throw new MinerError('garbled');
  }
}
