/** Words a figure, or passes on that it is missing. */
export const ifReported = <T>(figure: T | null | undefined, word: (figure: T) => string) =>
  figure === null || figure === undefined ? null : word(figure);

/** Joins the facts that there are into one line. */
export const factLine = (...facts: (string | null | undefined | false)[]) =>
  facts.filter(Boolean).join(' · ');
