import { expect, test } from './fixtures';

const figure = (page, name) => page.getByRole('group', { name, exact: true });

async function chooseLanguage(page, row, name) {
  await page.getByRole('button', { name: row }).click();
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('radio', { name })).toBeHidden();
}

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE', runs: { backend: true } });

  test('words, numbers, dates and notifications are German', async ({ page, app, world }) => {
    await app.open('/dashboard');
    const [shed] = await app.addMiners({ model: 'bitaxe-gamma', name: 'Shed', hashrateThs: 1.25 });
    await app.poll();
    await expect(figure(page, 'Gesamt-Hashrate')).toContainText('1,25');

    shed.machine.findShare(5.5e9);
    await app.advance(12_000);
    await expect
      .poll(() => world.notifications.shown)
      .toMatchObject([
        {
          title: 'Neue beste Difficulty auf Shed',
          body: '5,50G übertrifft den alten Rekord von 4,29G.',
        },
      ]);

    await app.open(`/miners/${shed.id}`);
    await expect(page.getByText(/^\d+\. \p{L}+\.? \d{4}$/u)).toBeVisible();
    world.lan.unplug(shed.host);
    await app.advance(150_000);
    await expect(page.getByText(/vor 2 Minuten/).last()).toBeVisible();
  });

  test('a work mode with an everyday name is translated', async ({ page, app }) => {
    await app.open('/dashboard');
    const [nano] = await app.addMiners('avalon-nano-3s');
    await app.open(`/miners/${nano.id}`);
    await expect(figure(page, 'Betriebsmodus')).toContainText(/Niedrig|Mittel|Hoch/);
  });

  test('Solo Odds reads "1,5" as one and a half', async ({ page, app }) => {
    await app.open('/odds');
    const hashrate = page.getByRole('textbox', { name: 'Hashrate' });
    await hashrate.fill('1,5');
    await expect(figure(page, 'Erwartete Zeit bis zum Block')).toContainText('9.080 Jahre');
    await hashrate.fill('50 kH/s');
    await expect(figure(page, 'Erwartete Zeit bis zum Block')).toContainText('272 Mrd. Jahre');
  });

  test('the Language setting overrides the device, also after a restart', async ({
    page,
    app,
    world,
  }) => {
    await app.open('/settings');
    await chooseLanguage(page, 'Sprache', 'Français');
    await chooseLanguage(page, 'Langue', 'Português');
    await expect(page.getByRole('tab', { name: 'Painel' })).toBeVisible();
    await chooseLanguage(page, 'Idioma', 'Español');
    await expect(page.getByRole('tab', { name: 'Panel' })).toBeVisible();

    await app.open('/settings');
    const [shed] = await app.addMiners({ model: 'bitaxe-gamma', name: 'Shed' });
    shed.machine.findBlock();
    await app.poll();
    await expect
      .poll(() => world.notifications.shown)
      .toMatchObject([{ title: '¡Shed ha encontrado un bloque!' }]);

    await chooseLanguage(page, 'Idioma', 'Del dispositivo');
    await expect(page.getByRole('tab', { name: 'Übersicht' })).toBeVisible();
  });
});

test.describe('on a device in a language that Pitlamp lacks', () => {
  test.use({ locale: 'it-IT' });

  test('the app is in English', async ({ page, app }) => {
    await app.open('/dashboard');
    await expect(page.getByText('No miners yet')).toBeVisible();
  });
});
