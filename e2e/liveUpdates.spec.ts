import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import config from '../playwright.config';
import { SERVER_URL } from './support/addresses';
import {
  getButton,
  getFact,
  getText,
  postDevTool,
  pressButton,
  signInAsNewWorker,
} from './support/app';
import { expect, test } from './support/fixtures';
import { signInOnOtherDevice } from './support/server';

/** Signs in and waits for the socket, so that only a live update can change Home afterwards. */
async function openHome(page: Page) {
  const readyMessage = page
    .waitForEvent('websocket', { timeout: 0 })
    .then((socket) => socket.waitForEvent('framereceived'));
  const worker = await signInAsNewWorker(page);
  await readyMessage;
  await getFact(page, 'Available balance: $0.00').waitFor();
  return worker;
}

function runPayrollInSubprocess(employerName: string) {
  const script = `
from dev.payroll import fund_and_pay_month
from django.utils import timezone
fund_and_pay_month(employer=Employer.objects.get(name="${employerName}"), day=timezone.localdate())`;
  const [server] = [config.webServer].flat();
  execFileSync('poetry', ['run', 'python', 'manage.py', 'shell', '--command', script], {
    cwd: 'server',
    env: { ...process.env, ...server?.env, DJANGO_SETTINGS_MODULE: 'dev.settings' },
  });
}

test('pay changes an open Home without a refresh', async ({ page }) => {
  const { email } = await openHome(page);

  await postDevTool(page, 'payroll', { email });

  await expect(getFact(page, 'Available balance: $2,000.00')).toBeVisible();
});

test('pay posted in another process changes an open Home', async ({ page }) => {
  test.skip(!process.env.REDIS_URL, 'REDIS_URL is not set');
  const { employerName } = await openHome(page);

  runPayrollInSubprocess(employerName);

  await expect(getFact(page, 'Available balance: $2,000.00')).toBeVisible();
});

test('a pay notification leads from the bell to its payslip', async ({ page }) => {
  const { email } = await openHome(page);
  await postDevTool(page, 'payroll', { email });
  await pressButton(page, /^Notifications, \d+ unread/);

  await pressButton(page, /^Unread: .*\$2,000\.00/);

  await expect(page).toHaveURL(/\/payslips\//);
});

test('marking all as read clears the badge', async ({ page }) => {
  const { email } = await openHome(page);
  await postDevTool(page, 'payroll', { email });
  await pressButton(page, /^Notifications, \d+ unread/);

  await pressButton(page, 'Mark all as read');
  await getText(page, 'You’re all caught up').waitFor();
  await pressButton(page, 'Back');

  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('an open app signs out when another device ends its session', async ({ page }) => {
  const { idToken } = await openHome(page);
  const headers = await signInOnOtherDevice(page, idToken);

  await page.request.delete(`${SERVER_URL}/devices`, { headers });

  await expect(getButton(page, 'Continue with Google')).toBeVisible();
});
