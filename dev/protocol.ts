/** What the app in a browser and the dev process say to each other, over one WebSocket. */
import type { MinerFailure } from '@pitlamp/core/firmware/failure';
import { z } from 'zod';

export const BRIDGE_PATH = '/bridge';
export const BACKEND_PATH = '/api';
/** The name of the `meta` element that carries the token of this run. */
export const TOKEN_META = 'pitlamp-dev-token';

export const appMessageSchema = z.union([
  z.object({ id: z.int(), name: z.string(), input: z.unknown().optional() }),
  z.object({ cancel: z.int() }),
]);
export type AppMessage = z.infer<typeof appMessageSchema>;

export type WorldMessage =
  | { id: number; result?: unknown; error?: string | MinerFailure }
  | { event: string; payload?: unknown };
