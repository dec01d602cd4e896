import { describe, expect, test } from 'vitest';

import { adding, startMinerLan } from '../../../../test/support/minerLan';

const connect = (model, keys) => startMinerLan().connect(model, keys && { alter: adding(keys) });
const readWith = async (model, keys) => (await connect(model, keys)).read();

test.each([
  ['bitaxe-gamma', 'Bitaxe Gamma', []],
  ['bitaxe-gamma-2.10', 'Bitaxe Gamma', []],
  ['bitaxe-supra', 'Bitaxe Supra', []],
  ['bitaxe-ultra', 'Bitaxe Ultra', ['vrTempC']],
  ['bitaxe-ultra-2.1', 'Bitaxe Ultra', ['mac', 'vrTempC', 'fanPct', 'sessionBestDiff']],
  ['nerdqaxe-plusplus', 'NerdQAxe++', []],
  ['nerdaxe', 'NerdAxe', ['mac', 'vrTempC']],
  ['nmaxe-gamma', 'NMAxeGamma', ['mac']],
  ['nmaxe-gamma-2.9.31', 'NMAxeGamma', ['mac']],
  ['nmaxe-gamma-2.9.21', 'NMAxeGamma', ['mac']],
  ['lucky-lv07', 'Lucky Miner LV07', ['mac', 'vrTempC', 'fanPct', 'sessionBestDiff']],
  ['hammer-dc02', 'DC02', ['chipTempC', 'vrTempC']],
  ['hammer-bc04', 'BC04', ['vrTempC']],
])('reads a %s', async (standIn, model, unreported) => {
  const { machine, read } = await connect(standIn);
  const report = await read();
  const { efficiencyJth, blockFound, ...figures } = report.measures;
  const truth = { ...machine, ...machine.read() };

  expect(report.identity).toMatchObject({
    model,
    algorithm: model === 'DC02' ? 'scrypt' : 'sha256d',
    hardwareId: unreported.includes('mac') ? null : machine.mac,
  });
  for (const [name, value] of Object.entries(figures)) {
    expect(value, name).toEqual(unreported.includes(name) ? null : expect.closeTo(truth[name], 9));
  }
  expect([efficiencyJth, blockFound]).toEqual([
    expect.closeTo(truth.powerW / truth.hashrateThs),
    false,
  ]);
  expect(report.details.idleCause).toBeNull();
  expect(report.details.pools).toEqual(
    machine.pools.map(({ url, worker }, place) => ({ url, worker, isActive: place === 0 }))
  );
  expect(JSON.stringify(report)).not.toContain('pool-secret');
});

test.each([
  [{ temp: -1, temp2: -1 }, { chipTempC: null }],
  [{ temp: 127.875, temp2: 61 }, { chipTempC: 61 }],
  [{ temp: 55, temp2: 63 }, { chipTempC: 63 }],
  [{ fanspeed: 35.58 }, { fanPct: 36 }],
  [{ hashRate: 3.7e9 }, { hashrateThs: null, efficiencyJth: null, powerW: 18 }],
  [{ hashRate: 9000, expectedHashrate: 1000 }, { hashrateThs: 9 }],
  [{ hashRate: undefined }, { hashrateThs: null, efficiencyJth: null, powerW: 18 }],
  [
    { power: null, vrTemp: 'warm', bestDiff: {} },
    { powerW: null, vrTempC: null, bestDiff: null, chipTempC: 58 },
  ],
])('%j reads as %j', async (keys, measures) => {
  expect((await readWith('bitaxe-gamma', keys)).measures).toMatchObject(measures);
});

test.each([
  ['bitaxe-gamma', { paused: true }, 'paused'],
  ['bitaxe-gamma', { halted: 'fault' }, 'fault'],
  ['bitaxe-gamma', { halted: 'overheated' }, 'overheated'],
  ['bitaxe-gamma', { activePool: null }, 'no-pool'],
  ['bitaxe-gamma-2.10', { halted: 'overheated' }, 'overheated'],
  ['bitaxe-gamma', { pinned: { uptimeS: 9, hashrateThs: 0 } }, 'starting'],
  ['nerdqaxe-plusplus', { activePool: null }, 'no-pool'],
  ['nerdqaxe-plusplus', { activePool: null, pinned: { uptimeS: 9 } }, 'starting'],
  ['nerdqaxe-plusplus', { halted: 'overheated', pinned: { chipTempC: 71 } }, 'overheated'],
  ['nerdqaxe-plusplus', { halted: 'fault' }, 'fault'],
  ['nerdqaxe-plusplus', { paused: true }, 'paused'],
  ['nmaxe-gamma', { paused: true }, 'paused'],
])('a %s with %j is %s and has no hashrate', async (model, state, idleCause) => {
  const { machine, read } = await connect(model);
  Object.assign(machine, state);
  expect(await read()).toMatchObject({ measures: { hashrateThs: 0 }, details: { idleCause } });
});

