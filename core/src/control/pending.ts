/** Changes that a miner has stored, and will take up when it restarts. */
import type { Settings } from '../firmware/control';
import { SECOND_MS } from '../time';
import type { LoggedChange } from './changeLog';
import { keysOf, pick } from './model';

interface Uptime {
  takenAt: number;
  uptimeS: number | null;
}

/** Newest first, as the log is. */
function sinceBoot(changes: LoggedChange[], { takenAt, uptimeS }: Uptime) {
  const restart = changes.find(
    ({ summary, outcome }) => summary.kind === 'restart' && outcome.status === 'applied'
  );
  const bootedAt = uptimeS === null ? 0 : takenAt - uptimeS * SECOND_MS;
  return changes.filter(({ id, at }) => id > (restart?.id ?? 0) && at >= bootedAt - SECOND_MS);
}

export const awaitsRestart = (changes: LoggedChange[], uptime: Uptime) =>
  sinceBoot(changes, uptime).some(({ outcome }) => outcome.status === 'needs-restart');

/**
 * Some firmware goes on showing the old value until it restarts. Were that believed, going back
 * to it would seem needless, and the next restart would bring in the value that was meant to go.
 */
export function withHiddenChanges(shown: Settings, changes: LoggedChange[], uptime: Uptime) {
  const sent = sinceBoot(changes, uptime).flatMap(({ summary, outcome: { status } }) =>
    summary.kind === 'settings' && status !== 'refused' ? [{ ...summary, status }] : []
  );
  return keysOf(shown).reduce((settings, key) => {
    const touching = sent.filter(({ after }) => key in after);
    const [latest] = touching;
    const isHidden =
      latest?.status === 'needs-restart' && touching.at(-1)?.before[key] === shown[key];
    return isHidden ? { ...settings, ...pick(latest.after, [key]) } : settings;
  }, shown);
}
