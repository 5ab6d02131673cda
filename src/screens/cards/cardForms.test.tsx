import { screen } from '@testing-library/react-native';

import {
  buildPhysicalCard,
  buildVirtualCard,
  DELIVERY_ADDRESS,
  mockCards,
} from '@/testing/fixtures/cards';
import { fillField, pressButton } from '@/testing/interactions';
import { mockEndpoint, mockRefusal } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

beforeEach(() => mockCards([buildVirtualCard(), buildPhysicalCard()]));

async function fillPins(pin: string, repeatedPin = pin) {
  await fillField('New PIN', pin);
  await fillField('Repeat PIN', repeatedPin);
}

it('orders a card to an address in the country of the profile', async () => {
  const requests = mockEndpoint('post', '/cards/order', buildPhysicalCard());
  await renderApp({ link: 'cards/order' });
  await fillField('Street address', DELIVERY_ADDRESS.line1);
  await fillField('City', DELIVERY_ADDRESS.city);
  await fillField('Postal code', DELIVERY_ADDRESS.postalCode);

  await pressButton('Order card');

  await screen.findByText('Card ordered');
  expect(requests[0]?.body).toEqual({ address: DELIVERY_ADDRESS });
});

it('starts a replacement from the previous address', async () => {
  const requests = mockEndpoint('post', '/cards/physical-1/replace', buildPhysicalCard());
  await renderApp({ link: 'cards/physical-1/replace' });
  await fillField('City', 'Bath');

  await pressButton('Cancel and replace');

  await screen.findByText('New card ordered');
  expect(requests[0]?.body).toEqual({ address: { ...DELIVERY_ADDRESS, city: 'Bath' } });
});

it('refuses activation when the two PINs differ', async () => {
  await renderApp({ link: 'cards/physical-1/activate' });
  await fillField('Last 4 digits', '7730');
  await fillPins('4071', '4072');

  await pressButton('Activate');

  expect(await screen.findByText('Enter the same PIN again.')).toBeVisible();
});

it('keeps the typed PIN when the server refuses the last 4 digits', async () => {
  mockRefusal('post', '/cards/physical-1/activate', { reason: '4 attempts left.' });
  await renderApp({ link: 'cards/physical-1/activate' });
  await fillField('Last 4 digits', '0000');
  await fillPins('4071');

  await pressButton('Activate');

  await screen.findByText('4 attempts left.');
  expect(screen.getByLabelText('New PIN')).toHaveDisplayValue('4071');
});

it('shows the error for wrong last 4 digits once', async () => {
  const reason = '4 attempts left.';
  mockRefusal('post', '/cards/physical-1/activate', {
    code: 'wrong_last4',
    reason,
    fieldErrors: { last4: [reason] },
  });
  await renderApp({ link: 'cards/physical-1/activate' });
  await fillField('Last 4 digits', '0000');
  await fillPins('4071');

  await pressButton('Activate');

  expect(await screen.findAllByText(reason)).toHaveLength(1);
});

it.each(['407', '40a1'])('refuses the PIN %s', async (pin) => {
  await renderApp({ link: 'cards/physical-1/pin' });
  await fillPins(pin);

  await pressButton('Save PIN');

  expect(await screen.findByText('Enter 4 digits.')).toBeVisible();
});

it.each(['0825', '٠٨٢٥'])('sends the new PIN %s', async (pin) => {
  const requests = mockEndpoint('post', '/cards/physical-1/pin', buildPhysicalCard());
  await renderApp({ link: 'cards/physical-1/pin' });
  await fillPins(pin);

  await pressButton('Save PIN');

  await screen.findByText('PIN changed');
  expect(requests[0]?.body).toEqual({ pin });
});
