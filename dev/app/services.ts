/** What the dev entry hands to the app in place of a phone. */
import { systemClock } from '@pitlamp/core/ports/clock';

import type { Services } from '@/services/services';

import { BACKEND_PATH } from '../protocol';
import { billing } from './billing';
import { device } from './device';
import { files } from './files';
import { network } from './network';
import { notifications } from './notifications';
import { scanner } from './scanner';
import { secureStorage } from './secureStorage';
import { openSql } from './sql';
import { transport } from './transport';
import { widget } from './widget';

export const devServices: Services = {
  clock: systemClock,
  newId: () => crypto.randomUUID(),
  backendUrl: location.origin + BACKEND_PATH,
  transport,
  openSql,
  secureStorage,
  network,
  notifications,
  billing,
  widget,
  files,
  scanner,
  device,
};
