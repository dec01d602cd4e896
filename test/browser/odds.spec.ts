import { expect, test } from './fixtures';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
const figure = (scope, name) => scope.getByRole('group', { name, exact: true });
const hashrate = (page) => page.getByRole('textbox', { name: 'Hashrate' });
const expectedTime = (page) => figure(page, 'Expected time to a block');

test.describe('with a backend', () => {
  test.use({ runs: { backend: true } });

  test('acceptance 7: 1 TH/s at difficulty 1e14 expects a block in 13,600 years', async ({
    page,
    app,
  }) => {
    await app.open('/odds');
    await expect(figure(page, 'Network difficulty')).toContainText('100T');
    await expect(expectedTime(page)).toContainText('—');

    await hashrate(page).fill('1');
    await expect(expectedTime(page)).toContainText('13,600 years');
    await expect(expectedTime(page)).toContainText('Estimate only');
    await expect(figure(page, 'Chance per block')).toContainText('1 in 716 million0.00000014%');
    await expect(figure(page, 'Chance per day')).toContainText('1 in 4.97 million');
    await expect(figure(page, 'Chance per year')).toContainText('1 in 13,600');
    await expect(figure(page, 'Block value')).toContainText('$203,125');

    for (const [typed, shown] of [
      ['1,5', '9,080 years'],
      ['50 kH/s', '272 billion years'],
      ['0', '—'],
    ]) {
      await hashrate(page).fill(typed);
      await expect(expectedTime(page)).toContainText(shown);
    }
    await hashrate(page).fill('-1');
    await expect(page.getByRole('alert')).toHaveText('A hashrate cannot be below zero.');
  });

  test('a figure travels from a node through PostgreSQL to the screen', async ({
    page,
    app,
    world,
  }) => {
    await world.coins.change(({ coins }) => (coins.XEC.difficulty = 4.56e11));
    const stored = await world.backend.server().db.selectFrom('coinChains').selectAll().execute();
    expect(stored).toContainEqual(expect.objectContaining({ symbol: 'XEC', difficulty: 4.56e11 }));

    await app.open('/odds');
    await choose(page, 'Coins');
    const ecash = figure(page, 'eCash');
    await expect(figure(ecash, 'Difficulty')).toContainText('456G');
    await expect(figure(ecash, 'Block value')).toContainText('$36.251,812,500 XEC');
  });

  test('sums follow the chosen currency, or stay in dollars and say so', async ({ page, app }) => {
    await app.open('/odds', { preferences: { currency: 'INR' } });
    await choose(page, 'Coins');
    const price = figure(figure(page, 'Bitcoin'), 'Price');
    await expect(price).toContainText('$65,000');
    await expect(page.getByText('There is no exchange rate for INR')).toBeVisible();

    await page.getByRole('button', { name: 'Currency' }).click();
    await page.getByRole('searchbox').fill(' Euro');
    await page.getByRole('radio', { name: 'EUR' }).click();
    await expect(price).toContainText('€58,500');
  });

  test('acceptance 11: offline, Coins shows saved values with their age, or "Unavailable"', async ({
    page,
    app,
  }) => {
    const cutOff = () => page.route('**/api/**', (route) => route.abort('internetdisconnected'));
    await cutOff();
    await app.open('/odds');
    await choose(page, 'Coins');
    await expect(page.getByText('Unavailable')).toBeVisible();

    await page.unrouteAll();
    await page.getByRole('button', { name: 'Try again' }).click();
    await expect(figure(page, 'Bitcoin')).toContainText('$65,000');

    await cutOff();
    await app.jump(3.5 * 3_600_000);
    await app.open('/odds');
    await choose(page, 'Coins');
    await expect(page.getByText('These are the last saved figures')).toBeVisible();
    await expect(figure(page, 'Bitcoin')).toContainText(/\$65,000.*Updated 3 hours ago/);
  });

  test("the block rule uses the backend's difficulty for a miner that reports none", async ({
    page,
    app,
    world,
  }) => {
    await world.coins.change(({ coins }) => (coins.BTC.difficulty = 5e12));
    await app.open('/odds');
    const miner = await world.miners.plug('bitaxe-gamma');
    miner.machine.faults.omit = ['networkDifficulty', 'blockFound'];
    await app.addMiner(miner);
    await expect(figure(page, 'Network difficulty')).toContainText('5.00T');

    miner.machine.findShare(6e12);
    await app.poll();
    const events = await page.evaluate(async () => (await pitlamp()).fleet.state.getState().events);
    expect(events.map(({ ruleType }) => ruleType)).toContain('block-found');
  });
});

test("with no backend, the odds use the fleet's hashrate and a miner's difficulty", async ({
  page,
  app,
  world,
}) => {
  await app.open('/odds');
  await expect(page.getByText('Neither the server nor your miners')).toBeVisible();
  const miner = await world.miners.plug('bitaxe-gamma');
  Object.assign(miner.machine, { networkDifficulty: 1e14, bestDiff: 2e10 });
  miner.machine.pinned.hashrateThs = 2;
  await app.addMiner(miner, 'Shed');

  await expect(hashrate(page)).toHaveValue('2');
  await expect(expectedTime(page)).toContainText('6,810 years');
  await expect(figure(page, 'Network difficulty')).toContainText('Reported by Shed');
  await expect(figure(page, 'Best share')).toContainText('20.0G0.02% of what a block needs');

  await choose(page, 'PH/s');
  await expect(expectedTime(page)).toContainText('6.81 years');
  await choose(page, 'LTC');
  await expect(hashrate(page)).toHaveValue('');
  await choose(page, 'BTC');
  await page.getByRole('button', { name: 'Use my 2.00 TH/s' }).click();
  await expect(expectedTime(page)).toContainText('6,810 years');
});
