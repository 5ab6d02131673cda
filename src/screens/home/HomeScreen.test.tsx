import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { buildHome, buildTransaction, USER_ID } from '@/testing/fixtures/activity';
import { pressButton } from '@/testing/interactions';
import { mockEndpoint, mockOutage } from '@/testing/mockServer';
import { renderApp, setOnline, unmountApp } from '@/testing/renderApp';

const PERSIST_THROTTLE_MS = 1000;

async function fillPersistedCache() {
  await renderApp();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`queryCache.${USER_ID}`)).toContain('availableCents'),
  );
  unmountApp();
}

it('shows the available balance', async () => {
  mockEndpoint('get', '/home', buildHome({ availableCents: 431_860 }));

  await renderApp();

  expect(await screen.findByLabelText('Available balance: $4,318.60')).toBeVisible();
});

it('shows a transaction with its signed amount and status', async () => {
  mockEndpoint('get', '/home', buildHome({ transactions: [buildTransaction()] }));

  await renderApp();

  expect(await screen.findByRole('button', { name: /Northwind Labs/ })).toHaveTextContent(
    /\+\$2,000\.00Completed/,
  );
});

it('hides every amount when the balance is hidden', async () => {
  mockEndpoint('get', '/home', buildHome({ transactions: [buildTransaction()] }));
  await renderApp();

  await pressButton('Hide balance');

  expect(screen.queryByText(/\$/)).toBeNull();
});

it('shows the cached balance with its age after an offline restart', async () => {
  await fillPersistedCache();
  setOnline(false);

  await renderApp();

  expect(await screen.findByLabelText('Available balance: $500.00')).toBeVisible();
  expect(screen.getByText(/Last updated/)).toBeVisible();
});

it('keeps the cached balance visible when the server fails', async () => {
  await fillPersistedCache();
  mockOutage('get', '/home');

  await renderApp();

  expect(await screen.findByText("Couldn't reach the server")).toBeVisible();
  expect(screen.getByLabelText('Available balance: $500.00')).toBeVisible();
});

it('keeps the stored cache after the app unmounts', async () => {
  await fillPersistedCache();

  await new Promise((resolve) => setTimeout(resolve, 2 * PERSIST_THROTTLE_MS));

  expect(await AsyncStorage.getItem(`queryCache.${USER_ID}`)).toContain('availableCents');
});
