/** HTTP Digest logins with MD5 (RFC 2617). No phone's HTTP stack offers them to JavaScript. */
import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { HttpReply } from '../../../ports/transport';
import type { Login, MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { text } from '../../fields';
import type { Send } from './api';

type Challenge = Record<string, string | undefined>;

interface Signing {
  login: Login;
  method: string;
  path: string;
  /** How many requests have used this challenge, counting this one. */
  count: number;
  clientNonce: string;
}

const MEMORY_KEY = 'digest';

const hash = (...parts: string[]) => bytesToHex(md5(utf8ToBytes(parts.join(':'))));
const quoted = (value: string) => `"${value.replace(/["\\]/g, '\\$&')}"`;

/** The parameters of a reply that asks for a Digest login. */
export function challengeOf({ status, headers }: HttpReply): Challenge | null {
  const header = text(headers['www-authenticate']) ?? '';
  if (status !== 401 || !/^Digest /i.test(header)) return null;
  const parameters = [...header.matchAll(/(\w+)=(?:"([^"]*)"|([^\s,]*))/g)];
  return Object.fromEntries(
    parameters.map(([, name = '', inQuotes, bare]) => [name.toLowerCase(), inQuotes ?? bare])
  );
}

export function digestHeader(challenge: Challenge, signing: Signing) {
  const { realm = '', nonce = '', qop, opaque } = challenge;
  const { login, method, path, clientNonce } = signing;
  const count = signing.count.toString(16).padStart(8, '0');
  const response = hash(
    hash(login.user, realm, login.password),
    nonce,
    ...(qop ? [count, clientNonce, 'auth'] : []),
    hash(method, path)
  );
  const named = { username: login.user, realm, nonce, uri: path, response, opaque };
  return `Digest ${[
    ...Object.entries(named).flatMap(([name, value]) =>
      value === undefined ? [] : `${name}=${quoted(value)}`
    ),
    ...(qop ? ['qop=auth', `nc=${count}`, `cnonce=${quoted(clientNonce)}`] : []),
  ].join(', ')}`;
}

/** One challenge, answered again for each request until the miner sets a new one. */
class Signer {
  private count = 0;

  constructor(private readonly challenge: Challenge) {}

  sign(request: Omit<Signing, 'count'>) {
    this.count += 1;
    return digestHeader(this.challenge, { ...request, count: this.count });
  }
}

/** A request that was answered 401 was not carried out, so sending it again repeats no write. */
export const withDigest =
  (link: MinerLink): Send =>
  async (path, options = {}) => {
    const { login, memory } = link;
    if (!login) throw new MinerError('login-needed');
    // The name travels in a header, where anything but printable ASCII would be misread.
    if (/[^ -~]/.test(login.user)) throw new MinerError('login-refused');

    const sendSigned = (signer: Signer) => {
      const clientNonce = hash(String(link.now()), String(Math.random())).slice(0, 16);
      const method = options.method ?? 'GET';
      const Authorization = signer.sign({ login, method, path, clientNonce });
      return link.http(path, { ...options, headers: { ...options.headers, Authorization } });
    };

    const known = memory.get(MEMORY_KEY);
    const first = await (known instanceof Signer ? sendSigned(known) : link.http(path, options));
    const challenge = challengeOf(first);
    if (!challenge) return first;

    const signer = new Signer(challenge);
    const reply = await sendSigned(signer);
    if (reply.status === 401) throw new MinerError('login-refused');
    memory.set(MEMORY_KEY, signer);
    return reply;
  };
