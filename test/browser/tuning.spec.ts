import { button, confirm } from './changeSheet';
import { expect, test } from './fixtures';

test('presets and changes to several miners are locked on the free tier', async ({ page, app }) => {
  await app.open('/bulk');
  await expect(page.getByText('Changing several miners needs Premium')).toBeVisible();
  const [gamma] = await app.addMiners('bitaxe-gamma');
  await app.open(`/miners/${gamma!.id}/tuning`);
  await button(page, 'See Premium').click();
  await expect(page.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
});

test.describe('with Premium', () => {
  test.beforeEach(({ app }) => app.open('/dashboard', { tier: 'premium' }));

  test('a trial shows before and after, and reverts by itself when the miner gets hot', async ({
    page,
    app,
  }) => {
    const [gamma] = await app.addMiners('bitaxe-gamma');
    const { id, machine } = gamma!;
    await app.open(`/miners/${id}/tuning`);
    await button(page, /^Performance/).click();
    await confirm(page);
    await expect(page.getByRole('progressbar', { name: 'Trial progress' })).toBeVisible();
    await app.advance(6000);
    await expect(
      page.getByRole('group', { name: 'Hashrate: from 1.07 TH/s to 1.22 TH/s' })
    ).toBeVisible();

    machine.configure({ fanMode: 'manual', fanPct: 40 });
    await app.advance(6000);

    await expect(page.getByText('Reverted', { exact: true })).toBeVisible();
    await expect(page.getByText('It ran too hot.').filter({ visible: true })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Stock' })).toContainText('In use');
    expect(machine.running).toMatchObject({ frequencyMhz: 525, coreVoltageMv: 1150 });
  });

  test('a saved preset is tried on another miner, and closing the app undoes the trial', async ({
    page,
    app,
  }) => {
    const [tuned, other] = await app.addMiners('bitaxe-gamma', {
      model: 'bitaxe-gamma',
      name: 'Shed',
    });
    tuned!.machine.configure({ frequencyMhz: 550 });
    await app.open(`/miners/${tuned!.id}/tuning`);
    await page.getByLabel('Name for the current tuning').fill('Winter');
    await button(page, 'Save as preset').click();
    await expect(page.getByRole('group', { name: 'Winter' })).toContainText('In use');

    await app.open(`/miners/${other!.id}/tuning`);
    await button(page, /^Winter/).click();
    await confirm(page);
    await expect(page.getByText('On trial')).toBeVisible();
    expect(other!.machine.running.frequencyMhz).toBe(550);

    await app.open('/dashboard');
    await expect(page.getByText('The trial on Shed did not pass')).toBeVisible();
    expect(other!.machine.running.frequencyMhz).toBe(525);
  });

  test('pools go to several miners with their own suffixes, and each has a result', async ({
    page,
    app,
  }) => {
    const [desk, shelf] = await app.addMiners(
      { model: 'nerdqaxe-plusplus', name: 'Desk', hostname: 'desk' },
      { model: 'bitaxe-supra', name: 'Shelf', hostname: 'shelf' },
      { model: 'avalon-nano-3s', name: 'Heater' }
    );
    const row = (name: string) => page.getByRole('group', { name, exact: true });
    await app.open('/bulk');
    await page.getByRole('radio', { name: 'Pools' }).click();
    await button(page, 'Add pool').click();
    await page.getByLabel('Pool URL').fill('stratum+tcp://new.example:3333');
    await page.getByLabel('Worker').fill('wallet');
    await button(page, 'Save').click();
    await page.getByRole('switch', { name: 'All miners' }).click();
    await button(page, 'Review for 3 miners').click();
    await confirm(page);

    await expect(row('Desk')).toContainText('Applied');
    await expect(row('Shelf')).toContainText('Needs restart');
    await expect(row('Heater')).toContainText('cannot empty a pool slot');
    expect(desk!.machine.pools[0]?.worker).toBe('wallet.desk');
    expect(shelf!.machine.pools[0]?.worker).toBe('wallet.shelf');

    await button(page, 'Restart 1 miner').click();
    await confirm(page);
    await expect.poll(() => shelf!.machine.rebootCount).toBe(1);
    expect(desk!.machine.rebootCount).toBe(0);
  });
});
