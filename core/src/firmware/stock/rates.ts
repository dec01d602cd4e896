/** Hashrates in whichever unit a miner states them. */
import { amount, divided, text } from '../fields';

const PER_TERAHASH: Record<string, number> = { k: 1e9, m: 1e6, g: 1e3, t: 1 };

/** `unit` is text that names one, such as `GH` or `11.49 MH/s`. Without one there is no rate. */
export function terahashes(rate: unknown, unit: unknown) {
  const [, prefix = ''] = /\b([kmgt])h/.exec(text(unit)?.toLowerCase() ?? '') ?? [];
  const divisor = PER_TERAHASH[prefix];
  return divisor ? divided(amount(rate), divisor) : null;
}
