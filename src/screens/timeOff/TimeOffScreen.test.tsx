import { screen } from '@testing-library/react-native';

import { CONTRACT_ID } from '@/testing/fixtures/contracts';
import { buildLeaveBalance, buildTimeOff } from '@/testing/fixtures/timeOff';
import { pickDate, pressButton, pressControl } from '@/testing/interactions';
import { mockEndpoint } from '@/testing/mockServer';
import { renderApp, setOnline } from '@/testing/renderApp';

const DETAIL_PATH = '/timeoff/time-off-1';

async function fillForm(startDate: string, endDate: string) {
  await renderApp({ link: 'time-off' });
  await pressButton('Request time off');
  await pickDate('First day', startDate);
  await pickDate('Last day', endDate);
}

it('shows the days left, with the approved and the pending days apart', async () => {
  mockEndpoint('get', '/timeoff/balances', [buildLeaveBalance({ usedDays: 5.5, pendingDays: 4 })]);

  await renderApp({ link: 'time-off' });

  await screen.findByText('No requests yet');
  expect(screen.getByLabelText(/^14\.5 days left/)).toBeVisible();
  expect(screen.getByLabelText('Used: 1.5 days')).toBeVisible();
  expect(screen.getByLabelText('Pending: 4 days')).toBeVisible();
});

it('shows the balance that the request would leave', async () => {
  mockEndpoint('get', '/timeoff/balances', [buildLeaveBalance({ year: 2027 })]);

  await fillForm('2027-03-08', '2027-03-10');

  expect(screen.getByLabelText('Left in 2027: 17 days')).toBeVisible();
});

it('blocks a request above the balance', async () => {
  mockEndpoint('get', '/timeoff/balances', [buildLeaveBalance({ year: 2027, entitledDays: 2 })]);

  await fillForm('2027-03-08', '2027-03-10');

  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

it('limits a half day to the first date', async () => {
  await fillForm('2027-03-08', '2027-03-10');

  await pressControl('switch', 'Half day');

  expect(screen.getByLabelText('Working days: 0.5 days')).toBeVisible();
});

it('queues a request while offline and sends it on reconnect', async () => {
  const requests = mockEndpoint('post', '/timeoff', buildTimeOff(), 201);
  await fillForm('2027-03-09', '2027-03-11');
  setOnline(false);
  await pressButton('Save and send when online');
  await screen.findByText('Waiting');

  setOnline(true);

  await screen.findByText('Time off requested');
  expect(requests).toMatchObject([
    { body: { contractId: CONTRACT_ID, startDate: '2027-03-09', endDate: '2027-03-11' } },
  ]);
});

it('cancels a pending request after confirmation', async () => {
  mockEndpoint('get', DETAIL_PATH, buildTimeOff());
  mockEndpoint('delete', DETAIL_PATH, buildTimeOff({ status: 'cancelled' }));
  await renderApp({ link: 'time-off/time-off-1' });

  await pressButton('Cancel request');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Request cancelled')).toBeVisible();
});

it('does not offer to cancel a reviewed request', async () => {
  mockEndpoint('get', DETAIL_PATH, buildTimeOff({ status: 'approved', reviewerNote: 'Enjoy!' }));

  await renderApp({ link: 'time-off/time-off-1' });

  await screen.findByText(/Enjoy!/);
  expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
});
