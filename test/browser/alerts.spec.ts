import { MINUTE_MS } from '@pitlamp/core/time';

import { expect, test } from './fixtures';

const SHED = { model: 'bitaxe-gamma', name: 'Shed' } as const;

test('acceptance 6: a new best difficulty notifies once, and a repeat within 10 minutes does not', async ({
  page,
  app,
  world,
}) => {
  await app.open('/alerts');
  await expect(page.getByText('No alerts yet')).toBeVisible();
  const [shed] = await app.addMiners(SHED);
  const { shown } = world.notifications;

  shed!.machine.findShare(5e9);
  await app.advance(12_000);
  await expect
    .poll(() => shown)
    .toMatchObject([
      { title: 'New best difficulty on Shed', body: '5.00G beats its old record of 4.29G.' },
    ]);

  await app.jump(8 * MINUTE_MS);
  shed!.machine.findShare(6e9);
  await app.advance(12_000);
  await expect(page.getByRole('button', { name: /6\.00G beats .* Silent/ })).toBeVisible();
  await app.open('/alerts');
  await app.poll();
  expect(shown).toHaveLength(1);
});

test('a block shows a toast, opens its miner, and stays on the Dashboard until dismissed', async ({
  page,
  app,
  world,
}) => {
  await app.open('/settings');
  const [shed] = await app.addMiners(SHED);
  const news = page.getByRole('status').filter({ hasText: 'Shed found a block!' });
  shed!.machine.findBlock();
  await app.poll();
  await expect(news).toBeVisible();
  expect(world.notifications.shown).toHaveLength(1);

  world.notifications.tap(world.notifications.shown[0]!);
  await expect(page).toHaveURL(new RegExp(`/miners/${shed!.id}$`));

  await app.open('/dashboard');
  await news.getByRole('button', { name: 'Dismiss' }).click();
  await expect(news).toBeHidden();
  await app.open('/dashboard');
  await expect(page.getByText('Shed', { exact: true })).toBeVisible();
  await expect(news).toBeHidden();
});

test('with permission refused, events are listed and the screen says how to allow them', async ({
  page,
  app,
  world,
}) => {
  world.notifications.setPermission('refused');
  await app.open('/alerts');
  const [shed] = await app.addMiners(SHED);
  shed!.machine.findShare(5e9);
  await app.poll();
  await expect(page.getByRole('button', { name: /New best .* Not delivered/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();

  world.notifications.setPermission('askable');
  await app.open('/alerts');
  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await expect(page.getByText('Notifications are off')).toBeHidden();
  await page.getByRole('radio', { name: 'Rules' }).click();
  await page.getByRole('button', { name: 'Send a test notification' }).click();
  await expect
    .poll(() => world.notifications.shown)
    .toMatchObject([{ title: 'Test notification' }]);
});

test('a free user switches an alert off, and finds the premium ones locked', async ({
  page,
  app,
  world,
}) => {
  await app.open('/alerts');
  const [shed] = await app.addMiners(SHED);
  await page.getByRole('button', { name: 'Choose your alerts' }).click();
  const records = page.getByRole('switch', { name: 'New best difficulty' });
  await records.click();
  await expect(records).not.toBeChecked();
  shed!.machine.findShare(5e9);
  await app.poll();
  expect(world.notifications.shown).toEqual([]);

  await page.getByRole('button', { name: /Temperature threshold/ }).click();
  await expect(page).toHaveURL(/upgrade$/);
});

test('a threshold typed in Fahrenheit alerts on every miner that is not muted', async ({
  page,
  app,
  world,
}) => {
  await app.open('/alerts', { tier: 'premium', preferences: { temperatureUnit: 'F' } });
  const miners = await app.addMiners(SHED, { ...SHED, name: 'Attic' });
  await page.getByRole('radio', { name: 'Rules' }).click();
  await page.getByRole('button', { name: /Temperature threshold.*158°F/ }).click();
  for (const typed of ['70', ' 149 °F']) {
    await page.getByRole('textbox', { name: 'Chip temperature' }).fill(typed);
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('Enter a temperature from 104°F to 212°F.')).toBeVisible({
      visible: typed === '70',
    });
  }

  await page.getByRole('button', { name: 'Mute or adjust a miner' }).click();
  await page.getByRole('radio', { name: /Attic/ }).click();
  await page.getByRole('button', { name: 'Mute for 8 hours' }).click();
  await expect(page.getByRole('button', { name: 'Unmute' })).toBeVisible();

  for (const { machine } of miners) machine.pinned.chipTempC = 66;
  await app.advance(24_000);
  await expect(page.getByRole('button', { name: /Attic is running hot.*Silent/ })).toBeAttached();
  await expect
    .poll(() => world.notifications.shown)
    .toMatchObject([
      {
        title: 'Shed is running hot',
        body: expect.stringContaining('151°F, and the limit is 149°F'),
      },
    ]);
});
