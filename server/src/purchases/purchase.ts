/** A purchase as any store describes it, and the access that it gives. */
import type { Receipt } from '@pitlamp/core/contracts/account';
import type { Grant, PlanId } from '@pitlamp/core/entitlement';
import type { Result } from '@pitlamp/core/result';
import { DAY_MS } from '@pitlamp/core/time';

/** The latest paid period. A lifetime purchase has one that never ends. */
export interface Term {
  plan: PlanId;
  startedAt: number;
  expiresAt: number | null;
  /** Refunded, replaced, paused or on hold: no access, whatever `expiresAt` says. */
  withdrawn: boolean;
  /** When the store said all this. */
  asOf: number;
}

/** What follows the term. */
export interface Renewal {
  renews: boolean;
  graceEndsAt: number | null;
  /** When the store was last asked and left open whether the plan has renewed. */
  undecidedAt?: number;
  asOf: number;
}

export interface Standing {
  term: Term;
  renewal: Renewal | null;
}

export interface Purchase extends Standing {
  store: string;
  environment: 'production' | 'test';
  /** The store's name for it, which lasts through renewals. */
  key: string;
  /** The purchase that this one took over from, on a change of plan. */
  replacesKey?: string;
  /** When to ask again, for a store that sends no news of its own. */
  recheckAt?: number;
}

/** `gone` is a purchase that the store has closed; `unavailable` is no fault of the receipt. */
export type Verdict = Result<Purchase, 'invalid' | 'gone' | 'unavailable'>;

export interface ReceiptVerifier {
  store: string;
  verify(receipt: Receipt): Promise<Verdict>;
}

/** How long a plan outlasts its term without word from the store. Apple retries for 157 hours. */
const BENEFIT_OF_DOUBT_MS = 7 * DAY_MS;

/** News comes late, twice and out of order: the later term wins, then the later word on it. */
export function latest(known: Standing, news: Standing): Standing {
  const termOrder = news.term.startedAt - known.term.startedAt || news.term.asOf - known.term.asOf;
  const isNewerTerm = termOrder > 0 || (termOrder === 0 && !known.term.withdrawn);
  const isNewerRenewal = news.renewal && news.renewal.asOf >= (known.renewal?.asOf ?? 0);
  return {
    term: isNewerTerm ? news.term : known.term,
    renewal: isNewerRenewal ? news.renewal : known.renewal,
  };
}

export function grantOf({ term, renewal }: Standing, now: number): Grant | null {
  if (term.withdrawn) return null;
  if (term.expiresAt === null) return { plan: term.plan, expiresAt: null };

  const outlook = renewal && renewal.asOf >= term.startedAt ? renewal : null;
  const expiresAt = Math.max(term.expiresAt, outlook?.graceEndsAt ?? 0);
  const undecidedAt = outlook?.undecidedAt ?? 0;
  const isUndecided = term.asOf < expiresAt || term.asOf <= undecidedAt;
  const holdsUntil =
    isUndecided && outlook?.renews !== false
      ? Math.max(expiresAt, undecidedAt) + BENEFIT_OF_DOUBT_MS
      : expiresAt;
  return now < holdsUntil ? { plan: term.plan, expiresAt } : null;
}
