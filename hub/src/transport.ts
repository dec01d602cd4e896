/** The way to miners from Node. */
import { connect } from 'node:net';

import type { Transport } from '@pitlamp/core/ports/transport';
import { createSocketExchange, type Dial } from '@pitlamp/core/transport/socket';

import { http } from './http';

const dial: Dial = ({ host, port, bytes, onPacket, onEnd }) => {
  const socket = connect({ host, port, noDelay: true }, () => socket.write(bytes));
  socket.on('data', onPacket).on('error', onEnd).on('close', onEnd);
  return () => socket.destroy();
};

export const nodeTransport: Transport = {
  http,
  socket: createSocketExchange(dial),
};
