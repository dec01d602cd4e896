/** Runs polls side by side, one at a time for each miner, and hands their results on in batches. */
import pLimit from 'p-limit';

import type { Clock } from '../ports/clock';
import { SECOND_MS } from '../time';
import type { Poll, Reader } from './reader';
import type { Dossier } from './snapshot';

/** A phone allows about 64 requests at once, and controls and the backend need some. */
const MAX_AT_ONCE = 48;
/** A silent miner holds its place until the deadline, so they never get all the places. */
const MAX_SILENT_AT_ONCE = 32;
/** How long a result waits for slower ones, so that a round is shown and stored in one go. */
const BATCH_MS = SECOND_MS;

interface Round {
  stint: number;
  signal: AbortSignal;
  /** Nobody is looking, so results wait for the end of the round. */
  isUnattended: boolean;
}

interface Parts {
  clock: Clock;
  read: Reader['poll'];
  isUrgent: (poll: Poll) => boolean;
  onBatch: (polls: Poll[]) => Promise<void>;
}

interface Flight {
  round: Round;
  skippedPolls: number;
  landed?: Promise<void>;
}

export function createPoller({ clock, read, isUrgent, onBatch }: Parts) {
  const anyPlace = pLimit(MAX_AT_ONCE);
  const silentPlace = pLimit(MAX_SILENT_AT_ONCE);
  const flights = new Map<string, Flight>();
  /** Flights to miners that answered last time, and so are worth waiting for. */
  const expected = new Set<Flight>();
  let batch: Poll[] = [];
  let cancelTimer: (() => void) | undefined;
  let handedOn = Promise.resolve();

  function flush() {
    cancelTimer?.();
    cancelTimer = undefined;
    const polls = batch;
    batch = [];
    const handOn = () => onBatch(polls);
    if (polls.length) handedOn = handedOn.then(handOn, handOn);
    return handedOn;
  }

  async function fly(dossier: Dossier, flight: Flight) {
    const { miner, contact } = dossier;
    const { stint, signal, isUnattended } = flight.round;
    const dueAt = clock.now();
    const ask = () => anyPlace(() => read(dossier, signal));
    if (!contact.misses) expected.add(flight);
    const outcome = await (contact.misses ? silentPlace(ask) : ask());

    if (flights.get(miner.id) === flight) flights.delete(miner.id);
    const wasLastExpected = expected.delete(flight) && !expected.size;
    const { skippedPolls } = flight;
    const poll = { miner, outcome, stint, dueAt, skippedPolls, endedAt: clock.now() };
    if (outcome.ok || outcome.error.reason !== 'cancelled') batch.push(poll);

    if (isUrgent(poll)) void flush();
    else if (isUnattended) return;
    else if (wasLastExpected || !flights.size) void flush();
    else cancelTimer ??= clock.after(BATCH_MS, () => void flush());
  }

  function launch(dossier: Dossier, round: Round) {
    let flight = flights.get(dossier.miner.id);
    if (!flight || flight.round.signal.aborted) {
      flight = { round, skippedPolls: 0 };
      flights.set(dossier.miner.id, flight);
    }
    return (flight.landed ??= fly(dossier, flight));
  }

  return {
    /** Polls these miners, or joins their polls under way. Resolves once all are handed on. */
    async poll(dossiers: readonly Dossier[], round: Round) {
      await Promise.all(dossiers.map((dossier) => launch(dossier, round)));
      await flush();
    },
    /** Another interval has passed for the polls that are still waiting. */
    countInterval() {
      for (const flight of flights.values()) flight.skippedPolls += 1;
    },
    flush,
  };
}
