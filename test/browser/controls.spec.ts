import { NERD_CODE } from '../../dev/miners/open/nerdGate';
import { button, confirm, drag, expectOutcome } from './changeSheet';
import { expect, test } from './fixtures';

test.beforeEach(({ app }) => app.open('/dashboard'));

test('acceptance 8: a frequency of 2000 blocks the confirmation with a range message', async ({
  page,
  app,
}) => {
  const [gamma] = await app.addMiners('bitaxe-gamma');
  await app.open(`/miners/${gamma!.id}/controls`);

  await page.getByLabel('Custom frequency').fill('2000');

  await expect(page.getByText('Must be between 400 MHz and 625 MHz.')).toBeVisible();
  await expect(button(page, 'Review change')).toBeDisabled();
  await page.getByLabel('Custom frequency').fill(' 550 MHz ');
  await expect(button(page, 'Review change')).toBeEnabled();
  expect(gamma!.machine.writes).toEqual([]);
});

test('a setting outlasts polling, is previewed, confirmed by a slide, logged and undone', async ({
  page,
  app,
}) => {
  const [gamma] = await app.addMiners('bitaxe-gamma');
  const { id, machine } = gamma!;
  await app.open(`/miners/${id}/controls`);

  await page.getByRole('radio', { name: '550' }).click();
  machine.configure({ frequencyMhz: 490 });
  await app.advance(12_000);
  await expect(page.getByLabel('Custom frequency')).toHaveValue('550');

  await button(page, 'Review change').click();
  await expect(
    page.getByRole('group', { name: 'Frequency: from 490 MHz to 550 MHz' })
  ).toBeVisible();
  await drag(page, page.getByTestId('slide-thumb'), { x: 120 });
  expect(machine.writes).toEqual([]);
  await drag(page, page.getByTestId('slide-thumb'), { x: 320 });
  await expectOutcome(page, 'Applied');
  expect(machine.running.frequencyMhz).toBe(550);

  await button(page, 'Done').click();
  await expect(page.getByText('Now 550 MHz')).toBeVisible();
  await button(page, 'Change log').click();
  await button(page, /^Undo/).click();
  await confirm(page);
  await expectOutcome(page, 'Applied');
  expect(machine.running.frequencyMhz).toBe(490);
});

test("a refusal shows the miner's words, and keeps the old value and the form", async ({
  page,
  app,
}) => {
  const [strict] = await app.addMiners('bitaxe-strict');
  await app.open(`/miners/${strict!.id}/controls`);
  await page.getByRole('radio', { name: '625' }).click();
  await button(page, 'Review change').click();
  await confirm(page);

  await expect(page.getByText('Frequency out of range (400-600 MHz)')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByText('Now 525 MHz')).toBeVisible();
  await expect(page.getByLabel('Custom frequency')).toHaveValue('625');
});

test('a change that needs a restart offers it', async ({ page, app }) => {
  const [ultra] = await app.addMiners('bitaxe-ultra');
  await app.open(`/miners/${ultra!.id}/controls`);
  await page.getByRole('radio', { name: '500' }).click();
  await button(page, 'Review change').click();
  await confirm(page);
  await expectOutcome(page, 'Needs restart');

  await page.getByRole('dialog').getByRole('button', { name: 'Restart now' }).click();
  await confirm(page);
  await expect.poll(() => ultra!.machine.rebootCount).toBe(1);
  await app.advance(30_000);
  await expectOutcome(page, 'Applied');
  expect(ultra!.machine.running.frequencyMhz).toBe(500);
});

test('a Nerd is sent the one-time code that it asks for', async ({ page, app }) => {
  const [nerd] = await app.addMiners('nerdqaxe-otp');
  await app.open(`/miners/${nerd!.id}/controls`);
  await page.getByRole('radio', { name: 'Manual' }).click();
  await page.getByLabel('Fan speed').fill('80 %');
  await button(page, 'Review change').click();
  await confirm(page);

  await page.getByLabel('One-time code').fill('12');
  await button(page, 'Send with code').click();
  await expect(page.getByText('Enter the six digits.')).toBeVisible();
  await page.getByLabel('One-time code').fill(NERD_CODE.replace(/.../, '$& '));
  await button(page, 'Send with code').click();
  await expectOutcome(page, 'Applied');
  expect(nerd!.machine.read().fanPct).toBe(80);
});

test('a miner that wants a login asks for it', async ({ page, app }) => {
  const [vnish] = await app.addMiners('vnish-s21');
  await app.open(`/miners/${vnish!.id}/controls`);
  await page.getByLabel('Miner password').fill('wrong');
  await button(page, 'Log in').click();
  await expect(page.getByText('The miner refused the login.')).toBeVisible();
  await page.getByLabel('Miner password').fill('admin');
  await button(page, 'Log in').click();
  await expect(button(page, 'Pause mining')).toBeEnabled();
});

test('away from home the controls are disabled, and a watch-only miner says so', async ({
  page,
  app,
  world,
}) => {
  const [gamma, lucky] = await app.addMiners('bitaxe-gamma', 'lucky-lv07');
  await app.open(`/miners/${lucky!.id}/controls`);
  await expect(page.getByText('This miner is watch-only')).toBeVisible();

  await app.open(`/miners/${gamma!.id}/controls`);
  await expect(button(page, 'Restart')).toBeEnabled();
  world.lan.goTo('mobile-data');
  await app.advance(30_000);
  await expect(page.getByText(/have to wait until you are on its network/)).toBeVisible();
  await expect(button(page, 'Restart')).toBeDisabled();
  await expect(page.getByRole('radio', { name: '550' })).toBeDisabled();
});
