import { Screen } from '@/components/Screen';

export function RemoteAlertsScreen() {
  return <Screen title="RemoteAlerts" />;
}
