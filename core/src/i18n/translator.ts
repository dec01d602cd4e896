/** The engine's own i18next instance, since the hub and the backend word alerts too. */
import { createInstance, type i18n } from 'i18next';

import type { Language } from '../format';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';

const RESOURCES = {
  en: { translation: en },
  de: { translation: de },
  es: { translation: es },
  fr: { translation: fr },
  pt: { translation: pt },
} satisfies Record<Language, object>;

type Translate = (key: string, values: Record<string, string | undefined>) => string;

let instance: i18n | undefined;

export function translator(language: Language): Translate {
  if (!instance) {
    instance = createInstance();
    void instance.init({
      resources: RESOURCES,
      fallbackLng: 'en',
      initAsync: false,
      // The output is plain text. Whoever puts it in a page escapes it there.
      interpolation: { escapeValue: false },
    });
  }
  // A host's own key types apply to every instance, and do not know these keys.
  const translate: unknown = instance.getFixedT(language);
  return translate as Translate;
}
