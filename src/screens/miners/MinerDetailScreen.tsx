import { Screen } from '@/components/Screen';

export function MinerDetailScreen() {
  return <Screen title="MinerDetail" />;
}
