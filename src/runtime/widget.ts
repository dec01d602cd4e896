import type { Fleet } from '@pitlamp/core/fleet/fleet';
import type { RuntimePart } from '@/runtime/part';
import type { Services } from '@/services/services';

export const createWidgetFeed = (_: { services: Services; fleet: Fleet }): RuntimePart => ({
  start: () => () => undefined,
});
