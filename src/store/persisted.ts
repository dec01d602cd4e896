/** Small stores that outlive the app, kept in AsyncStorage. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

/** True while the latest attempt to save one of these stores has failed. */
export const useSaveFailed = create(() => false);

const storage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).then(
      () => useSaveFailed.setState(false),
      () => useSaveFailed.setState(true)
    ),
};

/**
 * Holds plain data. Its actions are functions beside it that call `setState`. The runtime loads
 * the saved state before anything reads it.
 */
export const createPersistedStore = <State extends object>(name: string, initial: State) =>
  create<State>()(
    persist(() => initial, {
      name: `pitlamp.${name}`,
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    })
  );
