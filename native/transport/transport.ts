/** The way to miners from a phone. */
import { systemClock } from '@pitlamp/core/ports/clock';
import type { Transport } from '@pitlamp/core/ports/transport';
import { Platform } from 'react-native';

import { withConnectLanes } from './connectLanes';
import { http } from './http';
import { socket } from './socket';

export const transport: Transport =
  Platform.OS === 'android' ? withConnectLanes({ http, socket }, systemClock) : { http, socket };
