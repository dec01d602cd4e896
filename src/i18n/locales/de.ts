/**
 * German, with “du”. Miner, Hashrate, Pool, Worker, Share, Difficulty and Preset stay.
 * Alert: Alarm. Notification: Mitteilung. Reading: Messwert. Plan: Tarif. Pair: koppeln.
 */
import type { Translation } from '@/i18n/translation';

import { account } from './de/account';
import { addMiner } from './de/addMiner';
import { alerts } from './de/alerts';
import { backup } from './de/backup';
import { coins } from './de/coins';
import { common } from './de/common';
import { controls } from './de/controls';
import { dashboard } from './de/dashboard';
import { detail } from './de/detail';
import { history } from './de/history';
import { hub } from './de/hub';
import { odds } from './de/odds';
import { onboarding } from './de/onboarding';
import { pools } from './de/pools';
import { settings } from './de/settings';
import { tuning } from './de/tuning';
import { upgrade } from './de/upgrade';
import { widget } from './de/widget';

export { de as dateLocale } from 'date-fns/locale/de';

export const words: Translation = {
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
