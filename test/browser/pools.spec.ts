import { button, confirm, drag, expectOutcome } from './changeSheet';
import { expect, test } from './fixtures';
import { pair } from './hubSteps';

test.beforeEach(({ app }) => app.open('/dashboard'));

test('acceptance 9: a pool URL without a port shows an inline error and cannot be saved', async ({
  page,
  app,
}) => {
  const [gamma] = await app.addMiners('bitaxe-gamma');
  await app.open(`/miners/${gamma!.id}/pools`);
  await button(page, /solo.pool.example.*In use/).click();

  await page.getByLabel('Pool URL').fill('stratum+tcp://pool.example');

  await expect(page.getByText('Add the pool’s port, as in :3333')).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByLabel('Pool URL').fill('stratum+tcp://pool.example:3333');
  await expect(button(page, 'Save')).toBeEnabled();
});

test('leaving an open pool asks only if something was typed', async ({ page, app }) => {
  const [gamma] = await app.addMiners('bitaxe-gamma');
  await app.open(`/miners/${gamma!.id}/pools`);
  await button(page, /solo.pool.example.*In use/).click();

  await page.getByLabel('Password').fill('secret');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.getByLabel('Password').clear();
  await button(page, 'Back').click();

  await expect(page.getByTestId('miner')).toBeVisible();
});

test('pools are reordered by dragging, and each keeps its password', async ({ page, app }) => {
  const [s19] = await app.addMiners('antminer-s19');
  const before = structuredClone(s19!.machine.pools);
  await app.open(`/miners/${s19!.id}/pools`);

  // The list takes no drag until it has measured its rows, which it gives no sign of.
  await expect(async () => {
    await drag(page, page.getByRole('img', { name: 'Drag pool 1' }), { y: 160 });
    await expect(button(page, 'Review pools')).toBeEnabled({ timeout: 3000 });
  }).toPass();
  await button(page, 'Review pools').click();
  await confirm(page);

  await expectOutcome(page, 'Applied');
  expect(s19!.machine.pools).toEqual(before.toReversed());
});

test('a pool that moves up on a miner that hides passwords asks for its own', async ({
  page,
  app,
  world,
}) => {
  const [nerd] = await app.addMiners('nerdqaxe-plusplus');
  const backup = { ...nerd!.machine.pools[1] };
  await app.open(`/miners/${nerd!.id}/pools`);

  await button(page, /solo.pool.example/).click();
  await button(page, 'Remove pool').click();
  await expect(button(page, 'Review pools')).toBeDisabled();
  await button(page, /Needs its password/).click();
  await page.getByLabel('Password').fill('d=1000');
  await button(page, 'Save').click();

  await button(page, 'Add pool').click();
  await page.getByLabel('Pool URL').fill(' Stratum+SSL://new.example:4443 ');
  await page.getByLabel('Worker').fill('wallet.desk');
  await button(page, 'Save').click();
  await button(page, 'Review pools').click();
  await confirm(page);

  await expectOutcome(page, 'Applied');
  expect(nerd!.machine.pools).toEqual([
    { ...backup, password: 'd=1000' },
    { url: 'stratum+ssl://new.example:4443', worker: 'wallet.desk', password: 'x' },
  ]);
  expect([...world.secrets.entries.values()]).toContain('d=1000');
});

test.describe('with a hub', () => {
  test.use({ runs: { hub: true } });

  test('the phone changes pools itself, the hub raises no alert, and away it cannot', async ({
    page,
    app,
    world,
  }) => {
    await app.open('/settings/hub', { tier: 'premium' });
    const [s19] = await app.addMiners('antminer-s19');
    await pair(page, world);
    await app.open(`/miners/${s19!.id}/pools`);
    await button(page, /solo.pool.example/).click();
    await page.getByLabel('Worker').fill('wallet.garage');
    await button(page, 'Save').click();
    await button(page, 'Review pools').click();
    await confirm(page);
    await expectOutcome(page, 'Applied');

    world.lan.goTo('mobile-data');
    await app.open(`/miners/${s19!.id}/pools`);
    await expect(page.getByRole('heading', { name: 'Pools', exact: true })).toBeVisible();
    await app.advance(12_000);
    await expect(page.getByText(/both must be on the same network/)).toBeVisible();
    await expect(page.getByText('wallet.garage')).toBeVisible();
    expect(
      await page.evaluate(async () => (await pitlamp()).fleet.state.getState().events)
    ).toEqual([]);
  });
});
