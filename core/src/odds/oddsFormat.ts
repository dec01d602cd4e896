/** Numbers far larger and smaller than those of the rest of the app. */

const SCALES = ['million', 'billion', 'trillion', 'quadrillion'] as const;
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** Below this, the zeros can no longer be counted at a glance. */
const SMALLEST_PLAIN_PCT = 1e-7;
const HIGHEST_PCT = 99.9;

export function createOddsFormat(locale: string) {
  const style = new Intl.NumberFormat(locale, { maximumSignificantDigits: 3 });
  const digits = (value: number) => style.format(value);

  function scientific(value: number) {
    const [mantissa, exponent] = value.toExponential(2).split('e').map(Number);
    const raised = String(exponent).replace(/\d/g, (digit) => SUPERSCRIPTS.charAt(Number(digit)));
    return `${digits(mantissa ?? value)}×10${raised.replace('-', '⁻')}`;
  }

  function percent(ratio: number) {
    const pct = ratio * 100;
    return `${pct > 0 && pct < SMALLEST_PLAIN_PCT ? scientific(pct) : digits(pct)}%`;
  }

  return {
    percent,
    /** A block is never certain. */
    chance: (ratio: number) =>
      ratio * 100 > HIGHEST_PCT ? `>${percent(HIGHEST_PCT / 100)}` : percent(ratio),
    /** Three digits and the word that follows them. `count` picks that word's plural form. */
    large(value: number) {
      const rounded = Number(value.toPrecision(3));
      const thousands = Math.floor(Math.log10(rounded) / 3);
      const scale = SCALES[thousands - 2];
      const count = scale ? rounded / 1000 ** thousands : rounded;
      return { count, scale, amount: !scale && thousands > 1 ? scientific(count) : digits(count) };
    },
  };
}
