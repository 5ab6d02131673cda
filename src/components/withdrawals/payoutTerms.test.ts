import { buildPayoutMethod } from '@/testing/fixtures/withdrawals';

import { findAdvantages } from './payoutTerms';

const bank = buildPayoutMethod({
  type: 'bank',
  fixedFeeCents: 300,
  feeBasisPoints: 0,
  businessDays: 3,
});
const wise = buildPayoutMethod({ feeBasisPoints: 50, businessDays: 1 });

it.each([
  [10_000, ['cheapest', 'fastest']],
  [100_000, ['fastest']],
])('compares a percentage fee with a fixed fee at %i cents', (amountCents, expected) => {
  expect(findAdvantages(wise, [bank, wise], amountCents)).toEqual(expected);
});

it('marks nothing when there is no alternative', () => {
  expect(findAdvantages(wise, [wise], 10_000)).toEqual([]);
});

it('does not mark a speed that most methods share', () => {
  const paypal = buildPayoutMethod({ type: 'paypal', feeBasisPoints: 200, businessDays: 1 });

  expect(findAdvantages(paypal, [bank, wise, paypal], 10_000)).toEqual([]);
});
