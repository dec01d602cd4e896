/** Sends a stand-in's answers, late, slowly, broken or not at all, as its machine's faults say. */
import { sleep } from '@pitlamp/core/ports/clock';
import { MAX_REPLY_BYTES } from '@pitlamp/core/ports/transport';
import { frameRequest } from '@pitlamp/core/transport/framing';

import type { Machine } from './machine';
import type { SocketApi, StandIn, StandInRequest } from './standIn';

/** The miner's end of one connection. */
export interface Line {
  isOpen(): boolean;
  write(packet: Uint8Array): Promise<void> | void;
  end(): void;
}

export interface HttpLine extends Line {
  head(status: number, headers: Record<string, string>): void;
  drop(): void;
}

const DRIP_INTERVAL_MS = 500;
const ROUTER_PAGE = '<!doctype html><html><title>Router</title><body>Please sign in</body></html>';

const isDeaf = (machine: Machine) => machine.faults.reply === 'silent' || machine.isBooting;

function spoil({ faults }: Machine, text: string) {
  if (faults.reply === 'html') return ROUTER_PAGE;
  if (faults.reply === 'oversize') return text.padEnd(MAX_REPLY_BYTES + 1);
  return faults.reply === 'truncated' ? text.slice(0, text.length / 2) : text;
}

async function think({ clock, faults }: Machine) {
  if (faults.latencyMs > 0) await sleep(clock, faults.latencyMs);
}

async function send(machine: Machine, bytes: Uint8Array, line: Line, packetBytes = Infinity) {
  const fault = machine.faults.reply;
  if (fault === 'stall') return line.write(bytes.subarray(0, bytes.length / 2));
  const step = fault === 'drip' ? 1 : packetBytes;
  for (let at = 0; at < bytes.length && line.isOpen(); at += step) {
    await line.write(bytes.subarray(at, at + step));
    if (fault === 'drip') await sleep(machine.clock, DRIP_INTERVAL_MS);
  }
  line.end();
}

export async function respondToHttp(
  { machine, http }: StandIn,
  request: StandInRequest,
  line: HttpLine
) {
  if (isDeaf(machine)) return;
  const reply = http?.(request);
  await think(machine);
  if (!reply) return line.drop();
  if (machine.faults.reply === 'html') line.head(200, { 'content-type': 'text/html' });
  else line.head(reply.status, reply.headers ?? {});
  await send(machine, Buffer.from(spoil(machine, reply.body ?? '')), line);
}

export async function respondToSocket(machine: Machine, api: SocketApi, text: string, line: Line) {
  if (isDeaf(machine)) return;
  const reply = api.answer(text);
  await think(machine);
  if (reply === null) return line.end();
  const closing = api.framing === 'nul-terminated' && !api.omitsNul ? '\0' : '';
  const bytes = frameRequest(spoil(machine, reply) + closing, api.framing);
  await send(machine, bytes, line, api.packetBytes);
}
