import { Screen } from '@/components/Screen';

export function ControlsScreen() {
  return <Screen title="Controls" />;
}
