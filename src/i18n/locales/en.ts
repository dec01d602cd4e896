/** English, which every other language translates key for key. */
import { account } from './en/account';
import { addMiner } from './en/addMiner';
import { alerts } from './en/alerts';
import { backup } from './en/backup';
import { coins } from './en/coins';
import { common } from './en/common';
import { controls } from './en/controls';
import { dashboard } from './en/dashboard';
import { detail } from './en/detail';
import { history } from './en/history';
import { hub } from './en/hub';
import { odds } from './en/odds';
import { onboarding } from './en/onboarding';
import { pools } from './en/pools';
import { settings } from './en/settings';
import { tuning } from './en/tuning';
import { upgrade } from './en/upgrade';
import { widget } from './en/widget';

export const en = {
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
