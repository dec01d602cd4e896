/** The phone is wherever the workbench puts it. */
import type { NetworkService } from '@/services/network';

import { askWorld, onWorldEvent } from './world';

export const network: NetworkService = {
  localAddresses: () => askWorld('network.addresses'),
  requestLocalAccess: () => askWorld('network.access'),
  onChange: (listener) => onWorldEvent('network.changed', listener),
};
