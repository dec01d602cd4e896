import { describe, expect, test } from 'vitest';

import { adding, startMinerLan, valueOf } from '../../../../test/support/minerLan';

const NEW_POOL = {
  url: 'stratum+tcp://new.example:21496',
  worker: 'wallet.new',
  password: 'fresh',
};

async function setUp(model, options) {
  const miner = await startMinerLan().connect(model, options);
  const { pools, rules } = await miner.pools();
  return {
    ...miner,
    rules,
    before: structuredClone(miner.machine.pools),
    kept: pools.map(({ slot, url, worker }) => ({ fromSlot: slot, url, worker, password: null })),
    /** What the miner mines on after the write and a restart. */
    async apply(list) {
      valueOf(await miner.setPools(list));
      await miner.restart();
      await miner.read();
      return miner.machine.pools;
    },
  };
}

describe.each([
  'bitaxe-gamma',
  'bitaxe-strict',
  'bitaxe-ultra',
  'nerdqaxe-plusplus',
  'nerdaxe',
  'nmaxe-gamma',
  'nmaxe-gamma-2.9.31',
  'nmaxe-gamma-2.9.21',
  'hammer-dc02',
])('the pools of a %s', (model) => {
  test('keep every password when a worker is edited', async () => {
    const { apply, before, kept } = await setUp(model);
    expect(await apply([{ ...kept[0], worker: 'wallet.attic' }, kept[1]])).toEqual([
      { ...before[0], worker: 'wallet.attic' },
      before[1],
    ]);
  });

  test('are reordered, each with its own password', async () => {
    const { apply, before, kept, rules } = await setUp(model);
    const asked = kept.map((pool, place) => ({ ...pool, password: before[place].password }));
    const list = rules.keepsPassword === 'always' ? kept : asked;
    expect(await apply(list.toReversed())).toEqual(before.toReversed());
  });

  test('take a new pool in place of an old one', async () => {
    const { apply, before, kept } = await setUp(model);
    expect(await apply([kept[0], { fromSlot: null, ...NEW_POOL }])).toEqual([before[0], NEW_POOL]);
  });
});

test.each(['bitaxe-gamma', 'bitaxe-supra', 'nerdqaxe-plusplus'])(
  'a %s loses its second pool and gains one again',
  async (model) => {
    const { apply, before, kept, pools } = await setUp(model);
    expect(await apply([kept[0]])).toEqual([before[0]]);
    expect((await pools()).pools).toHaveLength(1);
    expect(await apply([kept[0], { fromSlot: null, ...NEW_POOL }])).toEqual([before[0], NEW_POOL]);
  }
);

test.each(['bitaxe-gamma', 'bitaxe-strict', 'nerdqaxe-plusplus', 'nmaxe-gamma'])(
  'a %s turns TLS on, keeps it over an edit, and turns it off',
  async (model) => {
    const { apply, kept, rules } = await setUp(model);
    const secure = { ...kept[0], url: 'stratum+ssl://solo.pool.example:4333' };
    expect(rules.supportsTls).toBe(true);
    for (const first of [secure, { ...secure, worker: 'other' }, kept[0]]) {
      expect((await apply([first, kept[1]]))[0].url).toBe(first.url);
    }
  }
);

test('the oldest AxeOS has one pool and no TLS', async () => {
  const { apply, rules } = await setUp('bitaxe-ultra-2.1');
  expect(rules).toMatchObject({ maxPools: 1, supportsTls: false });
  expect(await apply([{ fromSlot: 0, ...NEW_POOL }])).toEqual([NEW_POOL]);
});

describe('flat keys', () => {
  const OWN_OPTIONS = { stratumTLS: 2, stratumCert: 'PEM', stratumProtocol: 'SV2' };

  test('are sent only where they differ', async () => {
    const { machine, setPools, kept } = await setUp('bitaxe-strict', {
      alter: adding(OWN_OPTIONS),
    });
    await setPools([{ ...kept[0], worker: 'other' }, kept[1]]);
    expect(machine.writes[0].payload).toEqual({ stratumUser: 'other' });
  });

  test('move a certificate and a protocol with their pool, and give neither to a new one', async () => {
    const { machine, setPools, kept } = await setUp('bitaxe-strict', {
      alter: adding(OWN_OPTIONS),
    });
    await setPools([{ ...NEW_POOL, fromSlot: null, url: 'stratum+ssl://new.example:1' }, kept[0]]);
    expect(machine.writes[0].payload).toMatchObject({
      stratumTLS: 1,
      stratumProtocol: 'SV1',
      fallbackStratumTLS: 2,
      fallbackStratumCert: 'PEM',
      fallbackStratumProtocol: 'SV2',
    });
  });
});

describe('slots', () => {
  test('are written whole, so that no option is reset', async () => {
    const { machine, setPools, kept } = await setUp('bitaxe-gamma');
    expect((await setPools([{ ...kept[0], worker: 'other' }, kept[1]])).value).toBe(
      'after-restart'
    );
    expect(machine.writes[0].payload.pools[0]).toMatchObject({ stratumSuggestedDifficulty: 1000 });
  });

  test('can be put back in order before the restart that would show the change', async () => {
    const { apply, setPools, before, kept } = await setUp('bitaxe-gamma');
    expect((await setPools(kept.toReversed())).value).toBe('hidden-until-restart');
    expect(await apply(kept)).toEqual(before);
  });

  test('unpin a miner from its second pool only when that pool changes place', async () => {
    const { machine, setPools, kept } = await setUp('bitaxe-gamma');
    machine.activePool = 1;
    await setPools(kept);
    await setPools(kept.toReversed());
    expect(machine.writes.map(({ payload }) => payload.useFallbackStratum)).toEqual([undefined, 0]);
  });
});

test('a miner that is pinned to a second pool which is down is unpinned by a new order', async () => {
  const alter = adding({ useFallbackStratum: 1 });
  const { machine, setPools, kept } = await setUp('bitaxe-gamma', { alter });
  await setPools(kept.toReversed());
  expect(machine.writes[0].payload.useFallbackStratum).toBe(0);
});

test('a refusal that quotes the worker and the password shows neither', async () => {
  const quoting = { status: 400, body: `Bad login ${NEW_POOL.worker} ${NEW_POOL.password}` };
  const alter = (standIn) => ({
    ...standIn,
    http: (request) => (request.method === 'PATCH' ? quoting : standIn.http(request)),
  });
  const { setPools } = await setUp('bitaxe-ultra', { alter });
  const { error } = await setPools([{ fromSlot: null, ...NEW_POOL }]);
  expect(error).toEqual({ reason: 'rejected', detail: 'Bad login … …' });
});

test('an NMAxe is not sent a plain pool that it would take for a TLS one', async () => {
  const { machine, setPools, kept } = await setUp('nmaxe-gamma');
  const { error } = await setPools([
    { ...kept[0], url: 'stratum+tcp://hassle.example:1' },
    kept[1],
  ]);
  expect([error.reason, machine.writes]).toEqual(['rejected', []]);
});
