import { screen } from '@testing-library/react-native';

import {
  buildDestination,
  buildQuote,
  buildWithdrawal,
  PAYOUT_TERMS,
} from '@/testing/fixtures/withdrawals';
import { fillField, pressButton, selectOption } from '@/testing/interactions';
import { mockEndpoint, mockOutage, mockRefusal } from '@/testing/mockServer';
import { renderApp, setOnline, unmountApp } from '@/testing/renderApp';

beforeEach(() => {
  mockEndpoint('get', '/destinations', [buildDestination()]);
  mockEndpoint('get', '/payout-methods', PAYOUT_TERMS);
  mockEndpoint('get', '/quote', buildQuote());
});

async function enterAmount(amount: string) {
  const services = await renderApp({ link: 'withdraw' });
  await pressButton(/Wise · EUR/);
  await fillField('Amount in US dollars', amount);
  return services;
}

async function openReview() {
  const services = await enterAmount('100');
  await pressButton('Continue');
  await screen.findByText('You receive');
  return services;
}

async function loseResponse() {
  const lostRequests = mockOutage('post', '/withdrawals');
  const services = await openReview();
  await pressButton('Confirm withdrawal');
  await screen.findByText('We couldn’t confirm your withdrawal');
  return { services, lostRequest: lostRequests[0] };
}

it('shows an offline notice in place of the destinations', async () => {
  setOnline(false);

  await renderApp({ link: 'withdraw' });

  expect(await screen.findByText(/Withdrawals need a connection/)).toBeVisible();
});

it('disables Continue when the amount exceeds availableCents', async () => {
  await enterAmount('500.01');

  expect(screen.getByText('Amount exceeds balance of $500.00')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('names the minimum for a smaller amount', async () => {
  await enterAmount('9.99');

  expect(screen.getByText('The minimum withdrawal is $10.00')).toBeVisible();
});

it('requests a quote for the exact cents of an amount with a decimal comma', async () => {
  const requests = mockEndpoint('get', '/quote', buildQuote());
  await enterAmount('80,60');

  await pressButton('Continue');

  await screen.findByText('You receive');
  expect(requests[0].url.searchParams.get('amountCents')).toBe('8060');
});

it('offers to add a destination in a currency that has none', async () => {
  await enterAmount('100');

  await selectOption('Receive in', /JPY/);

  expect(await screen.findByRole('button', { name: 'Add a destination in JPY' })).toBeVisible();
});

it('sends the quote token with a step-up token, whatever the phone clock says', async () => {
  const requests = mockEndpoint('post', '/withdrawals', buildWithdrawal());
  await openReview();

  await pressButton('Confirm withdrawal');

  await screen.findByText('On its way');
  expect(requests[0].body).toEqual({ quoteToken: 'quote-token' });
  expect(requests[0].headers.get('X-Step-Up-Token')).toBe('step-up-token');
});

it('sends nothing from a phone without a passcode', async () => {
  const requests = mockEndpoint('post', '/withdrawals', buildWithdrawal());
  const { deviceAuthentication } = await openReview();
  jest.mocked(deviceAuthentication.authenticate).mockResolvedValue('noPasscode');

  await pressButton('Confirm withdrawal');

  expect(await screen.findByText(/Set a passcode/)).toBeVisible();
  expect(requests).toEqual([]);
});

it('prompts for a new quote when the server reports expiry', async () => {
  mockRefusal('post', '/withdrawals', { code: 'quote_expired' });
  await openReview();

  await pressButton('Confirm withdrawal');

  expect(await screen.findByText('This rate has expired')).toBeVisible();
});

it('shows the new figures after a re-quote', async () => {
  mockEndpoint('get', '/quote', buildQuote({ expiresInSeconds: 0 }));
  await openReview();
  mockEndpoint('get', '/quote', buildQuote({ targetAmount: '92.00' }));

  await pressButton('Get a new quote');

  expect(await screen.findByText('€92.00')).toBeVisible();
});

it('retries an unknown outcome with the same key and body after a restart', async () => {
  const { services, lostRequest } = await loseResponse();
  unmountApp();
  const requests = mockEndpoint('post', '/withdrawals', buildWithdrawal());
  await renderApp({ link: 'withdraw', services });

  await pressButton('Check again');

  await screen.findByText('On its way');
  expect(requests[0].body).toEqual(lostRequest.body);
  expect(requests[0].headers.get('Idempotency-Key')).toBe(
    lostRequest.headers.get('Idempotency-Key'),
  );
});

it('allows a new withdrawal once the retry is refused', async () => {
  await loseResponse();
  mockRefusal('post', '/withdrawals', { code: 'quote_expired' });

  await pressButton('Check again');

  expect(await screen.findByText('Where to?')).toBeVisible();
});
