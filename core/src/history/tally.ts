/** Sum, count, minimum and maximum: all that is needed to join two stretches of readings. */

export interface Tally {
  sum: number;
  count: number;
  min: number;
  max: number;
}

export const tallyOf = (value: number): Tally => ({ sum: value, count: 1, min: value, max: value });

export const joinTallies = (a: Tally, b: Tally): Tally => ({
  sum: a.sum + b.sum,
  count: a.count + b.count,
  min: Math.min(a.min, b.min),
  max: Math.max(a.max, b.max),
});

/** Rounding in the sum must not put the mean of equal values outside them. */
export const figuresOf = ({ sum, count, min, max }: Tally) => ({
  mean: Math.min(max, Math.max(min, sum / count)),
  min,
  max,
});
