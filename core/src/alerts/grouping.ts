/** Which events share a notification. */
import type { AlertNotice } from './model';

export type Group<Event> = [Event, ...Event[]];

/** Good news is told one by one; the same trouble on many miners is told once. */
const kindOf = ({ id, ruleType, facts }: AlertNotice) =>
  ruleType === 'block-found' || ruleType === 'new-best-diff'
    ? id
    : `${ruleType} ${facts.phase} ${facts.poolChange}`;

/**
 * Splits events, oldest first, into notifications. Each takes the id of its first event. One
 * miner's events of one type keep their order, so "offline, back, offline" never ends on "back".
 */
export function groupAlerts<Event extends AlertNotice>(events: readonly Event[]) {
  const groups: Group<Event>[] = [];
  const placeOfKind = new Map<string, number>();
  const placeOfSubject = new Map<string, number>();
  for (const event of events) {
    const subject = `${event.ruleType} ${event.minerId}`;
    let place = placeOfKind.get(kindOf(event)) ?? -1;
    if (place > (placeOfSubject.get(subject) ?? -1)) groups[place]?.push(event);
    else place = groups.push([event]) - 1;
    placeOfKind.set(kindOf(event), place);
    placeOfSubject.set(subject, place);
  }
  return groups;
}
