/** Every route, with what it takes. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Dashboard: undefined;
  Odds: undefined;
  Alerts: undefined;
  Settings: undefined;
};

export type AddMinerRoutes = { Scan: undefined; Manual: undefined };

type OfMiner = { minerId: string };

export type StackRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  AddMiner: NavigatorScreenParams<AddMinerRoutes> | undefined;
  Arrange: undefined;
  ShareCard: undefined;
  MinerDetail: OfMiner;
  EditMiner: OfMiner;
  Controls: OfMiner;
  ChangeLog: OfMiner;
  Pools: OfMiner;
  Tuning: OfMiner;
  MinerAlerts: OfMiner;
  BulkChange: undefined;
  /** Without a miner, the whole fleet. */
  History: Partial<OfMiner> | undefined;
  Widget: undefined;
  Hub: undefined;
  RemoteAlerts: undefined;
  Account: undefined;
  SignIn: undefined;
  Upgrade: undefined;
  Backup: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
