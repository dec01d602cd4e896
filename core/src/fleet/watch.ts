/** Runs the rounds: every 10 s once started, or one at a time in the background. */
import { showsBlock } from '../alerts/judge';
import type { Outbox } from '../alerts/outbox';
import { ok } from '../result';
import { SECOND_MS } from '../time';
import { isOnLastPoll, POLL_INTERVAL_MS, withoutMisses } from './contact';
import { createFinder } from './finder';
import { findByHardware } from './identity';
import { sceneOf, takeIn } from './intake';
import type { Ledger } from './ledger';
import type { Miner } from './model';
import type { EngineParts } from './parts';
import { createPoller } from './poller';
import { withSilentOffline } from './presence';
import type { Poll, Reader, Answer } from './reader';
import { dossiersOf, minersOf, withDossiers, type Dossier, type Snapshot } from './snapshot';
import { createWhereabouts } from './whereabouts';

/** The system ends a background task after about 30 s, and the widget needs its share. */
const BACKGROUND_BUDGET_MS = 22 * SECOND_MS;
/** How long the poll that falls on the 30th second of silence may take before that counts. */
const GRACE_MS = SECOND_MS;

interface Parts extends EngineParts {
  ledger: Ledger;
  reader: Reader;
  outbox: Outbox;
  afterRound: () => Promise<void>;
}

function forgetMisses(snapshot: Snapshot) {
  const missing = dossiersOf(snapshot).filter(({ contact }) => contact.misses);
  const forgiven = missing.map((one) => ({ ...one, contact: withoutMisses(one.contact) }));
  return withDossiers(snapshot, forgiven);
}

export function createWatch(parts: Parts) {
  const { clock, network, ledger, reader, outbox, afterRound } = parts;
  const whereabouts = createWhereabouts(parts);
  const poller = createPoller({ clock, read: reader.poll, isUrgent: isBlock, onBatch: take });
  const finder = createFinder({ ...parts, whereabouts, onFound: takeIfMissing });
  /** Set while started. */
  let session: AbortController | null = null;
  let stopListening: (() => void) | undefined;

  function isBlock({ miner, outcome, endedAt }: Poll) {
    const snapshot = ledger.current();
    const baseline = snapshot.dossiers.get(miner.id)?.baseline;
    if (!baseline || !outcome.ok) return false;
    return showsBlock(baseline, outcome.value.report, sceneOf(snapshot, miner, endedAt));
  }

  async function take(polls: Poll[]) {
    noticeSleep();
    await whereabouts.readAddresses();
    await ledger.record((before) => takeIn(before, polls, whereabouts));
    // Not awaited: a slow notification must not hold the next readings up.
    void outbox.sendReady();
  }

  /** Takes a reading that no round asked for. */
  async function takeAnswer(miner: Miner, answer: Answer) {
    noticeSleep();
    await whereabouts.readAddresses();
    const timing = { dueAt: answer.seenAt, endedAt: answer.seenAt, skippedPolls: 0 };
    await take([{ miner, outcome: ok(answer), stint: whereabouts.stint(), ...timing }]);
  }

  /** Takes a reading if it is that of a miner that no longer answers at its own address. */
  async function takeIfMissing(answer: Answer) {
    const snapshot = ledger.current();
    const owner = findByHardware(minersOf(snapshot), answer.report.identity.hardwareId);
    if (owner && snapshot.dossiers.get(owner.id)?.vitals.failure) await takeAnswer(owner, answer);
  }

  async function poll(signal: AbortSignal, isWanted: (dossier: Dossier) => boolean = () => true) {
    await Promise.all([whereabouts.readAddresses(), ledger.settled()]);
    if (signal.aborted) return;
    const dossiers = dossiersOf(ledger.current()).filter(
      (one) => !one.vitals.locked && isWanted(one)
    );
    await poller.poll(dossiers, { signal, stint: whereabouts.stint(), isUnattended: !session });
  }

  async function attendedRound(signal: AbortSignal) {
    noticeSleep();
    await poll(signal);
    if (signal.aborted) return;
    void finder.search(signal, { isUnattended: false }).then(outbox.sendReady);
    await afterRound();
    await outbox.sendReady();
  }

  async function backgroundRound() {
    const budget = new AbortController();
    const cancelTimer = clock.after(BACKGROUND_BUDGET_MS, () => budget.abort());
    await poll(budget.signal);
    await finder.search(budget.signal, { isUnattended: true });
    cancelTimer();
    await outbox.sendAll();
    await afterRound();
  }

  /** Only unbroken trying makes a miner offline, so a sleep or a new network starts all over. */
  function beginSession() {
    session?.abort();
    session = new AbortController();
    const { signal } = session;
    const startedAt = clock.now();
    const markSilent = () => {
      if (!signal.aborted) noticeSleep();
      if (signal.aborted) return;
      void ledger.note((before) => withSilentOffline(before, startedAt, clock.now()));
    };
    let cancelTick: () => void;
    const tick = () => {
      cancelTick = clock.after(POLL_INTERVAL_MS, tick);
      if (dossiersOf(ledger.current()).some(({ contact }) => isOnLastPoll(contact))) {
        clock.after(GRACE_MS, () => void poller.flush().then(markSilent));
      }
      poller.countInterval();
      void attendedRound(signal);
    };
    signal.addEventListener('abort', () => cancelTick());
    whereabouts.interrupt();
    void ledger.note(forgetMisses);
    tick();
  }

  function noticeSleep() {
    if (!whereabouts.hasSlept()) return;
    if (session) beginSession();
    else whereabouts.interrupt();
  }

  return {
    start() {
      if (session) return;
      stopListening = network?.onChange(beginSession);
      beginSession();
    },
    async stop() {
      if (session) stopListening?.();
      session?.abort();
      session = null;
      await poller.flush();
      await finder.settled();
      await ledger.settled();
      if (!session) whereabouts.interrupt();
      await outbox.sendAll();
    },
    refresh() {
      noticeSleep();
      return session ? attendedRound(session.signal) : backgroundRound();
    },
    /** Polls miners that just became reachable, without waiting for the next round. */
    pollSoon(isWanted: (dossier: Dossier) => boolean) {
      if (session) void poll(session.signal, isWanted);
    },
    takeAnswer,
    takeIfMissing,
  };
}

export type Watch = ReturnType<typeof createWatch>;
