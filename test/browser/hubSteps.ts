/** Steps that the tests of the hub and of remote alerts share. */
import { expect, type Page } from '@playwright/test';

import type { TestWorld } from './testWorld';

const POLL_MS = 10_000;

export async function submitPairing(page: Page, url: string, code: string) {
  await page.getByLabel('Hub URL').fill(url);
  await page.getByLabel('Pairing code').fill(code);
  await page.getByRole('button', { name: 'Pair', exact: true }).click();
}

/** From the Hub screen. */
export async function pair(page: Page, world: TestWorld) {
  const { url, code } = await world.hub.invitation();
  await submitPairing(page, url, code);
  await expect(page.getByRole('group', { name: 'Status' })).toContainText('Watching');
}

export const closeApp = (page: Page) => page.goto('about:blank');

/** Lets time pass for the hub, one round of polls after another. */
export async function passAtHome(world: TestWorld, forMs: number) {
  const vitals = () => world.hub.engine()?.state.getState().vitals;
  for (let leftMs = forMs; leftMs > 0; leftMs -= POLL_MS) {
    await world.minersSettled();
    const before = vitals();
    world.clock.skip(POLL_MS);
    await expect.poll(() => vitals() === before, { intervals: [10] }).toBe(false);
  }
}
