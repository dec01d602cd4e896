/** Reads one miner with its login, and finds out afresh what answers where the driver no longer fits. */
import { recognise, type Sighting } from '../discovery/recognise';
import type { Login } from '../firmware/driver';
import type { MinerFailure } from '../firmware/failure';
import type { Report } from '../firmware/report';
import { fail, ok, type Result } from '../result';
import { addressKey, siteOf, type Site } from './identity';
import type { Ledger } from './ledger';
import type { Keyring } from './logins';
import type { Miner } from './model';
import type { EngineParts } from './parts';
import { isLoginFailure } from './presence';
import { dossiersOf, type Dossier } from './snapshot';

/** A host that keeps answering wrongly is recognised afresh at its second miss, then this seldom. */
const MISSES_PER_RECOGNITION = 12;

export interface Answer {
  site: Site;
  report: Report;
  seenAt: number;
}

type Outcome = Result<Answer, MinerFailure>;

export interface Poll {
  /** The miner that was asked, as it was then. */
  miner: Miner;
  outcome: Outcome;
  /** The stretch of watching in which it began. */
  stint: number;
  dueAt: number;
  endedAt: number;
  skippedPolls: number;
}

function mayHaveOtherFirmware({ miner, contact }: Dossier, outcome: Outcome) {
  if (outcome.ok) {
    // Related firmwares share an API, so a driver can half read one that is not its own.
    const { firmwareVersion } = outcome.value.report.identity;
    return firmwareVersion !== null && firmwareVersion !== miner.firmwareVersion;
  }
  const isSilent = ['timeout', 'cancelled'].includes(outcome.error.reason);
  return (
    !isSilent && !isLoginFailure(outcome.error) && contact.misses % MISSES_PER_RECOGNITION === 1
  );
}

type Parts = Pick<EngineParts, 'client' | 'clock'> & { ledger: Ledger; keyring: Keyring };

export function createReader({ client, clock, ledger, keyring }: Parts) {
  async function read(
    { endpoint, driver }: Omit<Sighting, 'model'>,
    login: Login | null,
    signal: AbortSignal
  ): Promise<Outcome> {
    const site = siteOf(endpoint, driver);
    const report = await client.read(site, { login, signal });
    return report.ok ? ok({ site, report: report.value, seenAt: clock.now() }) : report;
  }

  /** Missing miners of this firmware, but for one whose own address this is: it has been tried. */
  const suspectsAt = ({ endpoint, driver }: Sighting) =>
    dossiersOf(ledger.current()).filter(
      ({ miner, vitals }) =>
        vitals.failure && miner.driverId === driver.id && addressKey(miner) !== addressKey(endpoint)
    );

  /** Reads a host that may be any miner. It gets a login only if it will not say who it is without. */
  async function identify(sighting: Sighting, signal: AbortSignal) {
    let outcome = await read(sighting, null, signal);
    const tried = new Set<string>();
    for (const { miner } of sighting.driver.login ? suspectsAt(sighting) : []) {
      const isTold = outcome.ok
        ? outcome.value.report.identity.hardwareId
        : !isLoginFailure(outcome.error);
      if (isTold) break;
      const login = await keyring.read(miner.id);
      if (!login || tried.has(JSON.stringify(login))) continue;
      tried.add(JSON.stringify(login));
      outcome = await read(sighting, login, signal);
    }
    return outcome;
  }

  async function poll(dossier: Dossier, signal: AbortSignal): Promise<Outcome> {
    const { miner, contact } = dossier;
    const driver = client.drivers.find(({ id }) => id === miner.driverId);
    if (!driver) return fail({ reason: 'not-a-miner' });
    const login = driver.login && !contact.loginRefused ? await keyring.read(miner.id) : null;
    const outcome = await read({ endpoint: miner, driver }, login, signal);
    if (!mayHaveOtherFirmware(dossier, outcome)) return outcome;

    const found = await recognise(client, miner, { signal });
    if (!found.ok || found.value.driver === driver) return outcome;
    const second = await identify(found.value, signal);
    return second.ok ? second : outcome;
  }

  return { poll, identify };
}

export type Reader = ReturnType<typeof createReader>;
