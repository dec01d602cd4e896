import { expect, test } from 'vitest';

import { plugInStock } from '../../../../../test/support/stockMiners';
import { challengeOf, digestHeader } from './digest';

const asking = (header: string) => ({
  status: 401,
  headers: { 'www-authenticate': header },
  body: '',
});

test('answers the example of RFC 2617', () => {
  const challenge = challengeOf(
    asking(
      'Digest realm="testrealm@host.com", qop="auth,auth-int", ' +
        'nonce="dcd98b7102dd2f0e8b11d0f600bfb0c093", opaque="5ccc069c403ebaf9f0171e9517f40e41"'
    )
  );
  const header = digestHeader(challenge, {
    login: { user: 'Mufasa', password: 'Circle Of Life' },
    method: 'GET',
    path: '/dir/index.html',
    count: 1,
    clientNonce: '0a4f113b',
  });
  expect(header).toContain('response="6629fae49393a05397450978507c4ef1"');
  expect(header).toContain('opaque="5ccc069c403ebaf9f0171e9517f40e41", qop=auth, nc=00000001');
});

test('does not answer a challenge that would send the password in the clear', () => {
  expect(challengeOf(asking('Basic realm="antMiner Configuration"'))).toBeNull();
});

test('takes one challenge for many requests, and tries a wrong password once', async () => {
  const { read, standIn } = await plugInStock('elphapex-dg-home');
  const serve = standIn.http;
  const refusals: string[] = [];
  standIn.http = (request) => {
    const reply = serve(request);
    if (reply.status === 401 && request.path !== '/') {
      refusals.push(request.headers.authorization ? 'signed' : 'unsigned');
    }
    return reply;
  };

  await read();
  await read();
  expect(refusals.splice(0)).toEqual(['unsigned']);
  await read({ login: { user: 'root', password: 'wrong' } });
  expect(refusals).toEqual(['unsigned', 'signed']);
});

test('lets no user name break out of the header', async () => {
  const { read } = await plugInStock('elphapex-dg-home');
  const login = { user: 'root\r\nX-Other: 1', password: 'root' };
  expect(await read({ login })).toEqual({ ok: false, error: { reason: 'login-refused' } });
});
