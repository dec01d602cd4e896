import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';

import { accountApi } from '@pitlamp/core/contracts/account';
import { relayApi, remoteAlertsApi } from '@pitlamp/core/contracts/relay';
import fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, describe, expect, test } from 'vitest';

import { requestAt, startTestBackend } from '../../test/support/backend';
import { linkHome } from '../../test/support/relay';
import { spawnServer } from '../../test/support/serverProcess';
import { readSettings } from './settings';

const backend = await startTestBackend();
const { request } = backend;
afterAll(backend.stop);

describe('settings', () => {
  test('each missing or wrong one is named, and no value is repeated', () => {
    const { error } = readSettings({
      DATABASE_URL: 'mysql://root:hunter2@localhost/db',
      SMTP_URL: ' ',
      SERVER_SECRET: 'hunter2',
      PORT: 'eighty',
      GOOGLE_SERVICE_ACCOUNT: '{"private_key": "hunter2"}',
    });
    expect(error.map((line) => /^\w+/.exec(line)[0])).toEqual([
      'DATABASE_URL',
      'SMTP_URL',
      'MAIL_FROM',
      'SERVER_SECRET',
      'PORT',
      'GOOGLE_SERVICE_ACCOUNT',
      'GOOGLE_PACKAGE_NAME',
    ]);
    expect(error.join()).not.toContain('hunter2');
  });

  test.each([
    [{ LOG_LEVEL: ' INFO', TRUSTED_PROXIES: '0' }, undefined],
    [{ TRUSTED_PROXIES: '1' }, ['PUBLIC_URL is missing, and TRUSTED_PROXIES needs it']],
    [{ GOOGLE_PLAY_URL: 'localhost:3' }, ['GOOGLE_PLAY_URL: must be an http or https URL']],
    [{ SMTP_URL: 'smtp:mail.example.com' }, [expect.stringContaining('SMTP_URL: must be a URL')]],
  ])('%j gives the problems %j', (change, problems) =>
    expect(readSettings({ ...backend.environment, ...change }).error).toEqual(problems)
  );

  test('a login that the mail server refuses is named at the start', async () => {
    const SMTP_URL = backend.mailbox.url.replace('//', '//ann:hunter2@');
    const other = await startTestBackend({ env: { SMTP_URL } });
    await other.stop();
    expect(other.logLines.join()).toContain('SMTP_URL');
    expect(other.logLines.join()).not.toContain('hunter2');
  });

  test.each(['postgres:///pitlamp', 'postgresql://me@/pitlamp?host=/var/run/postgresql'])(
    'the database may be at %s',
    (DATABASE_URL) => expect(readSettings({ ...backend.environment, DATABASE_URL }).ok).toBe(true)
  );
});

describe('the command', () => {
  test('trusts no stand-in store, and stops cleanly', async ({ onTestFinished }) => {
    const server = spawnServer({ ...backend.environment, ACCEPT_TEST_PURCHASES: 'true' });
    onTestFinished(() => server.stop('SIGKILL'));
    for (const store of ['local', 'generous', 'google']) {
      const body = { store, productId: 'pitlamp.premium.lifetime', token: randomUUID() };
      const reply = await requestAt(await server.url(), 'POST', '/receipts', { body });
      expect(reply).toMatchObject({ status: 422, body: { code: 'unknown-store' } });
    }
    expect(await server.stop()).toBe(0);
  });

  test.each([
    [
      'DATABASE_URL',
      `${backend.environment.DATABASE_URL}`.replace('pitlamp_test', 'pitlamp_absent'),
    ],
    ['DATABASE_URL', 'postgres://ann:not#encoded@127.0.0.1/pitlamp'],
    ['PORT', new URL(backend.url).port],
  ])('names a %s that does not work', async (name, value) => {
    const server = spawnServer({ ...backend.environment, [name]: value });
    expect(await server.exitCode).toBe(1);
    expect(await server.errors).toContain(name);
  });
});

test('the OpenAPI document lists every contract', async () => {
  const { paths } = (await request('GET', '/openapi.json')).body;
  for (const { method, path, summary } of [accountApi, relayApi, remoteAlertsApi].flatMap(
    Object.values
  )) {
    expect(paths[path][method].summary).toBe(summary);
  }
});

