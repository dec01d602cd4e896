/** The red, green and blue of a `#rrggbb` colour. */
export const channels = (hex: string) =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));
