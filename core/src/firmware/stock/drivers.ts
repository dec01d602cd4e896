import type { Driver } from '../driver';

export const STOCK_DRIVERS: readonly Driver[] = [];
