/** Gives each browser test a world of its own, and fails it on any error in the console. */
import { test as base, expect } from '@playwright/test';

import { driveApp } from './app';
import { startTestWorld, type TestWorld } from './testWorld';
import { controlTime } from './time';

interface Fixtures {
  /** `test.use({ runs: { backend: true } })` starts that server for the tests in its scope. */
  runs: { backend?: boolean; hub?: boolean };
  world: TestWorld;
  app: ReturnType<typeof driveApp> & Awaited<ReturnType<typeof controlTime>>;
  /** A test that causes an error on purpose takes it out of this list. */
  consoleErrors: string[];
}

/** The browser logs each refused or failed request itself, however well the app handles it. */
const NETWORK_NOTICE = /^Failed to load resource/;

export const test = base.extend<Fixtures>({
  runs: [{}, { option: true }],
  async world({ runs }, provide) {
    const world = await startTestWorld(runs);
    await provide(world);
    await world.stop();
  },
  baseURL: ({ world }, provide) => provide(world.origin),
  async app({ page, world }, provide) {
    await provide({ ...driveApp(page, world), ...(await controlTime(page, world)) });
  },
  consoleErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      context.on('weberror', (thrown) => errors.push(String(thrown.error().stack)));
      context.on('console', (message) => {
        const text = message.text();
        if (message.type() === 'error' && !NETWORK_NOTICE.test(text)) errors.push(text);
      });
      await provide(errors);
      expect(errors, 'errors in the console').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
