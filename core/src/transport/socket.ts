/** One request and its reply on a new TCP connection, over whichever sockets the host has. */
import { MinerError } from '../firmware/failure';
import type { SocketRequest, Transport } from '../ports/transport';
import { createFrameReader, frameRequest } from './framing';

export interface Call {
  host: string;
  port: number;
  timeoutMs: number;
  /** To be sent once the connection is open. */
  bytes: Uint8Array;
  onPacket: (packet: Uint8Array) => void;
  /** The connection failed or was closed. */
  onEnd: () => void;
}

/** Opens a connection, and returns a function that hangs up. It calls back only later. */
export type Dial = (call: Call) => () => void;

function exchange(dial: Dial, { host, port, timeoutMs, signal, text, framing }: SocketRequest) {
  return new Promise<string>((resolve, reject) => {
    if (signal.aborted) throw new MinerError('cancelled');
    const reader = createFrameReader(framing);
    let isOver = false;

    function finish() {
      isOver = true;
      clearTimeout(deadline);
      signal.removeEventListener('abort', cancel);
      hangUp();
    }
    function abandon(error: MinerError) {
      finish();
      reject(error);
    }
    function take(read: () => string | null) {
      if (isOver) return;
      try {
        const reply = read();
        if (reply === null) return;
        finish();
        resolve(reply);
      } catch (error) {
        abandon(error instanceof MinerError ? error : new MinerError('garbled'));
      }
    }

    const hangUp = dial({
      host,
      port,
      timeoutMs,
      bytes: frameRequest(text, framing),
      onPacket: (packet) => take(() => reader.push(packet)),
      onEnd: () => take(reader.end),
    });
    const deadline = setTimeout(() => abandon(new MinerError('timeout')), timeoutMs);
    const cancel = () => abandon(new MinerError('cancelled'));
    signal.addEventListener('abort', cancel);
  });
}

export const createSocketExchange =
  (dial: Dial): Transport['socket'] =>
  (request) =>
    exchange(dial, request);
