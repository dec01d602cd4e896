/** Keeps words, figures and dates in the language and units that the user chose. */
import { createFormat, LANGUAGES, type Format, type Language } from '@pitlamp/core/format';
import { SECOND_MS } from '@pitlamp/core/time';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Locale } from 'date-fns/locale';
import { enUS } from 'date-fns/locale/en-US';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { create } from 'zustand';

import { en } from '@/i18n/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  // React Native shows text as text.
  interpolation: { escapeValue: false },
});

const PACKS: Record<Language, () => Promise<{ words: object; dateLocale: Locale }>> = {
  en: async () => ({ words: en, dateLocale: enUS }),
  de: () => import('@/i18n/locales/de'),
  es: () => import('@/i18n/locales/es'),
  fr: () => import('@/i18n/locales/fr'),
  pt: () => import('@/i18n/locales/pt'),
};

export const useLocale = create<{ language: Language; format: Format; dateLocale: Locale }>(() => ({
  language: 'en',
  format: createFormat('en'),
  dateLocale: enUS,
}));

/** The device's region decides how figures look, so long as it goes with the language. */
function resolve(choice: Language | 'system') {
  const wanted = choice === 'system' ? LANGUAGES : [choice];
  for (const { languageCode, languageTag } of getLocales()) {
    const language = wanted.find((code) => code === languageCode);
    if (language) return { language, tag: languageTag };
  }
  const language = choice === 'system' ? 'en' : choice;
  return { language, tag: language };
}

let latestRequest = 0;

export async function applyLocale(choice: Language | 'system', temperatureUnit: 'C' | 'F') {
  const request = ++latestRequest;
  const { language, tag } = resolve(choice);
  const { words, dateLocale } = await PACKS[language]();
  // A later choice may have loaded sooner.
  if (request !== latestRequest) return;
  i18next.addResourceBundle(language, 'translation', words);
  await i18next.changeLanguage(language);
  useLocale.setState({ language, dateLocale, format: createFormat(tag, temperatureUnit) });
}

/** A healthy miner was last heard within one poll, which is not worth a number. */
const JUST_NOW_MS = 15 * SECOND_MS;

export const formatAge = (at: number, now: number, locale: Locale) =>
  now - at < JUST_NOW_MS
    ? i18next.t('common.justNow')
    : formatDistanceStrict(at, now, { addSuffix: true, roundingMethod: 'floor', locale });
