import type { Fleet } from '@pitlamp/core/fleet/fleet';
import type { Engine, EngineParts } from '@pitlamp/core/fleet/engine';
import type { Database } from '@pitlamp/core/storage/database';
import type { Account } from '@/runtime/account';
import type { RuntimePart } from '@/runtime/part';
import type { Services } from '@/services/services';

export const createHubLink = async ({
  engine,
}: {
  services: Services;
  db: Database;
  engine: Engine;
  account: Account;
  notify: EngineParts['notify'];
}): Promise<RuntimePart & { fleet: Fleet }> => ({ fleet: engine, start: () => () => undefined });
