import { Screen } from '@/components/Screen';

export function DashboardScreen() {
  return <Screen tab title="Dashboard" />;
}
