import type { Page } from '@playwright/test';

import { SERVER_URL } from './addresses';

export interface TestWorker {
  idToken: string;
  email: string;
  fullName: string;
  /** Each test worker has an employer of their own, with one admin. */
  employerName: string;
  adminEmail: string;
}

interface WorkerOptions {
  fullName?: string;
  balanceCents?: number;
  annualDays?: number;
  country?: string;
  timeZone?: string;
  hasContract?: boolean;
}

/** Calls a JSON endpoint under /dev/. */
export async function postDevTool(page: Page, name: string, data: object) {
  const response = await page.request.post(`${SERVER_URL}/dev/${name}`, {
    data,
    failOnStatusCode: true,
  });
  return response.json();
}

export async function chooseTestLogin(page: Page, fullName: string) {
  await page.goto('/');
  await pressButton(page, 'Continue with Google');
  await page.getByRole('button', { name: fullName }).click();
  await getButton(page, 'Continue with Google').waitFor({ state: 'detached' });
}

/** Signs in as the seeded worker with a year of history. Tests that write use a new worker. */
export function signInAsSeededWorker(page: Page) {
  return chooseTestLogin(page, 'Amara Okafor');
}

export async function signInAs(page: Page, worker: Pick<TestWorker, 'idToken' | 'fullName'>) {
  await page.route(`${SERVER_URL}/dev/workers`, (route) => route.fulfill({ json: [worker] }), {
    times: 1,
  });
  await chooseTestLogin(page, worker.fullName);
}

export async function signInAsNewWorker(page: Page, options: WorkerOptions = {}) {
  const worker: TestWorker = await postDevTool(page, 'workers', options);
  await signInAs(page, worker);
  return worker;
}

/** Calls the API as the signed-in worker, with step-up, to arrange data for a test. */
export async function callApi(page: Page, method: string, path: string, data?: object) {
  const storage = await page.evaluate(() => ({ ...localStorage }));
  const headers = { Authorization: `Bearer ${JSON.parse(storage['secure.session']).sessionToken}` };
  const stepUp = await page.request.post(`${SERVER_URL}/session/step-up`, {
    headers,
    data: { deviceSecret: storage['secure.deviceSecret'] },
    failOnStatusCode: true,
  });
  const response = await page.request.fetch(`${SERVER_URL}${path}`, {
    method,
    data,
    headers: {
      ...headers,
      'Idempotency-Key': crypto.randomUUID(),
      'X-Step-Up-Token': (await stepUp.json()).stepUpToken,
    },
    failOnStatusCode: true,
  });
  return response.status() === 204 ? undefined : response.json();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** Finds text on the top screen. The screens below it stay mounted and hidden. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Finds a DetailRow or the balance by "Label: value". */
export function getFact(page: Page, name: string | RegExp) {
  return page.getByRole('group', { name, exact: true });
}

export function fillField(page: Page, label: string, value: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(value);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function selectOption(page: Page, fieldLabel: string, optionLabel: string) {
  await pressButton(page, new RegExp(`^${fieldLabel}(:|$)`));
  await page.getByRole('dialog').getByRole('radio').first().waitFor();
  const searchField = page.getByRole('dialog').getByRole('searchbox');
  if (await searchField.isVisible()) {
    await searchField.fill(optionLabel);
  }
  await page.getByRole('dialog').getByRole('radio', { name: optionLabel }).first().click();
}

/** `date` is in the format YYYY-MM-DD. */
export async function pickDate(page: Page, fieldLabel: string, date: string) {
  await pressButton(page, new RegExp(`^${fieldLabel}(:|$)`));
  await page.getByLabel('Date picker').fill(date);
  await pressButton(page, 'Done');
}

export function confirmIdentity(page: Page) {
  return pressButton(page, 'Use test fingerprint');
}
