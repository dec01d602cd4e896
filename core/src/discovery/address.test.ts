import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatAddress, parseAddress } from './address';

test.each([
  ['192.168.1.42', '192.168.1.42', 80],
  ['  HTTP://192.168.1.42/#/settings \n', '192.168.1.42', 80],
  ['192.168.1.42:8080/api/system/info?x=1', '192.168.1.42', 8080],
  ['192. 168. 1. 42 : 4028', '192.168.1.42', 4028],
  ['192,168,1,42', '192.168.1.42', 80],
  ['192。168。1。42', '192.168.1.42', 80],
  ['“192.168.1.42”', '192.168.1.42', 80],
  ['<http://192.168.1.42>', '192.168.1.42', 80],
  ['(192.168.1.42)', '192.168.1.42', 80],
  ['192.168.001.010', '192.168.1.10', 80],
  ['１９２．１６８．１．４２\u200b', '192.168.1.42', 80],
  ['https://root:root@192.168.1.42:443/cgi-bin/luci', '192.168.1.42', 80],
  ['Bitaxe.Local.', 'bitaxe.local', 80],
  ['NMAxe_3f', 'nmaxe_3f', 80],
])('reads %j', (typed, host, port) => {
  expect(parseAddress(typed).value).toEqual({ host, port });
});

test.each([
  ['  ', 'empty'],
  ['http://', 'empty'],
  ['300.1.1.1', 'ipv4-range'],
  ['192.168.1', 'ipv4-shape'],
  ['192.168.1.4.2', 'ipv4-shape'],
  ['192.168.l.42', 'ipv4-shape'],
  ['192.168.1.4 2', 'ipv4-shape'],
  ['0.0.0.0', 'not-one-device'],
  ['255.255.255.255', 'not-one-device'],
  ['192.168.1.42:0', 'bad-port'],
  ['192.168.1.42:65536', 'bad-port'],
  ['192.168.1.42:80:80', 'bad-port'],
  ['bitaxe:web', 'bad-port'],
  ['[fe80::1]:80', 'ipv6'],
  ['my miner', 'bad-name'],
  ['a'.repeat(64), 'bad-name'],
  ['stratum+tcp://pool.example:3333', 'bad-scheme'],
])('refuses %j as %s', (typed, problem) => {
  expect(parseAddress(typed).error).toBe(problem);
});

test('takes a port from a field of its own, unless the address names another', () => {
  expect(parseAddress('bitaxe', ' 8080 ').value.port).toBe(8080);
  expect(parseAddress('bitaxe:8080', '8080').value.port).toBe(8080);
  expect(parseAddress('bitaxe:81', '8080').error).toBe('two-ports');
});

test('whatever it accepts is the very host that a URL would reach', () => {
  const typed = fc.oneof(
    fc.webUrl(),
    fc.ipV4(),
    fc.string({ unit: fc.constantFrom(...'01x.:/@ a') })
  );
  fc.assert(
    fc.property(typed, (text) => {
      const { ok, value } = parseAddress(text);
      fc.pre(ok);
      expect(new URL(`http://${formatAddress(value)}/`).hostname).toBe(value.host);
      expect(parseAddress(formatAddress(value)).value).toEqual(value);
    })
  );
});
