/** The iOS keychain and the Android keystore. */
import type { SecretStore } from '@pitlamp/core/ports/secrets';
import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** The background task reads miner logins while the phone is locked. */
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export const secureStorage: SecretStore = {
  get: (key) => getItemAsync(key, OPTIONS),
  set: (key, value) => setItemAsync(key, value, OPTIONS),
  remove: (key) => deleteItemAsync(key, OPTIONS),
};
