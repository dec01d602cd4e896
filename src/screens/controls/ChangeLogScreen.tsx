import { Screen } from '@/components/Screen';

export function ChangeLogScreen() {
  return <Screen title="ChangeLog" />;
}
