/** Reads a miner's address as people type or paste it. */
import ipaddr from 'ipaddr.js';

import type { Address } from '../firmware/driver';
import { fail, ok, type Result } from '../result';

/** Where firmware listens unless a router forwards other ports to it. */
export const USUAL_PORTS = { port: 80, socketPort: 4028 };

const MAX_HOST_LENGTH = 253;
const NAME_LABEL = /^(?!-)[a-z\d_-]{0,62}[a-z\d_]$/;
/** No hostname ends in a number, and a URL parser takes anything that does for an IP address. */
const MEANT_AS_IP = /(^|\.)([\d ]+|0x[\da-f]*)$/;
const URL_PARTS = /^(?:([a-z][a-z\d+.-]*):\/\/)?(?:[^/?#]*@)?([^/?#]*)/;

export type AddressProblem =
  | 'empty'
  | 'bad-scheme'
  | 'ipv6'
  | 'ipv4-shape'
  | 'ipv4-range'
  | 'not-one-device'
  | 'bad-name'
  | 'bad-port'
  /** The address and the port field name different ports. */
  | 'two-ports';

/** Drops what is only spelling. For a dot, many keyboards give a comma or an ideographic stop. */
export const tidy = (typed: string) =>
  typed
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069"'`‘’“”<>()]/g, '')
    .replace(/[,。]/g, '.')
    .split(/([.:/])/)
    .map((part) => part.trim())
    .join('');

/** Padded numbers are decimal, as on a miner's display; a URL parser would take them as octal. */
export function parseIpv4(text: string): Result<string, 'ipv4-shape' | 'ipv4-range'> {
  if (!/^\d+(\.\d+){3}$/.test(text)) return fail('ipv4-shape');
  const octets = text.split('.').map(Number);
  return octets.some((octet) => octet > 255) ? fail('ipv4-range') : ok(octets.join('.'));
}

function parseHost(text: string): Result<string, AddressProblem> {
  if (!text) return fail('empty');
  if (!MEANT_AS_IP.test(text)) {
    const isName = text.split('.').every((label) => NAME_LABEL.test(label));
    return isName && text.length <= MAX_HOST_LENGTH ? ok(text) : fail('bad-name');
  }
  const ip = parseIpv4(text);
  const range = ip.ok ? ipaddr.IPv4.parse(ip.value).range() : '';
  return ['unspecified', 'broadcast', 'multicast'].includes(range) ? fail('not-one-device') : ip;
}

function parsePort(texts: string[]): Result<number, AddressProblem> {
  const ports = texts.filter(Boolean).map((text) => (/^\d+$/.test(text) ? Number(text) : 0));
  if (ports.some((port) => port < 1 || port > 65_535)) return fail('bad-port');
  return new Set(ports).size > 1 ? fail('two-ports') : ok(ports[0] ?? USUAL_PORTS.port);
}

/** `typedPort` is a form's separate port field. */
export function parseAddress(typed: string, typedPort = ''): Result<Address, AddressProblem> {
  const [, scheme = 'http', authority = ''] = URL_PARTS.exec(tidy(typed)) ?? [];
  if (scheme !== 'http' && scheme !== 'https') return fail('bad-scheme');
  const [hostText = '', portText = '', ...beyond] = authority.split(':');
  if (beyond.length) return fail(hostText.includes('.') ? 'bad-port' : 'ipv6');

  const host = parseHost(hostText.replace(/\.$/, ''));
  if (!host.ok) return host;
  // Some miners show their web page over HTTPS, but every API that is read here is plain.
  const isPagePort = scheme === 'https' && portText === '443';
  const port = parsePort([isPagePort ? '' : portText, tidy(typedPort)]);
  return port.ok ? ok({ host: host.value, port: port.value }) : port;
}

/** An address as people write it, which `parseAddress` reads back. */
export const formatAddress = ({ host, port }: Address) =>
  port === USUAL_PORTS.port ? host : `${host}:${port}`;
