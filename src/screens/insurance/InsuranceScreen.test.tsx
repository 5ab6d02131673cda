import { screen } from '@testing-library/react-native';

import type { Policy } from '@/api/generated';
import { buildPolicy, CHILD_BIRTH_DATE, DEPENDENT, PLAN } from '@/testing/fixtures/insurance';
import { fillField, pickDate, pressButton } from '@/testing/interactions';
import { mockEndpoint, mockRefusal } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

const POLICY_PATH = '/insurance/policies/policy-1';

function openPolicy(overrides: Partial<Policy> = {}) {
  mockEndpoint('get', '/insurance/policies', [buildPolicy(overrides)]);
  return renderApp({ link: 'insurance' });
}

it('adds a dependent at the displayed price', async () => {
  const requests = mockEndpoint('post', `${POLICY_PATH}/dependents`, buildPolicy(), 201);
  await openPolicy({ newDependentCents: 1500 });
  await pressButton('Add a dependent');
  await fillField('Full name', 'Tobi');
  await pickDate('Date of birth', CHILD_BIRTH_DATE);

  await pressButton('Pay $15.00 and add');

  await screen.findByText('Tobi is covered');
  expect(requests[0]?.body).toEqual({
    name: 'Tobi',
    relation: 'child',
    birthDate: CHILD_BIRTH_DATE,
    expectedChargeCents: 1500,
  });
});

it('names the last day of cover before a dependent is removed', async () => {
  await openPolicy({ dependents: [DEPENDENT] });

  await pressButton('Remove Zara Okafor');

  expect(screen.getByText(/for Zara Okafor is January 31, 2027/)).toBeVisible();
});

it('shows why an overdue premium cannot be paid', async () => {
  mockRefusal('post', `${POLICY_PATH}/pay`, { reason: 'Your balance is $5.00 short.' });
  await openPolicy({ lapsesOn: '2027-02-08' });

  await pressButton('Pay $80.00');

  expect(await screen.findByText('Your balance is $5.00 short.')).toBeVisible();
});

it('preselects the plan of a lapsed policy', async () => {
  mockEndpoint('get', '/insurance/plans', [PLAN]);

  await openPolicy({ status: 'lapsed', hasEnded: true });

  expect(await screen.findByRole('button', { name: 'Continue with Health Plus' })).toBeEnabled();
});
