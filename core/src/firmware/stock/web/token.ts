/** Logins that trade a password for a token, which is kept until the miner lets it lapse. */
import type { Login, MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { fields, parseJson } from '../../fields';
import { bodyOf, jsonRequest, type Send } from './api';

interface TokenScheme {
  loginPath: string;
  loginBody(login: Login): unknown;
  /** What goes before the token in the `Authorization` header. */
  prefix: string;
}

const MEMORY_KEY = 'token';

async function signIn(link: MinerLink, { loginPath, loginBody }: TokenScheme) {
  if (!link.login) throw new MinerError('login-needed');
  const reply = await link.http(loginPath, jsonRequest('POST', loginBody(link.login)));
  if (reply.status === 401 || reply.status === 403) throw new MinerError('login-refused');
  const { token } = fields(parseJson(bodyOf(reply)));
  if (typeof token !== 'string' || !/^[!-~]+$/.test(token)) throw new MinerError('garbled');
  link.memory.set(MEMORY_KEY, token);
  return token;
}

export const withToken =
  (link: MinerLink, scheme: TokenScheme): Send =>
  async (path, options = {}) => {
    const send = (token: string) => {
      const headers = { ...options.headers, Authorization: scheme.prefix + token };
      return link.http(path, { ...options, headers });
    };

    const known = link.memory.get(MEMORY_KEY);
    const first = typeof known === 'string' ? await send(known) : null;
    if (first && first.status !== 401) return first;

    const reply = await send(await signIn(link, scheme));
    if (reply.status === 401) throw new MinerError('login-refused');
    return reply;
  };
