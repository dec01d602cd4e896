/** Opens every screen. `PITLAMP_SCREENSHOTS=folder` also saves a picture of each. */
import AxeBuilder from '@axe-core/playwright';

import { PUSHED_PATHS } from '../../src/navigation/links';
import { expect, test } from './fixtures';

const PATHS = {
  Dashboard: 'dashboard',
  Odds: 'odds',
  Alerts: 'alerts',
  Settings: 'settings',
  ...PUSHED_PATHS,
};

const SCENES = [
  { width: 320, height: 640, theme: 'light', language: 'de', tier: 'premium' },
  { width: 390, height: 844, theme: 'dark', language: 'en', tier: 'premium' },
  { width: 1280, height: 800, theme: 'amber', language: 'fr', tier: 'free' },
];

/** Text that runs past the side of the window. Onboarding's later pages wait there on purpose. */
const textPastTheEdge = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return left < innerWidth && right > innerWidth + 1;
    })
    .map((text) => text.textContent);

test.use({ runs: { backend: true } });

for (const { width, height, tier, ...preferences } of SCENES) {
  test(`every screen is accessible and fits: ${width} wide, ${preferences.theme}, ${preferences.language}, ${tier}`, async ({
    page,
    app,
  }) => {
    test.setTimeout(400_000);
    await page.setViewportSize({ width, height });
    await app.open('/', { tier: 'premium', preferences });
    const [first, hot] = await app.addMiners(
      { model: 'bitaxe-gamma', name: 'The Gamma on the top shelf behind the washing machine' },
      'bitaxe-ultra',
      'nerdqaxe-plusplus',
      'avalon-nano-3s',
      'antminer-s19',
      'elphapex-dg-home'
    );
    first.machine.findShare(9e10);
    hot.machine.pinned.chipTempC = 73;
    await app.poll();
    await app.setTier(tier);

    for (const [name, path] of Object.entries(PATHS)) {
      await app.open(`/${path.replace(':minerId', first.id)}`);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expect(page.locator('[role=progressbar]:not([aria-valuenow]):visible')).toHaveCount(0);

      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
      expect.soft(serious, `${name}: accessibility`).toEqual([]);
      expect.soft(await page.evaluate(textPastTheEdge), `${name}: clipped text`).toEqual([]);

      const folder = process.env.PITLAMP_SCREENSHOTS;
      if (folder) await page.screenshot({ path: `${folder}/${width}-${name}.png`, scale: 'css' });
    }
  });
}