test('dropped database connections are replaced', async () => {
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
            where datname = current_database() and pid <> pg_backend_pid()`.execute(backend.db);
  await expect.poll(async () => (await request('GET', '/health')).body).toEqual({ status: 'ok' });
});

describe('bad input', () => {
  test.each([
    ['broken JSON', { body: '{"email":' }, 400, /JSON/],
    ['a wrong type', { body: { email: 7 } }, 400, /email: .*expected string/],
    ['a list', { body: [] }, 400, /expected object/],
    [
      'another media type',
      { body: 'email=a', headers: { 'content-type': 'text/plain' } },
      415,
      /json/,
    ],
    ['too much', { body: { email: 'a'.repeat(100_000) } }, 413, /100000 bytes/],
  ])('%s is refused with its cause', async (_, options, status, cause) => {
    const reply = await request('POST', '/auth/code', options);
    expect(reply).toMatchObject({ status, body: { message: expect.stringMatching(cause) } });
  });

  test('a body that breaks off is no fault of the server', async () => {
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const upload = httpRequest(`${backend.url}/receipts`, { method: 'POST', headers });
    await once(upload, 'continue');
    upload.on('error', () => undefined).write('{"store":', () => upload.destroy());
    await expect
      .poll(() => backend.logLines.find((line) => line.includes('/receipts')), { timeout: 30_000 })
      .toContain('"status":400');
  });

  test('no value in any field brings a 500', async () => {
    const home = await linkHome(backend);
    const event = home.event('over-temp', { temperatureC: 80, thresholdC: 70 });
    const relayed = (change) => home.send({ ...event, id: randomUUID(), ...change });
    const route = (method, path, body) => [
      body,
      (change) => home.ask(method, path, { ...body, ...change }),
    ];
    const fields = [
      [event, relayed],
      [event.facts, (change) => relayed({ facts: { ...event.facts, ...change } })],
      route('POST', '/auth/code', { email: home.email, language: 'en' }),
      route('POST', '/auth/session', { email: home.email, code: '123456' }),
      route('POST', '/receipts', { store: 'apple', productId: 'a', token: 'a.b.c' }),
      route('POST', '/stores/apple/notifications', { signedPayload: 'a.b.c' }),
      route('PATCH', '/me/alerts', { timeZone: 'UTC', byPush: true }),
      route('PUT', '/me/device', { platform: 'ios', token: 'ab' }),
      route('POST', '/me/device/claims', { eventIds: ['a'] }),
      route('PUT', '/me/hub', home.pairing),
    ];
    const awkward = ['\0', 'http://a/\0b', '\ud800', ['\0'], 1e308, -1, '', '0000-01-01T00:00:00Z'];
    for (const [body, send] of fields) {
      for (const field of Object.keys(body)) {
        for (const value of [...awkward, ...fc.sample(fc.jsonValue(), 4)]) {
          const { status } = await send({ [field]: value });
          expect(status, `${field} = ${JSON.stringify(value)}`).toBeLessThan(500);
        }
      }
    }
  });
});

describe('the public pages', () => {
  test.each([
    ['/privacy', 'What our server can never see'],
    ['/terms', 'renews by itself'],
    ['/delete-account', 'It does not cancel a subscription.'],
  ])('%s needs no account', async (path, words) => {
    const { body, headers } = await request('GET', path);
    expect(body).toContain(words);
    expect(headers.get('content-security-policy')).toContain("default-src 'none'");
  });

  test('the deletion form keeps typed text as text', async () => {
    const body = new URLSearchParams({ email: '"><b>' }).toString();
    const reply = await request('POST', '/delete-account', { body });
    expect(reply.status).toBe(400);
    expect(reply.body).toContain('value="&quot;&gt;&lt;b&gt;"');
  });

  test('the deletion form deletes nothing without the mailed code', async () => {
    const { email, token } = await backend.signIn();
    const body = new URLSearchParams({ email, code: '123456' }).toString();
    expect((await request('POST', '/delete-account', { body })).status).toBe(400);
    expect((await request('GET', '/me', { token })).status).toBe(200);
  });
});
