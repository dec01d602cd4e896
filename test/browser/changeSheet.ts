/** The gestures and steps that the control screens share. */
import { expect, type Locator, type Page } from '@playwright/test';

export async function drag(page: Page, handle: Locator, by: { x?: number; y?: number }) {
  await handle.hover();
  const box = (await handle.boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.down();
  await page.mouse.move(x + (by.x ?? 0), y + (by.y ?? 0), { steps: 30 });
  await page.mouse.up();
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const confirm = (page: Page) => button(page, 'Confirm without sliding').click();

export const expectOutcome = (page: Page, title: string) =>
  expect(page.getByRole('dialog').getByText(title, { exact: true })).toBeVisible();
