import type { Page } from '@playwright/test';

import { SERVER_URL } from './support/addresses';
import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  signInAsNewWorker,
  signInAsSeededWorker,
} from './support/app';
import { expect, test } from './support/fixtures';
import { signInOnOtherDevice } from './support/server';

const TAB_NAMES = ['Home', 'Cards', 'Expenses', 'Work'];

/** Returns the share of the screen's pixels, from 0 to 1, that are darker than mid-grey. */
async function measureDarkPixelRatio(page: Page) {
  const screenshot = await page.screenshot();
  return page.evaluate(async (base64) => {
    const image = new Image();
    image.src = `data:image/png;base64,${base64}`;
    await image.decode();
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    context.filter = 'grayscale(1)';
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    const darkPixelCount = data.filter((value, index) => index % 4 === 0 && value < 128).length;
    return darkPixelCount / (image.width * image.height);
  }, screenshot.toString('base64'));
}

test('Acceptance 11: every tab is dark with the System theme on a dark phone', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await signInAsSeededWorker(page);

  for (const tabName of TAB_NAMES) {
    await openTab(page, tabName);
    await expect(page.getByRole('tab', { name: tabName, selected: true })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);

    expect(await measureDarkPixelRatio(page), tabName).toBeGreaterThan(0.9);
  }
});

test('the Light theme overrides a dark phone after a restart', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await signInAsNewWorker(page);
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Light' }).click();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  expect(await measureDarkPixelRatio(page)).toBeLessThan(0.1);
});

test('a changed name shows in Settings', async ({ page }) => {
  const worker = await signInAsNewWorker(page);
  await page.goto('/settings');
  await pressButton(page, new RegExp(worker.fullName));
  await fillField(page, 'Full name', 'Nguyễn Thị Hoa');

  await pressButton(page, 'Save');
  await getText(page, 'Profile saved').waitFor();
  await pressButton(page, 'Back');

  await expect(getButton(page, /Nguyễn Thị Hoa/)).toBeVisible();
});

test('a device that is signed out remotely gets 401', async ({ page }) => {
  const { idToken } = await signInAsNewWorker(page);
  const headers = await signInOnOtherDevice(page, idToken, 'Pixel 10');
  await page.goto('/settings/devices');

  await pressButton(page, 'Sign out Pixel 10');
  await pressButton(page, 'Sign out this device');

  await expect(getText(page, 'Device signed out')).toBeVisible();
  expect((await page.request.get(`${SERVER_URL}/home`, { headers })).status()).toBe(401);
});

test('signing out leaves no credentials or cached data on the phone', async ({ page }) => {
  const listStorageKeys = () => page.evaluate(() => Object.keys(localStorage).join());
  await signInAsNewWorker(page, { balanceCents: 50_000 });
  await page.goto('/settings');
  await expect.poll(listStorageKeys).toContain('queryCache.');

  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out of this phone');

  await expect(getButton(page, 'Continue with Google')).toBeVisible();
  await expect.poll(listStorageKeys).not.toMatch(/queryCache\.|secure\./);
});
