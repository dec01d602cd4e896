/** Works an Entitlement out from the stored purchases at each read, so that it is never stale. */
import type { EntitlementReply } from '@pitlamp/core/contracts/account';
import { entitlementFrom } from '@pitlamp/core/entitlement';
import type { Nullable } from 'kysely';

import type { Context } from '../context';
import { isoTime } from '../isoTime';
import { hashToken } from '../secrets';
import { identityOf } from './ledger';
import { grantOf, type Purchase } from './purchase';

type Row = Nullable<Pick<Purchase, 'environment' | 'term' | 'renewal'>>;

/** Every phone asks this, so it is one prepared statement from the token to the purchases. */
const BY_TOKEN = {
  name: 'purchases-by-token',
  text: `select environment, term, renewal
         from sessions left join standing_purchases using (account_id)
         where token_hash = $1 and expires_at > $2`,
};

export function createEntitlements({ db, pool, clock, settings }: Context) {
  const accepts = ({ environment }: Row) =>
    environment === 'production' || settings.ACCEPT_TEST_PURCHASES;

  function judge(rows: Row[]): EntitlementReply {
    const now = clock.now();
    const grants = rows
      .filter(accepts)
      .flatMap(({ term, renewal }) => (term && grantOf({ term, renewal }, now)) ?? []);
    const { tier, source, expiresAt } = entitlementFrom(grants, now);
    return { tier, source, expiresAt: isoTime(expiresAt), checkedAt: isoTime(now) };
  }

  const read = (filter: { accountId: string } | ReturnType<typeof identityOf>) =>
    db
      .selectFrom('standingPurchases')
      .select(['environment', 'term', 'renewal'])
      .where((eb) => eb.and(filter))
      .execute()
      .then(judge);

  return {
    accepts,
    ofAccount: (accountId: string) => read({ accountId }),
    ofPurchase: (purchase: Purchase) => read(identityOf(purchase)),
    /** `null` if the token belongs to no session. */
    async ofToken(token: string) {
      const values = [hashToken(token), clock.now()];
      const { rows } = await pool.query<Row>({ ...BY_TOKEN, values });
      return rows.length > 0 ? judge(rows) : null;
    },
  };
}
