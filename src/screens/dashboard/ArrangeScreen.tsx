import { Screen } from '@/components/Screen';

export function ArrangeScreen() {
  return <Screen title="Arrange" />;
}
