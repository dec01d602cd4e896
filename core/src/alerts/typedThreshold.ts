/** Reads a heat threshold as people type it, in either unit. */
import { toCelsius, type TemperatureUnit } from '../format';
import { readTypedNumber } from '../typedNumber';
import { alertRuleSchema } from './model';

const TO_CELSIUS = { C: 1, F: toCelsius };

/** In °C, or `null` if it is not a temperature that a rule can hold. */
export function readTypedThreshold(text: string, unit: TemperatureUnit) {
  const { C, F, [unit]: shown } = TO_CELSIUS;
  const typed = readTypedNumber(text, {
    units: { '': shown, '°': shown, c: C, '°c': C, f: F, '°f': F },
  });
  if (!typed.ok) return null;
  return alertRuleSchema.shape.thresholdC.safeParse(Number(typed.value.toFixed(1))).data ?? null;
}
