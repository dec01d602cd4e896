/** The shape that every translation has. */
import type { en } from '@/i18n/locales/en';

type Reworded<T> = { [Key in keyof T]: T[Key] extends string ? string : Reworded<T[Key]> };

/** Exactly the English keys, so that a missing or extra one fails to compile. */
export type Translation = Reworded<typeof en>;

interface Words {
  [key: string]: string | Words;
}

/**
 * Gives plural forms that English lacks, such as `many` for whole millions, the words of `other`.
 * i18next would show English for a form that has no words.
 */
export function withPluralForms(words: Words, forms: Intl.LDMLPluralRule[]): Words {
  const filled = { ...words };
  for (const [key, value] of Object.entries(words)) {
    if (typeof value !== 'string') filled[key] = withPluralForms(value, forms);
    else for (const form of forms) filled[key.replace(/_other$/, `_${form}`)] = value;
  }
  return filled;
}
