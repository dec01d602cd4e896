import { describe, expect, it } from 'vitest';

import {
  readHubUrl,
  readInvitation,
  readPairingCode,
  spacedCode,
  writeInvitation,
} from './address';

describe('a typed hub address', () => {
  it.each([
    ['192.168.1.20', 'http://192.168.1.20:7421'],
    [' 192.168.1. 20 : 8000 ', 'http://192.168.1.20:8000'],
    ['192.168.1.20:80', 'http://192.168.1.20'],
    ['HTTP://Pi.Local:7421/', 'http://pi.local:7421'],
    ['pi.local', 'http://pi.local:7421'],
    ['localhost:7421', 'http://localhost:7421'],
    ['http://100.101.102.103:7421', 'http://100.101.102.103:7421'],
    ['http://[fd12::1]:7421', 'http://[fd12::1]:7421'],
    ['hub.example.com', 'https://hub.example.com'],
    ['https://example.com/pitlamp/?from=mail#top', 'https://example.com/pitlamp'],
  ])('reads %j as %s', (typed, url) => {
    expect(readHubUrl(typed)).toEqual({ ok: true, value: url });
  });

  it.each([
    ['  ', 'empty'],
    ['my hub', 'malformed'],
    ['192.168.1.300', 'malformed'],
    ['192.168.1.20:99999', 'malformed'],
    ['ftp://192.168.1.20', 'malformed'],
    ['http://192.168.1.20@example.com', 'malformed'],
    ['http://example.com', 'insecure'],
    ['example.com:7421', 'insecure'],
    ['raspberrypi', 'insecure'],
    ['http://203.0.113.9:7421', 'insecure'],
    ['http://172.32.0.1', 'insecure'],
    ['http://192.168.1.20.example.com', 'insecure'],
    ['http://pi.local.example.com', 'insecure'],
    ['http://[::ffff:203.0.113.9]', 'insecure'],
  ])('refuses %j as %s', (typed, error) => {
    expect(readHubUrl(typed)).toEqual({ ok: false, error });
  });
});

describe('a pairing code', () => {
  it.each(['01234567', ' 0123 4567\n', '0123-4567', spacedCode('01234567')])(
    'reads %j',
    (typed) => {
      expect(readPairingCode(typed)).toBe('01234567');
    }
  );

  it.each(['', '0123456', '012345678', 'O1234567'])('refuses %j', (typed) => {
    expect(readPairingCode(typed)).toBeNull();
  });
});

describe('a QR code', () => {
  it('carries the address and the code', () => {
    const invitation = { url: 'https://example.com:8443/a&b', code: '01234567' };
    expect(readInvitation(writeInvitation(invitation))).toEqual(invitation);
  });

  it.each(['', 'https://example.com/?url=a&code=1', 'pitlamp:pair?code=1'])(
    'ignores %j',
    (text) => {
      expect(readInvitation(text)).toBeNull();
    }
  );
});
