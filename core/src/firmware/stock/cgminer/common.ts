/** What `summary`, `pools` and `fans` say alike in every dialect. */
import type { MinerLink } from '../../driver';
import { amount, highest, number, positive, present, type Fields } from '../../fields';
import { livePools } from '../pools';
import { ask } from './ask';

const NO_POOLS_CODE = 8;

export const blockCountOf = (summary: Fields) => amount(summary['Found Blocks']);

/** The counters, which all start again with the mining process. */
export function countersOf(summary: Fields) {
  const sharesAccepted = amount(summary.Accepted);
  const bestShare = amount(summary['Best Share']);
  return {
    uptimeS: amount(summary.Elapsed),
    sharesAccepted,
    sharesRejected: amount(summary.Rejected),
    // Still zero after a share was accepted: this build does not keep it.
    sessionBestDiff: bestShare === 0 && sharesAccepted ? null : bestShare,
  };
}

/** The running pools in order of priority, or `null` if the miner would not list them. */
export async function askPools(link: MinerLink, isUsers: (row: Fields) => boolean = () => true) {
  const { status, rows, body } = await ask(link, 'pools');
  if (!Array.isArray(body.POOLS)) return status.Code === NO_POOLS_CODE ? [] : null;
  return livePools(
    rows
      .filter(isUsers)
      .sort((a, b) => (number(a.Priority) ?? 0) - (number(b.Priority) ?? 0))
      .map((row) => ({
        url: row.URL,
        worker: row.User,
        password: row.Password,
        status: row.Status,
        isActive: row['Stratum Active'],
        accepted: row.Accepted,
        rejected: row.Rejected,
      }))
  );
}

/** Empty connectors are listed too, at 0 RPM. */
export async function askFans(link: MinerLink) {
  const { rows } = await ask(link, 'fans');
  return {
    fanPct: highest(rows.map(({ Speed }) => amount(Speed))),
    fansRpm: present(rows.map(({ RPM }) => positive(RPM))),
  };
}
