/** A hashrate as it stands in a field: a number, and a unit that is picked or typed after it. */
import { fail } from '../result';
import { readTypedNumber } from '../typedNumber';

const THS_IN = { 'kH/s': 1e-9, 'MH/s': 1e-6, 'GH/s': 1e-3, 'TH/s': 1, 'PH/s': 1e3 };

export type HashrateUnit = keyof typeof THS_IN;
export const HASHRATE_UNITS = Object.keys(THS_IN) as HashrateUnit[];

export interface TypedHashrate {
  text: string;
  unit: HashrateUnit;
}

const UNIT_AT_END = /\s*[a-z][a-z/\s]*$/i;

/** "th/s", "ths", "th" and "t". */
function spellingsOf(unit: string) {
  const full = unit.toLowerCase();
  return [full, full.replace('/', ''), full.replace('/s', ''), full.charAt(0)];
}

const SPELLED_UNITS = Object.fromEntries(
  Object.entries({ ...THS_IN, 'H/s': 1e-12, 'EH/s': 1e6 }).flatMap(([unit, ths]) =>
    spellingsOf(unit).map((spelling) => [spelling, ths])
  )
);

/** In TH/s. A unit in the text comes before the picked one. */
export function readHashrate({ text, unit }: TypedHashrate, locale: string) {
  const read = readTypedNumber(text, { units: { ...SPELLED_UNITS, '': THS_IN[unit] }, locale });
  return read.ok && read.value < 0 ? fail('negative') : read;
}

/** The unit that counts, if it is one that can be picked. */
export function unitInForce({ text, unit }: TypedHashrate) {
  const spelling = UNIT_AT_END.exec(text)?.[0].replace(/\s/g, '').toLowerCase();
  return spelling ? HASHRATE_UNITS.find((known) => spellingsOf(known).includes(spelling)) : unit;
}

export const withUnit = ({ text }: TypedHashrate, unit: HashrateUnit): TypedHashrate => ({
  text: text.replace(UNIT_AT_END, ''),
  unit,
});

export function asTyped(hashrateThs: number, write: (value: number) => string): TypedHashrate {
  const unit = HASHRATE_UNITS.filter((known) => hashrateThs >= THS_IN[known]).at(-1) ?? 'kH/s';
  return { text: write(hashrateThs / THS_IN[unit]), unit };
}
