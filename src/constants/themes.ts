/** The one source of colour, for screens, charts and widgets. Colours are named for their role. */

const dark = {
  page: '#0a0a0a',
  /** Sheets and tooltips. */
  raised: '#141414',
  /** Cards, tiles and inputs. */
  card: '#1c1c1c',
  /** Lines between rows. */
  rule: '#2e2e2e',
  border: '#444444',
  selected: '#3a3a3a',
  text: '#ededed',
  muted: '#a8a8a8',
  /** The main button, and chart lines. */
  accent: '#ededed',
  onAccent: '#0a0a0a',
  good: '#34d06e',
  caution: '#facc15',
  danger: '#fb8484',
};

export type Palette = typeof dark;
export type ColorToken = keyof Palette;

const light: Palette = {
  page: '#f5f5f5',
  raised: '#fafafa',
  card: '#ffffff',
  rule: '#e4e4e4',
  border: '#c4c4c4',
  selected: '#e2e2e2',
  text: '#111111',
  muted: '#5a5a5a',
  accent: '#111111',
  onAccent: '#fafafa',
  good: '#12662f',
  caution: '#7d5200',
  danger: '#ac1a1a',
};

const amber: Palette = {
  page: '#0d0903',
  raised: '#171006',
  card: '#21170a',
  rule: '#382812',
  border: '#57401c',
  selected: '#443014',
  text: '#ffdca6',
  muted: '#cba56c',
  accent: '#ffb020',
  onAccent: '#0d0903',
  good: '#6fd673',
  caution: '#f5ec4a',
  danger: '#ff8d80',
};

export const PALETTES = { dark, light, amber };
export type ThemeName = keyof typeof PALETTES;

/** How much of a health colour lies behind the text of a badge or banner. */
export const TINT_OPACITY = 0.14;
