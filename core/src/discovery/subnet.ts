/** The ranges of addresses that can be swept. */
import ipaddr from 'ipaddr.js';

import { fail, ok, type Result } from '../result';
import { parseIpv4, tidy } from './address';

/** A /22 holds 1,022 hosts, which is the largest network that home routers hand out. */
const WIDEST_PREFIX = 22;
const LOCAL_RANGES = ['private', 'carrierGradeNat', 'linkLocal', 'loopback'];

export type SubnetProblem = 'bad-subnet' | 'too-wide' | 'not-local';

const networkOf = (cidr: string) => ipaddr.IPv4.networkAddressFromCIDR(cidr);

/** The /24 around an IPv4 address, as `192.168.1.0/24`; `null` for a name. */
export const subnetOf = (host: string) =>
  ipaddr.IPv4.isValidFourPartDecimal(host) ? `${networkOf(`${host}/24`).toString()}/24` : null;

/** Gives a CIDR. Without a prefix, `192.168.1.7`, `192.168.1.x` and `192.168.1` mean their /24. */
export function parseSubnet(typed: string): Result<string, SubnetProblem> {
  const [, start, last = '0', prefix = '24'] =
    /^(\d+\.\d+\.\d+)(?:\.(?:(\d+)|[x*])?)?(?:\/(\d+))?$/.exec(tidy(typed)) ?? [];
  const ip = parseIpv4(`${start}.${last}`);
  const bits = Number(prefix);
  if (!ip.ok || bits > 32) return fail('bad-subnet');
  if (bits < WIDEST_PREFIX) return fail('too-wide');
  const network = networkOf(`${ip.value}/${bits}`);
  if (!LOCAL_RANGES.includes(network.range())) return fail('not-local');
  return ok(`${network.toString()}/${bits}`);
}

/** Every address in a CIDR from `subnetOf` or `parseSubnet` that a device can have. */
export function hostsOf(cidr: string): string[] {
  const [first, second, third = 0, fourth = 0] = networkOf(cidr).octets;
  const length = 2 ** (32 - ipaddr.IPv4.parseCIDR(cidr)[1]);
  const all = Array.from({ length }, (_, index) =>
    [first, second, third + Math.floor(index / 256), fourth + (index % 256)].join('.')
  );
  return length > 2 ? all.slice(1, -1) : all;
}
