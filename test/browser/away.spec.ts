import { expect, test } from './fixtures';
import { closeApp, pair, passAtHome } from './hubSteps';
import { signIn } from './signIn';

test.use({ runs: { backend: true, hub: true } });

/** Ends on the Remote alerts screen, once the backend has heard the hub. */
async function openRemoteAlerts(page, world) {
  const server = world.backend.server();
  const heardAt = async () =>
    (await server.db.selectFrom('hubs').selectAll().executeTakeFirst())?.lastHeardAt;
  await expect.poll(heardAt).toBeTruthy();
  await page.getByRole('button', { name: /Remote alerts/ }).click();
  await expect(page.getByRole('group', { name: 'Status' })).toContainText('Reachable');
  server.mailbox.mails.length = 0;
  return { ...server, subjects: () => server.mailbox.mails.map(({ subject }) => subject) };
}

test('away: a block is mailed once, and a silent home brings one alarm and one recovery', async ({
  page,
  app,
  world,
}) => {
  await app.open('/settings/hub', { tier: 'premium' });
  const [shed] = await app.addMiners({ model: 'bitaxe-gamma', name: 'Shed' });
  const email = await signIn(page, world);
  await pair(page, world);
  const { mailbox, subjects, skipMinutes } = await openRemoteAlerts(page, world);
  await closeApp(page);

  shed.machine.findBlock();
  await passAtHome(world, 30_000);
  await expect.poll(subjects).toHaveLength(1);

  await world.hub.stop();
  await skipMinutes(10);
  await expect.poll(subjects).toHaveLength(2);
  await world.hub.start();
  await expect.poll(subjects).toHaveLength(3);
  await passAtHome(world, 60_000);
  await skipMinutes(1);

  expect(mailbox.mails).toMatchObject([
    { to: email, subject: expect.stringMatching(/block/i), text: expect.stringContaining('Shed') },
    { to: email, subject: expect.stringMatching(/home unreachable/i) },
    { to: email, subject: expect.stringMatching(/\breachable again|back/i) },
  ]);
  expect(JSON.stringify(mailbox.mails)).not.toContain(shed.host);
});

test('signing in later turns remote alerts on, and unpairing ends them', async ({
  page,
  app,
  world,
}) => {
  await app.open('/settings/hub', { tier: 'premium' });
  await pair(page, world);
  await expect(page.getByRole('button', { name: /Remote alerts/ })).toContainText('Off');
  await signIn(page, world);
  const { db, subjects } = await openRemoteAlerts(page, world);

  await expect(page.getByText('so alerts come by e-mail')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Last heard' })).toContainText(/just now|ago/);
  await page.getByRole('button', { name: 'Send a test alert' }).click();
  await expect.poll(subjects).toEqual([expect.stringMatching(/test/i)]);

  await app.open('/settings/hub');
  await page.getByRole('button', { name: 'Unpair this phone' }).click();
  await page.getByRole('button', { name: 'Unpair', exact: true }).click();
  await expect.poll(() => db.selectFrom('hubs').selectAll().execute()).toEqual([]);
});

test('a phone that chose push gets each alert once', async ({ page, app, world }) => {
  world.notifications.givePushToken(true);
  await app.open('/settings/hub', { tier: 'premium' });
  const [shed] = await app.addMiners({ model: 'bitaxe-gamma', name: 'Shed' });
  await signIn(page, world);
  await pair(page, world);
  const { gateway, subjects } = await openRemoteAlerts(page, world);
  const byEmail = page.getByRole('switch', { name: 'E-mail' });

  world.backend.setCondition('down');
  await byEmail.click();
  await expect(page.getByText('so nothing was changed')).toBeVisible();
  await expect(byEmail).toBeChecked();
  world.backend.setCondition('up');
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await byEmail.click();
  await saved;
  await closeApp(page);

  shed.machine.findShare(9e9);
  await passAtHome(world, 10_000);
  await expect.poll(() => gateway.pushes).toHaveLength(1);
  await app.open('/alerts');
  await expect(page.getByText(/9\.00G/)).toBeVisible();
  await app.poll();
  expect([world.notifications.shown, subjects()]).toEqual([[], []]);
});
