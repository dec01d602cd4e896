/** Finds out whether the app may reach the local network. Only iOS asks the user. */
import { sleep, systemClock } from '@pitlamp/core/ports/clock';
import { requireNativeModule } from 'expo';
import { AppState, Platform } from 'react-native';

import type { NetworkService } from '@/services/network';

type Access = ReturnType<NetworkService['requestLocalAccess']>;

/** How long the system may take to put its question on screen. */
const PROMPT_DELAY_MS = 1000;

/** The module is modules/local-network. */
const check = () => requireNativeModule<{ check(): Access }>('LocalNetwork').check();

const untilActive = () =>
  new Promise<void>((resolve) => {
    if (AppState.currentState === 'active') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });

export async function requestLocalAccess(): Access {
  if (Platform.OS !== 'ios' || (await check()) === 'granted') return 'granted';
  // iOS refuses for as long as its question is open, which leaves the app inactive.
  await sleep(systemClock, PROMPT_DELAY_MS);
  await untilActive();
  return check();
}
