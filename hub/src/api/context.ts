/** What the hub's routes work with. */
import type { HubStatus } from '@pitlamp/core/contracts/hub';
import type { Engine } from '@pitlamp/core/fleet/engine';
import type { Logger } from 'pino';

import type { Phones } from '../phones';
import type { Relay } from '../relay/relay';
import type { Settings } from '../settings';

export interface HubContext {
  hubId: string;
  engine: Engine;
  phones: Phones;
  relay: Relay;
  settings: Settings;
  log: Logger;
  status(): Promise<HubStatus>;
}
