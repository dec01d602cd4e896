/** Something that is loaded once and then kept for the life of the app. */
import { useQuery } from '@tanstack/react-query';

/**
 * Unlike `React.lazy`, this never suspends: React holds suspended content back for 300 ms, and for
 * longer while polls keep redrawing the screen.
 */
export const useLoaded = <T>(name: string, load: () => Promise<T>, { throwOnError = true } = {}) =>
  useQuery({
    queryKey: ['loaded', name],
    queryFn: load,
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
    throwOnError,
  });
