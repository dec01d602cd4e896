const { PALETTES, TINT_OPACITY } = require('./src/constants/themes');

/** NativeWind compiles the styles once for each platform. A phone takes one font name, no list. */
const MONOSPACE = {
  ios: 'Menlo',
  android: 'monospace',
  web: "ui-monospace, Menlo, Consolas, 'DejaVu Sans Mono', monospace",
};

module.exports = {
  content: [`${__dirname}/{App.tsx,src/**/*.tsx}`, `${__dirname}/{native,dev/app}/**/*.tsx`],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(PALETTES.dark).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`])
      ),
    },
    extend: {
      opacity: { tint: String(TINT_OPACITY) },
      fontFamily: { mono: MONOSPACE[process.env.NATIVEWIND_OS ?? 'web'] },
    },
  },
};
