import { describe, expect, test } from 'vitest';

import { PALETTES, TINT_OPACITY } from '@/constants/themes';
import { channels } from '@/utils/color';

/** Relative luminance and contrast, as WCAG 2 defines them. */
function luminance(rgb) {
  const [red, green, blue] = rgb
    .map((channel) => channel / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const tinted = (ground, tint) =>
  ground.map((channel, index) => channel + (tint[index] - channel) * TINT_OPACITY);

describe.each(Object.entries(PALETTES))('the %s theme', (_, palette) => {
  const rgb = (token) => channels(palette[token]);

  test.each(['page', 'raised', 'card'])('holds 4.5:1 on %s, bare and under each tint', (ground) => {
    for (const tone of ['muted', 'good', 'caution', 'danger']) {
      for (const behind of [rgb(ground), tinted(rgb(ground), rgb(tone))]) {
        expect(contrast(rgb(tone), behind), tone).toBeGreaterThanOrEqual(4.5);
        expect(contrast(rgb('text'), behind), tone).toBeGreaterThanOrEqual(4.5);
      }
    }
  });

  test.each([
    ['text', 'selected'],
    ['muted', 'selected'],
    ['onAccent', 'accent'],
    ['accent', 'card'],
  ])('holds 4.5:1 for %s on %s', (tone, ground) => {
    expect(contrast(rgb(tone), rgb(ground))).toBeGreaterThanOrEqual(4.5);
  });
});
