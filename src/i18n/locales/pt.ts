/**
 * Brazilian Portuguese, with “você”. Hashrate, a pool, worker and share stay.
 * Miner: minerador. Power: consumo. Preset: perfil. Reading: leitura. Pair: parear.
 */
import { withPluralForms, type Translation } from '@/i18n/translation';

import { account } from './pt/account';
import { addMiner } from './pt/addMiner';
import { alerts } from './pt/alerts';
import { backup } from './pt/backup';
import { coins } from './pt/coins';
import { common } from './pt/common';
import { controls } from './pt/controls';
import { dashboard } from './pt/dashboard';
import { detail } from './pt/detail';
import { history } from './pt/history';
import { hub } from './pt/hub';
import { odds } from './pt/odds';
import { onboarding } from './pt/onboarding';
import { pools } from './pt/pools';
import { settings } from './pt/settings';
import { tuning } from './pt/tuning';
import { upgrade } from './pt/upgrade';
import { widget } from './pt/widget';

export { ptBR as dateLocale } from 'date-fns/locale/pt-BR';

const pt: Translation = {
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

// The plural rules make zero singular, but people say “0 mineradores”.
export const words = withPluralForms(pt, ['many', 'zero']);
