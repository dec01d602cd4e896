/** Reads Braiins OS 25.07 or later, and the Mini Miner. Only REST has the MAC and best share. */
import type { MinerLink } from '../../driver';
import {
  amount,
  fields,
  highest,
  list,
  macAddress,
  number,
  positive,
  present,
  text,
  type Fields,
} from '../../fields';
import type { Capability, IdleCause } from '../../report';
import { hardwareOf } from '../antminer/models';
import { hottestChipC } from '../boards';
import { terahashes } from '../rates';
import { stockReport } from '../report';
import { dig, isPlainPoolList, LABEL, rest, restPools } from './api';

const CAPABILITIES: Capability[] = ['power-target', 'pause', 'identify', 'restart'];
const SENSOR_LOCATIONS = { chip: 1, board: 2 };
/** By `status`: not started, paused and suspended. */
const IDLE_CAUSES: Record<number, IdleCause> = { 1: 'starting', 3: 'paused', 4: 'fault' };

const rateAt = (stats: unknown, path: string) =>
  terahashes(dig(stats, `${path}.gigahash_per_second`), 'GH');

function identityOf(about: Fields, groups: unknown) {
  const model = text(dig(about, 'miner_identity.miner_model')) ?? LABEL;
  return {
    model,
    hardwareId: macAddress(about.mac_address),
    hostname: text(about.hostname),
    firmwareVersion: text(dig(about, 'bos_version.current')),
    algorithm: 'sha256d' as const,
    capabilities: isPlainPoolList(groups) ? CAPABILITIES.concat('pools') : CAPABILITIES,
    heatThresholdC: hardwareOf(model).heatThresholdC,
  };
}

function coolingOf(state: unknown) {
  const hottest = fields(dig(state, 'highest_temperature'));
  const tempAt = (location: number) =>
    hottest.location === location ? positive(dig(hottest, 'temperature.degree_c')) : null;
  const fans = list(dig(state, 'fans')).map(fields);
  const speedRatio = highest(fans.map((fan) => amount(fan.target_speed_ratio)));
  return {
    chipTempC: tempAt(SENSOR_LOCATIONS.chip),
    boardTempC: tempAt(SENSOR_LOCATIONS.board),
    fanPct: speedRatio === null ? null : Math.round(Math.min(speedRatio, 1) * 100),
    fansRpm: present(fans.map((fan) => amount(fan.rpm))),
  };
}

const boardOf = (board: unknown) => ({
  hashrateThs: rateAt(board, 'stats.real_hashrate.last_1m'),
  chipTempC: positive(dig(board, 'highest_chip_temp.temperature.degree_c')),
  chipCount: positive(dig(board, 'chips_count')),
});

export async function readRest(link: MinerLink) {
  const api = rest(link);
  const about = fields(await api.get('miner/details'));
  const stopCause = IDLE_CAUSES[number(about.status) ?? 0] ?? null;
  // A miner that is not mining may answer the rest with errors.
  const stats = await (stopCause ? api.find('miner/stats') : api.get('miner/stats'));
  const { chipTempC, fanPct, ...cooling } = coolingOf(await api.find('cooling/state'));
  const hashboards = list(dig(await api.find('miner/hw/hashboards'), 'hashboards'));
  const groups = await api.find('pools');

  const mining = fields(dig(stats, 'miner_stats'));
  const boards = hashboards.map(boardOf);
  const pools = Array.isArray(groups) ? restPools(groups) : null;
  // The firmware also suspends itself for want of a pool.
  const wantsPool = stopCause === 'fault' && pools?.every(({ isDown }) => isDown);

  return stockReport(
    identityOf(about, groups),
    {
      hashrateThs: rateAt(mining, 'real_hashrate.last_1m'),
      powerW: positive(dig(stats, 'power_stats.approximated_consumption.watt')),
      chipTempC: chipTempC ?? hottestChipC(boards),
      fanPct,
      uptimeS: amount(about.bosminer_uptime_s),
      sessionBestDiff: amount(mining.best_share_str) ?? amount(mining.best_share),
      sharesAccepted: amount(dig(stats, 'pool_stats.accepted_shares')),
      sharesRejected: amount(dig(stats, 'pool_stats.rejected_shares')),
    },
    {
      ...cooling,
      boards,
      pools,
      blockCount: amount(mining.found_blocks),
      idleCause: wantsPool ? 'no-pool' : stopCause,
      expectedHashrateThs: rateAt(mining, 'nominal_hashrate') || null,
      chipModel: text(dig(hashboards[0], 'chip_type')),
    }
  );
}
