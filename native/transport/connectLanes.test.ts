import { MinerError } from '@pitlamp/core/firmware/failure';
import { sleep } from '@pitlamp/core/ports/clock';
import { expect, test, vi } from 'vitest';

import { createManualClock } from '../../test/support/clock';
import { withConnectLanes } from './connectLanes';

/** Sockets as Android has them: two threads, which a dead host blocks for two seconds each. */
function setUp() {
  const clock = createManualClock();
  const freeAtMs = [0, 0];
  const silence = async (forMs) => {
    await sleep(clock, forMs);
    throw new MinerError('timeout');
  };
  const http = vi.fn(async ({ host, timeoutMs }) => {
    if (host === 'no-web-page') throw new MinerError('unreachable');
    return host === 'live' ? { status: 200 } : silence(timeoutMs);
  });
  async function socket({ host }) {
    freeAtMs.sort((a, b) => a - b);
    freeAtMs[0] = Math.max(freeAtMs[0], clock.elapsedMs()) + (host.startsWith('dead') ? 2000 : 0);
    const waitMs = freeAtMs[0] - clock.elapsedMs();
    await (host.startsWith('dead') ? silence(waitMs) : sleep(clock, waitMs));
    return clock.elapsedMs();
  }
  const transport = withConnectLanes({ http, socket }, clock);
  return { clock, http, answeredAt: (host) => transport.socket({ host }).catch(() => null) };
}

test('ten dead miners hold up no live one, even on the first round', async () => {
  const { clock, answeredAt } = setUp();
  for (let dead = 0; dead < 10; dead += 1) answeredAt(`dead-${dead}`);
  const first = answeredAt('live');
  await clock.advance(3000);
  const later = answeredAt('no-web-page');
  await clock.advance(30_000);
  expect([await first, await later]).toEqual([0, 3000]);
});

test('a host that ignores HTTP is still reached, and is not asked again while it answers', async () => {
  const { clock, http, answeredAt } = setUp();
  const times = [];
  for (let round = 0; round < 3; round += 1) {
    const reply = answeredAt('firewalled');
    await clock.advance(10_000);
    times.push(await reply);
  }
  expect(times).toEqual([1000, 10_000, 20_000]);
  expect(http).toHaveBeenCalledOnce();
});
