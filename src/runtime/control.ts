import type { Fleet } from '@pitlamp/core/fleet/fleet';
import type { MinerClient } from '@pitlamp/core/firmware/client';
import type { Database } from '@pitlamp/core/storage/database';
import type { RuntimePart } from '@/runtime/part';
import type { Services } from '@/services/services';

export const createControls = (_: {
  services: Services;
  db: Database;
  client: MinerClient;
  fleet: Fleet;
}): RuntimePart => ({ start: () => () => undefined });
