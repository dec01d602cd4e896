/** Fits the widget's table to a width, the same way on iOS, on Android and in the preview. */
import type { WidgetModel } from './model';

const NAME_MIN_WIDTH = 76;
const GAP = 6;
/** A monospace character is this much of its size wide, with a little to spare. */
const CHARACTER_WIDTH = 0.63;
const FONT_SIZES = { min: 7, max: 13 };

/** `width` and all the results are in points. */
export function fitWidgetTable({ rows }: WidgetModel, width: number) {
  const filled = rows.filter(({ cells }) => cells.length > 0);
  const lengths = (filled[0]?.cells ?? []).map((_, column) =>
    Math.max(...filled.map(({ cells }) => cells[column]?.length ?? 0))
  );
  const characters = lengths.reduce((sum, length) => sum + length, 0);
  const fitting = (width - NAME_MIN_WIDTH - GAP * lengths.length) / (characters * CHARACTER_WIDTH);
  // Rows with an address take two lines, and three of those must still fit.
  const largest = FONT_SIZES.max - (rows.some(({ address }) => address) ? 3 : 0);
  const fontSize = Math.max(FONT_SIZES.min, Math.min(largest, Math.floor(fitting)));

  return {
    gap: GAP,
    fontSize,
    addressFontSize: Math.max(FONT_SIZES.min, fontSize - 2),
    columnWidths: lengths.map((length) => Math.ceil(length * CHARACTER_WIDTH * fontSize)),
  };
}

export type WidgetTable = ReturnType<typeof fitWidgetTable>;
