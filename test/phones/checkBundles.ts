/** Fails unless both phone bundles compile, and hold only the app. `.ci/run` runs it. */
import assert from 'node:assert/strict';

import { exportForPhone } from './export';

const WIDGETS = { ios: 'IosWidget', android: 'AndroidWidget' };

for (const platform of ['ios', 'android'] as const) {
  const { sources } = await exportForPhone(platform);
  const strays = sources.filter((source) => /^(dev|test|bench|hub|server)\//.test(source));
  const widgets = sources.filter((source) => /^native\/widget\/\w+Widget/.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds ${strays.join(', ')}.`);
  assert.deepEqual(widgets, [`native/widget/${WIDGETS[platform]}.tsx`]);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
