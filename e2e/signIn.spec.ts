import { getButton, getFact, getText, pressButton, signInAsNewWorker } from './support/app';
import { expect, test } from './support/fixtures';

test('Acceptance 1: an account without a contract sees "Awaiting invitation"', async ({ page }) => {
  const worker = await signInAsNewWorker(page, { hasContract: false });

  await expect(page.getByRole('heading', { name: 'Awaiting invitation' })).toBeVisible();
  await expect(getText(page, worker.email)).toBeVisible();
});

test('the session survives a restart', async ({ page }) => {
  await signInAsNewWorker(page, { balanceCents: 12_345 });

  await page.reload();

  await expect(getFact(page, 'Available balance: $123.45')).toBeVisible();
});

test('a worker awaiting an invitation can sign out', async ({ page }) => {
  await signInAsNewWorker(page, { hasContract: false });

  await pressButton(page, 'Sign out');

  await expect(getButton(page, 'Continue with Google')).toBeVisible();
});
