import {
  fillField,
  getButton,
  getText,
  pressButton,
  signInAsNewWorker,
  signInAsSeededWorker,
} from '../support/app';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen, LONG_NAME } from '../support/screenshots';
import { signInOnOtherDevice } from '../support/server';

test('settings and help', async ({ page }) => {
  await signInAsSeededWorker(page);
  await captureQueryStates(page, 'settings/settings', { link: '/settings', apiPath: '/session' });

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings/sign-out');

  await page.goto('/settings/help');
  await pressButton(page, 'Where is my withdrawal?');
  await captureScreen(page, 'settings/help');
});

test('profile', async ({ page }) => {
  await signInAsNewWorker(page, { fullName: LONG_NAME });
  await page.goto('/settings/profile');
  await getButton(page, /^Country/).waitFor();
  await captureScreen(page, 'settings/profile');

  await fillField(page, 'Full name', '');
  await pressButton(page, 'Save');
  await getText(page, 'Enter your name.').waitFor();
  await captureScreen(page, 'settings/profile-invalid');
});

test('devices', async ({ page }) => {
  const { idToken } = await signInAsNewWorker(page);
  for (const deviceName of ['Pixel 10', 'iPhone 17 Pro']) {
    await signInOnOtherDevice(page, idToken, deviceName);
  }
  await captureQueryStates(page, 'settings/devices', {
    link: '/settings/devices',
    apiPath: '/devices',
  });

  await pressButton(page, 'Sign out Pixel 10');
  await captureScreen(page, 'settings/devices-sign-out');
  await pressButton(page, 'Close');

  await pressButton(page, 'Sign out all other devices');
  await captureScreen(page, 'settings/devices-sign-out-all');
});
