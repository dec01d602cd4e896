/** What the phone's entry hands to the app. */
import { systemClock } from '@pitlamp/core/ports/clock';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import { billing } from './billing';
import { device } from './device';
import { files } from './files';
import { network } from './network';
import { notifications } from './notifications';
import { scanner } from './scanner';
import { secureStorage } from './secureStorage';
import { openSql } from './sql';
import { transport } from './transport/transport';
import { widget } from './widget/widget';

const { backendUrl = null }: { backendUrl?: string | null } = Constants.expoConfig?.extra ?? {};

export const nativeServices: Services = {
  clock: systemClock,
  newId: randomUUID,
  backendUrl,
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
