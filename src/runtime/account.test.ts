import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@pitlamp/core/time';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { createAccount } from '@/runtime/account';
import { selectTier, useAccount } from '@/store/account';

import { createLocalStore } from '../../dev/backend/localStore';
import { startTestBackend } from '../../test/support/backend';
import { createMemorySecrets } from '../../test/support/storage';

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: { getItem: async () => null, setItem: async () => undefined },
}));

let store, account, secrets;
const backend = await startTestBackend({
  env: { ACCEPT_TEST_PURCHASES: 'true' },
  verifiers: [{ store: 'local', verify: (receipt) => store.verifier.verify(receipt) }],
});
const { clock } = backend;
afterAll(backend.stop);

function newPhone() {
  useAccount.setState(useAccount.getInitialState());
  store = createLocalStore(clock);
  secrets = createMemorySecrets();
  const billing = { ...store, restore: store.getEntitlement, onChange: () => () => undefined };
  account = createAccount({ billing, clock, secureStorage: secrets, backendUrl: backend.url });
}
beforeEach(newPhone);

async function signIn(email = `${randomUUID()}@example.com`) {
  await account.requestCode(email, 'en');
  await account.signIn(email, backend.mailbox.codeFor(email));
  await account.refresh();
  return { email, token: secrets.entries.get('account.token') };
}

/** Leaves a phone whose premium comes only from the account. */
async function subscribeOnAnotherPhone() {
  await account.purchase('monthly');
  const { email } = await signIn();
  newPhone();
  return signIn(email);
}

const tier = () => selectTier(useAccount.getState());

test('with the backend down, the last Entitlement holds past its date', async () => {
  await subscribeOnAnotherPhone();
  const before = useAccount.getState().fromAccount;
  await backend.halt();
  await clock.advance(60 * DAY_MS);
  expect(await account.refresh()).toBe('backend');
  expect([tier(), useAccount.getState().fromAccount]).toEqual(['premium', before]);

  await backend.resume();
  expect([await account.refresh(), tier()]).toEqual([null, 'free']);
});

test('after a 401 the account’s premium runs to its date', async () => {
  const { email, token } = await subscribeOnAnotherPhone();
  await backend.request('DELETE', '/auth/session', { token });
  await account.refresh();
  expect(useAccount.getState()).toMatchObject({ email: null, expiredEmail: email });
  expect(tier()).toBe('premium');

  await clock.advance(30 * DAY_MS);
  await account.refresh();
  expect(tier()).toBe('free');
});

test('a locked keychain signs nobody out', async () => {
  const { email } = await signIn();
  secrets.get = () => Promise.reject(new Error('locked'));
  await account.refresh();
  expect(useAccount.getState().email).toBe(email);
});

test('a sign-out that the backend missed reaches it at the next start', async () => {
  const { token } = await subscribeOnAnotherPhone();
  await backend.halt();
  await account.signOut();
  expect(tier()).toBe('free');

  await backend.resume();
  account.start()();
  await expect.poll(() => secrets.entries.size, { timeout: 30_000 }).toBe(0);
  expect((await backend.request('GET', '/me', { token })).status).toBe(401);
});

test('a sign-out that the backend missed reaches it before the next user is in', async () => {
  const { token } = await signIn();
  await backend.halt();
  await account.signOut();
  await account.refresh();
  await backend.resume();
  await signIn();
  expect((await backend.request('GET', '/me', { token })).status).toBe(401);
});

test('a second account on the phone gets the purchase only by a restore', async () => {
  await account.purchase('lifetime');
  await signIn();
  await account.signOut();
  await signIn();
  expect(tier()).toBe('premium');
  expect(useAccount.getState()).toMatchObject({
    ownedElsewhere: true,
    fromAccount: { tier: 'free' },
  });

  await account.restore();
  await account.refresh();
  expect(useAccount.getState()).toMatchObject({
    ownedElsewhere: false,
    fromAccount: { source: 'lifetime' },
  });
});
