import type { Account } from '@/runtime/account';
import type { RuntimePart } from '@/runtime/part';
import type { Services } from '@/services/services';

export const createCoinFeed = (_: { services: Services; account: Account }): RuntimePart => ({
  start: () => () => undefined,
});
