/** Coin data and exchange rates. */
import type { Feature } from '../context';

export const coins: Feature = (_api, _context) => ({ jobs: [] });
