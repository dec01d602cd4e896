import { Screen } from '@/components/Screen';

export function MinerAlertsScreen() {
  return <Screen title="MinerAlerts" />;
}
