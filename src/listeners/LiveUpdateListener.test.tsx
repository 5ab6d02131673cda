import { act, screen } from '@testing-library/react-native';

import { getLatestSocket } from '@/testing/fakes/webSocket';
import { buildHome } from '@/testing/fixtures/activity';
import { mockEndpoint, mockRefusal } from '@/testing/mockServer';
import { renderApp, setOnline } from '@/testing/renderApp';

async function renderHome() {
  await renderApp();
  await screen.findByLabelText('Available balance: $500.00');
  return getLatestSocket();
}

it.each([{ type: 'changed', resources: ['wallet'] }, { type: 'ready' }])(
  'refetches the balance on a $type message',
  async (message) => {
    const socket = await renderHome();
    mockEndpoint('get', '/home', buildHome({ availableCents: 250_000 }));

    act(() => socket.emitMessage(message));

    expect(await screen.findByLabelText('Available balance: $2,500.00')).toBeVisible();
  },
);

it('signs out when the server closes the socket of a revoked session', async () => {
  const socket = await renderHome();
  mockRefusal('get', '/session', { code: 'invalid_session' }, 401);

  act(() => socket.emitClose(4401));

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeVisible();
});

it('closes the socket while offline', async () => {
  const socket = await renderHome();

  setOnline(false);

  expect(socket.close).toHaveBeenCalled();
});

it('opens a new socket as soon as the phone is back online', async () => {
  const socket = await renderHome();
  setOnline(false);

  setOnline(true);

  expect(getLatestSocket()).not.toBe(socket);
});
