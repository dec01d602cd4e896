/** The web server that the ESP-Miner firmwares share. */
import { isFields, type Fields } from '@pitlamp/core/firmware/fields';

import type { Machine } from '../machine';
import type { StandInReply, StandInRequest } from '../standIn';

export type Route = (request: StandInRequest) => StandInReply | null;

const PRIVATE_ORIGIN = /^http:\/\/(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168)\.\d+\.\d+$/;

/** Errors are bare words, typed as a page. */
export const words = (status: number, body = ''): StandInReply => ({
  status,
  headers: { 'content-type': 'text/html' },
  body,
});

const TO_FRONT_PAGE: StandInReply = {
  status: 302,
  headers: { location: '/' },
  body: 'Redirect to the captive portal',
};

/** Routes are named like `GET /api/system/info`; one that this version lacks is `false`. */
export const serve =
  (routes: Record<string, Route | false>, unknownPath = TO_FRONT_PAGE): Route =>
  (request) => {
    const { method, path, headers } = request;
    if (path === '/') return words(200, '<!doctype html><title>AxeOS</title><app-root></app-root>');
    if (headers.origin && !PRIVATE_ORIGIN.test(headers.origin)) return words(401, 'Unauthorized');
    const route = routes[`${method} ${path}`];
    return route ? route(request) : unknownPath;
  };

interface Patching {
  obey(body: Fields): void;
  /** The words with which the whole request is turned down, if it is. */
  objection?(body: Fields): string | undefined;
  success?: StandInReply;
}

export const patching =
  (machine: Machine, { obey, objection, success = words(200) }: Patching): Route =>
  ({ method, path, body: sent }) => {
    const body = parsed(sent);
    if (!isFields(body)) return words(400, 'Invalid JSON');
    const refusal = objection?.(body);
    machine.receive(`${method} ${path}`, body, refusal ? undefined : () => obey(body));
    return refusal ? words(400, refusal) : success;
  };

export const command =
  (machine: Machine, reply: StandInReply | null, obey?: () => void): Route =>
  ({ method, path }) => {
    machine.receive(`${method} ${path}`, null, obey);
    return reply;
  };

export const restarting = (machine: Machine, hangsUp = false) =>
  command(machine, hangsUp ? null : words(200, 'System will restart shortly.'), () =>
    machine.reboot()
  );

function parsed(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}
