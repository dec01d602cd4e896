/** What a firmware's driver provides, and what it is given to do it with. */
import { z } from 'zod';

import type { HttpReply, HttpRequest, SocketRequest } from '../ports/transport';
import type { MinerControl } from './control';
import type { Report } from './report';

const portSchema = z.int().min(1).max(65_535);

export const addressSchema = z.object({ host: z.string().min(1).max(253), port: portSchema });
export type Address = z.infer<typeof addressSchema>;

/** An address with the port of the raw socket API, which some firmware has beside HTTP. */
export const endpointSchema = addressSchema.extend({ socketPort: portSchema });
export type Endpoint = z.infer<typeof endpointSchema>;

export const loginSchema = z.object({ user: z.string().max(128), password: z.string().max(256) });
export type Login = z.infer<typeof loginSchema>;

export const minerKindSchema = z.enum(['open-firmware', 'stock-firmware', 'unknown']);
export type MinerKind = z.infer<typeof minerKindSchema>;

export type HttpOptions = Partial<Pick<HttpRequest, 'method' | 'headers' | 'body'>>;
type SocketOptions = Partial<Pick<SocketRequest, 'port' | 'framing' | 'timeoutMs'>>;

/** One miner, for the length of one operation. Send one request at a time. */
export interface MinerLink {
  http(path: string, options?: HttpOptions): Promise<HttpReply>;
  /** Goes to the endpoint's socket port, NUL-terminated, unless told otherwise. */
  socket(text: string, options?: SocketOptions): Promise<string>;
  login: Login | null;
  oneTimeCode: string | null;
  /** Outlives the operation, for tokens and facts that seldom change. Any failure empties it. */
  memory: Map<string, unknown>;
  now(): number;
}

export interface Driver {
  /** Stored with each miner, so it never changes. */
  id: string;
  /** The firmware's name as its maker writes it. */
  label: string;
  kind: MinerKind;
  /** Present if the firmware has a login. `factory` is `null` where that is not known. */
  login?: { factory: Login | null };
  /** Tells, without a login, whether this firmware answers; with the model if that is open. */
  recognise(link: MinerLink): Promise<{ model: string | null } | null>;
  read(link: MinerLink): Promise<Report>;
  /** Absent on watch-only firmware. */
  control?: MinerControl;
}
