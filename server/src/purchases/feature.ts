/** Receipts and the Entitlement, for each store that the settings name. */
import { accountApi } from '@pitlamp/core/contracts/account';

import { batched } from '../batched';
import type { Feature } from '../context';
import { createAppStore } from './apple/appStore';
import { addNotificationRoute } from './apple/notifications';
import { createEntitlements } from './entitlements';
import { playJobs } from './google/jobs';
import { createPlayStore } from './google/playStore';
import type { ReceiptVerifier } from './purchase';
import { addReceiptRoute } from './receipts';

export const purchases =
  (otherStores: ReceiptVerifier[]): Feature =>
  (api, context) => {
    const apple = createAppStore(context);
    const google = createPlayStore(context);
    const stores = [apple, google, ...otherStores].filter((store) => store !== null);

    addReceiptRoute(api, context, stores);
    if (apple) addNotificationRoute(api, context, apple);
    // Every phone asks this, so one statement both checks the tokens and reads their purchases.
    const entitled = api.guarded(batched(createEntitlements(context).ofTokens));
    entitled(accountApi.entitlement, ({ caller: entitlement }) => entitlement);

    return { jobs: google ? playJobs(context, google) : [] };
  };
