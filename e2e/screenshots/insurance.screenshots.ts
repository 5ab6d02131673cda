import { SERVER_URL } from '../support/addresses';
import {
  getButton,
  getText,
  pressButton,
  signInAsNewWorker,
  signInAsSeededWorker,
} from '../support/app';
import { test } from '../support/fixtures';
import { buyPolicy, CHILD_BIRTH_DATE, fillDependent } from '../support/insurance';
import { captureQueryStates, captureScreen, LONG_NAME } from '../support/screenshots';

test('insurance purchase', async ({ page }) => {
  await signInAsNewWorker(page, { balanceCents: 12_000 });
  await captureQueryStates(page, 'insurance/plans', {
    link: '/insurance',
    apiPath: '/insurance/plans',
  });
  await page.getByRole('radio', { name: 'Health Plus' }).click();
  await captureScreen(page, 'insurance/plan-selected');
  await pressButton(page, 'Continue with Health Plus');
  await fillDependent(page, LONG_NAME, CHILD_BIRTH_DATE);
  await captureScreen(page, 'insurance/dependent-form');
  await pressButton(page, 'Add');
  await fillDependent(page, 'Zara Morgan', CHILD_BIRTH_DATE);
  await pressButton(page, 'Add');
  await captureScreen(page, 'insurance/dependents');

  await pressButton(page, 'Review total');
  await getButton(page, 'Pay $140.00').waitFor();
  await captureScreen(page, 'insurance/review-short');
  await pressButton(page, 'Back');
  await pressButton(page, `Remove ${LONG_NAME}`);
  await pressButton(page, 'Review total');
  await getButton(page, 'Pay $110.00').waitFor();
  await captureScreen(page, 'insurance/review');
  await pressButton(page, 'Pay $110.00');
  await getText(page, 'You’re covered').waitFor();
  await captureScreen(page, 'insurance/result');
});

test('policy', async ({ page }) => {
  await signInAsSeededWorker(page);
  await captureQueryStates(page, 'insurance/policy', {
    link: '/insurance',
    apiPath: '/insurance/policies',
  });
  await getButton(page, /^Remove /)
    .first()
    .click();
  await captureScreen(page, 'insurance/remove-dependent');
  await pressButton(page, 'Close');

  await pressButton(page, 'Add a dependent');
  await pressButton(page, /and add$/);
  await captureScreen(page, 'insurance/dependent-invalid');
  await pressButton(page, 'Close');

  await pressButton(page, 'Cancel policy');
  await captureScreen(page, 'insurance/cancel');
});

test('cancelled, overdue and lapsed policies', async ({ page }) => {
  await signInAsNewWorker(page, { balanceCents: 12_000 });
  const policy = await buyPolicy(page, [
    { name: LONG_NAME, relation: 'parent', birthDate: '1960-05-04' },
  ]);
  const states = {
    cancelled: { status: 'cancelled', endDate: policy.paidThrough },
    removed: { dependents: [], removedDependents: policy.dependents },
    overdue: { lapsesOn: policy.renewsOn, refundDueCents: 0 },
    lapsed: { status: 'lapsed', hasEnded: true },
  };
  for (const [name, fields] of Object.entries(states)) {
    const url = `${SERVER_URL}/insurance/policies`;
    await page.route(url, (route) => route.fulfill({ json: [{ ...policy, ...fields }] }));
    await Promise.all([page.waitForResponse(url), page.goto('/insurance')]);
    await captureScreen(page, `insurance/${name}`);
  }
});
