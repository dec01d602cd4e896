/** The phone's connection, and its permission to reach the local network. */
import type { NetworkMonitor } from '@pitlamp/core/ports/network';

export interface NetworkService extends NetworkMonitor {
  /** The first call makes the system ask. `unknown` where the platform does not tell. */
  requestLocalAccess(): Promise<'granted' | 'denied' | 'unknown'>;
}
