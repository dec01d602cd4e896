/** What the controls are built from. */
import type { MinerClient } from '../firmware/client';
import type { Fleet } from '../fleet/fleet';
import type { Clock } from '../ports/clock';
import type { SecretStore } from '../ports/secrets';
import type { Database } from '../storage/database';

export interface ControlParts {
  db: Database;
  /** Talks to miners directly, also when `fleet` is a hub. */
  client: MinerClient;
  clock: Clock;
  secrets: SecretStore;
  fleet: Pick<Fleet, 'state' | 'announceChange' | 'withdrawChange' | 'editMiner' | 'readHistory'>;
  newId: () => string;
}
