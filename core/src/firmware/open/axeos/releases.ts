/** Forks reuse version numbers, so an AxeOS release is known by a key that it added. */
import type { Fields } from '../../fields';

const KEY_ADDED_IN = {
  '2.3': 'macAddr',
  '2.6': 'overclockEnabled',
  '2.11': 'manualFanSpeed',
  '2.12': 'hashRate_1m',
  '2.14': 'miningPaused',
};

export const isFrom = (release: keyof typeof KEY_ADDED_IN, info: Fields) =>
  KEY_ADDED_IN[release] in info;
