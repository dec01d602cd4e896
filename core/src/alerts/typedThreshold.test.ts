import { expect, it } from 'vitest';

import { readTypedThreshold } from './typedThreshold';

it.each([
  [' 72,5 ', 'C', 72.5],
  ['70 °C', 'F', 70],
  ['158f', 'C', 70],
  ['104', 'F', 40],
  ['212°', 'F', 100],
  ['39', 'C', null],
  ['70', 'F', null],
  ['hot', 'C', null],
] as const)('reads "%s" in a °%s field as %s', (text, unit, thresholdC) => {
  expect(readTypedThreshold(text, unit)).toBe(thresholdC);
});
