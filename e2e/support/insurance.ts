import type { Page } from '@playwright/test';
import moment from 'moment';

import { callApi, fillField, openTab, pickDate, pressButton } from './app';

export const CHILD_BIRTH_DATE = moment.utc().subtract(6, 'years').format('YYYY-MM-DD');

export async function chooseHealthPlus(page: Page) {
  await openTab(page, 'Work');
  await pressButton(page, /^Insurance/);
  await page.getByRole('radio', { name: 'Health Plus' }).click();
}

export async function fillDependent(page: Page, name: string, birthDate: string) {
  await pressButton(page, 'Add a dependent');
  await fillField(page, 'Full name', name);
  await pickDate(page, 'Date of birth', birthDate);
}

/** Buys the cheapest plan through the API. */
export async function buyPolicy(page: Page, dependents: object[] = []) {
  const [plan] = await callApi(page, 'GET', '/insurance/plans');
  return callApi(page, 'POST', '/insurance/policies', { planId: plan.id, dependents });
}
