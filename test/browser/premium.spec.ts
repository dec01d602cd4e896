import { driveApp } from './app';
import { PHONE } from './chromium';
import { expect, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const fact = (page, name) => page.getByRole('group', { name, exact: true });

async function buy(page, plan, action) {
  await page.getByRole('radio', { name: plan }).click();
  await button(page, action).click();
}

test('acceptance 12: a lifetime purchase is restored on a reinstall, and unlocks history', async ({
  page,
  app,
  world,
  browser,
}) => {
  await app.open('/upgrade');
  await buy(page, 'Lifetime', 'Buy lifetime');
  await expect(page.getByText('It is yours for life.')).toBeVisible();
  await page.close();

  // The store is out of reach at the first launch, so that only Restore can bring the purchase back.
  world.backend.store.failWith('unavailable');
  const fresh = await browser.newPage(PHONE);
  const reinstalled = driveApp(fresh, world);
  await reinstalled.open('/dashboard');
  const [miner] = await reinstalled.addMiners('bitaxe-gamma');
  await reinstalled.open(`/history?minerId=${miner.id}`);
  await fresh.getByRole('radio', { name: '30d, needs Premium' }).click();
  await expect(fresh.getByText('Store unavailable')).toBeVisible();

  world.backend.store.failWith(null);
  await button(fresh, 'Restore purchases').click();
  await expect(fresh.getByText('Purchases restored')).toBeVisible();
  await expect(fresh.getByText('Premium is active')).toBeVisible();
  await button(fresh, 'Back').click();
  for (const name of ['7d', '30d', '1y']) {
    await fresh.getByRole('radio', { name, exact: true }).click();
    await expect(fresh.getByRole('radio', { name, exact: true })).toBeChecked();
  }
  await fresh.close();
});

test('the plans show the store’s prices, its trial and the terms', async ({ page, app }) => {
  await app.open('/upgrade');
  await expect(page.getByRole('radio')).toHaveText([
    /Monthly\$2\.99a month/,
    /Yearly7 days free\$19\.99a year/,
    /Lifetime\$49\.99once/,
  ]);
  await expect(page.getByText('7 days free, then $19.99 a year until you cancel.')).toBeVisible();
  await expect(page.getByText('at least 24 hours before')).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['Privacy policy', 'Terms of use']);
});

test('a purchase that does not go through says why and leaves the tier alone', async ({
  page,
  app,
  world,
}) => {
  await app.open('/upgrade');
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();

  for (const [failure, message] of [
    ['cancelled', 'You were not charged.'],
    ['failed', 'The store could not complete that'],
    ['unavailable', 'Store unavailable'],
    ['pending', 'Purchase pending'],
  ] as const) {
    world.backend.store.failWith(failure);
    await buy(page, 'Monthly', 'Subscribe');
    await expect(page.getByText(message)).toBeVisible();
    await expect(page.getByText('Pitlamp Premium')).toBeVisible();
  }

  await world.backend.store.approvePending();
  await expect(page.getByText('You are on the monthly plan.')).toBeVisible();
  await expect(page.getByText('Purchase pending')).toBeHidden();
});

test('buying lifetime beside a subscription warns that the subscription goes on', async ({
  page,
  app,
}) => {
  await app.open('/upgrade');
  await buy(page, 'Yearly', 'Start free trial');
  await expect(page.getByText('You are on the yearly plan.')).toBeVisible();
  await buy(page, 'Lifetime', 'Buy lifetime');
  await expect(page.getByText('You also have a subscription')).toBeVisible();
  await expect(button(page, 'Manage subscription')).toBeVisible();
});

test('an unreachable store keeps the cached tier and shows its age', async ({
  page,
  app,
  world,
}) => {
  await app.open('/settings/account', { tier: 'premium' });
  await expect(fact(page, 'Tier')).toContainText('Premium');

  world.backend.store.failWith('unavailable');
  await app.jump(3.5 * 3_600_000);
  await app.open('/settings/account');
  await button(page, 'Check now').click();
  await expect(page.getByText('Store unavailable')).toBeVisible();
  await expect(fact(page, 'Tier')).toContainText('Premium');
  await expect(fact(page, 'Last checked')).toContainText('3 hours ago');
});

test('a downgrade polls the first three miners, locks the rest and deletes nothing', async ({
  page,
  app,
}) => {
  await app.open('/dashboard', { tier: 'premium' });
  const names = ['One', 'Two', 'Three', 'Four', 'Five'];
  const miners = await app.addMiners(
    ...names.map((name) => ({ model: 'bitaxe-gamma', name }) as const)
  );

  const polled = new Set();
  page.on('websocket', (bridge) =>
    bridge.on('framesent', ({ payload }) => polled.add(JSON.parse(String(payload)).input?.host))
  );
  async function namesPolled() {
    await app.poll();
    polled.clear();
    await app.poll();
    return miners.filter(({ host }) => polled.has(host)).map(({ name }) => name);
  }

  await page.setViewportSize({ width: 390, height: 1800 });
  await app.open('/dashboard');
  await app.setTier('free');
  await expect(page.getByText('Locked', { exact: true })).toHaveCount(2);
  expect(await namesPolled()).toEqual(['One', 'Two', 'Three']);

  await app.setTier('premium');
  await expect(page.getByText('Locked', { exact: true })).toHaveCount(0);
  expect(await namesPolled()).toEqual(names);
});
