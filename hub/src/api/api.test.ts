import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

import { hubAccessApi, hubFleetApi } from '@pitlamp/core/contracts/hub';
import { HUB_TOKEN_KEY } from '@pitlamp/core/hub/link';
import { describe, expect, it } from 'vitest';

import { requestAt } from '../../../test/support/backend';
import { policyOf } from '../../../test/support/engineRig';
import { startHouse, startPairedHouse } from '../../../test/support/hub';
import { CODE_LIFE_MS } from '../phones';

const offer = (house, code) =>
  requestAt(house.hub.url, 'POST', '/pair', { body: { code, name: 'A phone' } });
const otherThan = (code) => (code === '00000000' ? '11111111' : '00000000');

async function startWithToken() {
  const paired = await startPairedHouse();
  const token = await paired.phone.secrets.get(HUB_TOKEN_KEY);
  const request = (method, path, body) =>
    requestAt(paired.house.hub.url, method, path, { token, body });
  return { ...paired, token, request };
}

async function filesHolding(folder, text) {
  const files = await readdir(folder);
  const contents = await Promise.all(files.map((file) => readFile(join(folder, file))));
  return files.filter((_, index) => contents[index].includes(text));
}

describe('a pairing code', () => {
  it('works once, even for phones that race for it', async () => {
    const house = await startHouse();
    const code = await house.hub.issueCode();
    const answers = await Promise.all([offer(house, code), offer(house, code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  it('expires', async () => {
    const house = await startHouse();
    const code = await house.hub.issueCode();
    house.clock.shiftWallTime(CODE_LIFE_MS);
    expect((await offer(house, code)).body.code).toBe('no-code');
  });

  it('allows five tries, however many come at once', async () => {
    const house = await startHouse();
    const code = await house.hub.issueCode();
    const guesses = await Promise.all(
      Array.from({ length: 20 }, () => offer(house, otherThan(code)))
    );
    expect(guesses.filter(({ body }) => body.code === 'wrong-code')).toHaveLength(5);
    expect((await offer(house, code)).body.code).toBe('no-code');
  });

  it('ends when a new one is made', async () => {
    const house = await startHouse();
    const [old, current] = [await house.hub.issueCode(), await house.hub.issueCode()];
    expect((await offer(house, old)).status).toBe(403);
    expect((await offer(house, current)).status).toBe(200);
  });
});

describe("the hub's API", () => {
  it('opens only its health, its description and pairing', async () => {
    const { url } = (await startHouse()).hub;
    const { paths } = (await requestAt(url, 'GET', '/openapi.json')).body;
    const routes = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => [method.toUpperCase(), path])
    );
    expect(routes).toHaveLength(2 + Object.keys({ ...hubFleetApi, ...hubAccessApi }).length);

    for (const token of [undefined, 'not-a-token']) {
      const open = [];
      for (const [method, path] of routes) {
        const { status } = await requestAt(url, method, path.replace('{id}', 'x'), { token });
        if (status !== 401) open.push(`${method} ${path}`);
      }
      expect(open).toEqual(['GET /health', 'POST /pair']);
    }
  });

  it('keeps no token, on disk or in its log', async () => {
    const { house, token } = await startWithToken();
    expect(await filesHolding(house.dataDir, token)).toEqual([]);
    expect(house.logLines.join()).not.toContain(token);
  });

  it('keeps a login in one file for its owner alone, and never gives it back', async () => {
    const { house, shed, request } = await startWithToken();
    const login = { user: 'root', password: 'hunter2-of-the-shed' };
    expect((await request('PATCH', `/miners/${shed.id}`, { login })).status).toBe(204);

    expect(await filesHolding(house.dataDir, login.password)).toEqual(['secrets.json']);
    for (const file of ['.', 'secrets.json', 'hub.sqlite', 'hub.sqlite-wal']) {
      expect((await stat(join(house.dataDir, file))).mode & 0o077).toBe(0);
    }
    for (const path of ['/fleet', '/phones', '/history?metric=powerW&range=1h']) {
      const { status, body } = await request('GET', path);
      expect(status).toBe(200);
      expect(JSON.stringify(body)).not.toContain(login.password);
    }

    await request('DELETE', `/miners/${shed.id}`);
    await expect.poll(() => filesHolding(house.dataDir, login.password)).toEqual([]);
  });

  it('refuses bad input, and changes nothing', async () => {
    const { shed, request } = await startWithToken();
    const before = (await request('GET', '/fleet')).body;
    const grant = { email: 'a', backendUrl: 'ftp://127.0.0.1', credential: 'c' };
    const refusals = [
      [400, 'POST', '/miners', '{"host":'],
      [400, 'PATCH', `/miners/${shed.id}`, { name: ' ' }],
      [404, 'PATCH', '/miners/__proto__', { name: 'Attic' }],
      [400, 'PUT', '/rules', { type: 'over-temp', enabled: true, thresholdC: 500, minerId: null }],
      [400, 'PUT', '/policy', { ...policyOf('premium'), retentionCapDays: 0 }],
      [400, 'PUT', '/relay', grant],
      [400, 'GET', '/history?metric=powerW&range=forever'],
      [413, 'POST', '/fleet', { padding: 'x'.repeat(4_000_001) }],
    ];
    for (const [status, ...call] of refusals) {
      expect((await request(...call)).status, call[1]).toBe(status);
    }
    expect((await request('GET', '/fleet')).body).toEqual(before);
  });
});
