/** What the hub's routes work with. */
import type { HubStatus } from '@pitlamp/core/contracts/hub';
import type { Engine } from '@pitlamp/core/fleet/engine';
import type { Logger } from 'pino';

import type { Phones } from '../phones';
import type { Policies } from '../policies';
import type { Relay } from '../relay/relay';

export interface HubContext {
  hubId: string;
  engine: Engine;
  phones: Phones;
  relay: Relay;
  policies: Policies;
  log: Logger;
  status(): Promise<HubStatus>;
}
