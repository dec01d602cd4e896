import { readFile } from 'node:fs/promises';

import { expect, test } from './fixtures';

const choose = (scope, name) => scope.getByRole('radio', { name, exact: true }).click();

async function expectFigures(scope, figures) {
  for (const [name, value] of Object.entries(figures)) {
    await expect(scope.getByRole('group', { name })).toHaveText(name + value);
  }
}

async function addSteadyMiner(app, world, name, readings, model = 'bitaxe-gamma') {
  const miner = await world.miners.plug(model);
  Object.assign(miner.machine.pinned, readings);
  return app.addMiner(miner, name);
}

test.use({ timezoneId: 'Asia/Kolkata' });

test("History shows a miner's true readings in local time, and exports them", async ({
  page,
  app,
  world,
}) => {
  await app.open('/dashboard');
  const miner = await addSteadyMiner(app, world, '=Shed', { hashrateThs: 1, chipTempC: 58 });
  await page.evaluate(async () => (await pitlamp()).fleet.stop());
  for (const hashrateThs of [1, 1.6, 1.3]) {
    miner.machine.pinned.hashrateThs = hashrateThs;
    await app.jump(10_000);
    await app.poll();
  }
  await page.getByRole('button', { name: 'Last hour' }).click();
  await page.getByRole('button', { name: 'All miners' }).click();
  await choose(page, '=Shed');
  await expectFigures(page, { Minimum: '1.00 TH/s', Maximum: '1.60 TH/s' });

  const rows = page.getByRole('group', { name: /\d\d:\d\d:\d\d/ });
  await expect(rows).toContainText(['1.30 TH/s', '1.60 TH/s', '1.00 TH/s']);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as CSV' }).click();
  const [, ...lines] = (await readFile(await (await download).path(), 'utf8')).split('\r\n');
  expect(lines.at(-1)).toMatch(/\+05:30,"'=Shed",1\.3,1\.3,1\.3$/);
  const takenAt = new Date(lines.at(-1).split(',')[0]);
  const localTime = takenAt.toLocaleTimeString('en-US', { timeZone: 'Asia/Kolkata' });
  await expect(rows.first()).toContainText(localTime);
  await expectFigures(page, { Average: `${(1 + 0.9 / lines.length).toFixed(2)} TH/s` });

  await choose(page, 'Chip temp');
  await expectFigures(page, { Average: '58°C' });
});

test('the fleet adds up by algorithm, and a missing sensor has no line', async ({
  page,
  app,
  world,
}) => {
  await app.open('/history');
  await expect(page.getByText('History begins with your first miner')).toBeVisible();
  await addSteadyMiner(app, world, 'Gamma', { hashrateThs: 1.5, powerW: 25 });
  const ultra = await addSteadyMiner(
    app,
    world,
    'Ultra',
    { hashrateThs: 0.5, powerW: 15 },
    'bitaxe-ultra'
  );
  await addSteadyMiner(app, world, 'Doge', { hashrateThs: 0.002 }, 'elphapex-dg-home');
  await app.advance(20_000);

  await expectFigures(page, { Maximum: '2.00 TH/s' });
  await choose(page, 'Efficiency');
  await expectFigures(page, { Maximum: '20.0 J/TH' });
  await choose(page, 'Hashrate');
  await choose(page, 'Scrypt');
  await expectFigures(page, { Maximum: '2.00 GH/s' });

  await app.open(`/history?minerId=${ultra.id}`);
  await expectFigures(page, { Average: '500 GH/s' });
  await choose(page, 'VR temp');
  await expect(page.getByText('No readings in this range')).toBeVisible();
});

test('a month of history needs Premium, and shows a short heat spike', async ({
  page,
  app,
  world,
}) => {
  await app.open('/history');
  await addSteadyMiner(app, world, 'Gamma', { chipTempC: 60 });
  world.history.addMonth();
  await page.getByText('A month of readings was added').click();

  await choose(page, '30d, needs Premium');
  await expect(page.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
  await app.setTier('premium');
  await page.getByRole('button', { name: 'Back' }).click();
  await choose(page, 'Chip temp');
  await page.getByRole('button', { name: 'Show full screen' }).click();

  const fullScreen = page.getByRole('dialog');
  await choose(fullScreen, '30d');
  await expectFigures(fullScreen, { Average: '60°C' });
  await expect(fullScreen.getByRole('group', { name: 'Maximum' })).toHaveText(/8\d°C/);
  const chart = fullScreen.getByRole('img', { name: /Last 30 days/ });
  await chart.locator('svg').hover();
  await expect(chart).toContainText(/\d\d:30/);
});
