import { runsOf } from '@pitlamp/core/history/series';

import { expect, test } from './fixtures';
import { closeApp, pair, passAtHome, submitPairing } from './hubSteps';

test.use({ runs: { hub: true } });

test('hub: watches while the app is closed, and shows it all away from home', async ({
  page,
  app,
  world,
}) => {
  await app.open('/settings/hub', { tier: 'premium' });
  const [shed] = await app.addMiners({ model: 'bitaxe-gamma', name: 'Shed', hashrateThs: 1.2 });
  await pair(page, world);
  await closeApp(page);

  await passAtHome(world, 120_000);
  shed.machine.findShare(9e9);
  shed.machine.pinned.hashrateThs = 1.5;
  await passAtHome(world, 120_000);
  world.lan.goTo('mobile-data');
  await page.clock.setSystemTime(world.clock.now());
  await app.open('/dashboard');

  const total = page.getByRole('group', { name: 'Total hashrate' });
  await expect(page.getByText('Your hub is watching')).toBeVisible();
  await expect(total).toContainText('1.50 TH/s');
  shed.machine.pinned.hashrateThs = 1.7;
  await app.advance(20_000);
  await expect(total).toContainText('1.70 TH/s');
  await expect(page.getByText("Not on miners' network")).toBeHidden();

  await app.open('/history');
  await expect(page.getByLabel(/Last hour: from 1\.20 TH\/s to 1\.70 TH\/s/).last()).toBeVisible();
  const series = await page.evaluate(async () =>
    (await pitlamp()).fleet.readHistory({ minerId: null, metric: 'hashrateThs', range: '1h' })
  );
  expect(runsOf(series.value)).toHaveLength(1);
  expect(series.value.points.length).toBeGreaterThanOrEqual(24);

  await app.open('/alerts');
  await expect(page.getByText(/9\.00G/)).toHaveCount(1);
  expect(world.notifications.shown).toMatchObject([{ minerId: shed.id }]);
});

test('pairing says what is wrong, and keeps what was typed', async ({ page, app, world }) => {
  await app.open('/settings/hub', { tier: 'premium' });
  const { url, code } = await world.hub.invitation();

  await submitPairing(page, 'my hub', '123');
  await expect(page.getByText('That is not a web address.')).toBeVisible();
  await expect(page.getByText('A pairing code has 8 digits.')).toBeVisible();
  await submitPairing(page, url, code === '00000000' ? '11111111' : '00000000');
  await expect(page.getByText('That code is wrong.')).toBeVisible();
  await submitPairing(page, world.origin, code);
  await expect(page.getByText('That is not a Pitlamp hub')).toBeVisible();

  const json = { service: 'pitlamp-hub', hubId: 'a', protocol: 99 };
  await page.route(`${url}/health`, (route) => route.fulfill({ json }), { times: 1 });
  await submitPairing(page, url, code);
  await expect(page.getByText('The hub’s version is newer than this app')).toBeVisible();

  await world.hub.stop();
  await submitPairing(page, url, code);
  await expect(page.getByText('The hub does not answer')).toBeVisible();
  await expect(page.getByLabel('Pairing code')).toHaveValue(code);
});

test('a QR code pairs, and unpairing leaves the miners on the phone', async ({
  page,
  app,
  world,
}) => {
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await app.open('/settings/hub', { tier: 'premium' });
  await app.addMiners({ model: 'bitaxe-gamma', name: 'Shed' });

  world.hub.allowCamera(false);
  await press('Scan the QR code');
  await expect(page.getByText('Pitlamp may not use the camera')).toBeVisible();
  world.hub.allowCamera(true);
  await press('Scan the QR code');
  await press('Aim at a menu');
  await expect(page.getByText('That QR code is not from a Pitlamp hub.')).toBeVisible();
  await press('Aim at the hub');
  await expect(page.getByLabel('Hub URL')).toHaveValue(`${world.origin}/hub`);
  await press('Pair');
  await expect(page.getByText('This phone', { exact: true })).toBeVisible();

  const { url, code } = await world.hub.invitation();
  await page.request.post(`${url}/pair`, { data: { code, name: 'Old tablet' } });
  await app.advance(10_000);
  await press('Remove Old tablet');
  await press('Remove');
  await expect(page.getByText('Old tablet')).toHaveCount(0);

  await page.getByRole('button', { name: /Address/ }).click();
  await page.getByLabel('Hub URL').fill(world.origin);
  await press('Save');
  await expect(page.getByText('so the old one stays')).toBeVisible();
  await page.getByLabel('Hub URL').fill(`${url}/`);
  await press('Save');
  await expect(page.getByLabel('Hub URL')).toBeHidden();

  await press('Unpair this phone');
  await press('Unpair');
  await expect(page.getByLabel('Hub URL')).toHaveValue('');
  await app.open('/dashboard');
  await expect(page.getByText('Shed')).toBeVisible();
  await expect(page.getByText(/is watching/)).toBeHidden();
});

test('the phone takes over while the hub is down, and says so', async ({ page, app, world }) => {
  await app.open('/settings/hub', { tier: 'premium' });
  const [shed] = await app.addMiners('bitaxe-gamma');
  await pair(page, world);
  await app.open('/dashboard');
  await expect(page.getByText('Your hub is watching')).toBeVisible();

  await world.hub.stop();
  shed.machine.pinned.hashrateThs = 2.5;
  await app.advance(20_000);
  await expect(page.getByText('Hub unavailable. This phone is watching')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Total hashrate' })).toContainText('2.50 TH/s');

  await world.hub.start();
  await app.advance(6000);
  await expect(page.getByText('Your hub is watching')).toBeVisible();
});

test('the hub is locked on the free tier', async ({ page, app }) => {
  await app.open('/settings/hub');
  await page.getByRole('button', { name: 'See Premium' }).click();
  await expect(page.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
});

test('the workbench shows a code that pairs', async ({ page, app, world }) => {
  await page.goto('/workbench');
  const panel = page.getByRole('region', { name: 'Hub' });
  const code = await panel.getByText(/^\d{4} \d{4}$/).innerText();
  await app.open('/settings/hub', { tier: 'premium' });
  await submitPairing(page, `${world.origin}/hub`, code);
  await expect(page.getByRole('group', { name: 'Status' })).toContainText('Watching');
});
