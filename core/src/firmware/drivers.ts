/** Every driver, in the order in which they are asked to recognise a host. */
import type { Driver } from './driver';
import { OPEN_DRIVERS } from './open/drivers';
import { STOCK_DRIVERS } from './stock/drivers';

/** The first must ask over HTTP: a sweep judges by that request whether a host is there at all. */
export const DRIVERS: readonly Driver[] = [...OPEN_DRIVERS, ...STOCK_DRIVERS];
