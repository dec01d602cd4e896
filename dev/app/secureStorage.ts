/** Secrets stay in the dev process, so that they outlive a reload and never enter the browser's storage. */
import type { SecretStore } from '@pitlamp/core/ports/secrets';

import { askWorld } from './world';

const PROFILE_KEY = 'pitlamp-dev.profile';

/** A new browser profile is a new phone, with nothing in its keychain. */
const profile = localStorage.getItem(PROFILE_KEY) ?? crypto.randomUUID();
localStorage.setItem(PROFILE_KEY, profile);

export const secureStorage: SecretStore = {
  get: (key) => askWorld('secrets.get', `${profile}/${key}`),
  set: (key, value) => askWorld('secrets.set', [`${profile}/${key}`, value]),
  remove: (key) => askWorld('secrets.remove', `${profile}/${key}`),
};
