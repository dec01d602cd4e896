import { Screen } from '@/components/Screen';

export function HubScreen() {
  return <Screen title="Hub" />;
}
