/** The dev entry: the same app on stand-in services. */
import { registerRootComponent } from 'expo';

import { runtimeFor } from '@/runtime/runtime';

import { createApp } from '../App';
import { devServices } from './app/services';

// For the browser's console, and for tests that set a scene without tapping through it.
Object.assign(window, { pitlamp: () => runtimeFor(devServices) });

registerRootComponent(createApp(devServices));
