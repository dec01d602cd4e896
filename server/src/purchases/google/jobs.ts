/** Keeps Google Play's purchases up to date by asking. */
import { PRODUCT_IDS } from '@pitlamp/core/entitlement';
import { DAY_MS, MINUTE_MS } from '@pitlamp/core/time';
import { sql } from 'kysely';

import type { Context } from '../../context';
import type { Job } from '../../jobs';
import { createLedger, voidPurchases } from '../ledger';
import type { Term } from '../purchase';
import type { PlayStore } from './playStore';

const AT_ONCE = 8;
const RETRY_MS = 15 * MINUTE_MS;

export function playJobs({ db, clock }: Context, play: PlayStore): Job[] {
  const { store } = play;
  const ledger = createLedger(db);

  /** Putting a purchase off claims it from other copies, and is its retry if Google is silent. */
  function takeDue() {
    const due = db
      .selectFrom('purchases')
      .select('key')
      .where('store', '=', store)
      .where('recheckAt', '<=', clock.now())
      .orderBy('recheckAt')
      .limit(AT_ONCE)
      .forUpdate()
      .skipLocked();
    return db
      .updateTable('purchases')
      .set({ recheckAt: clock.now() + RETRY_MS })
      .where('store', '=', store)
      .where('key', 'in', due)
      .returning(['key', 'term'])
      .execute();
  }

  /** Whether Google answered. */
  async function recheck({ key, term }: { key: string; term: Term }) {
    const verdict = await play.verify({ store, productId: PRODUCT_IDS[term.plan], token: key });
    if (verdict.ok) {
      const { recheckAt } = verdict.value;
      const soonest = clock.now() + MINUTE_MS;
      await ledger.record({
        ...verdict.value,
        recheckAt: recheckAt && Math.max(recheckAt, soonest),
      });
    } else if (verdict.error === 'gone') {
      await db
        .updateTable('purchases')
        .set({ term: { ...term, withdrawn: true, asOf: clock.now() }, recheckAt: null })
        .where((eb) => eb.and({ store, key }))
        .execute();
    }
    return verdict.ok || verdict.error !== 'unavailable';
  }

  /** However long an outage lasts, it ends no plan. Noting that once a day is enough. */
  const noteOutage = () =>
    db
      .updateTable('purchases')
      .set({ renewal: sql`renewal || ${{ undecidedAt: clock.now() }}` })
      .where('store', '=', store)
      .where('recheckAt', '<=', clock.now() + RETRY_MS)
      .where(sql`(renewal ->> 'undecidedAt')::bigint`, '<=', clock.now() - DAY_MS)
      .execute();

  async function recheckDue() {
    let answered: boolean[];
    do answered = await Promise.all((await takeDue()).map(recheck));
    while (answered.includes(true));
    if (answered.length > 0) await noteOutage();
  }

  async function readVoided() {
    for await (const tokens of play.voidedTokens()) await voidPurchases(db, store, tokens);
  }

  return [
    { name: 'recheck-play', schedule: '*/5 * * * *', run: recheckDue },
    { name: 'read-play-refunds', schedule: '23 */6 * * *', run: readVoided },
  ];
}
