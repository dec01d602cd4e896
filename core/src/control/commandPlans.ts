/** Plans the two commands that store nothing: restart and identify. */
import { fail, ok } from '../result';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { Plan, Planned, Sight } from './plan';

/** A restart is confirmed by uptime falling or, where none is reported, by a spell of silence. */
const restartReadBack = (uptimeBeforeS: number | null): Plan['readBack'] => ({
  patienceMs: 30 * SECOND_MS,
  silenceMs: 5 * MINUTE_MS,
  check({ report }, { elapsedMs, wasSilent }) {
    const { uptimeS } = report.measures;
    if (uptimeS === null || uptimeBeforeS === null) {
      return { is: wasSilent ? 'matching' : 'unreadable' };
    }
    const bootedSince = uptimeS < uptimeBeforeS || uptimeS * SECOND_MS < elapsedMs;
    return { is: bootedSince ? 'matching' : 'different' };
  },
});

export function planCommand(kind: 'restart' | 'identify', { control, report }: Sight): Planned {
  const command = control[kind];
  if (!command || !report.identity.capabilities.includes(kind)) {
    return fail({ reason: 'unsupported' });
  }
  return ok({
    summary: { kind },
    cautions: [],
    send: (link) => command(link).then(() => 'live'),
    readBack: kind === 'restart' ? restartReadBack(report.measures.uptimeS) : undefined,
  });
}
