/** Sweeps for miners that may have been given another address. */
import type { Sighting } from '../discovery/recognise';
import { hostsOf } from '../discovery/subnet';
import { sweep } from '../discovery/sweep';
import { withSearch } from './contact';
import { sceneOf, withSteps } from './intake';
import type { Ledger } from './ledger';
import type { EngineParts } from './parts';
import { afterGivingUp } from './presence';
import type { Answer, Reader } from './reader';
import { awaitsSearch, searchAreaOf } from './search';
import { dossiersOf, type Snapshot } from './snapshot';
import type { Whereabouts } from './whereabouts';

/** A sweep shares a phone's 64 requests with the polls, which come first. */
const HOSTS_AT_ONCE = { min: 16, max: 60 };

interface Parts extends Pick<EngineParts, 'client' | 'clock'> {
  ledger: Ledger;
  reader: Reader;
  whereabouts: Whereabouts;
  onFound: (answer: Answer) => Promise<void>;
}

const missingIn = (snapshot: Snapshot, area: string) =>
  dossiersOf(snapshot).filter((dossier) => searchAreaOf(dossier) === area);

function giveUp(snapshot: Snapshot, area: string, now: number) {
  const steps = missingIn(snapshot, area).map((dossier) =>
    afterGivingUp(
      { ...dossier, contact: withSearch(dossier.contact, now) },
      sceneOf(snapshot, dossier.miner, now)
    )
  );
  return steps.length ? withSteps(snapshot, steps) : snapshot;
}

export function createFinder({ client, clock, ledger, reader, whereabouts, onFound }: Parts) {
  let running: Promise<void> | null = null;

  async function check(sighting: Sighting, signal: AbortSignal) {
    const answer = await reader.identify(sighting, signal);
    if (answer.ok) await onFound(answer.value);
  }

  async function sweepArea(area: string, isThorough: boolean, signal: AbortSignal) {
    const dossiers = dossiersOf(ledger.current());
    const answering = dossiers.filter(
      ({ vitals }) => vitals.status === 'online' && !vitals.failure
    );
    const taken = new Set(answering.map(({ miner }) => miner.host));
    const checks: Promise<void>[] = [];
    const rest = new AbortController();
    const end = () => rest.abort();
    signal.addEventListener('abort', end);

    await sweep(
      client,
      hostsOf(area).filter((host) => !taken.has(host)),
      {
        signal: rest.signal,
        hostsAtOnce: Math.max(HOSTS_AT_ONCE.min, HOSTS_AT_ONCE.max - dossiers.length),
        onFound: (sighting) => void checks.push(check(sighting, signal)),
        onProgress: ({ asked, total }) => void (!isThorough && asked === total && end()),
      }
    );
    signal.removeEventListener('abort', end);
    await Promise.all(checks);
  }

  async function run(signal: AbortSignal, isUnattended: boolean) {
    const stint = whereabouts.stint();
    const due = dossiersOf(ledger.current()).filter((one) => awaitsSearch(one, clock.now()));
    // An alert waits on a miner's first search, so that one does not wait for slow hosts.
    const isThorough = !isUnattended && due.every(({ contact }) => contact.searches > 0);
    for (const area of new Set(due.flatMap((dossier) => searchAreaOf(dossier) ?? []))) {
      if (!whereabouts.isWitnessed()) return;
      if (!signal.aborted) await sweepArea(area, isThorough, signal);
      // A background round that is out of time must still raise its alert.
      if (stint !== whereabouts.stint() || (signal.aborted && !isUnattended)) return;
      await ledger.note((before) => giveUp(before, area, clock.now()));
    }
  }

  return {
    /** Runs the searches that are due, or joins the one under way. */
    search: (signal: AbortSignal, { isUnattended }: { isUnattended: boolean }) =>
      (running ??= run(signal, isUnattended).finally(() => (running = null))),
    settled: () => running,
  };
}
