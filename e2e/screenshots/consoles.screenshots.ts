import type { Page } from '@playwright/test';

import { EMPLOYER_ADMIN_EMAIL, OPERATOR_EMAIL, test } from '../support/fixtures';
import { previewContractImport } from '../support/payroll';
import { captureConsolePage } from '../support/screenshots';

const ROW_ID = /^([\da-f-]{36}|\d+|[A-Z]{3}|bank|wise|paypal|payoneer|crypto)$/;

/** Returns one name for the paths that differ only in the row that they show. */
function getPageName(path: string): string {
  return path
    .split('/')
    .filter((segment) => segment && !ROW_ID.test(segment))
    .join('-');
}

async function isHtmlPage(page: Page, path: string): Promise<boolean> {
  const response = await page.request.get(path);
  return response.headers()['content-type']?.startsWith('text/html') ?? false;
}

async function captureLinkedPages(page: Page, rootPath: string) {
  // Iteration over a Map also visits the entries that are added meanwhile.
  const pathsByName = new Map([[getPageName(rootPath), rootPath]]);
  for (const [name, path] of pathsByName) {
    if (!(await isHtmlPage(page, path))) {
      continue;
    }
    await page.goto(path);
    await captureConsolePage(page, `consoles/${name}`);
    const linkedPaths = await page
      .locator(`a[href^="${rootPath}"]`)
      .evaluateAll((links: HTMLAnchorElement[]) => links.map((link) => link.pathname));
    for (const linkedPath of linkedPaths) {
      const linkedName = getPageName(linkedPath);
      pathsByName.set(linkedName, pathsByName.get(linkedName) ?? linkedPath);
    }
  }
}

test('employer console', async ({ openConsole }) => {
  await captureLinkedPages(await openConsole(EMPLOYER_ADMIN_EMAIL), '/console/');
});

test('operator console', async ({ openConsole }) => {
  await captureLinkedPages(await openConsole(OPERATOR_EMAIL), '/operations/');
});

test('contract import', async ({ openConsole }) => {
  const page = await openConsole(EMPLOYER_ADMIN_EMAIL);
  const rowsByState = {
    preview: 'zoe@example.com,Zoë Müller,Designer,ongoing,2027-03-15,4200.50,EUR,monthly',
    errors: 'zoe,Zoë Müller,Designer,intern,01/04/2027,4200.50,EUR,monthly',
  };
  for (const [state, row] of Object.entries(rowsByState)) {
    await previewContractImport(page, [row]);
    await page.getByRole('heading', { name: /Contracts to import|Cells to fix/ }).waitFor();
    await captureConsolePage(page, `consoles/import-${state}`);
  }
});

test('console sign-in', async ({ openConsole }) => {
  const page = await openConsole(EMPLOYER_ADMIN_EMAIL);
  await captureLinkedPages(page, '/accounts/2fa/');
  await page.context().clearCookies();
  await captureLinkedPages(page, '/accounts/login/');
  await captureLinkedPages(page, '/accounts/password/reset/');
});
