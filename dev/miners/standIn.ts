/** What each firmware's stand-in provides: its protocol, spoken over a simulated machine. */
import type { Framing } from '@pitlamp/core/ports/transport';

import type { Machine, MachineOptions } from './machine';

export interface StandInRequest {
  method: string;
  /** With its query, if any. */
  path: string;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: string;
}

export interface StandInReply {
  status: number;
  headers?: Record<string, string>;
  body?: string;
}

export interface SocketApi {
  port: number;
  framing: Framing;
  /** A second client waits until the first has been answered or has hung up. */
  oneClientAtATime?: boolean;
  /** Splits each reply into packets of this size. */
  packetBytes?: number;
  /** Hangs up without the closing NUL. */
  omitsNul?: boolean;
  /** Both texts are without their framing. `null` hangs up with no reply. */
  answer(text: string): string | null;
}

export interface StandIn {
  machine: Machine;
  /** Serves port 80. `null` hangs up with no reply. */
  http?: (request: StandInRequest) => StandInReply | null;
  sockets?: SocketApi[];
}

export type StandInFactory = (options?: MachineOptions) => StandIn;

export const jsonReply = (machine: Machine, value: unknown, status = 200): StandInReply => ({
  status,
  headers: { 'content-type': 'application/json' },
  body: machine.json(value),
});
