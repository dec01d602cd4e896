import type { EngineParts } from '@pitlamp/core/fleet/engine';
import type { RuntimePart } from '@/runtime/part';
import type { Services } from '@/services/services';

export const createNotifier = (_: Services): RuntimePart & Pick<EngineParts, 'notify'> => ({
  start: () => () => undefined,
  notify: async () => false,
});
