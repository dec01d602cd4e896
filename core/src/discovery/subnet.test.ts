import { expect, test } from 'vitest';

import { hostsOf, parseSubnet, subnetOf } from './subnet';

test('an IPv4 address lies in a /24, and a name in none', () => {
  expect(['10.1.2.3', 'bitaxe.local', '42'].map(subnetOf)).toEqual(['10.1.2.0/24', null, null]);
});

test.each(['192.168.2.0/24', ' 192.168.2.77 / 24 ', '192.168.2', '192.168.2.X', '192.168.002.*'])(
  'reads %j as a /24',
  (typed) => expect(parseSubnet(typed).value).toBe('192.168.2.0/24')
);

test.each([
  ['10.0.0.0/21', 'too-wide'],
  ['10.0.0.0/33', 'bad-subnet'],
  ['10.0.300.0/24', 'bad-subnet'],
  ['home', 'bad-subnet'],
  ['203.0.113.0/24', 'not-local'],
])('refuses %j as %s', (typed, problem) => expect(parseSubnet(typed).error).toBe(problem));

test.each([
  ['10.0.4.0/22', 1022, '10.0.4.1', '10.0.7.254'],
  ['10.0.4.0/24', 254, '10.0.4.1', '10.0.4.254'],
  ['10.0.4.64/30', 2, '10.0.4.65', '10.0.4.66'],
  ['10.0.4.9/32', 1, '10.0.4.9', '10.0.4.9'],
])('%s holds %i hosts', (cidr, ...expected) => {
  const hosts = hostsOf(cidr);
  expect([new Set(hosts).size, hosts[0], hosts.at(-1)]).toEqual(expected);
});
