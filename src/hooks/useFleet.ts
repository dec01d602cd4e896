/** Reads the fleet, or one miner of it. */
import { useFleet } from '@/store/fleet';

export { useFleet };

export const useMiner = (minerId: string) =>
  useFleet(({ miners }) => miners.find(({ id }) => id === minerId));

export const useVitals = (minerId: string) => useFleet(({ vitals }) => vitals[minerId]);
