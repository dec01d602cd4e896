/** One round of the engine with no screen: store the readings, raise alerts, refresh the widget. */
import { SECOND_MS } from '@pitlamp/core/time';

import { runtimeFor } from '@/runtime/runtime';
import type { Services } from '@/services/services';

/** Systems end a background task after about 30 s, and the widget must have its turn first. */
const BUDGET_MS = 24 * SECOND_MS;

export async function runBackgroundRound(services: Services) {
  let stopTimer: (() => void) | undefined;
  const timeIsUp = new Promise<void>((resolve) => {
    stopTimer = services.clock.after(BUDGET_MS, resolve);
  });
  try {
    const { fleet, widget } = await runtimeFor(services);
    await Promise.race([fleet.refresh(), timeIsUp]).finally(widget.publish);
  } finally {
    stopTimer?.();
  }
}
