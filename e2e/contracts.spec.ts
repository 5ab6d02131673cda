import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import {
  confirmIdentity,
  fillField,
  getText,
  openTab,
  postDevTool,
  pressButton,
  signInAsNewWorker,
} from './support/app';
import { expect, test } from './support/fixtures';
import { getEmailedLink } from './support/server';

test('a signature records the SHA-256 of the document that was read', async ({ page }) => {
  const { email, fullName } = await signInAsNewWorker(page);
  await postDevTool(page, 'contracts/offer', { email });
  await openTab(page, 'Work');
  await pressButton(page, /^Contracts/);
  await pressButton(page, /^Design advisor/);
  await pressButton(page, 'Read and sign');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share')]);
  const expectedHash = createHash('sha256')
    .update(await readFile(await download.path()))
    .digest('hex');

  await pressButton(page, 'Continue to sign');
  await fillField(page, 'Full name', fullName);
  await pressButton(page, 'Sign contract');
  await confirmIdentity(page);
  await pressButton(page, 'Done');

  await expect(getText(page, `Signed by ${fullName}`)).toBeVisible();
  await expect(getText(page, expectedHash)).toBeVisible();
});

test('the emailed link delivers a contract to an unconfirmed address', async ({ page }) => {
  const { email } = await signInAsNewWorker(page, { hasContract: false });
  await postDevTool(page, 'contracts/unconfirm-email', { email });
  await postDevTool(page, 'contracts/offer', { email });
  await page.reload();
  await pressButton(page, 'Email me a link');
  await getText(page, 'Check your inbox').waitFor();
  await page.goto(await getEmailedLink(page, email));
  const appLink = await page.getByRole('link', { name: 'Open Fernpay' }).getAttribute('href');
  await page.goto(String(appLink).replace('fernpay:/', ''));
  await pressButton(page, 'Continue');

  await openTab(page, 'Work');
  await expect(getText(page, '1 to sign')).toBeVisible();
});
