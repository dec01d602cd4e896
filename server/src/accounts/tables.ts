/** The rows behind sign-in. */
import type { Delivery } from '@pitlamp/core/contracts/relay';
import type { Language } from '@pitlamp/core/format';
import type { Generated } from 'kysely';

type Defaulted<T> = { [Column in keyof T]: Generated<T[Column]> };

export interface AccountTables {
  accounts: Defaulted<Delivery> & { id: Generated<string>; email: string; createdAt: number };
  sessions: { id: Generated<string>; tokenHash: Buffer; accountId: string; expiresAt: number };
  signInCodes: {
    emailHash: string;
    codeHash: string;
    language: Language;
    triesLeft: number;
    expiresAt: number;
  };
  /** Laid out and written by rate-limiter-flexible. */
  rateLimits: { key: string; points: number; expire: number | null };
}
