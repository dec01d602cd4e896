import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

async function saveBackup(page: Page) {
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save a backup' }).click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^pitlamp-backup-\d{4}-\d\d-\d\d\.json$/);
  return readFile(await download.path(), 'utf8');
}

async function chooseFile(page: Page, text: string) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a backup file' }).click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
  await (await choosing).setFiles(file);
}

const forgetEverything = (page: Page) =>
  page.evaluate(async () => {
    const { fleet } = await pitlamp();
    for (const { id } of fleet.state.getState().miners) await fleet.removeMiner(id);
    localStorage.removeItem('pitlamp.preferences');
  });

test('a backup is previewed, then restored within the free limit', async ({ page, app }) => {
  await app.open('/settings', { tier: 'premium' });
  await page.getByRole('radio', { name: /°F/ }).click();
  await page.getByRole('button', { name: 'Back up and restore' }).click();
  await app.addMiners(
    { model: 'bitaxe-gamma', name: 'Desk' },
    { model: 'avalon-nano-3s', name: 'Bedroom heater by the window on the second floor' },
    { model: 'antminer-s19', name: 'Garage' },
    { model: 'elphapex-dg-home', name: 'Cellar' }
  );
  const text = await saveBackup(page);
  expect(text).toContain('solo.pool.example');
  expect(text).not.toMatch(/pool-secret|root/);

  await forgetEverything(page);
  await app.open('/settings/backup', { tier: 'free' });
  await chooseFile(page, `\uFEFF${text.replaceAll('\n', '\r\n')}`);
  await expect(page.getByRole('group', { name: 'Miners', exact: true })).toContainText('3');
  await expect(page.getByRole('group', { name: 'Garage' })).toContainText('New');
  await expect(page.getByRole('group', { name: 'Cellar' })).toContainText('Left out');
  await expect(page.getByRole('button', { name: 'See Premium' })).toBeVisible();

  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(page).toHaveURL(/dashboard/);
  await expect(page.getByRole('button', { name: /Garage/ })).toContainText('169');
  await expect(page.getByText('Cellar')).toHaveCount(0);
});

test('a file that is not a whole backup is refused with the reason', async ({ page, app }) => {
  await app.open('/settings/backup');
  await app.addMiners('bitaxe-gamma');
  const text = await saveBackup(page);

  for (const [file, reason] of [
    ['name,host', 'It is not a Pitlamp backup.'],
    [text.slice(0, 300), 'It is incomplete'],
    [text.replace('"port": 80', '"port": "eighty"'), 'The value at miners[0].port'],
    [text.padEnd(1_000_001), 'It is larger than 1 MB'],
  ]) {
    await chooseFile(page, file);
    await expect(page.getByRole('alert')).toContainText(reason);
  }
});
