/** The phone's connection: where it is, whether it may use the local network, and its sockets. */
import { addressSchema } from '@pitlamp/core/firmware/driver';
import { MinerError } from '@pitlamp/core/firmware/failure';
import { z } from 'zod';

import type { Place } from '../miners/lan';
import { call, type Panel, type WorldContext } from './part';

const exchangeSchema = addressSchema.extend({ timeoutMs: z.number().positive() });
const httpSchema = exchangeSchema.extend({
  method: z.enum(['GET', 'POST', 'PUT', 'PATCH', 'DELETE']),
  // Any other beginning could turn the checked host into the user part of a URL.
  path: z.string().startsWith('/'),
  headers: z.record(z.string(), z.string()).optional(),
  body: z.string().optional(),
});
const socketSchema = exchangeSchema.extend({
  text: z.string(),
  framing: z.enum(['nul-terminated', 'length-prefixed']),
});

const PLACES: [Place, string][] = [
  ['home', 'At home'],
  ['mobile-data', 'On mobile data'],
  ['other-wifi', 'On other Wi-Fi'],
  ['same-subnet', 'On Wi-Fi with the same subnet'],
];

export function startNetwork({ lan, emit }: WorldContext) {
  let isAllowed = true;
  const allowLocalAccess = (allowed: boolean) => void (isAllowed = allowed);
  lan.network.onChange(() => emit('network.changed'));

  function transport() {
    if (!isAllowed) throw new MinerError('unreachable');
    return lan.transport;
  }

  const panel = (): Panel => ({
    title: 'Phone',
    rows: [
      {
        title: 'Place',
        detail: 'Miners answer only at home.',
        actions: PLACES.map(([place, label]) => ({
          label,
          pressed: lan.place() === place,
          run: () => lan.goTo(place),
        })),
      },
      {
        title: 'Local network permission',
        actions: [
          { label: 'Allowed', pressed: isAllowed, run: () => allowLocalAccess(true) },
          { label: 'Refused', pressed: !isAllowed, run: () => allowLocalAccess(false) },
        ],
      },
    ],
  });

  return {
    allowLocalAccess,
    panels: () => [panel()],
    calls: {
      'network.addresses': () => lan.network.localAddresses(),
      'network.access': () => (isAllowed ? 'granted' : 'denied'),
      'network.http': call(httpSchema, (request, signal) =>
        transport().http({ ...request, signal })
      ),
      'network.socket': call(socketSchema, (request, signal) =>
        transport().socket({ ...request, signal })
      ),
    },
  };
}
