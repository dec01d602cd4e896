/** A miner's work mode or level, as a word. */
import { t } from 'i18next';

import { common } from '@/i18n/locales/en/common';

const isWorded = (name: string): name is keyof typeof common.mode =>
  Object.hasOwn(common.mode, name);

/** Everyday words are translated. Any other mode keeps the name that the miner's maker gave it. */
export const modeText = (name: string): string =>
  isWorded(name) ? t(`common.mode.${name}`) : name.charAt(0).toUpperCase() + name.slice(1);
