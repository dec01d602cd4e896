import { expect, test } from 'vitest';

import { startMinerLan } from '../../../../../test/support/minerLan';

const LOGIN = { user: '', password: 'pä:ss 灯' };
const CHALLENGE = {
  status: 401,
  headers: { 'www-authenticate': 'Basic realm="Requires password"' },
  body: 'Unauthorized',
};

const passwordIn = ({ authorization = '' }) =>
  String(Buffer.from(authorization.replace(/^Basic /, ''), 'base64')).replace(/^[^:]*:/, '');

async function setUp(isGuarded) {
  const network = startMinerLan();
  const isAllowed = (request) =>
    !isGuarded(request) || passwordIn(request.headers) === LOGIN.password;
  const alter = (standIn) => ({
    ...standIn,
    http: (request) => (isAllowed(request) ? standIn.http(request) : CHALLENGE),
  });
  return { ...network, ...(await network.connect('bitaxe-gamma', { alter })) };
}

test('a Bitaxe that guards everything is recognised, and read with its password', async () => {
  const { client, target } = await setUp(() => true);
  const readWith = (login) => client.read(target, { login });
  expect((await readWith(null)).error).toEqual({ reason: 'login-needed' });
  expect((await readWith({ ...LOGIN, password: 'guess' })).error).toEqual({
    reason: 'login-refused',
  });
  expect((await readWith(LOGIN)).value.identity.model).toBe('Bitaxe Gamma');
});

test('a Bitaxe that guards its writes is sent its password with those alone', async () => {
  const { machine, set, requests } = await setUp(({ method }) => method !== 'GET');
  expect((await set({ frequencyMhz: 490 })).error).toEqual({ reason: 'login-needed' });
  await set({ frequencyMhz: 490 }, { login: LOGIN });
  expect(machine.writes).toEqual([{ command: 'PATCH /api/system', payload: { frequency: 490 } }]);
  expect(requests.filter(({ headers }) => headers?.Authorization)).toMatchObject([
    { method: 'PATCH' },
  ]);
});
