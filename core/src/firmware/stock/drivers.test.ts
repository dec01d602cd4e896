import { describe, expect, test } from 'vitest';

import { STOCK_STAND_INS } from '../../../../dev/miners/stock/standIns';
import { plugInStock, STOCK_NAMES } from '../../../../test/support/stockMiners';
import { STOCK_DRIVERS } from './drivers';

// prettier-ignore
const FIGURES = [
  // name, driver, model, algorithm, TH/s, W, chip °C, fan %, best share, accepted shares
  ['avalon-nano-3', 'avalon', 'Avalon Nano 3', 'sha256d', 3, 95, 88, 55, 1.25e8, 7800],
  ['avalon-nano-3s', 'avalon', 'Avalon Nano 3S', 'sha256d', 5, 100, 90, 55, 1.25e8, 7800],
  ['avalon-mini-3', 'avalon', 'Avalon Mini 3', 'sha256d', 37.5, 800, 84, 55, 1.25e8, 7800],
  ['avalon-q', 'avalon', 'Avalon Q', 'sha256d', 75, 1300, 82, 55, 1.25e8, 7800],
  ['antminer-s9', 'antminer', 'Antminer S9', 'sha256d', 13.5, null, 82, null, 1.25e8, 7800],
  ['antminer-s19', 'antminer', 'Antminer S19', 'sha256d', 95, null, 76, null, 1.25e8, 7800],
  ['antminer-l3-plus', 'antminer', 'Antminer L3+', 'scrypt', 504e-6, null, 56, null, 1.25e8, 7800],
  ['antminer-l9', 'antminer', 'Antminer L9', 'scrypt', 0.016, 3360, 72, null, 1.25e8, 7800],
  ['braiins-mini-miner', 'braiins', 'Braiins Mini Miner BMM 101', 'sha256d', 1.1, 38, 64, 55, 1.25e8, 7800],
  ['braiins-s9', 'braiins', 'Antminer S9', 'sha256d', 10.5, 850, 88, 55, null, 7800],
  ['luxos-s19', 'luxos', 'Antminer S19j Pro', 'sha256d', 104, 3060, null, 55, null, 7800],
  ['vnish-s21', 'vnish', 'Antminer S21', 'sha256d', 200, 3300, 68, 55, 1.25e8, 7800],
  ['whatsminer-m30s', 'whatsminer', 'Whatsminer M30S', 'sha256d', 88, 3340, 91, null, 1.25e8, 7800],
  ['whatsminer-m60s', 'whatsminer', 'Whatsminer M60S_VK30', 'sha256d', 178, 3290, 84, null, null, null],
  ['elphapex-dg-home', 'elphapex', 'DG-Home1', 'scrypt', 0.0021, 630, 62, null, null, 7800],
] as const;

describe.each(FIGURES)('%s', (name, driverId, model, algorithm, hashrateThs, ...figures) => {
  test('is claimed by its own driver alone, with no login and no write', async () => {
    const { client, target, machine } = await plugInStock(name);
    const claims = [];
    for (const driver of STOCK_DRIVERS) {
      const match = await client.reach(target, driver.recognise);
      if (match.ok && match.value) claims.push(driver.id);
    }
    expect(claims).toEqual([driverId]);
    expect(machine.writes).toEqual([]);
  });

  test('is read right', async () => {
    const { report, machine } = await plugInStock(name);
    const [powerW, chipTempC, fanPct, sessionBestDiff, sharesAccepted] = figures;
    const { identity, measures, details } = await report();

    expect(identity).toMatchObject({ model, algorithm, firmwareVersion: expect.any(String) });
    expect(identity.heatThresholdC).toBeGreaterThan(machine.rating.chipTempC);
    expect(measures).toMatchObject({
      hashrateThs: expect.closeTo(hashrateThs, 9),
      powerW,
      chipTempC,
      fanPct,
      sessionBestDiff,
      sharesAccepted,
      uptimeS: 93_600,
      vrTempC: null,
      bestDiff: null,
      blockFound: false,
    });
    expect(details.idleCause).toBeNull();
    expect(details.fansRpm).toContain(3300);
    expect(details.pools).toEqual(
      machine.pools.map(({ url, worker }, index) => ({ url, worker, isActive: index === 0 }))
    );
    expect(machine.writes).toEqual([]);
  });

  test('says that it has no pool, and adds no hashrate', async () => {
    const { report, machine } = await plugInStock(name);
    machine.activePool = null;
    expect(await report()).toMatchObject({
      measures: { hashrateThs: 0, efficiencyJth: null },
      details: { idleCause: 'no-pool' },
    });
  });

  test.each(['truncated', 'oversize', 'html'] as const)(
    'fails one poll on a reply that is %s',
    async (fault) => {
      const { read, machine } = await plugInStock(name);
      machine.faults.reply = fault;
      const failed = await read();
      expect(failed.ok).toBe(false);
      expect(JSON.stringify(failed)).not.toMatch(/bc1q|secret/);
      machine.faults.reply = null;
      expect((await read()).ok).toBe(true);
    }
  );
});

