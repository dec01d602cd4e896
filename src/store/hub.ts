/** The pairing with a hub. Its token is in secure storage. */
import type { HubLink } from '@pitlamp/core/hub/link';

import { createPersistedStore } from '@/store/persisted';

interface HubState {
  link: HubLink | null;
  /** The backend has been given this phone's push token, so it may push what the hub sees. */
  isPushRegistered: boolean;
}

export const useHub = createPersistedStore<HubState>('hub', {
  link: null,
  isPushRegistered: false,
});
