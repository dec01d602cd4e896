/** What `probe` and `scan` share: the way to miners, and the options that name their ports. */
import { USUAL_PORTS } from '@pitlamp/core/discovery/address';
import { createMinerClient } from '@pitlamp/core/firmware/client';
import { addressSchema } from '@pitlamp/core/firmware/driver';
import { DRIVERS } from '@pitlamp/core/firmware/drivers';
import { systemClock } from '@pitlamp/core/ports/clock';
import { InvalidArgumentError, Option } from 'commander';

import { nodeTransport } from '../transport';

export const client = createMinerClient({
  transport: nodeTransport,
  clock: systemClock,
  drivers: DRIVERS,
});

export const portOption = (flag: string, description: string) =>
  new Option(`${flag} <port>`, description).argParser((typed) => {
    const { data: port } = addressSchema.shape.port.safeParse(Number(typed));
    if (!port) throw new InvalidArgumentError('A port is a number from 1 to 65535.');
    return port;
  });

export const socketPortOption = () =>
  portOption('--socket-port', `the port of the raw socket API, if not ${USUAL_PORTS.socketPort}`);
