/** Whether a write would reach the intended machine. A poll may give the benefit of the doubt; this may not. */
import type { Report } from '../firmware/report';
import { findByHardware } from '../fleet/identity';
import type { Miner } from '../fleet/model';
import { SECOND_MS } from '../time';

const UPTIME_SLACK_S = 60;

export interface Sighting {
  report: Report;
  at: number;
}

export function isIntendedMachine(miner: Miner, { identity }: Report, fleet: Miner[]) {
  if (miner.hardwareId) return identity.hardwareId === miner.hardwareId;
  return (
    !findByHardware(fleet, identity.hardwareId) &&
    identity.model === miner.model &&
    identity.hostname === miner.hostname
  );
}

/** Tells apart twins that have no hardware id: one machine keeps its workers and its uptime runs on. */
export function isContinuous(earlier: Sighting, later: Sighting) {
  const workers = ({ report }: Sighting) => report.details.pools.map(({ worker }) => worker).join();
  const bootedAtS = ({ report, at }: Sighting) =>
    report.measures.uptimeS === null ? 0 : at / SECOND_MS - report.measures.uptimeS;
  return (
    workers(earlier) === workers(later) &&
    Math.abs(bootedAtS(later) - bootedAtS(earlier)) <= UPTIME_SLACK_S
  );
}
