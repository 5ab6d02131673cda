import { getText, pressButton, signInAsNewWorker, signInAsSeededWorker } from '../support/app';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen } from '../support/screenshots';

test('notification list', async ({ page }) => {
  await signInAsSeededWorker(page);
  await captureQueryStates(page, 'notifications/list', {
    link: '/notifications',
    apiPath: '/notifications',
  });
});

test('empty notification list', async ({ page }) => {
  await signInAsNewWorker(page);
  await page.route('**/notifications', (route) =>
    route.request().isNavigationRequest()
      ? route.continue()
      : route.fulfill({ json: { results: [], next: null } }),
  );
  await page.goto('/notifications');
  await pressButton(page, 'Not now');
  await getText(page, 'Nothing new yet').waitFor();
  await captureScreen(page, 'notifications/list-empty');
});

test('notification preferences', async ({ page }) => {
  await signInAsSeededWorker(page);
  await captureQueryStates(page, 'notifications/preferences', {
    link: '/settings/notifications',
    apiPath: '/notifications/preferences',
  });

  await page.getByRole('radio', { name: 'Email' }).click();
  await captureScreen(page, 'notifications/preferences-email');
});
