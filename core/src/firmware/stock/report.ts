/** What follows alike, on every stock firmware, from its pools, its state and its block counter. */
import { buildReport, type Details, type Identity, type Measures } from '../report';
import type { LivePool } from './pools';

/** `idleCause` is what the firmware itself says. `pools` is `null` if it would not list them. */
export type StockDetails = Partial<Omit<Details, 'pools'>> & { pools: LivePool[] | null };

export function stockReport(
  identity: Pick<Identity, 'model' | 'algorithm'> & Partial<Identity>,
  { hashrateThs = null, ...measures }: Partial<Measures>,
  { pools, ...details }: StockDetails
) {
  const idleCause = details.idleCause ?? (pools?.every(({ isDown }) => isDown) ? 'no-pool' : null);
  return buildReport(
    identity,
    {
      ...measures,
      // A stopped miner may go on reporting its last rate, or a mean that falls only slowly.
      hashrateThs: idleCause ? 0 : hashrateThs,
      blockFound: Boolean(details.blockCount),
    },
    { ...details, idleCause, pools: pools ?? [] }
  );
}
