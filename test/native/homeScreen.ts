/** Reads the native tree that each platform would draw from what the app last handed over. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { runInNewContext } from 'node:vm';

import { createWidget } from 'expo-widgets';
import { NativeModules, Platform } from 'react-native';

let widgetRuntime;

/** The script that the iOS widget extension runs, built as Xcode builds it. */
function buildWidgetRuntime() {
  const folder = dirname(require.resolve('expo-widgets/package.json'));
  execFileSync(process.execPath, [join(folder, 'scripts/build-bundle.mjs')], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  return readFileSync(join(folder, 'bundle/build/ExpoWidgets.bundle'), 'utf8');
}

function iosTree(colorScheme, at) {
  const [, layout] = createWidget.mock.lastCall;
  const [timeline = []] = createWidget.mock.results[0].value.updateTimeline.mock.lastCall ?? [];
  const props = timeline.findLast(({ date }) => date <= at)?.props ?? {};
  widgetRuntime ??= buildWidgetRuntime();
  return runInNewContext(
    `${widgetRuntime};\n__expoWidgetLayout = (${layout}); __expoWidgetRender(...given)`,
    { given: [props, { colorScheme, widgetFamily: 'systemMedium' }] }
  );
}

const androidTree = (scheme) => NativeModules.AndroidWidget.drawWidgetById.mock.lastCall[0][scheme];

/** On iOS, `at` picks the entry of the timeline. */
export function readWidget({ scheme = 'dark', at = Date.now() } = {}) {
  const texts = [];
  const tree = Platform.OS === 'ios' ? iosTree(scheme, at) : androidTree(scheme);
  const json = JSON.stringify(tree, (key, value) => {
    if (key === 'text' && value) texts.push(value);
    return value;
  });
  return { texts, json };
}
