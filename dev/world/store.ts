/** The local app store, with the tier switch and the store's faults on the workbench. */
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { planIdSchema } from '@pitlamp/core/entitlement';
import type { Tier } from '@pitlamp/core/tiers';
import type { Purchase } from '@pitlamp/server/purchases/purchase';

import type { BillingFailure } from '@/services/billing';

import { createLocalStore, salesSchema } from '../backend/localStore';
import { call, type Panel, type WorldContext } from './part';

const OUTCOMES: [BillingFailure | null, string][] = [
  [null, 'Succeed'],
  ['cancelled', 'Are cancelled'],
  ['failed', 'Fail'],
  ['pending', 'Stay pending'],
  ['unavailable', 'Store unavailable'],
];

export function startStore(
  context: WorldContext,
  tellBackend: (news: Purchase[]) => Promise<void>
) {
  const file = join(context.dataDir, 'store.json');
  const saved: unknown = existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : [];
  const store = createLocalStore(context.clock, salesSchema.parse(saved));
  const tier = () => store.holdings().entitlement.tier;

  async function change<T>(edit: () => T) {
    const result = edit();
    writeFileSync(file, JSON.stringify(store.sales));
    await tellBackend(store.news());
    context.emit('store.changed');
    return result;
  }

  const setTier = (wanted: Tier) =>
    change(() => {
      if (wanted === 'free') store.refundAll();
      else if (tier() === 'free') store.sell('lifetime');
    });
  const failWith = (failure: BillingFailure | null) => void (store.failure = failure);
  const approvePending = () => change(store.approvePending);

  const panel = (): Panel => ({
    title: 'Store',
    note: 'Nothing is charged. Free refunds every purchase.',
    rows: [
      {
        title: 'Tier',
        actions: [
          { label: 'Free', pressed: tier() === 'free', run: () => setTier('free') },
          { label: 'Premium', pressed: tier() === 'premium', run: () => setTier('premium') },
        ],
      },
      {
        title: 'Purchases',
        actions: OUTCOMES.map(([failure, label]) => ({
          label,
          pressed: store.failure === failure,
          run: () => failWith(failure),
        })),
      },
      ...(store.sales.some(({ state }) => state === 'pending')
        ? [{ title: 'Pending purchase', actions: [{ label: 'Approve', run: approvePending }] }]
        : []),
    ],
  });

  return {
    verifier: store.verifier,
    setTier,
    failWith,
    approvePending,
    panel,
    calls: {
      'store.plans': store.getPlans,
      'store.entitlement': store.getEntitlement,
      'store.purchase': call(planIdSchema, (plan) => change(() => store.purchase(plan))),
    },
  };
}
