/** What a host hands to the engine. */
import type { AlertEvent } from '../alerts/model';
import type { MinerClient } from '../firmware/client';
import type { Clock } from '../ports/clock';
import type { NetworkMonitor } from '../ports/network';
import type { SecretStore } from '../ports/secrets';
import type { Database } from '../storage/database';
import type { Policy } from './policy';

export interface EngineParts {
  db: Database;
  client: MinerClient;
  clock: Clock;
  /** `null` on a host that never leaves the miners' network. */
  network: NetworkMonitor | null;
  secrets: SecretStore;
  newId: () => string;
  policy: Policy;
  /** A hub gives the time of its start, since phones may have changed miners while it was down. */
  returnedAt?: number;
  /**
   * Raises one notification for these events, under the id of the first, and tells whether it was
   * delivered. If it throws, or the host dies meanwhile, it is called again with the same events.
   */
  notify: (events: AlertEvent[]) => Promise<boolean>;
}
