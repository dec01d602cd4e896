/** A Nerd can be set to want a one-time code with each write. */
import { HOUR_MS } from '../../../time';
import type { MinerLink } from '../../driver';
import { MinerError } from '../../failure';
import { text, type Fields } from '../../fields';
import { accepted } from '../api';
import { isOn } from '../values';

/** The path moved in a late version. */
const SESSION_PATHS = ['/api/otp/session', '/api/v2/otp/session'];

/** The miner honours a session for a day. */
const SESSION_MS = 23 * HOUR_MS;

/** Kept beside a link's memory, which one lost poll would empty. */
const sessions = new WeakMap<MinerLink['memory'], { mac: unknown; token: string; until: number }>();

async function openSession(link: MinerLink, headers: Record<string, string>) {
  for (const path of SESSION_PATHS) {
    const reply = await link.http(path, { method: 'POST', headers });
    const token = [200, 401].includes(reply.status) && text(accepted(reply).token);
    if (token) return token;
  }
  return null;
}

/**
 * The headers that let a write through. A code is traded for a session, so that a trial can be
 * reverted long after the code has lapsed.
 */
export async function proofFor(link: MinerLink, info: Fields): Promise<Record<string, string>> {
  if (!isOn(info.otp)) return {};
  if (!link.oneTimeCode) {
    const kept = sessions.get(link.memory);
    const isOpen = kept && kept.mac === info.macAddr && link.now() < kept.until;
    // A write without proof counts as a wrong code, and five of those lock every client out.
    if (!isOpen) throw new MinerError('code-needed');
    return { 'X-OTP-Session': kept.token };
  }

  const code = { 'X-TOTP': link.oneTimeCode.replace(/\D/g, '') };
  const token = await openSession(link, code);
  if (!token) return code;
  sessions.set(link.memory, { mac: info.macAddr, token, until: link.now() + SESSION_MS });
  return { 'X-OTP-Session': token };
}
