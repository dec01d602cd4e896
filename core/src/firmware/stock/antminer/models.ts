/** What follows from the name of an Antminer, such as `Antminer S19j Pro`. */
import type { Algorithm } from '../../../coins/model';

interface Series {
  algorithm: Algorithm;
  /** The first model number whose configuration is JSON. */
  jsonConfigFrom: number;
  /** The first model number whose `GHS` fields really are GH/s. Before it they are MH/s. */
  gigahashesFrom: number;
}

const SHA256: Series = { algorithm: 'sha256d', jsonConfigFrom: 19, gigahashesFrom: 0 };
const SERIES: Record<string, Series> = {
  S: SHA256,
  T: SHA256,
  L: { algorithm: 'scrypt', jsonConfigFrom: 7, gigahashesFrom: 9 },
};

export function hardwareOf(model: string) {
  const [, letter = '', digits] = /^ANTMINER\s*([STL])(\d+)/.exec(model.toUpperCase()) ?? [];
  const series = SERIES[letter];
  const modelNumber = Number(digits);
  return {
    algorithm: series?.algorithm ?? 'unknown',
    /** Older models take a form that is read by position and holds their frequency and voltage. */
    hasJsonConfig: series !== undefined && modelNumber >= series.jsonConfigFrom,
    /** For replies that name no unit. Other series count in anything from kSol/s to GH/s. */
    rateUnit: series && (modelNumber >= series.gigahashesFrom ? 'GH' : 'MH'),
    /** The chips of the S9 and T9 work at 90 °C. */
    heatThresholdC: series === SHA256 && modelNumber === 9 ? 100 : 90,
  };
}
