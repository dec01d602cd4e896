/** Takes away what Node has and a phone's JavaScript engine lacks. Import it before the app. */
const MISSING = [
  [
    Intl,
    ['PluralRules', 'Locale', 'DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'],
  ],
  [Intl.NumberFormat.prototype, ['formatToParts', 'formatRange']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Array.prototype, ['toSorted']],
];

for (const [owner, names] of MISSING) for (const name of names) delete owner[name];
