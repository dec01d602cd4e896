/** The list of past events, and which of them still have to notify. */
import type { AlertEvent, AlertType } from './model';

/** By type, so that one outage of a large fleet does not push its records out. */
const KEPT_PER_TYPE = 100;

export interface AlertLog {
  /** Newest first. */
  events: AlertEvent[];
  dueIds: readonly string[];
}

export const isUndismissedBlock = ({ ruleType, dismissed }: AlertEvent) =>
  ruleType === 'block-found' && !dismissed;

const oldestFirst = ({ events }: AlertLog) =>
  new Map([...events].reverse().map((event) => [event.id, event]));

function toLog(events: Map<string, AlertEvent>, dueIds: readonly string[]): AlertLog {
  const due = new Set(dueIds);
  const counts = new Map<AlertType, number>();
  const kept = [...events.values()]
    .reverse()
    .sort((a, b) => b.occurredAt - a.occurredAt)
    .filter((event) => {
      const count = (counts.get(event.ruleType) ?? 0) + 1;
      counts.set(event.ruleType, count);
      return count <= KEPT_PER_TYPE || due.has(event.id) || isUndismissedBlock(event);
    });
  return { events: kept, dueIds };
}

/** Adds events that were just raised. A known one notifies only if it was silent before. */
export function logRaised(log: AlertLog, raised: readonly AlertEvent[]): AlertLog {
  if (!raised.length) return log;
  const events = oldestFirst(log);
  const dueIds = [...log.dueIds];
  for (const event of raised) {
    const known = events.get(event.id);
    if (known && !known.silent) continue;
    events.set(event.id, { ...event, occurredAt: (known ?? event).occurredAt });
    if (!event.silent) dueIds.push(event.id);
  }
  return toLog(events, dueIds);
}

/**
 * A hub that was down through a whole incident gives the next one the number that the phone gave
 * that one. Something else that happened in between tells the two apart.
 */
const isNamesake = (known: AlertEvent, theirs: AlertEvent, all: Map<string, AlertEvent>) =>
  known.occurredAt < theirs.occurredAt &&
  known.ruleType !== 'block-found' &&
  known.ruleType !== 'new-best-diff' &&
  [...all.values()].some(
    ({ minerId, ruleType, occurredAt }) =>
      minerId === known.minerId &&
      ruleType === known.ruleType &&
      known.occurredAt < occurredAt &&
      occurredAt < theirs.occurredAt
  );

/** Of a backlog, given newest first: every block, and each miner's latest episode of other types. */
function stillNews(backlog: AlertEvent[]) {
  const told = new Set<string>();
  return backlog.filter(({ ruleType, minerId, facts }) => {
    const subject = `${ruleType} ${facts.poolChange} ${minerId}`;
    if (told.has(subject)) return false;
    if (facts.phase === 'began' && ruleType !== 'block-found') told.add(subject);
    return true;
  });
}

/** Adds a hub's events, given newest first, to the phone's own. */
export function logAdopted(
  log: AlertLog,
  adopted: readonly AlertEvent[],
  shouldNotify: (event: AlertEvent) => boolean
): AlertLog {
  const events = oldestFirst(log);
  const news = new Set<string>();
  for (const theirs of [...adopted].reverse()) {
    let known = events.get(theirs.id);
    if (known && isNamesake(known, theirs, events)) {
      const id = `${known.id}.${known.occurredAt}`;
      events.set(id, { ...known, id });
      known = undefined;
    }
    if (!known || (known.silent && !theirs.silent)) {
      events.set(theirs.id, theirs);
      if (!theirs.silent) news.add(theirs.id);
    } else if (theirs.dismissed && !known.dismissed) {
      events.set(known.id, { ...known, dismissed: true });
    }
  }
  // One that is too old to be kept would be news again at every call.
  const kept = toLog(events, log.dueIds).events;
  const due = stillNews(kept.filter(({ id }) => news.has(id)))
    .filter(shouldNotify)
    .reverse();
  return { events: kept, dueIds: [...log.dueIds, ...due.map(({ id }) => id)] };
}

/** In the order in which they fell due. */
export function dueEvents(log: AlertLog) {
  if (!log.dueIds.length) return [];
  const events = oldestFirst(log);
  return log.dueIds.flatMap((id) => events.get(id) ?? []);
}

export function logNotified(
  log: AlertLog,
  group: readonly AlertEvent[],
  delivered: boolean
): AlertLog {
  const ids = new Set(group.map(({ id }) => id));
  return {
    events: log.events.map((event) => (ids.has(event.id) ? { ...event, delivered } : event)),
    dueIds: log.dueIds.filter((id) => !ids.has(id)),
  };
}

export const logDismissed = (log: AlertLog, eventId: string): AlertLog => ({
  ...log,
  events: log.events.map((event) => (event.id === eventId ? { ...event, dismissed: true } : event)),
});
