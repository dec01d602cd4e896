import { Screen } from '@/components/Screen';

export function WidgetScreen() {
  return <Screen title="Widget" />;
}
