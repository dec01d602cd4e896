import { Screen } from '@/components/Screen';

export function AddMinerScreen() {
  return <Screen title="AddMiner" />;
}
