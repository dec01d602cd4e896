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

/** The inner select hides the array's length, so PostgreSQL plans the statement once. */
const BY_TOKENS = {
  name: 'purchases-by-tokens',
  text: `select position - 1 as position, environment, term, renewal
         from unnest((select $1::bytea[])) with ordinality as asked (token_hash, position)
         join sessions using (token_hash)
         left join standing_purchases using (account_id)
         where expires_at > $2`,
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
    /** In the order asked, with `null` for a token that belongs to no session. */
    async ofTokens(tokens: string[]) {
      const values = [tokens.map(hashToken), clock.now()];
      const { rows } = await pool.query<Row & { position: number }>({ ...BY_TOKENS, values });
      const byToken = tokens.map((): Row[] => []);
      for (const row of rows) byToken[row.position]?.push(row);
      return byToken.map((own) => (own.length > 0 ? judge(own) : null));
    },
  };
}
