import type { Page } from '@playwright/test';

import {
  callApi,
  confirmIdentity,
  fillField,
  getText,
  pressButton,
  signInAsNewWorker,
} from './app';

export async function signInWithWiseDestination(page: Page, balanceCents: number) {
  const worker = await signInAsNewWorker(page, { balanceCents });
  const details = { holderName: worker.fullName, email: worker.email };
  await callApi(page, 'POST', '/destinations', { type: 'wise', currency: 'EUR', details });
  return worker;
}

export async function enterWithdrawalAmount(page: Page, amount: string) {
  await pressButton(page, 'Withdraw');
  await pressButton(page, /^Wise · EUR/);
  await fillField(page, 'Amount in US dollars', amount);
}

export async function openReview(page: Page, amount: string) {
  await enterWithdrawalAmount(page, amount);
  await pressButton(page, 'Continue');
  await getText(page, 'You receive').waitFor();
}

/** Confirms on the review step, opens the new transaction and returns its reference. */
export async function confirmWithdrawal(page: Page) {
  await pressButton(page, 'Confirm withdrawal');
  await confirmIdentity(page);
  const reference = await getText(page, /^FP-/).innerText();
  await pressButton(page, 'View transaction');
  return reference;
}
