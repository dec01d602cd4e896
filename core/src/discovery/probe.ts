/** Turns an address into a miner that can be added: recognised, logged in to and read once. */
import type { MinerClient } from '../firmware/client';
import type { Address, Endpoint, Login } from '../firmware/driver';
import type { MinerFailure } from '../firmware/failure';
import type { NewMiner } from '../fleet/model';
import { fail, ok, type Result } from '../result';
import { USUAL_PORTS } from './address';
import { PATIENCE_MS } from './interview';
import { recognise, type Sighting } from './recognise';

/** `sighting` is there if the miner was recognised, as it always is when a login is at fault. */
export type ProbeFailure = MinerFailure & { sighting?: Sighting };

export interface ProbeOptions {
  /** The user's own. Without it, a miner that needs one is offered its factory login once. */
  login?: Login | null;
  signal?: AbortSignal;
}

type Probed = Promise<Result<NewMiner, ProbeFailure>>;

const isIdentified = ({ report }: NewMiner) => report.identity.hardwareId !== null;

/** A port that the user names may be the miner's web server or its raw socket. */
async function locate(
  client: MinerClient,
  { host, port }: Address,
  signal?: AbortSignal
): Promise<Result<Endpoint, MinerFailure>> {
  if (Object.values(USUAL_PORTS).includes(port)) return ok({ host, ...USUAL_PORTS });
  const asWeb = { host, ...USUAL_PORTS, port };
  const options = { signal, deadlineMs: PATIENCE_MS };
  const page = await client.reach(asWeb, (link) => link.http('/'), options);
  if (page.ok) return ok(asWeb);
  return page.error.reason === 'unreachable' ? ok({ host, port, socketPort: port }) : page;
}

async function readFirst(
  client: MinerClient,
  sighting: Sighting,
  { login: ownLogin = null, signal }: ProbeOptions
): Probed {
  const target = { ...sighting.endpoint, driverId: sighting.driver.id };
  async function readWith(login: Login | null): Probed {
    const read = await client.read(target, { login, signal });
    return read.ok
      ? ok({ ...target, login, report: read.value })
      : fail({ ...read.error, sighting });
  }

  const first = await readWith(ownLogin);
  const factory = sighting.driver.login?.factory;
  // Some firmware gives its figures to anyone, but says which machine it is only after a login.
  const wantsLogin = first.ok ? !isIdentified(first.value) : first.error.reason === 'login-needed';
  if (!wantsLogin || ownLogin || !factory) return first;

  const second = await readWith(factory);
  if (first.ok) return second.ok && isIdentified(second.value) ? second : first;
  // The user gave no login, so none of theirs was refused.
  return !second.ok && second.error.reason === 'login-refused' ? first : second;
}

/** Takes an address as `parseAddress` gives it, or an endpoint whose two ports are known. */
export async function sight(client: MinerClient, where: Address | Endpoint, signal?: AbortSignal) {
  const endpoint = 'socketPort' in where ? ok(where) : await locate(client, where, signal);
  return endpoint.ok ? recognise(client, endpoint.value, { signal }) : endpoint;
}

export async function probe(
  client: MinerClient,
  where: Address | Endpoint | Sighting,
  options: ProbeOptions = {}
): Probed {
  const sighting = 'driver' in where ? ok(where) : await sight(client, where, options.signal);
  return sighting.ok ? readFirst(client, sighting.value, options) : sighting;
}
