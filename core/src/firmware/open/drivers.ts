import type { Driver } from '../driver';

export const OPEN_DRIVERS: readonly Driver[] = [];
