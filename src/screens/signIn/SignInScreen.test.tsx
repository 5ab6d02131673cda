import { screen } from '@testing-library/react-native';

import type { NewSession } from '@/api/generated';
import { DEVICE_SECRET_KEY } from '@/store/auth.store';
import { buildSession } from '@/testing/fixtures/activity';
import { pressButton } from '@/testing/interactions';
import { mockEndpoint, mockRefusal } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

function mockSignIn({ awaiting = false } = {}) {
  const session = { ...buildSession(), awaiting };
  mockEndpoint('get', '/session', session);
  return mockEndpoint<NewSession>('post', '/session', {
    ...session,
    sessionToken: 'token',
    deviceSecret: 'secret',
  });
}

it('posts the ID token with the country and time zone of the phone', async () => {
  const requests = mockSignIn();
  await renderApp({ userId: null });

  await pressButton('Continue with Google');

  await screen.findByText('Available balance');
  expect(requests[0].body).toMatchObject({ idToken: 'id-token', country: 'US', timeZone: 'UTC' });
});

it("shows the server's reason when sign-in is refused", async () => {
  mockRefusal('post', '/session', { reason: 'Google didn’t confirm this sign-in.' }, 401);
  await renderApp({ userId: null });

  await pressButton('Continue with Google');

  expect(await screen.findByRole('alert')).toHaveTextContent('Google didn’t confirm this sign-in.');
});

it('moves from Awaiting invitation to Home when a contract arrives', async () => {
  mockSignIn({ awaiting: true });
  await renderApp({ userId: null });
  await pressButton('Continue with Google');
  await screen.findByText('amara@example.com');
  mockEndpoint('get', '/session', buildSession());

  await pressButton('Check again');

  expect(await screen.findByText('Available balance')).toBeVisible();
});

it('signs out and removes the device secret on a 401', async () => {
  mockRefusal('get', '/home', { code: 'invalid_session' }, 401);

  const { secureStorage } = await renderApp();

  expect(await screen.findByText('Continue with Google')).toBeVisible();
  expect(await secureStorage.getItem(DEVICE_SECRET_KEY)).toBeNull();
});
