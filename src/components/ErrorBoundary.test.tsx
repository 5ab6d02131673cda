import { act, screen } from '@testing-library/react-native';

import { getLatestSocket } from '@/testing/fakes/webSocket';
import { buildHome } from '@/testing/fixtures/activity';
import { pressButton } from '@/testing/interactions';
import { mockEndpoint } from '@/testing/mockServer';
import { renderApp } from '@/testing/renderApp';

async function renderWithMalformedResponse() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = await renderApp();
  await screen.findByLabelText('Available balance: $500.00');
  mockEndpoint('get', '/home', { ...buildHome(), wallet: null });
  act(() => getLatestSocket().emitMessage({ type: 'ready' }));
  await screen.findByRole('heading', { name: 'Something went wrong' });
  return services;
}

it('reports a rendering error', async () => {
  const { crashReports } = await renderWithMalformedResponse();

  expect(crashReports.reportError).toHaveBeenCalledWith(expect.any(TypeError), expect.any(String));
});

it('returns to Home, still signed in, after a restart', async () => {
  await renderWithMalformedResponse();
  mockEndpoint('get', '/home', buildHome());

  await pressButton('Restart Fernpay');

  expect(await screen.findByLabelText('Available balance: $500.00')).toBeVisible();
});
