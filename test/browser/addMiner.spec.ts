import { expect, test } from './fixtures';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByLabel(name, { exact: true });
const group = (page, name) => page.getByRole('group', { name, exact: true });
const alert = (page, text) => page.getByRole('alert').filter({ hasText: text });
const rows = (page) => page.getByTestId('miner');

async function typeAddress(page, address) {
  await page.getByRole('tab', { name: 'Manual' }).click();
  await field(page, 'IP address or hostname').fill(address);
}

async function addByAddress(page, address) {
  await typeAddress(page, address);
  await button(page, 'Save').click();
}

async function plugAll(world, ...models) {
  const plugged = [];
  for (const model of models) plugged.push(await world.miners.plug(model));
  return plugged;
}

test.beforeEach(({ app }) => app.open('/add'));

test.describe('Manual', () => {
  test('acceptance 3: a miner added by address appears online with its hashrate', async ({
    page,
    world,
  }) => {
    const { host } = await world.miners.plug('bitaxe-gamma');
    await typeAddress(page, `  HTTP://${host}/#/settings `);
    await field(page, 'Name (optional)').fill(' Desk ');
    await button(page, 'Save').click();

    await expect(rows(page).filter({ hasText: 'Desk' })).toContainText('1.07 TH/s');
    await expect(group(page, 'Online')).toContainText('1/1');
  });

  test('acceptance 2: a fourth miner on the free tier leads to Upgrade and is not saved', async ({
    page,
    app,
    world,
  }) => {
    await app.addMiners('bitaxe-gamma', 'bitaxe-supra', 'bitaxe-ultra');
    await addByAddress(page, (await world.miners.plug('nerdqaxe-plusplus')).host);

    await expect(page.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
    await app.open('/dashboard', { tier: 'premium' });
    await expect(rows(page)).toHaveCount(3);
  });

  test('a wrong address, a router, silence and a duplicate each get their cause', async ({
    page,
    app,
    world,
  }) => {
    const [desk] = await app.addMiners({ model: 'bitaxe-gamma', name: 'Desk' });
    const secondAddress = await world.lan.plug(desk.standIn);
    const router = await world.miners.plug('bitaxe-gamma');
    router.machine.faults.reply = 'html';

    for (const [address, cause] of [
      ['', 'Enter an IP address'],
      ['300.1.1.1', 'at most 255'],
      [`${desk.host}:0`, 'from 1 to 65535'],
      [router.host, 'does not answer as a miner'],
      [secondAddress, 'already added, as “Desk”'],
    ]) {
      await addByAddress(page, address);
      await expect(alert(page, cause)).toBeVisible();
    }
    await addByAddress(page, '127.0.10.200');
    await app.advance(10_000);
    await expect(alert(page, 'Check the address')).toBeVisible();

    await page.getByRole('tab', { name: 'Scan' }).click();
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await expect(group(page, 'Online')).toContainText('1/1');
  });

  test('a miner with a changed password asks for it, and keeps it in secure storage', async ({
    page,
    world,
  }) => {
    const { host, standIn } = await world.miners.plug('elphapex-dg-home');
    standIn.login.password = 'changed-by-owner';
    await addByAddress(page, host);

    await field(page, 'Miner password').fill('guess');
    await button(page, 'Log in').click();
    await expect(alert(page.getByRole('dialog'), 'refused the login')).toBeVisible();
    await field(page, 'Miner password').fill('changed-by-owner');
    await button(page, 'Log in').click();

    await expect(group(page, 'Online')).toContainText('1/1');
    expect([...world.secrets.entries.values()].join()).toContain('changed-by-owner');
  });
});

test.describe('Scan', () => {
  test('a mixed fleet is scanned, added and watched', async ({ page, app, world }) => {
    await app.setTier('premium');
    const [gamma, , , antminer] = await plugAll(
      world,
      'bitaxe-gamma',
      'nerdqaxe-plusplus',
      'avalon-nano-3s',
      'antminer-s19',
      'elphapex-dg-home'
    );
    await button(page, 'Start scan').click();
    await expect(page.getByText('5 miners found')).toBeVisible();
    await expect(group(page, gamma.host)).toContainText('Bitaxe Gamma');
    await expect(group(page, antminer.host)).toContainText('Antminer S19');

    await button(page, 'Add all').click();
    await expect(page.getByText('Added', { exact: true })).toHaveCount(5);
    await button(page, 'Done').click();
    await expect(group(page, 'Online')).toContainText('5/5');
    await expect(group(page, 'Total hashrate')).toContainText('106 TH/s');
    await expect(group(page, 'Scrypt hashrate')).toContainText('2.10 GH/s');
    await expect(page.getByText('4 of 5 report power')).toBeVisible();

    antminer.machine.pinned.hashrateThs = 50;
    await app.advance(12_000);
    await expect(group(page, 'Total hashrate')).toContainText('61.0 TH/s');
  });

  test('a cancelled scan keeps its results, to be added one by one up to the limit', async ({
    page,
    app,
    world,
  }) => {
    const [first] = await plugAll(world, ...Array(5).fill('bitaxe-gamma'));
    await button(page, 'Start scan').click();
    await expect(page.getByRole('progressbar', { name: 'Scanning 127.0.10.0/24' })).toBeVisible();
    await expect(page.getByText('5 miners found')).toBeVisible();
    await button(page, 'Cancel').click();
    await expect(button(page, 'Scan again')).toBeVisible();

    await button(page, `Add Bitaxe Gamma at ${first.host}`).click();
    await expect(group(page, first.host)).toContainText('Added');
    await expect(page.getByText('room for 2 more miners')).toBeVisible();
    await button(page, 'Add all').click();
    await expect(page.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
    await app.open('/dashboard');
    await expect(rows(page)).toHaveCount(1);
  });

  test('another network is scanned on request', async ({ page, app, world }) => {
    await world.miners.plug('bitaxe-gamma');
    await button(page, 'Scan another network').click();
    const sheet = page.getByRole('dialog');
    await field(sheet, 'Network').fill('upstairs');
    await button(sheet, 'Start scan').click();
    await expect(alert(page, 'Enter a network like')).toBeVisible();

    await field(sheet, 'Network').fill('127.0.10.200/29');
    await button(sheet, 'Start scan').click();
    await app.advance(6000);
    await expect(page.getByText('No miners found in 127.0.10.200/29')).toBeVisible();
  });

  test('without Wi-Fi or permission it says what to do', async ({ page, world }) => {
    await expect(button(page, 'Start scan')).toBeVisible();
    world.lan.goTo('mobile-data');
    await expect(page.getByText('Not on Wi-Fi')).toBeVisible();

    world.network.allowLocalAccess(false);
    world.lan.goTo('home');
    await expect(page.getByText('Local network access is off')).toBeVisible();
    await expect(button(page, 'Open Settings')).toBeVisible();
  });
});
