import { afterAll, expect, test } from 'vitest';

import { startTestBackend } from '../../../test/support/backend';

const backend = await startTestBackend();
afterAll(backend.stop);

test('callers who ask at the same moment each get their own answer', async () => {
  const callers = [
    [await backend.signInPremium(), 'premium'],
    [{ token: 'unknown' }, 'unauthorized'],
    [await backend.signIn(), 'free'],
  ];
  const crowd = Array(20).fill(callers).flat();
  // The second round finds its connections open, so its requests arrive together.
  for (let round = 0; round < 2; round += 1) {
    const replies = await Promise.all(
      crowd.map(([user]) => backend.request('GET', '/entitlement', user))
    );
    expect(replies.map(({ body }) => body.tier ?? body.code)).toEqual(
      crowd.map(([, answer]) => answer)
    );
  }
});
