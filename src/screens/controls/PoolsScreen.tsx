import { Screen } from '@/components/Screen';

export function PoolsScreen() {
  return <Screen title="Pools" />;
}
