import { buildReading } from '@/testing/fixtures/expenses';
import { referenceDefaults } from '@/testing/fixtures/reference';

import { createEmptyValues, RECEIPT_FIELDS } from './expenseFormValues';
import { applyInput, applyReading } from './receiptReading';

const CURRENCIES = referenceDefaults['/currencies'];
const EMPTY_VALUES = createEmptyValues('contract-1', 'USD');

it.each([
  [0.59, RECEIPT_FIELDS],
  [0.6, []],
])('at confidence %d highlights %j', (confidence, expectedFields) => {
  const values = applyReading(EMPTY_VALUES, buildReading({ confidence }), CURRENCIES);

  expect(values.highlightedFields).toEqual(expectedFields);
});

it('highlights a single uncertain field', () => {
  const fieldConfidence = { ...buildReading().fieldConfidence, date: 0.3 };

  const values = applyReading(EMPTY_VALUES, buildReading({ fieldConfidence }), CURRENCIES);

  expect(values.highlightedFields).toEqual(['date']);
});

it('keeps the chosen currency and highlights an amount that was read in another', () => {
  const values = applyReading(
    applyInput(EMPTY_VALUES, 'currency', 'KWD'),
    buildReading(),
    CURRENCIES,
  );

  expect(values).toMatchObject({ currency: 'KWD', highlightedFields: ['amount'] });
});

it('ignores a withdrawn currency', () => {
  const values = applyReading(EMPTY_VALUES, buildReading({ currency: 'HRK' }), CURRENCIES);

  expect(values).toMatchObject({ currency: 'USD', highlightedFields: ['amount', 'currency'] });
});

it('replaces the suggestions of an earlier photo', () => {
  const firstValues = applyReading(EMPTY_VALUES, buildReading(), CURRENCIES);

  const values = applyReading(
    firstValues,
    buildReading({ merchant: 'Atlas', amount: null }),
    CURRENCIES,
  );

  expect(values).toMatchObject({ merchant: 'Atlas', amount: '' });
});

it('removes the highlight of an edited field', () => {
  const values = applyInput(
    { ...EMPTY_VALUES, highlightedFields: ['amount', 'date'] },
    'amount',
    '5',
  );

  expect(values.highlightedFields).toEqual(['date']);
});
