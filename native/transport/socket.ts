/** Raw TCP through react-native-tcp-socket. */
import { createSocketExchange } from '@pitlamp/core/transport/socket';
import TcpSocket from 'react-native-tcp-socket';

/** A connect cannot be cancelled on Android, and iOS counts this in whole seconds. */
const CONNECT_TIMEOUT_MS = 2000;

export const socket = createSocketExchange(({ host, port, bytes, onPacket, onEnd }) => {
  let isWanted = true;
  const line = TcpSocket.createConnection({ host, port, connectTimeout: CONNECT_TIMEOUT_MS }, () =>
    isWanted ? line.write(bytes) : line.destroy()
  );
  // Packets are text only once an encoding is set.
  line.on('data', (packet) => onPacket(packet as Uint8Array));
  line.on('error', onEnd).on('close', onEnd);

  return () => {
    isWanted = false;
    // Android can lose a `destroy` that overtakes its connect, which would leave the line open.
    if (!line.pending) line.destroy();
  };
});
