/** Keeps the tier true to the store and the account. A side that is silent keeps its last word. */
import { accountApi, type EntitlementReply, type Receipt } from '@pitlamp/core/contracts/account';
import type { Entitlement, PlanId } from '@pitlamp/core/entitlement';
import type { Result } from '@pitlamp/core/result';
import { HOUR_MS } from '@pitlamp/core/time';

import { createBackend } from '@/api/backend';
import { createSession } from '@/runtime/session';
import type { BillingFailure, Holdings } from '@/services/billing';
import type { Services } from '@/services/services';
import { useAccount } from '@/store/account';

/** Refusals that asking again would not change. */
const FINAL_REFUSALS = ['owned-elsewhere', 'invalid-receipt', 'unknown-store'];

const toEntitlement = ({ expiresAt, checkedAt, ...rest }: EntitlementReply): Entitlement => ({
  ...rest,
  expiresAt: expiresAt === null ? null : Date.parse(expiresAt),
  checkedAt: Date.parse(checkedAt),
});

export function createAccount(services: Services) {
  const { billing, clock } = services;
  const backend = createBackend(services.backendUrl);
  const { finishSignOut, ...session } = createSession(services);
  let receipts: Receipt[] = [];
  /** The tokens of the receipts that the account has had its answer on. */
  const shown = new Set<string>();
  let lastCheck = Promise.resolve(true);

  function hearStore(answer: Result<Holdings, BillingFailure>) {
    if (!answer.ok) return answer;
    const { entitlement: fromStore, subscription } = answer.value;
    receipts = answer.value.receipts;
    useAccount.setState({ fromStore, subscription });
    return answer;
  }

  async function showReceipt(receipt: Receipt, restore: boolean) {
    const reply = await session.call(accountApi.sendReceipt, { body: { ...receipt, restore } });
    const code = reply.ok ? null : reply.error.code;
    if (code === null || FINAL_REFUSALS.includes(code)) shown.add(receipt.token);
    return code;
  }

  /** False if the backend should have answered and did not. */
  async function askAccount(restore: boolean) {
    const due = receipts.filter(({ token }) => restore || !shown.has(token));
    const refusals = await Promise.all(due.map((receipt) => showReceipt(receipt, restore)));
    if (refusals.includes('owned-elsewhere')) useAccount.setState({ ownedElsewhere: true });
    else if (due.length === receipts.length && !refusals.some(Boolean)) {
      useAccount.setState({ ownedElsewhere: false });
    }
    const reply = await session.call(accountApi.entitlement, {});
    if (reply.ok) useAccount.setState({ fromAccount: toEntitlement(reply.value) });
    return reply.ok || reply.error.code === 'unauthorized';
  }

  /** One at a time, so that an older answer never lands on a newer one. */
  const checkAccount = (restore = false) => (lastCheck = lastCheck.then(() => askAccount(restore)));

  /** Nobody can renew the word of a session that has ended, so it holds only to its date. */
  function dropLapsedWord() {
    const { email, fromAccount } = useAccount.getState();
    const hasLapsed = (fromAccount?.expiresAt ?? Infinity) <= clock.now();
    if (email === null && hasLapsed) useAccount.setState({ fromAccount: null });
  }

  /** Asks both sides, and names one that was silent. */
  async function refresh() {
    const fromStore = hearStore(await billing.getEntitlement());
    dropLapsedWord();
    if (!(await checkAccount())) return 'backend';
    return fromStore.ok ? null : 'store';
  }

  /** The store's word takes effect at once. The backend hears of it without being waited for. */
  function conclude(answer: Result<Holdings, BillingFailure>, restore: boolean) {
    if (!hearStore(answer).ok) return answer;
    if (useAccount.getState().email !== null) void checkAccount(restore);
    else for (const body of receipts) void backend(accountApi.sendReceipt, { body });
    return answer;
  }

  return {
    ...session,
    refresh,
    purchase: async (planId: PlanId) => conclude(await billing.purchase(planId), false),
    restore: async () => conclude(await billing.restore(), true),

    async signIn(email: string, code: string) {
      const outcome = await session.signIn(email, code);
      if (!outcome.ok) return outcome;
      shown.clear();
      void checkAccount();
      return outcome;
    },

    start() {
      const stopListening = billing.onChange(() => void refresh());
      let cancel: () => void;
      function round() {
        cancel = clock.after(HOUR_MS, round);
        // Reading the account is also what keeps its session from expiring.
        void Promise.all([refresh(), finishSignOut(), session.call(accountApi.me, {})]);
      }
      round();
      return () => {
        stopListening();
        cancel();
      };
    },
  };
}

export type Account = ReturnType<typeof createAccount>;
