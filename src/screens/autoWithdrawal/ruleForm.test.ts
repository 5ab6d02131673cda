import '@/i18n';

import { createRuleSchema, estimateSentCents, toRuleValues, toTermsRequest } from './ruleForm';

const values = { ...toRuleValues(null), destinationId: 'destination-1' };

it.each(['40', ' 40% ', '٤٠'])('reads the percentage "%s" as 40', (percentage) => {
  expect(toTermsRequest({ ...values, mode: 'percentage', percentage }).percentage).toBe(40);
});

it.each([
  [{ destinationId: '' }, 'Choose where to send your pay.'],
  [{ mode: 'percentage', percentage: '0' }, 'Enter a whole number from 1 to 100.'],
  [{ mode: 'percentage', percentage: '101' }, 'Enter a whole number from 1 to 100.'],
  [{ mode: 'percentage', percentage: '12.5' }, 'Enter a whole number from 1 to 100.'],
  [{ mode: 'fixed', fixedAmount: '9.99' }, 'The minimum withdrawal is $10.'],
])('rejects %j', (changes, expectedMessage) => {
  expect(() => createRuleSchema(1000).validateSync({ ...values, ...changes })).toThrow(
    expectedMessage,
  );
});

it('ignores the amounts of the other modes', () => {
  const changes = { percentage: '500', fixedAmount: 'x' };

  expect(createRuleSchema(1000).isValidSync({ ...values, ...changes })).toBe(true);
});

it.each([
  [{ mode: 'all' }, 20_001],
  [{ mode: 'percentage', percentage: '50' }, 10_001],
  [{ mode: 'percentage', percentage: '1' }, 0],
  [{ mode: 'fixed', fixedAmount: '500' }, 20_001],
] as const)('estimates %j of $200.01 as %d cents', (changes, expectedCents) => {
  expect(estimateSentCents({ ...values, ...changes }, 20_001, 1000)).toBe(expectedCents);
});
