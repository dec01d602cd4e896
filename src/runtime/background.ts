/** One round of the engine with no screen: store the readings, raise alerts, refresh the widget. */
import { SECOND_MS } from '@pitlamp/core/time';

import { runtimeFor } from '@/runtime/runtime';
import type { Services } from '@/services/services';

/** Systems end a background task after about 30 s, and the widget must have its turn first. */
const BUDGET_MS = 24 * SECOND_MS;
/** How long the miners wait for the tier and the coins. A later answer serves the next round. */
const HEAD_START_MS = 1.5 * SECOND_MS;

export async function runBackgroundRound(services: Services) {
  const timerStops: (() => void)[] = [];
  const after = (delayMs: number) =>
    new Promise<void>((resolve) => timerStops.push(services.clock.after(delayMs, resolve)));
  const [timeIsUp, headStartIsOver] = [after(BUDGET_MS), after(HEAD_START_MS)];
  try {
    const { account, coins, fleet, widget } = await runtimeFor(services);
    const news = Promise.allSettled([account.refresh(), coins.refresh()]);
    await Promise.race([news, headStartIsOver]);
    await Promise.race([fleet.refresh(), timeIsUp]).finally(widget.publish);
    await Promise.race([news, timeIsUp]);
  } finally {
    timerStops.forEach((stop) => stop());
  }
}
