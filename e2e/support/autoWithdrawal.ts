import type { Page } from '@playwright/test';

import { SERVER_URL } from './addresses';
import { postDevTool, pressButton, type TestWorker } from './app';

export async function choosePercentageForWise(page: Page, percentage: string) {
  await pressButton(page, 'Send to');
  await pressButton(page, /^Wise · EUR/);
  await page.getByRole('radio', { name: 'Percentage' }).click();
  await page.getByText(percentage, { exact: true }).click();
}

/** Runs the worker's payroll, and then the periodic auto-withdraw task. */
export async function runPayday(page: Page, worker: TestWorker) {
  await postDevTool(page, 'payroll', { email: worker.email });
  const toolsPage = await page.context().newPage();
  await toolsPage.goto(`${SERVER_URL}/dev/tasks`);
  await toolsPage.locator('button[value$="run_auto_withdrawals"]').click();
  await toolsPage.getByText(/^Ran /).waitFor();
  await toolsPage.close();
}
