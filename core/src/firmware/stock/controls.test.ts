import { describe, expect, test } from 'vitest';

import { plugInStock, STOCK_NAMES } from '../../../../test/support/stockMiners';
import type { SocketRequest } from '../../ports/transport';
import { createMinerClient } from '../client';
import { MinerError } from '../failure';
import { STOCK_DRIVERS } from './drivers';

const NEW_POOL = { url: 'stratum+tcp://new.example:3333', worker: 'me.rig', password: 'd=4096' };

test('each model offers only the controls that are known to work on it', async () => {
  const offered: Record<string, string> = {};
  for (const name of STOCK_NAMES) {
    const { identity } = await (await plugInStock(name)).report();
    offered[name] = identity.capabilities.join(' ');
  }
  expect(offered).toEqual({
    'avalon-nano-3': '',
    'avalon-nano-3s': 'work-mode fan identify restart pools',
    'avalon-mini-3': 'work-mode pause restart',
    'avalon-q': 'work-mode pause restart',
    'antminer-s9': 'restart',
    'antminer-s19': 'pause identify restart pools',
    'antminer-l3-plus': 'restart',
    'antminer-l9': 'pause identify restart pools',
    'braiins-mini-miner': 'power-target pause identify restart pools',
    'braiins-s9': 'pause',
    'luxos-s19': 'work-mode pause identify restart',
    'vnish-s21': 'work-mode pause identify restart pools',
    'whatsminer-m30s': '',
    'whatsminer-m60s': '',
    'elphapex-dg-home': 'restart',
  });
});

test.each([
  'avalon-nano-3s',
  'avalon-q',
  'antminer-s9',
  'antminer-s19',
  'braiins-mini-miner',
  'luxos-s19',
  'vnish-s21',
  'elphapex-dg-home',
] as const)('%s restarts on one command', async (name) => {
  const { restart, report, machine, clock } = await plugInStock(name);
  machine.rebootMs = 0;
  await restart();
  await clock.advance(30_000);
  expect(machine.writes).toHaveLength(1);
  expect((await report()).measures.uptimeS).toBe(30);
});

test.each([
  'avalon-q',
  'avalon-mini-3',
  'antminer-s19',
  'braiins-mini-miner',
  'braiins-s9',
  'luxos-s19',
  'vnish-s21',
] as const)('%s pauses and resumes, and keeps its pools', async (name) => {
  const { change, settings, report, machine, clock } = await plugInStock(name);
  const pools = structuredClone(machine.pools);
  for (const paused of [true, false]) {
    expect(await change({ paused })).toEqual({ ok: true, value: 'live' });
    await clock.advance(5000);
    expect((await settings()).current.paused).toBe(paused);
    expect((await report()).details.idleCause).toBe(paused ? 'paused' : null);
  }
  expect(machine.writes).toHaveLength(2);
  expect(machine.pools).toEqual(pools);
});

test.each([
  'avalon-nano-3s',
  'antminer-s19',
  'braiins-mini-miner',
  'luxos-s19',
  'vnish-s21',
] as const)('%s starts its light, and the next call leaves it as it was', async (name) => {
  const { identify, standIn } = await plugInStock(name);
  const before = structuredClone(standIn.state);
  expect((await identify()).ok).toBe(true);
  expect(standIn.state).not.toEqual(before);
  await identify();
  expect(standIn.state).toEqual(before);
});

describe.each(['avalon-nano-3s', 'antminer-s19', 'braiins-mini-miner', 'vnish-s21'] as const)(
  'the pools of %s',
  (name) => {
    test('keep their own passwords when they are reordered', async () => {
      const { pools, savePools, restart, machine } = await plugInStock(name);
      const wanted = [machine.pools[1], NEW_POOL, machine.pools[0]];
      machine.rebootMs = 0;
      expect((await savePools(wanted)).ok).toBe(true);
      await restart();
      expect(machine.pools).toEqual(wanted);
      expect((await pools()).pools).toEqual(
        wanted.map((pool, slot) => ({
          ...pool,
          slot,
          isActive: slot === 0,
          password: name === 'braiins-mini-miner' ? null : pool.password,
        }))
      );
    });

    test('are not written with a password missing, or without the right login', async () => {
      const { savePools, machine, standIn } = await plugInStock(name);
      const wrong = { ...standIn.login, password: 'wrong' };
      const outcomes = [
        await savePools([NEW_POOL, { ...NEW_POOL, password: null }]),
        await savePools([NEW_POOL], { login: null }),
        await savePools([NEW_POOL], { login: wrong }),
      ];
      expect(outcomes).toEqual(
        ['rejected', 'login-needed', 'login-refused'].map((reason) => ({
          ok: false,
          error: { reason },
        }))
      );
      expect(machine.writes).toEqual([]);
    });
  }
);

