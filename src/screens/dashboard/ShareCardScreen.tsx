import { Screen } from '@/components/Screen';

export function ShareCardScreen() {
  return <Screen title="ShareCard" />;
}
