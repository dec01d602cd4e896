import { Screen } from '@/components/Screen';

export function EditMinerScreen() {
  return <Screen title="EditMiner" />;
}
