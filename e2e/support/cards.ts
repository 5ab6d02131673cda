import type { Page } from '@playwright/test';

import { confirmIdentity, fillField, getButton, pressButton } from './app';

/** Taps the part of the second tile that shows at the edge of the screen. */
export async function showPhysicalCard(page: Page) {
  await getButton(page, 'Show physical card').dispatchEvent('click');
  await getButton(page, 'Show virtual card').waitFor();
}

export async function submitCardOrder(page: Page) {
  await fillField(page, 'Street address', '12 Fernbank Road');
  await fillField(page, 'City', 'Bristol');
  await fillField(page, 'Postal code', 'bs6 6pz');
  await pressButton(page, 'Order card');
  await confirmIdentity(page);
}

/** Advances the order of the worker with `email`, and returns the card's last 4 digits. */
export async function markCardOrder(
  operatorPage: Page,
  email: string,
  step: 'Mark shipped' | 'Mark delivered',
) {
  await operatorPage.goto(`/operations/cards/card/?q=${email}`);
  await operatorPage.getByRole('link', { name: step }).click();
  const description = await operatorPage.getByText(/Ending in/).innerText();
  await operatorPage.getByRole('button', { name: step }).click();
  await operatorPage.getByText(/Marked a card/).waitFor();
  return description.match(/\d{4}/)?.[0] ?? '';
}

export async function fillPins(page: Page, pin: string) {
  await page.getByLabel('New PIN').fill(pin);
  await page.getByLabel('Repeat PIN').fill(pin);
}

export async function submitActivation(page: Page, last4: string, pin: string) {
  await fillField(page, 'Last 4 digits', last4);
  await fillPins(page, pin);
  await pressButton(page, 'Activate');
  await confirmIdentity(page);
}
