/** Everything that the app needs from the device that it runs on. An entry point hands it in. */
import type { Clock } from '@pitlamp/core/ports/clock';
import type { SecretStore } from '@pitlamp/core/ports/secrets';
import type { SqlPort } from '@pitlamp/core/ports/sql';
import type { Transport } from '@pitlamp/core/ports/transport';

import type { BillingService } from './billing';
import type { DeviceService } from './device';
import type { FileService } from './files';
import type { NetworkService } from './network';
import type { NotificationService } from './notifications';
import type { ScannerService } from './scanner';
import type { WidgetService } from './widget';

export interface Services {
  clock: Clock;
  newId: () => string;
  transport: Transport;
  openSql: () => Promise<SqlPort>;
  secureStorage: SecretStore;
  network: NetworkService;
  notifications: NotificationService;
  billing: BillingService;
  widget: WidgetService;
  files: FileService;
  scanner: ScannerService;
  device: DeviceService;
  /** `null` in a build that has no backend. */
  backendUrl: string | null;
}

/** What `openSql` throws when another copy of the app holds the database. */
export class DatabaseInUseError extends Error {}
