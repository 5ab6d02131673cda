// The shared fixture fails a test that logs an error, which this one does on purpose.
import { test } from '@playwright/test';

import { SERVER_URL } from '../support/addresses';
import { getButton, signInAsSeededWorker } from '../support/app';
import { captureScreen } from '../support/screenshots';

test('recovery after a rendering error', async ({ page }) => {
  await page.addInitScript(`globalThis.fernpayApiUrl = '${SERVER_URL}'`);
  await page.route(`${SERVER_URL}/home`, (route) => route.fulfill({ json: {} }));
  await signInAsSeededWorker(page);
  await getButton(page, 'Restart Fernpay').waitFor();
  await captureScreen(page, 'settings/recovery');
});
