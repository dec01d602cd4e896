import { Screen } from '@/components/Screen';

export function BulkChangeScreen() {
  return <Screen title="BulkChange" />;
}
