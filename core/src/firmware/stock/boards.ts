/** What a miner's hash boards say of the whole. */
import { highest } from '../fields';
import type { Details } from '../report';

export const hottestChipC = (boards: Details['boards']) =>
  highest(boards.map(({ chipTempC }) => chipTempC));
