import moment from 'moment';

import {
  callApi,
  getButton,
  getFact,
  getText,
  pressButton,
  signInAsNewWorker,
} from './support/app';
import { reviewFirstRow } from './support/expenses';
import { expect, test } from './support/fixtures';
import { fillTimeOffForm, getFutureDate, NEXT_YEAR } from './support/timeOff';

// Each range contains a daylight saving change of every zone below. Santiago's is at midnight.
const TIME_ZONES = ['America/New_York', 'America/Santiago', 'Europe/London', 'Pacific/Auckland'];
const DAYLIGHT_SAVING_RANGES = [
  [getMonday('03-07'), getMonday('04-20')],
  [getMonday('08-31'), getMonday('11-15')],
];

function getMonday(monthAndDay: string) {
  return moment.utc(`${NEXT_YEAR}-${monthAndDay}`).isoWeekday(1).format('YYYY-MM-DD');
}

test('Acceptance 8: three days of annual leave are blocked with two left', async ({ page }) => {
  await signInAsNewWorker(page, { annualDays: 2 });

  await fillTimeOffForm(page, getFutureDate(1), getFutureDate(3));

  await expect(getFact(page, 'Working days: 3 days')).toBeVisible();
  await expect(getText(page, /you have 2 days of annual leave left/)).toBeVisible();
  await expect(getButton(page, 'Send request')).toBeDisabled();
});

test('the worker sees the approval and its note', async ({ page, openConsole }) => {
  const worker = await signInAsNewWorker(page);
  await fillTimeOffForm(page, getFutureDate(1), getFutureDate(3));
  await pressButton(page, 'Send request');
  await getText(page, 'Waiting for approval').waitFor();

  await reviewFirstRow(await openConsole(worker.adminEmail), 'Time off', 'Approve', 'Enjoy!');

  await page.reload();
  await expect(getText(page, 'Approved')).toBeVisible();
  await expect(getText(page, /Enjoy!/)).toBeVisible();
});

for (const timeZone of TIME_ZONES) {
  test.describe(timeZone, () => {
    test.use({ timezoneId: timeZone });

    test('the app and the server count the same days across daylight saving', async ({ page }) => {
      await signInAsNewWorker(page, { timeZone, annualDays: 120 });

      for (const [startDate, endDate] of DAYLIGHT_SAVING_RANGES) {
        await fillTimeOffForm(page, startDate, endDate);
        const formCount = await getFact(page, /^Working days/).getAttribute('aria-label');
        await pressButton(page, 'Send request');
        await getText(page, 'Waiting for approval').waitFor();

        const [timeOff] = (await callApi(page, 'GET', '/timeoff')).results;
        expect(timeOff).toMatchObject({ startDate, endDate });
        expect(formCount).toBe(`Working days: ${timeOff.days} days`);
      }
    });
  });
}
