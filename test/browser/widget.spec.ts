import { DAY_MS, MINUTE_MS } from '@pitlamp/core/time';

import { expect, test } from './fixtures';

const miner = (name, hashrateThs = 1) => ({ model: 'bitaxe-gamma', name, hashrateThs, powerW: 20 });
const previewOf = (page) => page.getByRole('group', { name: 'Preview' });
const switchOf = (page, name) => page.getByRole('switch', { name, exact: true });

test('acceptance 10: a widget of 2 miners with power only shows totals, 2 rows and a time', async ({
  page,
  app,
  world,
}) => {
  await app.open('/settings');
  await app.addMiners(miner('Desk', 1), miner('Shed', 2), miner('Attic', 4));
  await page.getByRole('button', { name: /widget/i }).click();
  for (const name of ['Desk', 'Shed', 'Temperatures']) await switchOf(page, name).click();
  await expect(switchOf(page, 'Power')).toBeChecked();

  await expect.poll(world.widget.shown).toMatchObject({
    headline: '7.00 TH/s',
    totals: '3/3 online · 60.0 W',
    rows: [
      { name: 'Desk', address: '', cells: ['1.00 TH/s', '20.0 W'] },
      { name: 'Shed', address: '', cells: ['2.00 TH/s', '20.0 W'] },
    ],
    updated: { sameDay: expect.stringMatching(/^Updated \d\d:\d\d/) },
  });
  await expect(previewOf(page)).toHaveText(
    /^7.00 TH\/sUpdated \d\d:\d\d.*60.0 WDesk1.00 TH\/s20.0 WShed2.00 TH\/s20.0 W$/
  );
});

test('with no miners, the widget says so and the screen leads to Add Miner', async ({
  page,
  app,
  world,
}) => {
  await app.open('/settings/widget');
  await expect(previewOf(page)).toContainText('No miners yet');
  await expect.poll(world.widget.shown).toMatchObject({ headline: 'No miners yet', rows: [] });
  await page.getByRole('button', { name: 'Add a miner' }).last().click();
  await expect(page).toHaveURL(/\/add/);
});

test('three miners fill the widget, and a deleted one frees its place', async ({
  page,
  app,
  world,
}) => {
  await app.open('/settings/widget', { tier: 'premium' });
  const [first] = await app.addMiners(...['A', 'B', 'C', 'D'].map((name) => miner(name)));
  for (const name of ['A', 'B', 'C']) await switchOf(page, name).click();
  await expect(switchOf(page, 'D')).toBeDisabled();

  await page.evaluate(async (id) => (await pitlamp()).fleet.removeMiner(id), first.id);
  await switchOf(page, 'D').click();
  await expect
    .poll(() => world.widget.shown()?.rows.map(({ name }) => name))
    .toEqual(['B', 'C', 'D']);
});

test('an offline miner and a locked one are marked', async ({ page, app, world }) => {
  await app.open('/settings/widget', { tier: 'premium' });
  const [first] = await app.addMiners(...['A', 'B', 'C', 'D'].map((name) => miner(name)));
  for (const name of ['A', 'D']) await switchOf(page, name).click();
  world.lan.unplug(first.host);
  await app.setTier('free');
  await app.advance(45_000);

  await expect.poll(world.widget.shown).toMatchObject({
    headline: '2.00 TH/s',
    rows: [
      { status: 'Offline', cells: [] },
      { status: 'Locked', cells: [] },
    ],
  });
});

test('away from home the task keeps the last values, and the next day they show their date', async ({
  page,
  app,
  world,
}) => {
  await app.open('/settings');
  await app.addMiners(miner('Desk'));
  await app.wakeInBackground();
  const atHome = world.widget.shown();
  expect(atHome.headline).toBe('1.00 TH/s');

  world.lan.goTo('mobile-data');
  await app.jump(DAY_MS);
  await app.wakeInBackground();
  expect(world.widget.shown()).toEqual(atHome);
  await app.open('/settings/widget');
  await expect(previewOf(page)).toHaveText(/^1.00 TH\/sUpdated [A-Z][a-z]{2} \d/);
});

test('the task raises a new alert, and not one that the open app raised', async ({ page, app }) => {
  const alerts = () =>
    page.evaluate(async () =>
      (await pitlamp()).fleet.state.getState().events.map(({ ruleType }) => ruleType)
    );
  await app.open('/settings');
  const [{ machine }] = await app.addMiners(miner('Desk'));
  machine.findShare(9e10);
  await app.poll();
  await app.jump(15 * MINUTE_MS);
  await app.wakeInBackground();
  expect(await alerts()).toEqual(['new-best-diff']);

  machine.findShare(9e11);
  await app.wakeInBackground();
  expect(await alerts()).toEqual(['new-best-diff', 'new-best-diff']);
});
