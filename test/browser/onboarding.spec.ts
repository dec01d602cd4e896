import { expect, test } from './fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('acceptance 1: a fresh install shows the empty Dashboard with an Add button', async ({
  page,
  app,
}) => {
  await app.open('/', { onboarded: false });
  await button(page, 'Skip').click();

  await expect(page.getByText('No miners yet')).toBeVisible();
  await button(page, 'Add miner').last().click();
  await expect(page.getByRole('heading', { name: 'Add miner' })).toBeVisible();
});

test('Onboarding asks for both permissions, leads to Add Miner and is shown once', async ({
  page,
  app,
}) => {
  const calls = [];
  page.on('websocket', (bridge) => bridge.on('framesent', ({ payload }) => calls.push(payload)));
  const hasAsked = (name) => calls.some((call) => call.includes(name));

  await app.open('/', { onboarded: false });
  await button(page, 'Next').click();
  await expect(page.getByText('needs access to the local network')).toBeInViewport();
  expect(hasAsked('network.access')).toBe(false);
  await button(page, 'Continue').click();
  await expect.poll(() => hasAsked('network.access')).toBe(true);
  expect(hasAsked('notifications.request')).toBe(false);
  await button(page, 'Turn on notifications').click();

  await expect(button(page, 'Start scan')).toBeVisible();
  expect([hasAsked('notifications.request'), hasAsked('network.http')]).toEqual([true, false]);
  await app.open('/', { onboarded: false });
  await expect(page.getByText('No miners yet')).toBeVisible();
});
