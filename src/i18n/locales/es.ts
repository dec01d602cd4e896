/**
 * Spanish, with “tú”. Hashrate, el pool, worker, share and wallet stay.
 * Miner: minero. Power: consumo. Preset: perfil. Reading: lectura. Pair: vincular.
 */
import { withPluralForms, type Translation } from '@/i18n/translation';

import { account } from './es/account';
import { addMiner } from './es/addMiner';
import { alerts } from './es/alerts';
import { backup } from './es/backup';
import { coins } from './es/coins';
import { common } from './es/common';
import { controls } from './es/controls';
import { dashboard } from './es/dashboard';
import { detail } from './es/detail';
import { history } from './es/history';
import { hub } from './es/hub';
import { odds } from './es/odds';
import { onboarding } from './es/onboarding';
import { pools } from './es/pools';
import { settings } from './es/settings';
import { tuning } from './es/tuning';
import { upgrade } from './es/upgrade';
import { widget } from './es/widget';

export { es as dateLocale } from 'date-fns/locale/es';

const es: Translation = {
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

export const words = withPluralForms(es, ['many']);
