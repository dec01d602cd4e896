/** The user's choices. */
import { DEFAULT_PREFERENCES } from '@pitlamp/core/preferences';

import { createPersistedStore } from '@/store/persisted';

export const usePreferences = createPersistedStore('preferences', {
  ...DEFAULT_PREFERENCES,
  onboarded: false,
});
