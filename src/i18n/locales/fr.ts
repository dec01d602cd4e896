/**
 * French, with “vous” and a no-break space before : ; ? and !. Hashrate, le pool, worker, share and
 * wallet stay. Fleet: parc. Preset: profil. Reading: relevé. Plan: offre. Pair: associer.
 */
import { withPluralForms, type Translation } from '@/i18n/translation';

import { account } from './fr/account';
import { addMiner } from './fr/addMiner';
import { alerts } from './fr/alerts';
import { backup } from './fr/backup';
import { coins } from './fr/coins';
import { common } from './fr/common';
import { controls } from './fr/controls';
import { dashboard } from './fr/dashboard';
import { detail } from './fr/detail';
import { history } from './fr/history';
import { hub } from './fr/hub';
import { odds } from './fr/odds';
import { onboarding } from './fr/onboarding';
import { pools } from './fr/pools';
import { settings } from './fr/settings';
import { tuning } from './fr/tuning';
import { upgrade } from './fr/upgrade';
import { widget } from './fr/widget';

export { fr as dateLocale } from 'date-fns/locale/fr';

const fr: Translation = {
  account,
  addMiner,
  alerts,
  backup,
  coins,
  common,
  controls,
  dashboard,
  detail,
  history,
  hub,
  odds,
  onboarding,
  pools,
  settings,
  tuning,
  upgrade,
  widget,
};

export const words = withPluralForms(fr, ['many']);
