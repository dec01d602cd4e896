import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createManualClock } from '../../../test/support/clock';
import { openTestDatabase } from '../../../test/support/storage';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { createHistory } from './history';
import { historyRangeSchema } from './model';
import { runsOf, summarize } from './series';

const POLL_MS = 10 * SECOND_MS;
const RANGES = historyRangeSchema.options;
const NOTHING = {
  hashrateThs: null,
  chipTempC: null,
  vrTempC: null,
  powerW: null,
  efficiencyJth: null,
};

async function setUp(startAt?: number) {
  const db = await openTestDatabase();
  const clock = createManualClock(startAt);
  let history = createHistory({ db, clock });
  onTestFinished(() => db.destroy());

  const record = (miners, retentionDays = 365) =>
    db.transaction().execute((trx) =>
      history.record(
        trx,
        Object.entries(miners).map(
          ([minerId, { algorithm = 'sha256d', idle = false, ...values }]) => ({
            reading: { minerId, takenAt: clock.now(), ...NOTHING, ...values },
            algorithm,
            idle,
          })
        ),
        retentionDays
      )
    );
  const read = (minerId, range, metric = 'hashrateThs', algorithm = undefined) =>
    history.read({ minerId, range, metric, algorithm });

  return {
    db,
    clock,
    record,
    read,
    means: async (...query) => (await read(...query)).points.map(({ mean }) => mean),
    prune: (capDays = null) => history.prune(capDays),
    forget: (minerId) => history.forget(db, minerId),
    restart: () => void (history = createHistory({ db, clock })),
    rowCount: async (table) => (await db.selectFrom(table).select('subject').execute()).length,
    async poll(rounds, miners, everyMs = POLL_MS) {
      for (let round = 0; round < rounds; round += 1) {
        await clock.advance(everyMs);
        await record(miners);
      }
    },
  };
}

describe('a miner', () => {
  it('shows its first reading at once in every range', async () => {
    const { record, means } = await setUp();
    await record({ a: { hashrateThs: 1.2 } });
    for (const range of RANGES) {
      expect(await means('a', range)).toEqual([1.2]);
      expect(await means(null, range)).toEqual([1.2]);
    }
  });

  it('has the mean, minimum and maximum of its readings in each bucket', async () => {
    const polls = fc.array(
      fc.record({
        waitS: fc.integer({ min: 1, max: 200 }),
        powerW: fc.integer({ min: 0, max: 4000 }),
      }),
      { minLength: 1, maxLength: 40, size: 'max' }
    );
    await fc.assert(
      fc.asyncProperty(polls, async (steps) => {
        const { clock, poll, read } = await setUp();
        const buckets = new Map();
        for (const { waitS, powerW } of steps) {
          await poll(1, { a: { powerW } }, waitS * SECOND_MS);
          const at = Math.floor(clock.now() / (5 * MINUTE_MS)) * 5 * MINUTE_MS;
          buckets.set(at, [...(buckets.get(at) ?? []), powerW]);
        }
        expect((await read('a', '24h', 'powerW')).points).toEqual(
          [...buckets].map(([at, values]) => ({
            at,
            mean: values.reduce((a, b) => a + b) / values.length,
            min: Math.min(...values),
            max: Math.max(...values),
          }))
        );
      }),
      { numRuns: 25 }
    );
  });

  it('keeps a ten-second heat spike in the 30d view, as the fleet does', async () => {
    const { clock, poll, prune, read } = await setUp();
    await poll(50, { a: { chipTempC: 60 }, b: { chipTempC: 55 } });
    await poll(1, { a: { chipTempC: 60 }, b: { chipTempC: 95 } });
    await poll(49, { a: { chipTempC: 60 }, b: { chipTempC: 55 } });
    await clock.advance(20 * DAY_MS);
    await prune();
    expect(summarize(await read('b', '30d', 'chipTempC'))).toEqual({
      mean: 55.4,
      min: 55,
      max: 95,
    });
    expect(summarize(await read(null, '30d', 'chipTempC'))).toMatchObject({ min: 60, max: 95 });
  });

  it('has no points for a sensor that it lacks, or for time that nobody watched', async () => {
    const { clock, poll, read, means } = await setUp();
    await poll(60, { a: { hashrateThs: 1 } });
    await clock.advance(3 * HOUR_MS);
    await poll(60, { a: { hashrateThs: 1 } });
    expect(await means('a', '24h', 'vrTempC')).toEqual([]);
    expect(await means(null, '24h', 'powerW')).toEqual([]);
    expect(runsOf(await read('a', '24h')).map((run) => run.length)).toEqual([3, 3]);
  });

  it('has days that begin at local midnight', async () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    onTestFinished(() => void vi.unstubAllEnvs());
    const { poll, read } = await setUp(Date.parse('2027-03-13T10:00-08:00'));
    await poll(4, { a: { hashrateThs: 1 } }, 12 * HOUR_MS);
    const year = await read('a', '1y');
    expect(year.points.map(({ at }) => at)).toEqual(
      ['2027-03-13T00:00-08:00', '2027-03-14T00:00-08:00', '2027-03-15T00:00-07:00'].map(Date.parse)
    );
    expect(runsOf(year)).toHaveLength(1);
  });

  it('takes its history with it when it is deleted', async () => {
    const { poll, forget, means } = await setUp();
    await poll(20, { a: { hashrateThs: 1 }, b: { hashrateThs: 2 } });
    await forget('a');
    for (const range of RANGES) expect(await means('a', range)).toEqual([]);
    expect(await means('b', '24h')).toEqual([2]);
  });
});

