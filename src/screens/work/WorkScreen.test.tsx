import { screen } from '@testing-library/react-native';

import type { Allowance } from '@/api/generated';
import {
  buildContract,
  buildEmployment,
  buildOffer,
  CONTRACT_ID,
} from '@/testing/fixtures/contracts';
import { buildPolicy, DEPENDENT } from '@/testing/fixtures/insurance';
import { mockEndpoint } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

beforeEach(() => {
  mockEndpoint('get', '/contracts', [buildContract()]);
  mockEndpoint('get', '/earnings', []);
  mockEndpoint('get', '/insurance/policies', []);
  mockEndpoint('get', '/timeoff', { results: [], next: null });
  mockEndpoint('get', '/timeoff/balances', []);
});

it('counts active contracts and offers', async () => {
  mockEndpoint('get', '/contracts', [buildContract(), buildOffer({ id: 'contract-2' })]);

  await renderApp({ link: 'work' });

  expect(await screen.findByText('1 active, 1 to sign')).toBeVisible();
});

it.each([
  ['You + 1 dependent', buildPolicy({ dependents: [DEPENDENT] })],
  ['Payment overdue', buildPolicy({ lapsesOn: '2027-02-08' })],
  ['Get covered again', buildPolicy({ status: 'lapsed', hasEnded: true })],
])('summarizes the policy as "%s"', async (expectedCaption, policy) => {
  mockEndpoint('get', '/insurance/policies', [policy]);

  await renderApp({ link: 'work' });

  expect(await screen.findByText(expectedCaption)).toBeVisible();
});

it('breaks the monthly total down in Pay details', async () => {
  const allowance: Allowance = {
    id: 'allowance-1',
    name: 'Internet',
    amount: '100.00',
    frequency: 'monthly',
    startDate: '2025-03-03',
    endDate: null,
  };
  const employment = buildEmployment({ allowances: [allowance], totalMonthly: '4300.00' });
  mockEndpoint('get', '/contracts', [buildContract({ employment })]);

  await renderApp({ link: `contracts/${CONTRACT_ID}/pay` });

  expect(await screen.findByLabelText('Total each month: $4,300.00')).toBeVisible();
  expect(screen.getByLabelText('Base salary: $4,200.00')).toBeVisible();
  expect(screen.getByLabelText('Internet: $100.00')).toBeVisible();
});
