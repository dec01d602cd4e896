/** The gestures and steps that the control screens share. */
import { expect, type Locator, type Page } from '@playwright/test';

const DRAG_FRAMES = 12;

/** Moves a little with each frame, as a finger does. Gestures are worked out once a frame. */
export async function drag(page: Page, handle: Locator, { x = 0, y = 0 }) {
  await handle.hover();
  const box = (await handle.boundingBox())!;
  await page.mouse.down();
  for (let frame = 0; frame <= DRAG_FRAMES; frame += 1) {
    const share = (frame / DRAG_FRAMES) ** 2;
    await page.mouse.move(box.x + box.width / 2 + x * share, box.y + box.height / 2 + y * share);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.mouse.up();
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const confirm = (page: Page) => button(page, 'Confirm without sliding').click();

export const expectOutcome = (page: Page, title: string) =>
  expect(page.getByRole('dialog').getByText(title, { exact: true })).toBeVisible();
