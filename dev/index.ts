/** The dev entry: the same app on stand-in services. */
import { registerRootComponent } from 'expo';

import { runBackgroundRound } from '@/runtime/background';
import { runtimeFor } from '@/runtime/runtime';

import { createApp } from '../App';
import { hearHistoryRequests } from './app/history';
import { devServices } from './app/services';

const runtime = () => runtimeFor(devServices);

hearHistoryRequests(runtime);
// For the browser's console, and for tests that set a scene without tapping through it.
Object.assign(window, {
  pitlamp: runtime,
  pitlampBackgroundTask: () => runBackgroundRound(devServices),
});

registerRootComponent(createApp(devServices));
