/** JSON over HTTP, whichever way its requests are signed. */
import type { HttpReply, HttpRequest } from '../../../ports/transport';
import type { HttpOptions, MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { fields, parseJson } from '../../fields';
import { refusal, secretsIn } from '../../refusal';

export type Send = MinerLink['http'];

const isOk = ({ status }: HttpReply) => status >= 200 && status < 300;

export function bodyOf(reply: HttpReply) {
  if (!isOk(reply)) throw new MinerError('http-status', String(reply.status));
  return reply.body;
}

export const jsonRequest = (method: HttpRequest['method'], body: unknown): HttpOptions => ({
  method,
  headers: { 'Content-Type': 'application/json' },
  body: JSON.stringify(body),
});

/** An error's body is JSON with a reason in it, a bare sentence, or a page that says nothing. */
function reasonIn(body: string) {
  try {
    const { err, message, error } = fields(JSON.parse(body));
    return err ?? message ?? error;
  } catch {
    return /[<{]/.test(body) ? null : body;
  }
}

export function webApi(send: Send, pathOf: (name: string) => string) {
  const getText = async (name: string) => bodyOf(await send(pathOf(name)));
  return {
    getText,
    get: async (name: string) => parseJson(await getText(name)),
    /** `null` where this build, or a miner in this state, does not serve it. */
    async find(name: string) {
      const reply = await send(pathOf(name));
      return isOk(reply) ? parseJson(reply.body) : null;
    },
    /** Resolves with the reply's text, which may be empty. */
    async write(method: HttpRequest['method'], name: string, body?: unknown) {
      const request = body === undefined ? { method } : jsonRequest(method, body);
      const reply = await send(pathOf(name), request);
      if (isOk(reply)) return reply.body;
      throw refusal(reasonIn(reply.body) || `HTTP ${reply.status}`, secretsIn(body));
    },
  };
}

/** What a host serves at `path` without a login. No fields if that is a page or an error. */
export async function peek(link: MinerLink, path: string) {
  const reply = await link.http(path);
  return isOk(reply) && reply.body.trimStart().startsWith('{') ? fields(parseJson(reply.body)) : {};
}
