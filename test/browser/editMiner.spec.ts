import { expect, test } from './fixtures';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const save = (page) => page.getByRole('button', { name: 'Save' }).click();

test.beforeEach(({ app }) => app.open());

test("a miner gets a new name, coin and address, but not another miner's address", async ({
  page,
  app,
  world,
}) => {
  const [gamma] = await app.addMiners('bitaxe-gamma');
  const stranger = await world.miners.plug('bitaxe-gamma');
  const secondAddress = await world.lan.plug(gamma.standIn);
  await app.open(`/miners/${gamma.id}/edit`);

  await field(page, 'Name').fill('Attic');
  await page.getByRole('radio', { name: 'Bitcoin Cash' }).click();
  await field(page, 'IP address or hostname').fill(stranger.host);
  await save(page);
  await expect(page.getByRole('alert')).toContainText('A different miner');
  await field(page, 'IP address or hostname').fill(`http://${secondAddress}/`);
  await save(page);
  await expect(page.getByTestId('miner').filter({ hasText: 'Attic' })).toBeVisible();

  await app.open(`/miners/${gamma.id}/edit`);
  await expect(field(page, 'IP address or hostname')).toHaveValue(secondAddress);
  await expect(page.getByRole('radio', { name: 'Bitcoin Cash' })).toBeChecked();
});

test('a refused login is put right by entering the new one', async ({ page, app }) => {
  const [miner] = await app.addMiners('elphapex-dg-home');
  miner.standIn.login.password = 'changed';
  await app.poll();
  await expect(page.getByTestId('miner')).toContainText('Login refused');

  await app.open(`/miners/${miner.id}/edit`);
  await page.getByLabel('Miner password').fill('changed');
  await save(page);
  await expect(page.getByTestId('miner')).toBeVisible();
  await expect(page.getByTestId('miner')).not.toContainText('Login refused');
});

test('the login stays folded away until it is asked for, or may help', async ({ page, app }) => {
  const [gamma] = await app.addMiners('bitaxe-gamma');
  await page.getByTestId('miner').click();
  await page.getByRole('button', { name: 'Edit miner' }).click();
  await expect(field(page, 'Name')).toBeVisible();
  await expect(page.getByLabel('Miner password')).toBeHidden();
  await page.getByRole('button', { name: 'Miner login' }).click();
  await expect(page.getByLabel('Miner password')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  gamma.machine.faults.reply = 'html';
  await app.poll();
  await expect(page.getByText('If you installed other firmware')).toBeVisible();
  await page.getByRole('button', { name: 'Enter the login' }).click();
  await expect(page.getByLabel('Miner password')).toBeVisible();
});
