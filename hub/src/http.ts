/** HTTP to a miner on Node's own client. A hub polls too often to pay for what axios adds. */
import { request, type IncomingMessage } from 'node:http';
import { connect } from 'node:net';

import { MinerError, type MinerFailure } from '@pitlamp/core/firmware/failure';
import { MAX_REPLY_BYTES, type HttpReply, type Transport } from '@pitlamp/core/ports/transport';

const decoder = new TextDecoder();

const replyOf = ({ statusCode = 0, headers }: IncomingMessage, chunks: Buffer[]): HttpReply => ({
  status: statusCode,
  headers: Object.fromEntries(Object.entries(headers).map(([name, one]) => [name, String(one)])),
  body: decoder.decode(Buffer.concat(chunks)),
});

export const http: Transport['http'] = ({ host, port, method, path, headers, body, ...limits }) =>
  new Promise((resolve, reject) => {
    const { timeoutMs, signal } = limits;
    if (signal.aborted) throw new MinerError('cancelled');
    // With no agent there is no proxy, and each connection is closed after its one request.
    const createConnection = () => connect({ host, port, noDelay: true });
    const call = request({ host, port, defaultPort: 80, method, path, headers, createConnection });
    const chunks: Buffer[] = [];
    let size = 0;
    let hasAnswered = false;

    function finish() {
      clearTimeout(deadline);
      signal.removeEventListener('abort', cancel);
      call.destroy();
    }
    function abandon(reason: MinerFailure['reason']) {
      reject(new MinerError(reason));
      finish();
    }
    const cancel = () => abandon('cancelled');
    const breakOff = () => abandon(hasAnswered ? 'garbled' : 'unreachable');
    const deadline = setTimeout(abandon, timeoutMs, 'timeout');
    signal.addEventListener('abort', cancel);

    call.on('error', breakOff).on('response', (response) => {
      hasAnswered = true;
      response.on('error', breakOff).on('data', (chunk: Buffer) => {
        chunks.push(chunk);
        size += chunk.length;
        if (size > MAX_REPLY_BYTES) abandon('too-large');
      });
      response.on('end', () => {
        resolve(replyOf(response, chunks));
        finish();
      });
    });
    call.end(body);
  });
