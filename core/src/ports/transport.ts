/** How bytes reach a miner. Each host brings its own sockets. */

/** A reply past this size fails as `too-large`. */
export const MAX_REPLY_BYTES = 1_000_000;

interface Exchange {
  host: string;
  port: number;
  /** What is left of the caller's deadline, for stacks that must be told in advance. */
  timeoutMs: number;
  signal: AbortSignal;
}

export interface HttpRequest extends Exchange {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  headers?: Record<string, string>;
  body?: string;
}

export interface HttpReply {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: string;
}

/** How a socket reply ends, short of the miner closing the connection. */
export type Framing = 'nul-terminated' | 'length-prefixed';

export interface SocketRequest extends Exchange {
  text: string;
  framing: Framing;
}

/** Both calls resolve with whatever the host answered, and otherwise throw a `MinerError`. */
export interface Transport {
  http(request: HttpRequest): Promise<HttpReply>;
  /** One request on a new connection; resolves with the reply's text, without its framing. */
  socket(request: SocketRequest): Promise<string>;
}
