/** Words each message, as plain text, in the language of the account that gets it. */
import type { Group } from '@pitlamp/core/alerts/grouping';
import type { AlertNotice } from '@pitlamp/core/alerts/model';
import { createAlertWording } from '@pitlamp/core/alerts/wording';
import type { Delivery } from '@pitlamp/core/contracts/relay';
import { oneLine } from '@pitlamp/core/oneLine';

import { TEXTS } from '../i18n/texts';
import type { Message } from './tables';

export type Draft = (delivery: Delivery) => Message;

export const alertDraft =
  (events: Group<AlertNotice>): Draft =>
  ({ language, temperatureUnit }) => {
    const [{ ruleType, minerId, occurredAt }] = events;
    const { title, body } = createAlertWording(language, temperatureUnit)(events);
    return {
      title: oneLine(title),
      body: oneLine(body),
      occurredAt,
      isBlock: ruleType === 'block-found',
      eventIds: events.map(({ id }) => id),
      minerId: events.length === 1 ? minerId : null,
    };
  };

export const noticeDraft =
  (notice: 'unreachable' | 'reachable' | 'test', occurredAt: number): Draft =>
  ({ language }) => ({
    ...TEXTS[language][notice],
    occurredAt,
    isBlock: false,
    eventIds: [],
    minerId: null,
  });

/** Mail can come late, so it says when the thing happened. */
export function mailText({ title, body, occurredAt }: Message, { language, timeZone }: Delivery) {
  const style = { dateStyle: 'medium', timeStyle: 'long', timeZone } as const;
  const time = new Intl.DateTimeFormat(language, style).format(occurredAt);
  return [`${title}\n${time}`, body, TEXTS[language].footer].join('\n\n');
}
