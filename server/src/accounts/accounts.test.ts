import { randomUUID } from 'node:crypto';

import { createAdaptorServer } from '@hono/node-server';
import { listen } from '@pitlamp/core/http/listen';
import { DAY_MS, MINUTE_MS } from '@pitlamp/core/time';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { requestAt, startTestBackend } from '../../../test/support/backend';

const proxy = await listen(createAdaptorServer({ fetch: () => new Response() }), '127.0.0.1', 0);
const backend = await startTestBackend({ env: { TRUSTED_PROXIES: '1', PUBLIC_URL: proxy.url } });
const { request, mailbox, clock } = backend;
afterAll(() => backend.stop().then(proxy.close));

let email;
beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  mailbox.condition = 'up';
  await backend.db.deleteFrom('rateLimits').execute();
});

const askCode = (body = { email }, headers) => request('POST', '/auth/code', { body, headers });
const tryCode = (code) => request('POST', '/auth/session', { body: { email, code } });
const me = (token) => request('GET', '/me', { token });
const newCode = () => askCode().then(() => mailbox.codeFor(email));
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const statuses = async (count, call) =>
  (await Promise.all(Array.from({ length: count }, (_, at) => call(at))))
    .map(({ status }) => status)
    .sort();

describe('a code', () => {
  test('works once, even in parallel', async () => {
    const code = await newCode();
    expect(await statuses(5, () => tryCode(code))).toEqual([200, 400, 400, 400, 400]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries at once is answered with %i', async (tries, status) => {
    const code = await newCode();
    await statuses(tries, () => tryCode(otherThan(code)));
    expect((await tryCode(code)).status).toBe(status);
  });

  test('expires after ten minutes', async () => {
    const code = await newCode();
    await clock.advance(10 * MINUTE_MS);
    expect((await tryCode(code)).body.code).toBe('wrong-code');
  });

  test('opens only the address that it was mailed to', async () => {
    const code = await newCode();
    email = 'someone.else@example.com';
    expect((await tryCode(code)).status).toBe(400);
  });

  test('is mailed in the language asked for', async () => {
    await askCode({ email, language: 'de' });
    expect(mailbox.mails.at(-1)).toMatchObject({ to: email, subject: 'Dein Pitlamp-Code' });
  });
});

test('an address is one account however it is typed', async () => {
  const first = await backend.signIn('ann@example.com');
  email = ' Ann@Example.com ';
  await askCode();
  const second = await tryCode(` ${mailbox.codeFor('ann@example.com')}\n`);
  expect((await me(second.body.token)).body).toEqual((await me(first.token)).body);
  expect((await me(first.token)).body).toMatchObject({ email: 'ann@example.com', hub: null });
});

test.each(["o'brien+rigs@example.com", 'r&d@example.com', 'ann@xn--e1afmkfd.xn--p1ai'])(
  '%s is mailed a code',
  async (address) => expect((await askCode({ email: address })).status).toBe(204)
);

test('no answer tells whether an account exists', async () => {
  async function answers() {
    const asked = await askCode();
    const tried = await tryCode(otherThan(mailbox.codeFor(email)));
    return [asked.status, asked.body, tried.status, tried.body];
  }
  const asStranger = await answers();
  await backend.signIn(email);
  expect(await answers()).toEqual(asStranger);
});

test('no cache may keep what is said of an account', async () => {
  const { headers } = await me((await backend.signIn()).token);
  expect(headers.get('cache-control')).toBe('no-store');
});

test('neither the database nor the log holds a code or a token', async () => {
  const code = await newCode();
  expect(await backend.dump()).not.toContain(email);
  const { token } = (await tryCode(code)).body;
  await me(token);
  const log = backend.logLines.join();
  for (const text of [await backend.dump(), log]) {
    expect(text).not.toMatch(new RegExp(`[",(]${code}[",)]|${token}`));
  }
  expect(log).not.toContain(email);
});

describe('limits', () => {
  test('one address gets five codes an hour, from all copies together', async () => {
    const copy = await backend.startCopy();
    const ask = (at) =>
      requestAt(at % 2 ? copy.url : backend.url, 'POST', '/auth/code', { body: { email } });
    expect(await statuses(7, ask)).toEqual([204, 204, 204, 204, 204, 429, 429]);
    expect(Number((await askCode()).headers.get('retry-after'))).toBeGreaterThan(3000);
    await copy.stop();
  });

  test('a caller is what the trusted proxy saw, and an IPv6 network is one caller', async () => {
    const from = (addresses) =>
      request('POST', '/auth/session', {
        body: { email, code: '123456' },
        headers: { 'x-forwarded-for': addresses },
      });
    for (let at = 0; at < 120; at += 1) {
      expect((await from(`192.0.2.${at}, 2001:db8::${at}`)).status).toBe(400);
    }
    expect((await from('192.0.2.200, 2001:db8::ffff')).status).toBe(429);
    expect((await from('2001:db8:0:1::1')).status).toBe(400);
  });

  test('a mail outage is reported, and uses up nothing', async () => {
    const code = await newCode();
    mailbox.condition = 'down';
    for (let at = 0; at < 6; at += 1) expect((await askCode()).body.code).toBe('mail-unavailable');
    mailbox.condition = 'not-relaying';
    expect((await askCode()).body.code).toBe('mail-unavailable');
    mailbox.condition = 'refusing';
    expect((await askCode()).body.code).toBe('mail-refused');
    expect((await tryCode(code)).status).toBe(200);
  });
});

describe('a session', () => {
  test('ends at sign-out, and the account’s others go on', async () => {
    const [first, second] = [await backend.signIn(email), await backend.signIn(email)];
    await request('DELETE', '/auth/session', first);
    expect([(await me(first.token)).status, (await me(second.token)).status]).toEqual([401, 200]);
  });

  test('lasts a year from its last use', async () => {
    const { token } = await backend.signIn();
    for (const [days, status] of [
      [364, 200],
      [364, 200],
      [365, 401],
    ]) {
      await clock.advance(days * DAY_MS);
      expect((await request('GET', '/entitlement', { token })).status).toBe(status);
      expect((await me(token)).status).toBe(status);
    }
  });

  test('is never refused for a fault of the database', async () => {
    const { token } = await backend.signIn();
    await sql`alter table sessions rename to broken`.execute(backend.db);
    const during = await me(token);
    await sql`alter table broken rename to sessions`.execute(backend.db);
    expect(during).toMatchObject({ status: 500, body: { code: 'server-error' } });
  });
});
