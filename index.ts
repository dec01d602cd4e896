/** The phone's entry: the app on the real device services. */
import { registerRootComponent } from 'expo';

import { createApp } from './App';
import { nativeServices } from './native/services';

registerRootComponent(createApp(nativeServices));