describe('the fleet', () => {
  it('adds hashrate by algorithm and watts over all, and rates only metered miners', async () => {
    const { poll, means } = await setUp();
    await poll(20, {
      gamma: { hashrateThs: 1, powerW: 20 },
      nano: { hashrateThs: 4, powerW: 130 },
      unmetered: { hashrateThs: 10 },
      doge: { algorithm: 'scrypt', hashrateThs: 0.0005, powerW: 250 },
    });
    expect(await means(null, '24h')).toEqual([15]);
    expect(await means(null, '24h', 'hashrateThs', 'scrypt')).toEqual([0.0005]);
    expect(await means(null, '24h', 'powerW')).toEqual([400]);
    expect(await means(null, '24h', 'efficiencyJth')).toEqual([30]);
    expect(await means(null, '24h', 'efficiencyJth', 'scrypt')).toEqual([500_000]);
  });

  it('counts no hashrate for a miner that is not mining', async () => {
    const { record, means } = await setUp();
    await record({ a: { hashrateThs: 1 }, paused: { hashrateThs: 4, idle: true } });
    expect(await means(null, '1h')).toEqual([1]);
    expect(await means('paused', '1h')).toEqual([0]);
  });

  it('never dips for slow answers or lost polls, wherever the buckets begin', async () => {
    const rounds = fc.array(
      fc.record({ lateS: fc.integer({ min: 0, max: 8 }), lost: fc.boolean() }),
      {
        minLength: 2,
        maxLength: 40,
        size: 'max',
      }
    );
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 0, max: 60 }), rounds, async (earlyS, plan) => {
        const { clock, record, read } = await setUp(
          new Date(2027, 0, 5).getTime() - earlyS * SECOND_MS
        );
        for (const [round, { lateS, lost }] of plan.entries()) {
          await record({ quick: { hashrateThs: 1 } });
          await clock.advance(lateS * SECOND_MS);
          if (!lost || round % 2) await record({ slow: { hashrateThs: 4 } });
          await clock.advance(POLL_MS - lateS * SECOND_MS);
        }
        for (const range of RANGES) {
          expect(summarize(await read(null, range))).toEqual({ mean: 5, min: 5, max: 5 });
        }
      }),
      { numRuns: 40 }
    );
  });

  it('drops a miner once it has been silent for 30 s', async () => {
    const { poll, means } = await setUp();
    await poll(6, { a: { hashrateThs: 1 }, b: { hashrateThs: 4 } });
    await poll(14, { a: { hashrateThs: 1 } });
    expect(await means(null, '1h')).toEqual([...Array(9).fill(5), ...Array(11).fill(1)]);
    expect(await means(null, '1y')).toEqual([2.8]);
  });
});

