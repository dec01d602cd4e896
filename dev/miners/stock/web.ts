/** The web servers of stock firmware: a table of routes, behind a Digest or a token login. */
import { createHash, randomUUID } from 'node:crypto';

import type { Login } from '@pitlamp/core/firmware/driver';
import { fields, list, text } from '@pitlamp/core/firmware/fields';
import { HOUR_MS, MINUTE_MS } from '@pitlamp/core/time';

import type { Machine, MachinePool } from '../machine';
import type { StandInReply, StandInRequest } from '../standIn';

type Serve = (request: StandInRequest) => StandInReply | null;
/** By `METHOD name`. Each takes the request's parsed body. */
export type Routes = Record<string, (body: unknown) => StandInReply | null>;

const NONCE_LIFE_MS = 10 * MINUTE_MS;
const notFound: Serve = () => ({ status: 404, body: 'Not found' });

export const frontPage =
  (html: string, otherwise = notFound): Serve =>
  (request) =>
    request.path === '/'
      ? { status: 200, headers: { 'content-type': 'text/html' }, body: html }
      : otherwise(request);

export const route =
  (pattern: RegExp, routes: Routes, otherwise = notFound): Serve =>
  (request) => {
    const handle = routes[`${request.method} ${pattern.exec(request.path)?.[1]}`];
    return handle ? handle(JSON.parse(request.body || 'null')) : otherwise(request);
  };

export const REST_PATH = /^\/api\/v1\/(.+)$/;

const md5 = (...parts: (string | undefined)[]) =>
  createHash('md5').update(parts.join(':')).digest('hex');

/** Serves `/cgi-bin/NAME.cgi`, and asks for the login on every path. Its nonces go stale. */
export function digestScripts(
  machine: Machine,
  realm: string,
  login: Login,
  routes: Routes
): Serve {
  const serve = route(/^\/cgi-bin\/(\w+)\.cgi$/, routes);
  return (request) => {
    const nonce = md5(machine.mac, String(Math.floor(machine.clock.elapsedMs() / NONCE_LIFE_MS)));
    const field = (name: string) =>
      new RegExp(`\\b${name}="?([^",]*)`).exec(request.headers.authorization ?? '')?.[1];
    const secret = md5(login.user, realm, login.password);
    const target = md5(request.method, request.path);
    const expected = md5(secret, nonce, field('nc'), field('cnonce'), 'auth', target);
    if (field('username') === login.user && field('response') === expected) return serve(request);
    const challenge = `Digest realm="${realm}", nonce="${nonce}", qop="auth"`;
    return { status: 401, headers: { 'www-authenticate': challenge }, body: 'Unauthorized' };
  };
}

/** Tokens that lapse after an idle hour, and at a reboot. */
export function createTokenGate(machine: Machine, prefix: string) {
  const lastUseMs = new Map<string, number>();
  const keyOf = (header = '') => `${machine.rebootCount} ${header}`;
  return {
    issue() {
      const token = randomUUID();
      lastUseMs.set(keyOf(prefix + token), machine.clock.elapsedMs());
      return token;
    },
    guard:
      (serve: Serve): Serve =>
      (request) => {
        const key = keyOf(request.headers.authorization);
        const nowMs = machine.clock.elapsedMs();
        if (nowMs - (lastUseMs.get(key) ?? -Infinity) > HOUR_MS) return { status: 401 };
        lastUseMs.set(key, nowMs);
        return serve(request);
      },
  };
}

/** The three slots of a saved configuration. */
export const poolSlots = (pools: MachinePool[]) =>
  [0, 1, 2].map((slot) => {
    const { url = '', worker = '', password = '' } = pools[slot] ?? {};
    return { url, user: worker, pass: password };
  });

/** The pools that a write holds. A password that it leaves out is lost. */
export const poolsFrom = (slots: unknown, passwordKey = 'pass'): MachinePool[] =>
  list(slots)
    .map(fields)
    .flatMap(({ url, user, [passwordKey]: password }) =>
      text(url)
        ? {
            url: String(url),
            worker: String(user),
            password: typeof password === 'string' ? password : '',
          }
        : []
    );

/** The connection drops before any answer. */
export function rebootAtOnce(machine: Machine) {
  machine.receive('reboot', null, () => machine.reboot());
  return null;
}
