import { getText, signInAsSeededWorker } from '../support/app';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { openReview, signInWithWiseDestination } from '../support/withdrawals';

const GERMAN_AMOUNT = /\d,\d\d\s\$/;
const GERMAN_DATE = /\d\. [A-Z][a-zä]{2}/;
const EXPECTED_TEXT_BY_LINK = {
  home: GERMAN_AMOUNT,
  cards: GERMAN_AMOUNT,
  expenses: GERMAN_AMOUNT,
  work: GERMAN_AMOUNT,
  insurance: GERMAN_AMOUNT,
  payslips: GERMAN_AMOUNT,
  statements: GERMAN_AMOUNT,
  'time-off': GERMAN_DATE,
};

test.use({ locale: 'de-DE' });

test('numbers and dates on a German phone', async ({ page }) => {
  await signInAsSeededWorker(page);
  for (const [link, expectedText] of Object.entries(EXPECTED_TEXT_BY_LINK)) {
    await page.goto(`/${link}`);
    await expect(getText(page, expectedText).first()).toBeVisible();
    await captureScreen(page, `locale/${link}`);
  }
});

test('a withdrawal typed on a German phone', async ({ page }) => {
  await signInWithWiseDestination(page, 481_860);
  await openReview(page, '1.234,56');
  await expect(getText(page, /^1\.234,56\s\$$/)).toBeVisible();
  await captureScreen(page, 'locale/review');
});
