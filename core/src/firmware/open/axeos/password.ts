/** From 2.16 an owner can put writes, or everything, behind a password (HTTP Basic). */
import type { HttpReply } from '../../../ports/transport';
import type { HttpOptions, MinerLink } from '../../driver';
import { MinerError } from '../../failure';

export const wantsPassword = ({ status, headers }: HttpReply) =>
  status === 401 && headers['www-authenticate'] === 'Basic realm="Requires password"';

/** The password travels in clear, so it is sent only where it was asked for. */
async function send(link: MinerLink, path: string, options?: HttpOptions) {
  const open = await link.http(path, options);
  if (!wantsPassword(open)) return open;
  if (!link.login) throw new MinerError('login-needed');

  // The firmware has no user names.
  const bytes = new TextEncoder().encode(`:${link.login.password}`);
  const Authorization = `Basic ${btoa(String.fromCharCode(...bytes))}`;
  const reply = await link.http(path, {
    ...options,
    headers: { ...options?.headers, Authorization },
  });
  if (wantsPassword(reply)) throw new MinerError('login-refused');
  return reply;
}

/** `work`, on a link that answers the miner's call for its password. */
export const withPassword =
  <Rest extends unknown[], Outcome>(work: (link: MinerLink, ...rest: Rest) => Outcome) =>
  (link: MinerLink, ...rest: Rest) =>
    work({ ...link, http: (path, options) => send(link, path, options) }, ...rest);
