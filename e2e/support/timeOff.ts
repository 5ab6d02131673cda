import type { Page } from '@playwright/test';
import moment from 'moment';

import { pickDate, pressButton } from './app';

export const NEXT_YEAR = moment.utc().year() + 1;

/** Returns a date in a week of next June. Monday is ISO weekday 1. */
export function getFutureDate(isoWeekday: number) {
  return moment.utc(`${NEXT_YEAR}-06-15`).isoWeekday(isoWeekday).format('YYYY-MM-DD');
}

export async function fillTimeOffForm(page: Page, startDate: string, endDate: string) {
  await page.goto('/time-off');
  await page.getByRole('radio', { name: 'Annual' }).waitFor();
  await pressButton(page, 'Request time off');
  await pickDate(page, 'First day', startDate);
  await pickDate(page, 'Last day', endDate);
}
