/** A miner is its hardware, not its address. */
import { coinsFor, DEFAULT_COIN } from '../coins/model';
import type { Address, Driver, Endpoint } from '../firmware/driver';
import type { Identity } from '../firmware/report';
import type { Miner } from './model';

export const addressKey = ({ host, port }: Address) => `${host.toLowerCase()}:${port}`;

export const findByHardware = (miners: readonly Miner[], id: string | null) =>
  id === null ? undefined : miners.find(({ hardwareId }) => hardwareId === id);

const haveHardwareIds = (one: Miner, other: Miner) => !!one.hardwareId && !!other.hardwareId;

const isCertainly = (one: Miner, other: Miner) =>
  haveHardwareIds(one, other) ? one.hardwareId === other.hardwareId : one.id === other.id;

/**
 * Which of `ours` is this miner of another fleet. A missing miner can share its address with the
 * one that was given it, so the address counts only where `theirs` has no better claim.
 */
export function findSameMiner(ours: readonly Miner[], miner: Miner, theirs: readonly Miner[]) {
  const isLikely = (one: Miner) =>
    !haveHardwareIds(one, miner) &&
    addressKey(one) === addressKey(miner) &&
    !theirs.some((other) => other.hardwareId !== miner.hardwareId && isCertainly(one, other));
  return ours.find((one) => isCertainly(one, miner)) ?? ours.find(isLikely);
}

/** A miner that is stopped may name no model, and its driver then gives the firmware's name. */
const isSameModel = ({ model, firmware }: Miner, seen: Identity) =>
  model === seen.model || model === firmware || seen.model === firmware;

const looksLike = (miner: Miner, seen: Identity) =>
  miner.hardwareId === seen.hardwareId &&
  miner.model === seen.model &&
  miner.hostname === seen.hostname &&
  miner.firmwareVersion === seen.firmwareVersion;

/** The known miner that answered as `seen`. One with no hardware id must look like no other. */
export function findOwner(fleet: readonly Miner[], seen: Identity) {
  if (seen.hardwareId) return findByHardware(fleet, seen.hardwareId);
  const alike = fleet.filter((miner) => looksLike(miner, seen));
  return alike.length === 1 ? alike[0] : undefined;
}

/** Whether the machine that answered as `seen` is `miner`, rather than another one. */
export function isSameMachine(miner: Miner, seen: Identity, fleet: readonly Miner[]) {
  if (miner.hardwareId && seen.hardwareId) return miner.hardwareId === seen.hardwareId;
  if (looksLike(miner, seen)) return true;
  // An update can add an id or rename the model, and a reply can lack a field.
  if (findByHardware(fleet, seen.hardwareId) || fleet.some((one) => looksLike(one, seen))) {
    return false;
  }
  return isSameModel(miner, seen) || (seen.hostname !== null && miner.hostname === seen.hostname);
}

/** Where a machine answers, and as which firmware. */
export const siteOf = ({ host, port, socketPort }: Endpoint, { id, kind, label }: Driver) => ({
  host,
  port,
  socketPort,
  driverId: id,
  kind,
  firmware: label,
});
export type Site = ReturnType<typeof siteOf>;

/** The miner with what it now says of itself. A fact that one reply lacks is kept. */
export function withIdentity(miner: Miner, seen: Identity): Miner {
  const algorithm = seen.algorithm === 'unknown' ? miner.algorithm : seen.algorithm;
  const fitsCoin = miner.coin !== null && coinsFor(algorithm).includes(miner.coin);
  return {
    ...miner,
    ...seen,
    model: seen.model === miner.firmware ? miner.model : seen.model,
    algorithm,
    coin: algorithm === miner.algorithm || fitsCoin ? miner.coin : DEFAULT_COIN[algorithm],
    hardwareId: seen.hardwareId ?? miner.hardwareId,
    hostname: seen.hostname ?? miner.hostname,
    firmwareVersion: seen.firmwareVersion ?? miner.firmwareVersion,
  };
}
