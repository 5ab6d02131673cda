import {
  getText,
  pickDate,
  pressButton,
  signInAsNewWorker,
  signInAsSeededWorker,
} from '../support/app';
import { test } from '../support/fixtures';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { fillTimeOffForm, getFutureDate } from '../support/timeOff';

test('time off list and detail', async ({ page }) => {
  await signInAsSeededWorker(page);
  await captureQueryStates(page, 'timeOff/list', {
    link: '/time-off',
    apiPath: '/timeoff/balances',
  });
  await page.getByRole('radio', { name: 'Sick' }).click();
  await captureScreen(page, 'timeOff/list-sick');

  await pressButton(page, /Rejected/);
  await captureScreen(page, 'timeOff/detail-rejected');
  await pressButton(page, 'Back');
  await pressButton(page, /Pending/);
  await page.waitForURL('/time-off/*');
  const link = new URL(page.url()).pathname;
  await captureQueryStates(page, 'timeOff/detail-pending', {
    link,
    apiPath: link.replace('time-off', 'timeoff'),
  });
  await pressButton(page, 'Cancel request');
  await captureScreen(page, 'timeOff/cancel');
});

test('time off form', async ({ page, context }) => {
  await signInAsNewWorker(page, { annualDays: 2 });
  await page.goto('/time-off');
  await getText(page, 'No requests yet').waitFor();
  await captureScreen(page, 'timeOff/list-empty');

  await fillTimeOffForm(page, getFutureDate(1), getFutureDate(3));
  await captureScreen(page, 'timeOff/form-blocked');
  await pickDate(page, 'Last day', getFutureDate(1));
  await captureScreen(page, 'timeOff/form');

  await context.setOffline(true);
  await pressButton(page, 'Save and send when online');
  await getText(page, 'Waiting').waitFor();
  await captureScreen(page, 'timeOff/list-waiting');
});