describe('Avalon', () => {
  test.each([
    ['avalon-nano-3s', 'high', '0,workmode,set,2'],
    ['avalon-q', 'super', '0,workmode,set,2'],
    ['avalon-mini-3', 'night', '0,workmode,set,2'],
    ['avalon-mini-3', 'heater', '0,workmode,set,0'],
  ] as const)('%s takes the mode "%s" by its own number', async (name, workMode, payload) => {
    const { change, settings, report, machine } = await plugInStock(name);
    await change({ workMode });
    expect(machine.writes).toEqual([{ command: 'ascset', payload }]);
    expect((await settings()).current.workMode).toBe(workMode);
    expect((await report()).details.workMode).toBe(workMode);
  });

  test("is not sent another model's mode", async () => {
    const { change, machine } = await plugInStock('avalon-mini-3');
    expect((await change({ workMode: 'high', workLevel: 'eco' })).ok).toBe(false);
    expect(machine.writes).toEqual([]);
  });

  test('takes a level on the Mini 3', async () => {
    const { change, settings } = await plugInStock('avalon-mini-3');
    await change({ workLevel: 'eco' });
    expect((await settings()).current).toEqual({
      workMode: 'mining',
      workLevel: 'eco',
      paused: false,
    });
  });

  test('gives its reason for refusing a mode', async () => {
    const { change, standIn } = await plugInStock('avalon-nano-3s');
    standIn.state.isCalibrating = true;
    expect(await change({ workMode: 'low' })).toMatchObject({
      error: { reason: 'rejected', detail: 'ASC 0 set failed: current mode 1 is caling' },
    });
  });

  test('takes a manual fan, and goes back to automatic', async () => {
    const { change, report } = await plugInStock('avalon-nano-3s');
    await change({ fanMode: 'manual', fanPct: 80 });
    expect((await report()).measures.fanPct).toBe(80);
    await change({ fanMode: 'auto' });
    expect((await report()).measures.fanPct).toBe(55);
  });

  test('shows new pools only after a restart, though its answer is not JSON', async () => {
    const { savePools, pools } = await plugInStock('avalon-nano-3s');
    const before = await pools();
    expect(await savePools([NEW_POOL])).toEqual({ ok: true, value: 'hidden-until-restart' });
    expect(await pools()).toEqual(before);
  });

  test('is not sent a field that a comma would cut short', async () => {
    const { savePools, machine } = await plugInStock('avalon-nano-3s');
    expect((await savePools([NEW_POOL, { ...NEW_POOL, password: 'c=BTC,d=1' }])).ok).toBe(false);
    expect(machine.writes).toEqual([]);
  });
});

describe('Antminer', () => {
  test('keeps its fan, level and mode when its pools change, and clears spare slots', async () => {
    const { savePools, standIn, machine } = await plugInStock('antminer-s19');
    const config = {
      'bitmain-fan-ctrl': true,
      'bitmain-fan-pwm': '65',
      'bitmain-freq-level': '90',
      'bitmain-work-mode': '3',
    };
    standIn.state.config = { ...config };
    await savePools([NEW_POOL]);
    expect(machine.pools).toEqual([NEW_POOL]);
    expect(standIn.state.config).toEqual(config);
  });

  test('is not put to sleep with a configuration that came back blank', async () => {
    const { change, machine } = await plugInStock('antminer-s19');
    machine.faults.omit = ['url'];
    expect((await change({ paused: true })).ok).toBe(false);
    expect(machine.writes).toEqual([]);
  });

  test('is not put to sleep from low power, from which it would wake at full power', async () => {
    const { change, standIn, machine } = await plugInStock('antminer-s19');
    standIn.state.config['bitmain-work-mode'] = '3';
    expect(await change({ paused: true })).toMatchObject({ error: { reason: 'rejected' } });
    expect(machine.writes).toEqual([]);
  });

  test('is not shown as paused while it hashes on in sleep mode', async () => {
    const { report, standIn } = await plugInStock('antminer-s19');
    standIn.state.config['bitmain-work-mode'] = '1';
    expect((await report()).details.idleCause).toBeNull();
  });

  test('is never sent a configuration if it is an S9', async () => {
    const { change, savePools, machine } = await plugInStock('antminer-s9');
    const outcomes = [await change({ paused: true }), await savePools([NEW_POOL])];
    expect(outcomes).toMatchObject([{ ok: false }, { ok: false }]);
    expect(machine.writes).toEqual([]);
  });
});

