/** What `probe` prints for people. */
import type { AddressProblem } from '@pitlamp/core/discovery/address';
import type { MinerFailure } from '@pitlamp/core/firmware/failure';
import type { IdleCause, Report } from '@pitlamp/core/firmware/report';
import { createFormat } from '@pitlamp/core/format';

export const ADDRESS_PROBLEMS: Record<AddressProblem, string> = {
  empty: 'give an IP address or a hostname',
  'bad-scheme':
    'a miner is reached over http://, and this looks like the address of something else',
  ipv6: 'IPv6 is not supported; give an IPv4 address or a hostname',
  'ipv4-shape': 'an IP address is four numbers with dots between them',
  'ipv4-range': 'each number in an IP address is at most 255',
  'not-one-device': 'no single device can have this address',
  'bad-name': 'a hostname has only letters, digits, hyphens and dots',
  'bad-port': 'a port is a number from 1 to 65535',
  'two-ports': 'two different ports are given',
};

export const FAILURES: Record<MinerFailure['reason'], string> = {
  timeout: 'no whole reply came in time',
  unreachable: 'the connection was refused, or the name is not known',
  'too-large': 'the reply is over 1 MB',
  garbled: 'the reply is cut short or garbled',
  'http-status': 'it answered with an unexpected HTTP status',
  'not-a-miner': 'something answers, but it is not a miner that Pitlamp knows',
  'caller-refused': 'it refuses this computer; miners serve only callers on a private network',
  'login-needed': 'it needs a login; give --user and set PITLAMP_MINER_PASSWORD',
  'login-refused': 'it refused the login',
  'code-needed': 'it wants a one-time code',
  rejected: 'it turned the request down',
  'wrong-machine': 'other hardware answers there',
  cancelled: 'cancelled',
};

const IDLE_CAUSES: Record<IdleCause, string> = {
  paused: 'paused',
  overheated: 'stopped by heat',
  fault: 'stopped by a fault',
  'no-pool': 'no pool answers',
  starting: 'starting',
};

const shown = (value: number | null, show: (value: number) => string) =>
  value === null ? null : show(value);

export function describeReport({ identity, measures, details }: Report): string[] {
  const format = createFormat('en');
  const rows = {
    Model: identity.model,
    Firmware: identity.firmwareVersion,
    Algorithm: identity.algorithm,
    State: details.idleCause ? IDLE_CAUSES[details.idleCause] : 'running',
    Hashrate: shown(measures.hashrateThs, format.hashrate),
    Power: shown(measures.powerW, format.power),
    Efficiency: shown(measures.efficiencyJth, (jth) => format.efficiency(jth, identity.algorithm)),
    'Chip temperature': shown(measures.chipTempC, format.temperature),
    'VR temperature': shown(measures.vrTempC, format.temperature),
    Fan: shown(measures.fanPct, format.percent),
    Uptime: shown(measures.uptimeS, format.uptime),
    'Best difficulty': shown(measures.bestDiff, format.difficulty),
    'Session best': shown(measures.sessionBestDiff, format.difficulty),
    'Shares accepted': shown(measures.sharesAccepted, format.count),
    'Shares rejected': shown(measures.sharesRejected, format.count),
    'Blocks found': shown(details.blockCount, format.count),
    Pool: details.pools.find(({ isActive }) => isActive)?.url,
  };
  return Object.entries(rows).map(([name, value]) => name.padEnd(18) + (value ?? 'not reported'));
}
