/** Signs the open app in with a mailed code, without going through its screens. */
import type { Page } from '@playwright/test';

import type { World } from '../../dev/world/world';
import type { Account } from '../../src/runtime/account';

declare const pitlamp: () => Promise<{ account: Account }>;

export async function signIn(page: Page, world: World, email = 'ann@example.com') {
  await page.evaluate(async (to) => (await pitlamp()).account.requestCode(to, 'en'), email);
  const code = world.backend.server().mailbox.codeFor(email) ?? '';
  await page.evaluate(
    async (typed) => {
      const { account } = await pitlamp();
      const outcome = await account.signIn(typed.email, typed.code);
      if (!outcome.ok) throw new Error(outcome.error.message);
      await account.refresh();
    },
    { email, code }
  );
  return email;
}
