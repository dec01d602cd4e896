/** The phone's entry: the app and its background task, on the real device services. */
import './native/pluralRules';

import { registerRootComponent } from 'expo';

import { runBackgroundRound } from '@/runtime/background';

import { createApp } from './App';
import { scheduleInBackground } from './native/background';
import { nativeServices } from './native/services';

scheduleInBackground(() => runBackgroundRound(nativeServices));
registerRootComponent(createApp(nativeServices));
