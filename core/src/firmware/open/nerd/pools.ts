/** Which of a Nerd's pools it is mining on: one with failover, or both at once. */
import { fields, list, type Fields } from '../../fields';
import { flatPools } from '../flatPools';
import { isOn } from '../values';

const linksOf = (info: Fields) => list(fields(info.stratum).pools).map(fields);

/** Older firmware says nothing of its connections. */
export function hasLostPools(info: Fields) {
  const links = linksOf(info);
  return links.length > 0 && links.every(({ connected }) => connected === false);
}

function activeSlots(info: Fields) {
  const { activePoolMode, usingFallback } = fields(info.stratum);
  if (hasLostPools(info)) return [];
  if (isOn(activePoolMode)) return [0, 1].filter((slot) => isOn(linksOf(info)[slot]?.connected));
  return [Number(isOn(usingFallback ?? info.isUsingFallbackStratum))];
}

export const poolsOf = (info: Fields) => flatPools(info, activeSlots(info));
