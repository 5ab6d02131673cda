import { act, screen } from '@testing-library/react-native';

import type { UnmaskedDestination } from '@/api/generated';
import { buildDestination, PAYOUT_TERMS } from '@/testing/fixtures/withdrawals';
import { fillField, pressButton, pressControl, selectOption } from '@/testing/interactions';
import { mockEndpoint, mockRefusal } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

const EMAIL_LABEL = 'Email of your Wise account';

beforeEach(() => {
  mockEndpoint('get', '/destinations', [buildDestination()]);
  mockEndpoint('get', '/payout-methods', PAYOUT_TERMS);
});

async function openForm(typeName: RegExp) {
  await renderApp({ link: 'destinations/new' });
  await pressButton(typeName);
}

it('sends only the fields of the chosen account format', async () => {
  const requests = mockEndpoint('post', '/destinations', buildDestination());
  await openForm(/Bank account/);
  await fillField('IBAN', 'GB00');
  await pressControl('radio', 'Account number');
  await fillField('Account number', '31926819');
  await fillField('Bank code', '60-16-13');
  await fillField('Street address', '1 High Street');
  await fillField('City', 'London');

  await pressButton('Save destination');

  await screen.findByText('Destination added');
  expect(Object.keys(requests[0].body.details)).toEqual([
    'holderName',
    'holderAddress',
    'accountNumber',
    'bankCode',
  ]);
});

it('marks a required field that is empty', async () => {
  await openForm(/Wise/);

  await pressButton('Save destination');

  expect(await screen.findByText('Fill this in to continue.')).toBeVisible();
});

it("shows the server's error beside its field", async () => {
  mockRefusal('post', '/destinations', {
    fieldErrors: { 'details.email': ['Enter a valid address.'] },
  });
  await openForm(/Wise/);
  await fillField(EMAIL_LABEL, 'amara@');

  await pressButton('Save destination');

  expect(await screen.findByText('Enter a valid address.')).toBeVisible();
});

it('offers only the networks that carry the chosen stablecoin', async () => {
  await openForm(/Crypto wallet/);
  await selectOption('Currency', /USDC/);

  await pressButton('Network');

  expect(screen.getByRole('radio')).toHaveTextContent('Ethereum');
});

it('asks before discarding typed details', async () => {
  await openForm(/Wise/);
  await fillField(EMAIL_LABEL, 'amara@example.com');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

it('saves an edit of the unmasked details', async () => {
  const details = { holderName: 'Amara Okafor', email: 'amara@example.com' };
  mockEndpoint<UnmaskedDestination>('get', '/destinations/destination-1', {
    ...buildDestination(),
    details,
  });
  const requests = mockEndpoint('patch', '/destinations/destination-1', buildDestination());
  await renderApp({ link: 'destinations' });
  await pressButton(/^Wise · EUR/);
  await fillField(EMAIL_LABEL, 'new@example.com');

  await pressButton('Save destination');

  await screen.findByText('Destination saved');
  expect(requests[0].body.details).toEqual({ ...details, email: 'new@example.com' });
});

it('deletes a destination after confirmation', async () => {
  const requests = mockEndpoint('delete', '/destinations/destination-1', null);
  await renderApp({ link: 'destinations' });
  await pressButton('Delete Wise · EUR');

  await pressButton('Delete');

  await screen.findByText('Destination deleted');
  expect(requests).toHaveLength(1);
});

it('stays on the list when a save ends after its form was closed', async () => {
  mockEndpoint('post', '/destinations', buildDestination());
  const { deviceAuthentication } = await renderApp({ link: 'destinations' });
  let resolveAuthentication;
  jest
    .mocked(deviceAuthentication.authenticate)
    .mockReturnValue(new Promise((resolve) => (resolveAuthentication = resolve)));
  await pressButton('Add a destination');
  await pressButton('Wise');
  await fillField(EMAIL_LABEL, 'amara@example.com');
  await pressButton('Save destination');
  await pressButton('Close');

  await act(async () => resolveAuthentication('confirmed'));

  await screen.findByText('Destination added');
  expect(screen.getByRole('heading', { name: 'Destinations' })).toBeVisible();
});
