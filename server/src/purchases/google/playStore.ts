/** Asks Google Play about a purchase token, and acknowledges what it sold. */
import type { Receipt } from '@pitlamp/core/contracts/account';
import { planOf } from '@pitlamp/core/entitlement';
import { fail, ok } from '@pitlamp/core/result';
import { DAY_MS, HOUR_MS } from '@pitlamp/core/time';

import type { Context } from '../../context';
import type { Verdict } from '../purchase';
import { createPlayApi, PlayError } from './playApi';
import { productSchema, subscriptionSchema, voidedPageSchema, type PlayPurchase } from './replies';

const STORE = 'google';

/** Any other failure is Google's or the operator's, and not the buyer's. */
const REFUSALS: Record<number, 'invalid' | 'gone'> = {
  400: 'invalid',
  404: 'invalid',
  410: 'gone',
};

/** Google's own notifications need a hosted queue, so each purchase is asked about again. */
function recheckAt({ state, expiresAt, isAcknowledged }: PlayPurchase, now: number) {
  if (state === 'over') return undefined;
  if (state === 'suspended') return now + DAY_MS;
  if (state === 'pending' || !isAcknowledged) return now + HOUR_MS;
  return expiresAt === null ? undefined : Math.min(expiresAt, now + DAY_MS);
}

function judge(token: string, found: PlayPurchase, asOf: number): Verdict {
  const plan = planOf(found.productId);
  if (!plan) return fail('invalid');
  const { expiresAt, renews } = found;
  return ok({
    store: STORE,
    environment: found.isTest ? 'test' : 'production',
    key: token,
    term: { plan, startedAt: 0, expiresAt, withdrawn: found.state !== 'live', asOf },
    // A plan that is still live at its date is being charged for.
    renewal: { renews, graceEndsAt: null, undecidedAt: asOf, asOf },
    replacesKey: found.replacesToken,
    recheckAt: recheckAt(found, asOf),
  });
}

/** `null` unless the settings name the app's package and a service account. */
export function createPlayStore({ settings, clock, log }: Context) {
  const { GOOGLE_PLAY_URL, GOOGLE_PACKAGE_NAME, GOOGLE_SERVICE_ACCOUNT } = settings;
  if (!GOOGLE_PACKAGE_NAME || !GOOGLE_SERVICE_ACCOUNT) return null;
  const path = `/androidpublisher/v3/applications/${GOOGLE_PACKAGE_NAME}/purchases`;
  const api = createPlayApi(new URL(path, GOOGLE_PLAY_URL).href, GOOGLE_SERVICE_ACCOUNT, clock);

  function explain(error: unknown) {
    const refusal = error instanceof PlayError ? REFUSALS[error.status] : undefined;
    if (!refusal) log.warn({ reason: String(error) }, 'Google Play is unavailable');
    return fail(refusal ?? 'unavailable');
  }

  // The phone's `productId` only picks the route. Google says what was bought.
  async function ask({ productId, token }: Receipt) {
    const askedAt = clock.now();
    const [kind, schema] =
      planOf(productId) === 'lifetime'
        ? ['products', productSchema]
        : ['subscriptions', subscriptionSchema];
    const tokenPath = `tokens/${encodeURIComponent(token)}`;
    const found = await api.get(`/${kind}v2/${tokenPath}`, schema);

    // Google refunds after three days without this. The recheck sees whether it took.
    if (found.productId && found.state === 'live' && !found.isAcknowledged) {
      await api.post(`/${kind}/${found.productId}/${tokenPath}:acknowledge`).catch(explain);
    }
    return judge(token, found, askedAt);
  }

  return {
    store: STORE,
    verify: (receipt: Receipt): Promise<Verdict> => ask(receipt).catch(explain),

    /**
     * Pages of the one-time purchases refunded in the last 30 days. Subscriptions are left to
     * their daily recheck, because one refunded renewal shares its token with those still paid.
     */
    async *voidedTokens() {
      let page: string | undefined;
      do {
        const query = new URLSearchParams({ type: '0', ...(page && { token: page }) });
        const reply = await api.get(`/voidedpurchases?${query}`, voidedPageSchema);
        yield reply.voidedPurchases.map(({ purchaseToken }) => purchaseToken);
        page = reply.tokenPagination.nextPageToken;
      } while (page);
    },
  };
}

export type PlayStore = NonNullable<ReturnType<typeof createPlayStore>>;
