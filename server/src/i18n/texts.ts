/** The backend's own messages in each language. Alerts are worded by the engine. */
import type { Language } from '@pitlamp/core/format';

import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';

export const TEXTS: Record<Language, typeof en> = { en, de, es, fr, pt };
