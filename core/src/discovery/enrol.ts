/** Adds a miner, or changes where and how one is reached, once the miner itself has borne it out. */
import type { MinerClient } from '../firmware/client';
import type { Address, Endpoint, Login } from '../firmware/driver';
import type { Details, Measures, Report } from '../firmware/report';
import type { Fleet, FleetFailure, MinerEdit } from '../fleet/fleet';
import { addressKey, isSameMachine } from '../fleet/identity';
import { readLogin } from '../fleet/logins';
import type { FleetState, Miner } from '../fleet/model';
import type { SecretStore } from '../ports/secrets';
import { fail, ok, type Result } from '../result';
import { SECOND_MS } from '../time';
import { probe, sight, type ProbeFailure, type ProbeOptions } from './probe';
import type { Sighting } from './recognise';

/** Two readings of one miner agree on when it booted, give or take the time that a reply takes. */
const BOOT_TIME_SLACK_MS = 10 * SECOND_MS;

export type EnrolFailure = (ProbeFailure & { by: 'miner' }) | (FleetFailure & { by: 'fleet' });

interface Parts {
  client: MinerClient;
  fleet: Fleet;
}

export const minerAt = (miners: readonly Miner[], address: Address) =>
  miners.find((miner) => addressKey(miner) === addressKey(address));

const bestOf = ({ sessionBestDiff, bestDiff }: Measures) => sessionBestDiff || bestDiff;
const bootedAt = ({ uptimeS }: Measures, at: number) => at - (uptimeS ?? NaN) * SECOND_MS;
const workersOf = ({ pools }: Details) => pools.map(({ worker }) => worker).join();

/** Firmware that gives no MAC is known at a second address by its names, boot time and best share. */
function twinWithoutId({ miners, vitals }: FleetState, report: Report, now: number) {
  const { identity, measures } = report;
  if (identity.hardwareId || !bestOf(measures)) return undefined;
  return miners.find(({ id, model, hostname }) => {
    const { reading, details, failure } = vitals[id] ?? {};
    if (!reading || !details || workersOf(details) !== workersOf(report.details)) return false;
    if (model !== identity.model || hostname !== identity.hostname) return false;
    // One that is missing may have moved at a reboot, which only its all-time best outlasts.
    if (failure && measures.bestDiff && reading.bestDiff === measures.bestDiff) return true;
    const gapMs = Math.abs(bootedAt(reading, reading.takenAt) - bootedAt(measures, now));
    return gapMs < BOOT_TIME_SLACK_MS && bestOf(reading) === bestOf(measures);
  });
}

export interface Enrolment extends ProbeOptions {
  where: Address | Sighting;
  name?: string;
}

export async function enrol(
  { client, fleet, maxMiners }: Parts & { maxMiners: number },
  { where, name, ...options }: Enrolment
): Promise<Result<Miner, EnrolFailure>> {
  // The fleet would refuse these too, but only after the wait for a probe and perhaps a login.
  const { miners } = fleet.state.getState();
  const resident = minerAt(miners, 'driver' in where ? where.endpoint : where);
  if (resident) return fail({ by: 'fleet', reason: 'duplicate', name: resident.name });
  if (miners.length >= maxMiners) return fail({ by: 'fleet', reason: 'limit-reached' });

  const probed = await probe(client, where, options);
  if (!probed.ok) return fail({ by: 'miner', ...probed.error });
  const twin = twinWithoutId(fleet.state.getState(), probed.value.report, client.clock.now());
  if (twin) return fail({ by: 'fleet', reason: 'duplicate', name: twin.name });

  const added = await fleet.addMiner({ ...probed.value, name });
  return added.ok ? added : fail({ by: 'fleet', ...added.error });
}

/** The stored login goes only to the miner's own firmware. New firmware gets one that was typed. */
async function findAgain(
  { client, fleet, secrets }: Parts & { secrets: SecretStore },
  miner: Miner,
  where: Address | Endpoint,
  typed: Login | undefined
): Promise<Result<MinerEdit, ProbeFailure>> {
  const sighting = await sight(client, where);
  if (!sighting.ok) return sighting;
  const { endpoint, driver } = sighting.value;
  if (driver.id !== miner.driverId && !typed) return fail({ reason: 'wrong-machine' });
  const login = typed ?? (await readLogin(secrets, miner.id));
  const read = await client.read({ ...endpoint, driverId: driver.id }, { login });
  if (!read.ok) return read;
  const isSame = isSameMachine(miner, read.value.identity, fleet.state.getState().miners);
  return isSame ? ok({ endpoint, driverId: driver.id }) : fail({ reason: 'wrong-machine' });
}

export async function revise(
  parts: Parts & { secrets: SecretStore },
  miner: Miner,
  { address, ...edit }: Pick<MinerEdit, 'name' | 'coin' | 'login'> & { address?: Address }
): Promise<Result<void, EnrolFailure>> {
  const moved = address && addressKey(address) !== addressKey(miner) ? address : null;
  let site: MinerEdit = {};
  if (moved ?? edit.login) {
    const found = await findAgain(parts, miner, moved ?? miner, edit.login);
    // A login for a miner that is out of reach is kept untried; its next poll will try it.
    if (!found.ok && (moved ?? found.error.reason === 'login-refused')) {
      return fail({ by: 'miner', ...found.error });
    }
    const isElsewhere = found.ok && (moved ?? found.value.driverId !== miner.driverId);
    if (isElsewhere) site = found.value;
  }
  const saved = await parts.fleet.editMiner(miner.id, { ...edit, ...site });
  return saved.ok ? saved : fail({ by: 'fleet', ...saved.error });
}