test.each(['bitaxe-gamma', 'bitaxe-ultra', 'nerdqaxe-plusplus', 'nerdaxe', 'nmaxe-gamma'])(
  'a %s shows that it is on its second pool',
  async (model) => {
    const { machine, read } = await connect(model);
    machine.activePool = 1;
    expect((await read()).details.pools).toMatchObject([{ isActive: false }, { isActive: true }]);
  }
);

test.each([
  ['bitaxe-gamma', [2, true], [0, false]],
  ['bitaxe-supra', [1, true], [0, false]],
  ['bitaxe-ultra', [null, false], [null, false]],
  ['nerdqaxe-plusplus', [2, true], [2, false]],
  ['nmaxe-gamma', [2, false], [2, false]],
])('a %s counts two blocks as %j, and as %j after a reboot', async (model, before, after) => {
  const { machine, read } = await connect(model);
  const blocks = () =>
    read().then(({ details, measures }) => [details.blockCount, measures.blockFound]);
  machine.findBlock();
  machine.findBlock();
  expect(await blocks()).toEqual(before);
  machine.reboot();
  expect(await blocks()).toEqual(after);
});

test.each([
  ['bitaxe-gamma-2.10', { overheat_mode: 1 }, null],
  ['bitaxe-gamma', { mining_fault: '' }, null],
  ['bitaxe-gamma', { mining_fault: 'Unusable version mask' }, 'fault'],
  ['bitaxe-supra', { expectedHashrate: 0 }, null],
])('a %s that hashes with %j has the idle cause %s', async (model, keys, idleCause) => {
  const { details, measures } = await readWith(model, keys);
  expect([details.idleCause, measures.hashrateThs > 0]).toEqual([idleCause, !idleCause]);
});

test("a login inside a pool's URL stays out of the report", async () => {
  const pool = { stratumURL: 'me:hush@pool.example', stratumPort: 1 };
  const { details } = await readWith('bitaxe-ultra', pool);
  expect(details.pools[0].url).toBe('stratum+tcp://pool.example:1');
});

describe('forks', () => {
  test('an unknown board is read, and offered no tuning', async () => {
    const { identity, measures } = await readWith('bitaxe-ultra', { boardVersion: '999' });
    expect(identity).toMatchObject({
      model: 'AxeOS BM1366',
      capabilities: ['fan', 'restart', 'pools'],
    });
    expect(measures.hashrateThs).toBe(0.43);
  });

  test('board 302 is a Hex, unless its firmware names it otherwise', async () => {
    const earlyHex = { boardVersion: '302', hashRate_10m: 1, boardtemp1: 41 };
    expect(await readWith('bitaxe-ultra', earlyHex)).toMatchObject({
      identity: { model: 'Bitaxe Hex' },
      details: { boardTempC: 41 },
    });
    const alter = adding({ deviceModel: 'LV08' }, '/api/system/asic');
    const { read } = await startMinerLan().connect('bitaxe-gamma-2.10', { alter });
    expect((await read()).identity.model).toBe('Lucky Miner LV08');
  });

  test('a list of voltages that cannot be per chip is not offered', async () => {
    const alter = adding({ voltageOptions: [3300, 3600] }, '/api/system/asic');
    const { settings } = await startMinerLan().connect('bitaxe-gamma', { alter });
    expect(Object.keys((await settings()).offers)).toEqual(['frequencyMhz', 'fanPct']);
  });

  test('an early Nerd is read by its ten-minute mean', async () => {
    const { measures } = await readWith('nerdaxe', { hashRate: undefined, deviceModel: undefined });
    expect(measures.hashrateThs).toBe(0.43);
  });

  test.each([
    ['hammer-dc02', ['restart', 'pools']],
    ['hammer-bc04', []],
    ['lucky-lv07', []],
  ])('a %s can do only %j', async (model, capabilities) => {
    expect((await readWith(model)).identity.capabilities).toEqual(capabilities);
  });
});

test('a poll is one request, and notices another board or family at the address', async () => {
  const { connect: join, plug, requests } = startMinerLan();
  const { read, poll, target } = await join('bitaxe-gamma');
  await read();
  requests.length = 0;
  await read();
  expect(requests).toHaveLength(1);

  await plug('bitaxe-supra', { host: target.host });
  expect((await read()).identity.model).toBe('Bitaxe Supra');
  await plug('hammer-dc02', { host: target.host });
  expect((await poll()).error).toEqual({ reason: 'not-a-miner' });
});
