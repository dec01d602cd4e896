const { platformSelect } = require('nativewind/theme');

const { PALETTES, TINT_OPACITY } = require('./src/constants/themes');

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
      fontFamily: {
        mono: platformSelect({
          ios: 'Menlo',
          android: 'monospace',
          default: "ui-monospace, Menlo, Consolas, 'DejaVu Sans Mono', monospace",
        }),
      },
    },
  },
};
