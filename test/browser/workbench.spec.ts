import { expect, test } from './fixtures';

test('what is done on the workbench reaches the app, and the widget shows it there', async ({
  page,
  context,
  app,
}) => {
  await app.open('/settings/widget', {
    preferences: { widgetFields: ['address', 'temperatures'] },
  });
  const name = '<b>Desk</b>';
  await app.addMiners({ model: 'bitaxe-ultra', name, chipTempC: 55 });
  await page.getByRole('switch', { name }).click();

  const workbench = await context.newPage();
  await workbench.goto('/workbench');
  const widget = workbench.getByRole('region', { name: 'Widget' });
  async function press(label) {
    await workbench.getByRole('button', { name: label, exact: true }).click();
    await expect(workbench.getByRole('button', { name: label, pressed: true })).toBeFocused();
  }
  await expect(widget).toContainText(`${name} 127.0.10.11`);

  await press('Heat');
  await app.advance(12_000);
  await expect(widget).toContainText('85°C');

  await press('Unplug');
  await app.advance(45_000);
  await expect(widget).toContainText('Offline');

  await workbench.getByRole('button', { name: 'Move' }).click();
  await expect(workbench.getByRole('region', { name: 'Miners' })).toContainText('127.0.10.12');
});

test("the workbench sets the phone's place and its permission", async ({ page, context, app }) => {
  await app.open('/settings');
  const workbench = await context.newPage();
  await workbench.goto('/workbench');
  const phone = workbench.getByRole('region', { name: 'Phone' });
  await phone.getByRole('button', { name: 'On mobile data' }).click();
  await phone.getByRole('button', { name: 'Refused' }).click();

  const seenByApp = () =>
    page.evaluate(async () => {
      const { network } = (await pitlamp()).services;
      return [await network.localAddresses(), await network.requestLocalAccess()];
    });
  await expect.poll(seenByApp).toEqual([[], 'denied']);
});

test('a second tab says that the app is already open', async ({ context, app }) => {
  await app.open();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('already open in another tab')).toBeVisible();
});