const except = (...left: string[]) => STOCK_NAMES.filter((name) => !left.includes(name));

test.each(except('braiins-s9'))(
  'a twin that takes the address of %s is told apart',
  async (name) => {
    const { report, lan, target, clock } = await plugInStock(name);
    const before = (await report()).identity.hardwareId;
    lan.swap(target.host, await lan.plug(STOCK_STAND_INS[name]({ clock })));
    const after = (await report()).identity.hardwareId;
    expect([before, after]).toEqual([expect.any(String), expect.any(String)]);
    expect(after).not.toBe(before);
  }
);

test.each(STOCK_NAMES)('no other driver takes a reading from %s', async (name) => {
  const { client, target } = await plugInStock(name);
  for (const { id } of STOCK_DRIVERS.filter(({ id }) => id !== target.driverId)) {
    expect(await client.read({ ...target, driverId: id }), id).toMatchObject({
      error: { reason: expect.stringMatching(/not-a-miner|unreachable/) },
    });
  }
});

test.each(except('braiins-mini-miner', 'elphapex-dg-home'))(
  '%s is read without a login',
  async (name) => {
    const { report } = await plugInStock(name);
    expect((await report({ login: null })).measures).toEqual((await report()).measures);
  }
);

test.each(except('whatsminer-m60s', 'elphapex-dg-home'))('%s reports a block', async (name) => {
  const { report, machine } = await plugInStock(name);
  expect((await report()).details.blockCount).toBe(0);
  machine.findBlock();
  expect(await report()).toMatchObject({
    measures: { blockFound: true },
    details: { blockCount: 1 },
  });
});

describe.each(['antminer-s19', 'braiins-mini-miner', 'elphapex-dg-home'] as const)(
  'the login of %s',
  (name) => {
    test('shows as refused once the owner changes it', async () => {
      const { read, standIn } = await plugInStock(name);
      standIn.login.password = 'changed';
      expect(await read()).toEqual({ ok: false, error: { reason: 'login-refused' } });
    });

    test('may hold any characters', async () => {
      const { read, standIn } = await plugInStock(name);
      standIn.login.password = ' pä"ss,wörd\\ ';
      expect((await read({ login: standIn.login })).ok).toBe(true);
    });

    test('is renewed when the miner lets it lapse', async () => {
      const { read, clock } = await plugInStock(name);
      await read();
      await clock.advance(2 * 3_600_000);
      expect((await read()).ok).toBe(true);
    });
  }
);

test.each(['braiins-mini-miner', 'elphapex-dg-home'] as const)(
  '%s asks for a login',
  async (name) => {
    const { read, sighting } = await plugInStock(name);
    expect(await read({ login: null })).toEqual({ ok: false, error: { reason: 'login-needed' } });
    expect((await read({ login: sighting.driver.login?.factory })).ok).toBe(true);
  }
);
