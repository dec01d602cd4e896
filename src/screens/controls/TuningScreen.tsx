import { Screen } from '@/components/Screen';

export function TuningScreen() {
  return <Screen title="Tuning" />;
}
