import { confirmIdentity, getFact, getText, pressButton } from './support/app';
import { choosePercentageForWise, runPayday } from './support/autoWithdrawal';
import { expect, test } from './support/fixtures';
import { signInWithWiseDestination } from './support/withdrawals';

test('auto-withdraw sends 75% of the next pay and leaves the earlier balance', async ({ page }) => {
  const worker = await signInWithWiseDestination(page, 30_000);
  await page.goto('/auto-withdraw');
  await pressButton(page, 'Set up auto-withdraw');
  await choosePercentageForWise(page, '75%');
  await pressButton(page, 'Turn on');
  await confirmIdentity(page);
  await getText(page, '75% of your pay').waitFor();

  await runPayday(page, worker);

  await page.goto('/home');
  await expect(getFact(page, 'Available balance: $800.00')).toBeVisible();
});
