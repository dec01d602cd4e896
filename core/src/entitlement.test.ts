import { expect, test } from 'vitest';

import { entitlementFrom, isWorthBuying, joinEntitlements, planIdSchema } from './entitlement';

const word = (checkedAt, plan, expiresAt = null) =>
  entitlementFrom(plan ? [{ plan, expiresAt }] : [], checkedAt);

test.each([
  ['neither has answered', null, null, null],
  ['both say free', word(1), word(2), word(2)],
  ['only one grants, however old its word', word(1, 'monthly', 5), word(9), word(1, 'monthly', 5)],
  ['one plan ends later', word(1, 'monthly', 8), word(2, 'yearly', 5), word(2, 'monthly', 8)],
  ['one knows no end date', word(1, 'yearly'), word(2, 'yearly', 5), word(2, 'yearly', 5)],
  ['one is lifetime', word(1, 'lifetime'), word(2, 'yearly', 5), word(2, 'lifetime')],
])('the store and the account agree when %s', (_, one, other, expected) => {
  expect(joinEntitlements(one, other)).toEqual(expected);
  expect(joinEntitlements(other, one)).toEqual(expected);
});

test.each([
  ['none', null, ['monthly', 'yearly', 'lifetime']],
  ['monthly', 'monthly', ['yearly', 'lifetime']],
  ['monthly', null, ['lifetime']],
  ['lifetime', 'monthly', []],
])('holding %s, with %s billed by this store, the offer is %j', (held, billedHere, offer) => {
  expect(planIdSchema.options.filter((plan) => isWorthBuying(plan, held, billedHere))).toEqual(
    offer
  );
});
