import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, OPERATOR_EMAIL, test } from './support/fixtures';
import { getEmailedLink } from './support/server';
import { generateTotpCode } from './support/totp';

const PASSWORD = 'correct horse battery staple';

async function addEmployer(page: Page) {
  const suffix = randomUUID().slice(0, 8);
  const employer = { name: `Globex ${suffix}`, adminEmail: `jo.${suffix}@globex.example` };
  await page.goto('/operations/contracts/employer/');
  await page.getByRole('link', { name: 'Add employer' }).click();
  await page.getByLabel('Company name').fill(employer.name);
  await page.getByLabel('First day of a pay week').fill('2027-01-04');
  await page.getByLabel('Admin’s name').fill('Jo Park');
  await page.getByLabel('Admin’s email').fill(employer.adminEmail);
  await page.getByRole('button', { name: 'Add and invite' }).click();
  await expect(page.getByText(`invited ${employer.adminEmail}`)).toBeVisible();
  return employer;
}

/** Follows the emailed link in a new session, and returns the authenticator's setup key. */
async function acceptInvitation(page: Page, email: string) {
  await page.context().clearCookies();
  await page.goto(await getEmailedLink(page, email));
  await page.getByLabel('New password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('New password (again)').fill(PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();

  const setupKey = await page.getByLabel('Or type this setup key').inputValue();
  await page.getByLabel('Authenticator code').fill(generateTotpCode(setupKey));
  await page.getByRole('button', { name: 'Connect' }).click();
  await expect(page.getByRole('heading', { name: 'Recovery codes' })).toBeVisible();
  return setupKey;
}

test('an invitation leads through a password and an authenticator to the console', async ({
  openConsole,
}) => {
  const page = await openConsole(OPERATOR_EMAIL);
  const employer = await addEmployer(page);

  await acceptInvitation(page, employer.adminEmail);
  await page.getByRole('link', { name: 'Continue to the console' }).click();

  await expect(page.getByRole('heading', { name: employer.name })).toBeVisible();
});

test('a later sign-in takes the password and a code', async ({ openConsole }) => {
  const page = await openConsole(OPERATOR_EMAIL);
  const employer = await addEmployer(page);
  const setupKey = await acceptInvitation(page, employer.adminEmail);
  await page.getByRole('button', { name: 'Sign out' }).click();

  await page.getByLabel('Email').fill(employer.adminEmail);
  await page.getByLabel('Password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Code').fill(generateTotpCode(setupKey));
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: employer.name })).toBeVisible();
});
