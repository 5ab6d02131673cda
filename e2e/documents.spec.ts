import { readFile } from 'node:fs/promises';

import { getFact, postDevTool, pressButton, signInAsNewWorker } from './support/app';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  const { email } = await signInAsNewWorker(page);
  await postDevTool(page, 'payroll', { email });
});

test('the CSV statement closes on the balance after payday', async ({ page }) => {
  await page.goto('/statements');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share CSV'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toContain('Closing balance,,,2000.00');
});

test('the proof of income letter is issued as a PDF', async ({ page }) => {
  await page.goto('/proof-of-income');
  await getFact(page, 'Name: Alex Morgan').waitFor();

  const [response] = await Promise.all([
    page.waitForResponse(/\/income\/letter/),
    pressButton(page, 'Create letter'),
  ]);

  expect(response.headers()['content-type']).toBe('application/pdf');
});
