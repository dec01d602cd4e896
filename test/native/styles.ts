/** The app's classes, compiled for this platform as Metro has them. Jest leaves them out by itself. */
import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
  { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, encoding: 'utf8', stdio: 'pipe' }
);

export function loadStyles() {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
}
