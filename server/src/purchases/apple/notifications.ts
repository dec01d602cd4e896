/** Where the App Store sends news of renewals, grace periods and refunds. */
import type { Api } from '@pitlamp/core/http/api';
import type { Contract } from '@pitlamp/core/http/contract';
import { Refusal } from '@pitlamp/core/http/refusal';
import { z } from 'zod';

import type { Context } from '../../context';
import { createLedger } from '../ledger';
import type { AppStore } from './appStore';

const notify = {
  method: 'post',
  path: '/stores/apple/notifications',
  summary: 'Take an App Store Server Notification, version 2.',
  body: z.object({ signedPayload: z.string() }),
  refusals: { 422: '`invalid-notification`: Apple did not sign it.' },
} as const satisfies Contract;

export function addNotificationRoute(api: Api, { db }: Context, apple: AppStore) {
  const ledger = createLedger(db);
  api.open(notify, async ({ body }) => {
    const news = await apple.verifyNotification(body.signedPayload);
    if (!news.ok) throw new Refusal(422, 'invalid-notification', 'Apple did not sign this.');
    // Also with no owner yet: a receipt from before a refund stays well signed for ever.
    if (news.value) await ledger.record(news.value);
  });
}
