/** A browser cannot open a socket or hide its origin, so the dev process talks to the miners. */
import type { Transport } from '@pitlamp/core/ports/transport';

import { askWorld } from './world';

export const transport: Transport = {
  http: ({ signal, ...request }) => askWorld('network.http', request, signal),
  socket: ({ signal, ...request }) => askWorld('network.socket', request, signal),
};
