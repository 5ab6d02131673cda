import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getAuthSession, setAuthSession } from '@/store/auth.store';
import { buildSession } from '@/testing/fixtures/activity';
import { pressButton } from '@/testing/interactions';
import { mockEndpoint } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

import { navigationRef } from './navigationRef';

beforeEach(() => {
  mockEndpoint('get', '/notifications', { results: [], next: null });
});

function receiveUrl(url: string) {
  return act(async () => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url }));
}

async function signIn({ awaiting = false } = {}) {
  const session = { ...buildSession(), awaiting };
  mockEndpoint('get', '/session', session);
  mockEndpoint('post', '/session', { ...session, sessionToken: 'token', deviceSecret: 'secret' });
  await pressButton('Continue with Google');
  await waitFor(() => expect(listRouteNames()).toContain('Tabs'));
}

function listRouteNames() {
  return navigationRef.getRootState().routes.map((route) => route.name);
}

it('opens a link above the current screen', async () => {
  await renderApp();

  await receiveUrl('fernpay://notifications');

  expect(listRouteNames()).toEqual(['Tabs', 'Notifications']);
});

it.each([
  'transactions/..',
  'transactions/..%2Fsession',
  'transactions/1?transactionId=../session',
  'pdf',
])('ignores the link %s', async (path) => {
  await renderApp();

  await receiveUrl(`fernpay://${path}`);

  expect(listRouteNames()).toEqual(['Tabs']);
});

it('ignores an invalid launch link', async () => {
  await renderApp({ link: 'transactions/..%2Fsession' });

  expect(listRouteNames()).toEqual(['Tabs']);
});

it('opens the launch link after sign-in', async () => {
  await renderApp({ userId: null, link: 'notifications' });

  await signIn();

  expect(listRouteNames()).toEqual(['Tabs', 'Notifications']);
});

it('keeps a link that arrives while signed out across the OAuth redirect', async () => {
  await renderApp({ userId: null });
  await receiveUrl('fernpay://notifications');
  await receiveUrl('com.fernpay.app:/oauthredirect?code=code');

  await signIn();

  expect(listRouteNames()).toEqual(['Tabs', 'Notifications']);
});

it('does not open the launch link again for the next session', async () => {
  await renderApp({ link: 'notifications' });
  await act(async () => setAuthSession(null));

  await signIn();

  expect(listRouteNames()).toEqual(['Tabs']);
});

describe('a screen opened while awaiting an invitation', () => {
  beforeEach(async () => {
    await renderApp({ userId: null, link: 'notifications' });
    await signIn({ awaiting: true });
  });

  it('goes back to Awaiting invitation', async () => {
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Check again' })).toBeVisible();
  });

  it('goes back to Home once a contract has arrived', async () => {
    mockEndpoint('get', '/session', buildSession());
    await screen.findByText('amara@example.com', { includeHiddenElements: true });
    await act(async () => setAuthSession({ ...getAuthSession(), isAwaitingInvitation: false }));

    await pressButton('Back');

    expect(await screen.findByText('Available balance')).toBeVisible();
  });
});
