/** The way to miners from Node. */
import { Agent } from 'node:http';
import { connect } from 'node:net';

import type { Transport } from '@pitlamp/core/ports/transport';
import { createHttpExchange } from '@pitlamp/core/transport/http';
import { createSocketExchange, type Dial } from '@pitlamp/core/transport/socket';

const dial: Dial = ({ host, port, bytes, onPacket, onEnd }) => {
  const socket = connect({ host, port, noDelay: true }, () => socket.write(bytes));
  socket.on('data', onPacket).on('error', onEnd).on('close', onEnd);
  return () => socket.destroy();
};

export const nodeTransport: Transport = {
  http: createHttpExchange({ adapter: 'http', httpAgent: new Agent({ keepAlive: false }) }),
  socket: createSocketExchange(dial),
};
