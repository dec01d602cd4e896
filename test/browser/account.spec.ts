import { driveApp } from './app';
import { PHONE } from './chromium';
import { expect, test } from './fixtures';
import { signIn } from './signIn';

test.use({ runs: { backend: true } });

const button = (page, name) => page.getByRole('button', { name, exact: true });
const fact = (page, name) => page.getByRole('group', { name, exact: true });
const rowsOf = (world, table) => world.backend.server().db.selectFrom(table).selectAll().execute();

test('a user signs in with the mailed code, and signs out', async ({ page, app, world }) => {
  await app.open('/settings/account');
  await button(page, 'Sign in').click();
  await page.getByLabel('E-mail address').fill('ann');
  await button(page, 'Mail me a code').click();
  await expect(page.getByRole('alert')).toHaveText('Enter an address such as name@example.com.');

  await page.getByLabel('E-mail address').fill(' Ann@Example.com ');
  await button(page, 'Mail me a code').click();
  await expect(page.getByText('We mailed a code to ann@example.com.')).toBeVisible();
  const code = world.backend.server().mailbox.codeFor('ann@example.com');

  for (const [typed, message] of [
    ['123', 'Enter the six digits'],
    [code === '000000' ? '000001' : '000000', 'That code is wrong or has expired.'],
  ]) {
    await page.getByLabel('Six-digit code').fill(typed);
    await button(page, 'Sign in').click();
    await expect(page.getByRole('alert')).toContainText(message);
  }
  await page.getByLabel('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await button(page, 'Sign in').click();
  await expect(fact(page, 'Signed in as')).toContainText('ann@example.com');

  const [token] = [...world.secrets.entries.values()];
  expect(token).toHaveLength(43);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(token);

  await app.open('/settings/account');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => rowsOf(world, 'sessions')).toEqual([]);
});

test('a purchase made signed out joins the account, and reaches a phone whose store is silent', async ({
  page,
  app,
  world,
  browser,
}) => {
  world.backend.setCondition('down');
  await app.open('/upgrade');
  await button(page, 'Start free trial').click();
  await expect(page.getByText('Premium is active')).toBeVisible();
  world.backend.setCondition('up');
  await signIn(page, world);

  world.backend.store.failWith('unavailable');
  const second = await browser.newPage(PHONE);
  await driveApp(second, world).open('/settings/account');
  await expect(fact(second, 'Tier')).toContainText('Free');
  await signIn(second, world);
  await expect(fact(second, 'Tier')).toContainText('Premium');
  await expect(fact(second, 'Purchase')).toContainText('Yearly');

  await app.setTier('free');
  await expect(fact(second, 'Tier')).toContainText('Free');
  await second.close();
});

test('a slow backend is given up on, and the app goes on from what it has', async ({
  page,
  app,
  world,
}) => {
  await app.open('/dashboard', { tier: 'premium' });
  await signIn(page, world);

  world.backend.setCondition('slow');
  await app.open('/settings/account');
  await expect(fact(page, 'Tier')).toContainText('Premium');
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('alert')).toContainText('The server did not answer.', {
    timeout: 20_000,
  });
  await button(page, 'Cancel').click();
  await expect(fact(page, 'Tier')).toContainText('Premium');
  await expect(fact(page, 'Signed in as')).toContainText('ann@example.com');
});

test('a refused session asks to sign in again and touches no miner', async ({
  page,
  app,
  world,
}) => {
  await app.open('/dashboard');
  await app.addMiners({ model: 'bitaxe-gamma', name: 'Shed' });
  await signIn(page, world);

  await world.backend.server().endSessions();
  await app.open('/dashboard');
  await expect(page.getByText('Please sign in again')).toBeVisible();
  await expect(page.getByText('Shed', { exact: true })).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(page.getByLabel('E-mail address')).toHaveValue('ann@example.com');
});

test('an account can be deleted in the app', async ({ page, app, world }) => {
  await app.open('/settings/account');
  await signIn(page, world);
  await button(page, 'Delete account').click();
  await expect(page.getByText('It does not cancel a subscription')).toBeVisible();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await rowsOf(world, 'accounts')).toEqual([]);
});

test('an account can be deleted on the public site', async ({ page, app, world, context }) => {
  await app.open('/settings/account');
  const email = await signIn(page, world);
  const opened = context.waitForEvent('page');
  await page.getByRole('link', { name: 'Privacy policy' }).click();
  const site = await opened;

  await site.getByRole('link', { name: 'Delete account' }).click();
  await site.getByLabel('E-mail address').fill(email);
  await button(site, 'Mail me a code').click();
  await expect(site.getByText(`We mailed a code to ${email}.`)).toBeVisible();
  await site.getByLabel('Six-digit code').fill(world.backend.server().mailbox.codeFor(email));
  await button(site, 'Delete my account for good').click();
  await expect(site.getByRole('heading')).toHaveText('Account deleted');
  expect(await rowsOf(world, 'accounts')).toEqual([]);
});
