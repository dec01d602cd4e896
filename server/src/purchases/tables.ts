/** The rows behind entitlements. */
import type { Purchase, Standing } from './purchase';

export interface PurchaseTables {
  purchases: Pick<Purchase, 'store' | 'environment' | 'key'> &
    Standing & { accountId: string | null; recheckAt: number | null };
  /** Refunded or replaced for good, though the store may still describe them as live. */
  voidedPurchases: Pick<Purchase, 'store' | 'key'>;
  /** A view: the purchases that are not voided. */
  standingPurchases: PurchaseTables['purchases'];
}
