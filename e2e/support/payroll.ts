import type { Page } from '@playwright/test';

import { pressButton } from './app';

export const PAYROLL_PATH = '/console/payroll/payrollrun/';

export async function previewContractImport(consolePage: Page, rows: string[]) {
  const header = 'email,full_name,role,type,start_date,base_salary,pay_currency,pay_frequency';
  await consolePage.goto('/console/contracts/contract/import/');
  await consolePage.getByLabel('CSV or XLSX file').setInputFiles({
    name: 'hires.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from([header, ...rows].join('\n')),
  });
  await pressButton(consolePage, 'Preview');
}

/** Imports signed contracts of $1,000 a week, so that a working day is worth $200 on any date. */
export async function importWeeklyContracts(
  consolePage: Page,
  workers: { email: string; fullName: string }[],
) {
  const rows = workers.map(
    ({ email, fullName }) => `${email},${fullName},Engineer,ongoing,2026-01-05,1000,USD,weekly`,
  );
  await previewContractImport(consolePage, rows);
  await consolePage.getByLabel('Already signed elsewhere').check();
  await pressButton(consolePage, 'Import and invite');
  await consolePage.getByText(`Imported ${workers.length} contract`).waitFor();
}

/** Returns workers who have never signed in. */
export function buildColleagues(colleagueCount: number) {
  return Array.from({ length: colleagueCount }, (_, index) => ({
    email: `colleague-${crypto.randomUUID()}@example.com`,
    fullName: `Colleague ${index + 1}`,
  }));
}

export async function recordDeposit(operationsPage: Page, employerName: string, amount: string) {
  await operationsPage.goto(
    `/operations/contracts/employer/?q=${encodeURIComponent(employerName)}`,
  );
  await operationsPage.getByRole('link', { name: employerName }).click();
  await operationsPage.getByRole('link', { name: 'Record deposit' }).click();
  await operationsPage.getByLabel('Amount received').fill(amount);
  await operationsPage.getByLabel('Bank reference').fill(crypto.randomUUID());
  await pressButton(operationsPage, 'Record deposit');
  await operationsPage.getByText('Recorded a deposit').waitFor();
}

/** Starts a run for the pay period that the console suggests. */
export async function previewNextRun(consolePage: Page) {
  await consolePage.goto(PAYROLL_PATH);
  await consolePage.getByRole('link', { name: 'Start a run' }).click();
  await pressButton(consolePage, 'Preview');
  await consolePage.getByText('Total to pay').waitFor();
}
