/** Every driver, in the order in which they are asked to recognise a host. */
import type { Driver } from './driver';
import { OPEN_DRIVERS } from './open/drivers';
import { hammer } from './open/hammer/driver';
import { STOCK_DRIVERS } from './stock/drivers';

export const DRIVERS: readonly Driver[] = [
  // The first must ask over HTTP: a sweep judges by that request whether a host is there at all.
  ...OPEN_DRIVERS,
  ...STOCK_DRIVERS,
  // It has a request of its own, which commoner miners should not wait for.
  hammer,
];
