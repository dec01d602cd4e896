/** Which events share a notification. */
import type { AlertNotice } from './model';

export type Group<Event> = [Event, ...Event[]];

/** Good news is told one by one; the same trouble on many miners is told once. */
const kindOf = ({ id, ruleType, facts }: AlertNotice) =>
  ruleType === 'block-found' || ruleType === 'new-best-diff'
    ? id
    : `${ruleType} ${facts.phase} ${facts.poolChange}`;

/** Splits events, oldest first, into notifications. Each takes the id of its first event. */
export function groupAlerts<Event extends AlertNotice>(events: readonly Event[]) {
  const groups = new Map<string, Group<Event>>();
  for (const event of events) {
    const group = groups.get(kindOf(event));
    if (group) group.push(event);
    else groups.set(kindOf(event), [event]);
  }
  return [...groups.values()];
}