describe('retention', () => {
  it('follows the tier that each reading was recorded under', async () => {
    const { clock, record, prune, means, rowCount } = await setUp();
    await prune();
    await record({ a: { hashrateThs: 1 } }, 365);
    await clock.advance(DAY_MS);
    await record({ a: { hashrateThs: 2 } }, 7);
    const daysLater = async (days) => {
      await clock.advance(days * DAY_MS);
      await prune();
      return means('a', '1y');
    };
    expect(await daysLater(6)).toEqual([1, 2]);
    expect(await daysLater(2)).toEqual([1]);
    expect(await daysLater(350)).toEqual([1]);
    expect(await daysLater(7)).toEqual([]);
    expect([await rowCount('samples'), await rowCount('rollUps')]).toEqual([0, 0]);
  });

  it('deletes at once what is older than a limit that the user sets', async () => {
    const { poll, prune, restart, means } = await setUp();
    await prune(null);
    await poll(60, { a: { hashrateThs: 1 } }, DAY_MS);
    restart();
    await prune(null);
    await prune(30);
    await prune(null);
    expect(await means('a', '1y')).toHaveLength(31);
  });

  it('keeps little more than an hour of single readings while it runs', async () => {
    const { poll, means, rowCount } = await setUp();
    await poll(420, { a: { hashrateThs: 1 } });
    const settledCount = await rowCount('samples');
    await poll(420, { a: { hashrateThs: 1 } });
    expect(await rowCount('samples')).toBe(settledCount);
    expect(await means('a', '1h')).toHaveLength(361);
  });

  it('also prunes on a phone that runs the app only now and then', async () => {
    const { clock, record, prune, restart, rowCount } = await setUp();
    await prune();
    await record({ a: { hashrateThs: 1 } }, 7);
    for (let week = 0; week < 6; week += 1) {
      clock.shiftWallTime(7 * DAY_MS);
      restart();
      await prune();
    }
    expect(await rowCount('samples')).toBe(0);
  });
});

it.each([HOUR_MS, DAY_MS, 400 * DAY_MS, -DAY_MS, -400 * DAY_MS])(
  'loses nothing while the wall clock is %d ms wrong',
  async (errorMs) => {
    const { clock, poll, prune, read, restart } = await setUp();
    await prune(30);
    await poll(20, { a: { hashrateThs: 1 } }, DAY_MS);
    await poll(30, { a: { hashrateThs: 2 } });
    await prune(30);
    const readAll = () => Promise.all(RANGES.map(async (range) => (await read('a', range)).points));
    const before = await readAll();

    clock.shiftWallTime(errorMs);
    await poll(12, { b: { hashrateThs: 3 } });
    await prune(30);
    restart();
    await prune(30);
    clock.shiftWallTime(-errorMs);
    await prune(30);
    expect(await readAll()).toEqual(before);
  }
);

it('loses nothing to a clock that is set wrongly several times in a row', async () => {
  const { clock, poll, prune, means } = await setUp();
  await prune();
  await poll(20, { a: { hashrateThs: 1 } }, DAY_MS);
  const before = await means('a', '1y');
  for (const days of [400, 400, -30, 5, 2, -777]) {
    clock.shiftWallTime(days * DAY_MS);
    await prune();
  }
  expect(await means('a', '1y')).toEqual(before);
});

it('counts nothing of a transaction that was rolled back', async () => {
  const { db, clock, poll, read } = await setUp();
  await poll(10, { a: { powerW: 10 } });
  const reading = { minerId: 'a', takenAt: clock.now(), ...NOTHING, powerW: 999 };
  const failing = db.transaction().execute(async (trx) => {
    await createHistory({ db, clock }).record(
      trx,
      [{ reading, algorithm: 'sha256d', idle: false }],
      7
    );
    throw new Error('disk full');
  });
  await expect(failing).rejects.toThrow('disk full');
  await poll(10, { a: { powerW: 20 } });
  expect(summarize(await read('a', '24h', 'powerW'))).toEqual({ mean: 15, min: 10, max: 20 });
});