describe('Braiins OS', () => {
  test('takes a power target in its own range, and explains a refusal', async () => {
    const { change, settings } = await plugInStock('braiins-mini-miner');
    await change({ powerTargetW: 30 });
    expect(await change({ powerTargetW: 90 })).toMatchObject({
      error: { reason: 'rejected', detail: 'Power target must be 20 to 45 W' },
    });
    expect(await settings()).toEqual({
      current: { paused: false, powerTargetW: 30 },
      offers: { powerTargetW: { range: { min: 20, max: 45 }, stock: 38 } },
    });
  });

  test('offers no power target without a range', async () => {
    const { settings, machine } = await plugInStock('braiins-mini-miner');
    machine.faults.omit = ['tuner_constraints'];
    expect((await settings()).offers).toEqual({});
  });

  test('leaves pools alone where a write would drop a second group', async () => {
    const { report, savePools, standIn, machine } = await plugInStock('braiins-mini-miner');
    standIn.state.otherGroups = [{ name: 'Solo', pools: [{ url: NEW_POOL.url, user: 'me' }] }];
    expect((await report()).identity.capabilities).not.toContain('pools');
    expect((await savePools([NEW_POOL])).ok).toBe(false);
    expect(machine.writes).toEqual([]);
  });
});

describe('LuxOS', () => {
  test('offers its profiles coolest first, without overclocks', async () => {
    const { settings } = await plugInStock('luxos-s19');
    expect((await settings()).offers).toEqual({ workMode: ['345MHz', '445MHz', 'default'] });
  });

  test.each([true, false])(
    'leaves thermal management %s and frees the session',
    async (isManaged) => {
      const { change, standIn } = await plugInStock('luxos-s19');
      standIn.state.isManaged = isManaged;
      await change({ workMode: '445MHz' });
      expect(standIn.state).toMatchObject({ profile: '445MHz', isManaged, sessionId: null });
    }
  );

  test('gets its thermal management back after a write that hangs', async () => {
    const { lan, clock, target, standIn } = await plugInStock('luxos-s19');
    async function socket(request: SocketRequest) {
      if (!request.text.includes('profileset')) return lan.transport.socket(request);
      await clock.advance(request.timeoutMs);
      throw new MinerError('timeout');
    }
    const client = createMinerClient({
      transport: { ...lan.transport, socket },
      clock,
      drivers: STOCK_DRIVERS,
    });
    const written = await client.operate(
      target,
      async ({ control }, link) => control?.settings?.write(link, { workMode: '445MHz' }),
      { deadlineMs: 45_000 }
    );
    expect(written).toMatchObject({ error: { reason: 'timeout' } });
    expect(standIn.state).toMatchObject({ isManaged: true, sessionId: null });
  });

  test('leaves a session that someone else holds', async () => {
    const { change, standIn, machine } = await plugInStock('luxos-s19');
    standIn.state.sessionId = 'theirs';
    expect(await change({ paused: true })).toMatchObject({
      error: { reason: 'rejected', detail: 'Another session is active' },
    });
    expect([standIn.state.sessionId, machine.paused]).toEqual(['theirs', false]);
  });
});

test('VNish changes its preset and nothing beside it, and hides unsafe ones', async () => {
  const { change, settings, standIn } = await plugInStock('vnish-s21');
  const { overclock } = standIn.state;
  expect(await change({ workMode: '2400 W' })).toEqual({ ok: true, value: 'after-restart' });
  expect(standIn.state.overclock).toEqual({ ...overclock, preset: '2400' });
  expect(await settings()).toEqual({
    current: { paused: false, workMode: '2400 W' },
    offers: { workMode: ['2400 W', '2850 W', '3300 W'] },
  });
});
