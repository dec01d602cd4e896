/** POST /receipts: verifies a purchase with its store and gives it one owner. */
import { accountApi, type Receipt } from '@pitlamp/core/contracts/account';
import { bearerToken, type Api } from '@pitlamp/core/http/api';
import { Refusal, unauthorized } from '@pitlamp/core/http/refusal';

import { createSessions } from '../accounts/sessions';
import type { Context } from '../context';
import { callerOf, createLimit } from '../limits';
import { createEntitlements } from './entitlements';
import { createLedger } from './ledger';
import type { Purchase, ReceiptVerifier } from './purchase';

const invalid = (why: string) => new Refusal(422, 'invalid-receipt', why);
const ownedElsewhere = () =>
  new Refusal(409, 'owned-elsewhere', 'Another account owns this purchase. A restore moves it.');

export function addReceiptRoute(api: Api, context: Context, verifiers: ReceiptVerifier[]) {
  const sessions = createSessions(context);
  const entitlements = createEntitlements(context);
  const ledger = createLedger(context.db);
  const perCaller = createLimit(context, 'receipts from one caller in an hour');
  const moves = createLimit(context, 'moves of one purchase in 30 days');

  async function verify(receipt: Receipt) {
    const verifier = verifiers.find(({ store }) => store === receipt.store);
    if (!verifier) throw new Refusal(422, 'unknown-store', 'This server cannot ask that store.');
    const verdict = await verifier.verify(receipt);
    if (!verdict.ok && verdict.error === 'unavailable') {
      throw new Refusal(503, 'store-unavailable', 'The store did not answer. Try again later.');
    }
    if (!verdict.ok) throw invalid('The store does not vouch for this purchase.');
    if (!entitlements.accepts(verdict.value)) throw invalid('Test purchases are not accepted.');
    return verdict.value;
  }

  async function claim(purchase: Purchase, from: string | null, to: string, mayMove: boolean) {
    if (from === to) return;
    if (from && !mayMove) throw ownedElsewhere();
    if (from) await moves.spend(`${purchase.store} ${purchase.key}`);
    if (!(await ledger.transfer(purchase, from, to))) throw ownedElsewhere();
    context.log.info({ store: purchase.store, from, to }, 'purchase changed owner');
  }

  api.open(accountApi.sendReceipt, async ({ http, body }) => {
    const token = bearerToken(http);
    const session = token && (await sessions.find(token));
    if (token && !session) throw unauthorized();
    await perCaller.spend(callerOf(context, http));

    const purchase = await verify(body);
    const owner = await ledger.record(purchase);
    if (!session) return entitlements.ofPurchase(purchase);
    await claim(purchase, owner, session.accountId, body.restore);
    return entitlements.ofAccount(session.accountId);
  });
}
