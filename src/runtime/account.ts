import type { RuntimePart } from '@/runtime/part';
import type { Services } from '@/services/services';

export type Account = RuntimePart;
export const createAccount = (_: Services): Account => ({ start: () => () => undefined });
