import { Screen } from '@/components/Screen';

export function OddsScreen() {
  return <Screen tab title="Odds" />;
}
