import { expect, test } from './fixtures';

const figure = (page, name) => page.getByRole('group', { name, exact: true });
const rows = (page) => page.getByTestId('miner');
const row = (page, name) => rows(page).filter({ hasText: name });

const DESK = { model: 'bitaxe-gamma', name: 'Desk', hashrateThs: 1.2, powerW: 18 };
const SHED = { model: 'bitaxe-ultra', name: 'Shed', hashrateThs: 0.5, powerW: 12 };

test.beforeEach(({ app }) => app.open());

test('acceptance 4: an unplugged miner goes offline and the totals drop', async ({
  page,
  app,
  world,
}) => {
  const [, shed] = await app.addMiners(DESK, SHED);
  await expect(figure(page, 'Total hashrate')).toContainText('1.70 TH/s');
  await expect(figure(page, 'Efficiency')).toContainText('17.6 J/TH');

  world.lan.unplug(shed.host);
  await app.advance(15_000);
  await expect(figure(page, 'Online')).toContainText('2/2');
  await app.advance(30_000);

  await expect(row(page, 'Shed')).toContainText('Offline');
  await expect(figure(page, 'Total hashrate')).toContainText('1.20 TH/s');
  await expect(figure(page, 'Power')).toContainText('18.0 W');
  await expect(figure(page, 'Online')).toContainText('1/2');
});

test('acceptance 5: a missing VR sensor reads "not reported"', async ({ page, app }) => {
  await app.addMiners(SHED);
  await row(page, 'Shed').click();

  await expect(figure(page, 'VR temperature')).toContainText('not reported');
  await expect(figure(page, 'Hashrate')).toContainText('500 GH/s');
});

test('a fan that gives no percentage is shown by its speed', async ({ page, app }) => {
  await app.addMiners('antminer-s19');
  await rows(page).click();

  await expect(figure(page, 'Fan')).toHaveText('Fan3,300 / 3,300 RPM');
});

test('away from home the last known values stay, also after a restart', async ({
  page,
  app,
  world,
}) => {
  await app.addMiners(DESK);
  await app.poll();
  world.lan.goTo('mobile-data');
  await app.advance(70_000);
  await app.open();

  await expect(page.getByText("Not on miners' network")).toBeVisible();
  await expect(page.getByText(/Last reading: \d+ minutes? ago/)).toBeVisible();
  await expect(row(page, 'Desk')).toContainText('1.20 TH/s');
});

test('a paused miner is online, says why it idles and adds no hashrate', async ({ page, app }) => {
  const [desk] = await app.addMiners(DESK, SHED);
  desk.machine.paused = true;
  await app.poll();

  await expect(row(page, 'Desk')).toContainText('Paused');
  await expect(figure(page, 'Total hashrate')).toContainText('500 GH/s');
  await expect(figure(page, 'Online')).toContainText('2/2');
});

test('a reply over the size limit fails that miner only, with the reason', async ({
  page,
  app,
}) => {
  const [desk, shed] = await app.addMiners(DESK, SHED);
  desk.machine.faults.reply = 'oversize';
  shed.machine.pinned.chipTempC = 71;
  await app.poll();

  await expect(row(page, 'Shed')).toContainText('71°C');
  await expect(row(page, 'Shed')).toContainText('Hot');
  await row(page, 'Desk').click();
  await expect(page.getByText('The reply was larger than 1 MB.')).toBeVisible();
});

test('the list is searched, sorted and put in the user’s own order', async ({ page, app }) => {
  await app.addMiners(SHED, DESK);
  await page.getByLabel('Search miners').fill(' DESK');
  await expect(rows(page)).toHaveText([/Desk/]);
  await page.getByLabel('Search miners').fill('cellar');
  await page.getByRole('button', { name: 'Show all miners' }).click();

  const isAbove = (upper, lower) => async () =>
    (await row(page, upper).boundingBox())?.y < (await row(page, lower).boundingBox())?.y;
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Arrange miners' }).click();
  await page.getByRole('button', { name: 'Move Desk up' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect.poll(isAbove('Desk', 'Shed')).toBe(true);

  await page.getByRole('button', { name: 'Sort and filter' }).click();
  await page.getByRole('radio', { name: 'Offline' }).click();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Showing 0 of 2')).toBeVisible();
});

test('deleting a miner asks first', async ({ page, app }) => {
  await app.addMiners(DESK);
  await row(page, 'Desk').click();
  await page.getByRole('button', { name: 'Delete miner' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Delete miner' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No miners yet')).toBeVisible();
});

test('theme, layout and temperature unit apply at once and are kept', async ({ page, app }) => {
  await app.addMiners({ ...SHED, chipTempC: 60 });
  await page.getByRole('tab', { name: 'Settings' }).click();
  for (const name of ['Light', 'Table', '°F']) await page.getByRole('radio', { name }).click();
  await app.open('/dashboard');

  await expect(row(page, 'Shed')).toHaveText('Shed500 GH/s12.0 W140°F');
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toHaveCSS(
    'color',
    'rgb(17, 17, 17)'
  );
});

test('the share card is a picture of the totals, without names or addresses', async ({
  page,
  app,
}) => {
  const [desk] = await app.addMiners(DESK);
  desk.machine.findShare(7.5e12);
  await app.poll();
  await app.open('/share');

  const card = figure(page, 'Best difficulty').locator('..');
  await expect(card).toContainText(/1\.20 TH\/s.*7\.50T/);
  await expect(card).not.toContainText(new RegExp(`Desk|${desk.host}`));
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  const [png] = await (await (await download).createReadStream()).toArray();
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1080]);
});

test('the Dashboard opens on the last known values before the database does', async ({
  page,
  app,
}) => {
  const [desk] = await app.addMiners(DESK);
  await expect(row(page, 'Desk')).toContainText('1.20 TH/s');

  await page.context().route('**/*.wasm', () => undefined);
  await page.reload({ waitUntil: 'commit' });

  await expect(row(page, 'Desk')).toContainText('1.20 TH/s');
  await expect(page.getByText('Last hour')).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    desk.machine.pools[0].worker
  );
});
