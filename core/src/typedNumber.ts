/** Reads a number as people type it: with a unit, with grouping, and with either decimal mark. */
import { fail, ok, type Result } from './result';

export type TypedNumberProblem = 'empty' | 'not-a-number' | 'unknown-unit' | 'ambiguous';

/** By spelling, in lower case and without spaces: a factor, or a function, to the field's unit. */
export type Units = Record<string, number | ((value: number) => number)>;

interface Options {
  /** A bare number is taken as it is, unless `''` is listed. */
  units?: Units;
  /** Settles "1,150" when only one of 1150 and 1.15 could be meant. */
  isPlausible?: (value: number) => boolean;
  /** Settles "1,150" as 1.15 when its mark is this language's decimal mark. */
  locale?: string;
}

const MAX_LENGTH = 64;
const PARTS = /^([+-]?)([\d.,' ]*\d[.,]?)(e[+-]?\d+)?(\D*)$/;
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*$/;

/** The digits in JavaScript's own spelling, if they make sense with that decimal mark. */
function withDecimalMark(digits: string, mark: string) {
  const [whole = '', fraction = '', ...rest] = digits.split(mark);
  const isSound =
    !rest.length && /^\d*$/.test(fraction) && (/^\d*$/.test(whole) || GROUPED.test(whole));
  return isSound ? `0${whole.replace(/\D/g, '')}.${fraction}0` : null;
}

export function readTypedNumber(
  text: string,
  { units = {}, isPlausible = () => true, locale }: Options = {}
): Result<number, TypedNumberProblem> {
  const typed = text.normalize('NFKC').trim().toLowerCase().replace('−', '-').replace(/’/g, "'");
  if (!typed) return fail('empty');
  const parts = typed.length > MAX_LENGTH ? null : PARTS.exec(typed);
  if (!parts) return fail('not-a-number');
  const [, sign = '', digits = '', exponent = '', unitName = ''] = parts;

  const unit = new Map(Object.entries<Units[string]>({ '': 1, ...units })).get(
    unitName.replace(/\s/g, '')
  );
  if (unit === undefined) return fail('unknown-unit');

  const readings = ['.', ','].flatMap((mark) => {
    const spelled = withDecimalMark(digits.trim(), mark);
    const bare = spelled ? Number(sign + spelled + exponent) : NaN;
    // Rounding drops the binary residue of a conversion: 1.005 V is 1005 mV, not 1004.9999.
    const value = Number((typeof unit === 'number' ? bare * unit : unit(bare)).toPrecision(15));
    return Number.isFinite(value) ? [{ mark, value }] : [];
  });
  const [first] = readings;
  if (!first) return fail('not-a-number');
  if (readings.every(({ value }) => value === first.value)) return ok(first.value);

  const plausible = readings.filter(({ value }) => isPlausible(value));
  const isOwnDecimal = ({ mark }: { mark: string }) =>
    locale !== undefined && digits.includes(mark) && (0.5).toLocaleString(locale).includes(mark);
  const meant = plausible.length === 1 ? plausible[0] : plausible.find(isOwnDecimal);
  return meant ? ok(meant.value) : fail('ambiguous');
}
