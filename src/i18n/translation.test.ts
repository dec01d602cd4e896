import { LANGUAGES } from '@pitlamp/core/format';
import { en as alertsInEnglish } from '@pitlamp/core/i18n/locales/en';
import { createInstance } from 'i18next';
import { describe, expect, it } from 'vitest';

import { en } from '@/i18n/locales/en';

const wordsOf = async (language) => (await import(`./locales/${language}.ts`)).words;

const sentences = (words, path = '') =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : sentences(value, `${path}${key}.`)
  );

const placeholders = (words) =>
  Object.fromEntries(
    sentences(words).map(([key, text]) => [key, (text.match(/{+.*?}+/g) ?? []).sort()])
  );

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  it('has the placeholders of the English on every screen', async () => {
    expect(placeholders(await wordsOf(language))).toMatchObject(placeholders(en));
  });

  it('has the placeholders of the English in every alert', async () => {
    const alerts = await import(`../../core/src/i18n/locales/${language}.ts`);
    expect(placeholders(alerts[language])).toEqual(placeholders(alertsInEnglish));
  });

  it('has words for each of its plural forms', async () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const needed = sentences(en)
      .filter(([key]) => key.endsWith('_other'))
      .flatMap(([key]) => pluralCategories.map((form) => key.replace(/other$/, form)));
    const worded = new Map(sentences(await wordsOf(language)));
    expect(needed.filter((key) => !worded.has(key))).toEqual([]);
  });
});

it.each([
  ['es', 1, '1 minero'],
  ['es', 1_000_000, '1000000 mineros'],
  ['fr', 0, '0 mineur'],
  ['fr', 1_000_000, '1000000 mineurs'],
  ['pt', 0, '0 mineradores'],
  ['pt', 1_000_000, '1000000 mineradores'],
])('%s counts %i as "%s"', async (lng, count, expected) => {
  const resources = { en: { translation: en }, [lng]: { translation: await wordsOf(lng) } };
  const t = await createInstance().init({ lng, fallbackLng: 'en', resources });
  expect(t('dashboard.minerCount', { count })).toBe(expected);
});
