import { act, fireEvent, screen } from '@testing-library/react-native';
import moment from 'moment';

import {
  buildPolicy,
  buildPolicyQuote,
  CHILD_BIRTH_DATE,
  PLAN,
} from '@/testing/fixtures/insurance';
import { fillField, pickDate, pressButton, pressControl } from '@/testing/interactions';
import { mockEndpoint, mockOutage } from '@/testing/mockServer';
import { renderApp, setOnline } from '@/testing/renderApp';
import { toCalendarDate } from '@/utils/dates';

async function choosePlan() {
  await renderApp({ link: 'insurance' });
  await pressControl('radio', /Health Plus/);
  await pressButton('Continue with Health Plus');
}

async function openReview() {
  await choosePlan();
  await pressButton('Review total');
  return screen.findByRole('button', { name: 'Pay $80.00' });
}

async function addChild(name: string, birthDate: string) {
  await pressButton('Add a dependent');
  await fillField('Full name', name);
  await pickDate('Date of birth', birthDate);
  await pressButton('Add');
}

beforeEach(() => {
  mockEndpoint('get', '/insurance/policies', []);
  mockEndpoint('get', '/insurance/plans', [PLAN]);
  mockEndpoint('post', '/insurance/quote', buildPolicyQuote());
});

it('refuses a child who turns 26 today', async () => {
  await choosePlan();

  await addChild('Tobi', toCalendarDate(moment().subtract(26, 'years')));

  expect(await screen.findByText('Children must be under 26.')).toBeVisible();
});

it('offers no seventh dependent', async () => {
  await choosePlan();

  for (const name of ['Ada', 'Bem', 'Chi', 'Dayo', 'Efe', 'Femi']) {
    await addChild(name, CHILD_BIRTH_DATE);
  }

  expect(await screen.findByText('A policy covers up to 6 dependents.')).toBeVisible();
});

it('states the refund for the days before the purchase', async () => {
  mockEndpoint('post', '/insurance/quote', buildPolicyQuote({ refundCents: 6968 }));

  await openReview();

  expect(screen.getByText(/On February 1, 2027 you get \$69\.68 back/)).toBeVisible();
});

it('disables Pay and states the missing amount when funds are short', async () => {
  mockEndpoint('post', '/insurance/quote', buildPolicyQuote({ availableCents: 5550 }));

  expect(await openReview()).toBeDisabled();
  expect(screen.getByText(/You’re \$24\.50 short/)).toBeVisible();
});

it('disables Pay while offline', async () => {
  const payButton = await openReview();

  setOnline(false);

  expect(payButton).toBeDisabled();
});

it('uses one idempotency key for a double tap', async () => {
  const payButton = await openReview();
  const requests = mockEndpoint('post', '/insurance/policies', buildPolicy(), 201);
  mockEndpoint('get', '/insurance/policies', [buildPolicy()]);

  await act(async () => {
    fireEvent.press(payButton);
    fireEvent.press(payButton);
  });

  await screen.findByText('You’re covered');
  expect(new Set(requests.map(({ headers }) => headers.get('Idempotency-Key'))).size).toBe(1);
});

it('shows the result when the purchase commits and its response is lost', async () => {
  await openReview();
  mockOutage('post', '/insurance/policies');
  mockEndpoint('get', '/insurance/policies', [buildPolicy()]);

  await pressButton('Pay $80.00');

  expect(await screen.findByText('You’re covered')).toBeVisible();
});
