import { expect, test } from 'vitest';

import { startHouse } from '../../../test/support/hub';

test.each([
  ['br, gzip', 'gzip'],
  ['identity', null],
])('a caller that accepts %s gets the encoding %s', async (accepted, encoding) => {
  const { hub } = await startHouse();
  const reply = await fetch(`${hub.url}/health`, { headers: { 'Accept-Encoding': accepted } });
  expect(reply.headers.get('content-encoding')).toBe(encoding);
  expect(reply.headers.get('content-type')).toContain('application/json');
  expect(reply.headers.get('cache-control')).toBe('no-store');
  expect(await reply.json()).toMatchObject({ service: 'pitlamp-hub' });
});
