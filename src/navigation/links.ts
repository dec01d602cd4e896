/** The address of each screen, for deep links from the widget and for a browser's history. */
import type { LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from '@/types/navigation';

export const PUSHED_PATHS: Record<Exclude<keyof StackRoutes, 'Tabs'>, string> = {
  Onboarding: 'welcome',
  AddMiner: 'add',
  Arrange: 'arrange',
  ShareCard: 'share',
  MinerDetail: 'miners/:minerId',
  EditMiner: 'miners/:minerId/edit',
  Controls: 'miners/:minerId/controls',
  ChangeLog: 'miners/:minerId/changes',
  Pools: 'miners/:minerId/pools',
  Tuning: 'miners/:minerId/tuning',
  MinerAlerts: 'miners/:minerId/alerts',
  BulkChange: 'bulk',
  History: 'history',
  Widget: 'settings/widget',
  Hub: 'settings/hub',
  RemoteAlerts: 'settings/remote-alerts',
  Account: 'settings/account',
  SignIn: 'sign-in',
  Upgrade: 'upgrade',
  Backup: 'settings/backup',
  About: 'settings/about',
};

export const LINKS: LinkingOptions<StackRoutes> = {
  prefixes: ['pitlamp://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Dashboard: 'dashboard', Odds: 'odds', Alerts: 'alerts', Settings: 'settings' },
      },
      ...PUSHED_PATHS,
      AddMiner: { path: PUSHED_PATHS.AddMiner, screens: { Scan: '', Manual: 'manual' } },
    },
  },
};
