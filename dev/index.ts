/** The dev entry: the same app on stand-in services. */
import { registerRootComponent } from 'expo';

import { createApp } from '../App';
import { devServices } from './app/services';

registerRootComponent(createApp(devServices));
