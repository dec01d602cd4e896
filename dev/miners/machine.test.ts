import { expect, test } from 'vitest';

import { createManualClock } from '../../test/support/clock';
import { Machine } from './machine';

const RATED = { hashrateThs: 1, powerW: 18, chipTempC: 58 };

function setUp() {
  const clock = createManualClock();
  const model = { name: 'any', frequencyMhz: 500, coreVoltageMv: 1150, ...RATED };
  return { clock, machine: new Machine(model, { clock }) };
}

test('an overclock needs voltage, and costs power and heat', () => {
  const { machine } = setUp();
  expect(machine.read()).toMatchObject({ ...RATED, errorPct: 0 });
  machine.configure({ frequencyMhz: 600 });
  expect(machine.read().errorPct).toBeGreaterThan(10);
  machine.configure({ coreVoltageMv: 1250 });
  expect(machine.read()).toMatchObject({ hashrateThs: 1.2, errorPct: 0 });
  expect(machine.read().powerW).toBeGreaterThan(1.2 * RATED.powerW);
  expect(machine.read().chipTempC).toBeGreaterThan(RATED.chipTempC);
});

test('a reboot takes time, applies stored settings and forgets the session', async () => {
  const { clock, machine } = setUp();
  machine.findBlock();
  machine.configure({ frequencyMhz: 400 }, 'after-restart');
  expect(machine.read().hashrateThs).toBe(1);
  machine.reboot();
  expect(machine.isBooting).toBe(true);
  await clock.advance(machine.rebootMs + 5000);
  expect(machine).toMatchObject({ isBooting: false, blockCount: 1, sessionBestDiff: 0 });
  expect(machine.read()).toMatchObject({ hashrateThs: 0.8, uptimeS: 5 });
});

test('shares rise only while it mines', async () => {
  const { clock, machine } = setUp();
  const before = machine.read().sharesAccepted;
  machine.activePool = null;
  await clock.advance(60_000);
  expect(machine.read()).toMatchObject({ hashrateThs: 0, sharesAccepted: before });
  machine.activePool = 0;
  await clock.advance(60_000);
  expect(machine.read().sharesAccepted).toBe(before + 5);
});
