import { Screen } from '@/components/Screen';

export function AlertsScreen() {
  return <Screen tab title="Alerts" />;
}
