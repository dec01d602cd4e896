/** A hub's address and pairing code, as people type them and as its QR code carries them. */
import ipaddr from 'ipaddr.js';

import { fail, ok, type Result } from '../result';

export const DEFAULT_HUB_PORT = 7421;
export const CODE_DIGITS = 8;

/** Mesh VPNs hand out addresses from the carrier-grade NAT range. */
const PRIVATE_RANGES = ['private', 'loopback', 'carrierGradeNat', 'uniqueLocal'];
/** Names that are reserved for private use, and so never resolve on the internet. */
const PRIVATE_NAME = /^localhost$|\.(local|home\.arpa|internal)\.?$/;
const INVITATION_PREFIX = 'pitlamp:pair?';

function parseUrl(text: string) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

function isPrivateHost({ hostname }: URL) {
  const host = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(host)
    ? PRIVATE_RANGES.includes(ipaddr.process(host).range())
    : PRIVATE_NAME.test(host);
}

/** A token travels encrypted, or else only inside a home network or a VPN. */
export function isSafeForTokens(address: string) {
  const url = parseUrl(address);
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && isPrivateHost(url));
}

/** A bare address means the hub itself at home, and a reverse proxy anywhere else. */
function withScheme(bare: string) {
  const url = parseUrl(`http://${bare}`);
  if (!url) return null;
  const isDirect =
    isPrivateHost(url) || !url.hostname.includes('.') || url.port === String(DEFAULT_HUB_PORT);
  if (!isDirect) return parseUrl(`https://${bare}`);
  if (!/:\d+(\/|$)/.test(bare)) url.port = String(DEFAULT_HUB_PORT);
  return url;
}

export function readHubUrl(typed: string): Result<string, 'empty' | 'malformed' | 'insecure'> {
  const text = typed.trim().replace(/\s*([:./])\s*/g, '$1');
  if (!text) return fail('empty');
  if (/\s/.test(text)) return fail('malformed');
  const url = text.includes('://') ? parseUrl(text) : withScheme(text);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password) {
    return fail('malformed');
  }
  const address = url.origin + url.pathname.replace(/\/+$/, '');
  return isSafeForTokens(address) ? ok(address) : fail('insecure');
}

export function readPairingCode(typed: string) {
  const code = typed.replace(/[\s.,–-]/g, '');
  return code.length === CODE_DIGITS && /^\d+$/.test(code) ? code : null;
}

export const spacedCode = (code: string) => code.replace(/\d{4}(?=\d)/g, '$& ');

export interface Invitation {
  url: string;
  code: string;
}

export const writeInvitation = ({ url, code }: Invitation) =>
  `${INVITATION_PREFIX}${new URLSearchParams({ url, code }).toString()}`;

/** `null` for any QR code that is not a hub's. */
export function readInvitation(scanned: string): Invitation | null {
  if (!scanned.startsWith(INVITATION_PREFIX)) return null;
  const fields = new URLSearchParams(scanned.slice(INVITATION_PREFIX.length));
  const [url, code] = [fields.get('url'), fields.get('code')];
  return url && code ? { url, code } : null;
}
