import type { Page } from '@playwright/test';

import { SERVER_URL } from './addresses';

/** Returns the first link in the newest message to `email`. */
export async function getEmailedLink(page: Page, email: string): Promise<string> {
  const response = await page.request.get(`${SERVER_URL}/dev/mail/messages`, {
    params: { to: email },
  });
  const [message] = await response.json();
  return message.links[0];
}

/** Starts a second session, and returns the headers that authenticate it. */
export async function signInOnOtherDevice(page: Page, idToken: string, deviceName = 'Pixel 10') {
  const response = await page.request.post(`${SERVER_URL}/session`, {
    data: { idToken, deviceName },
    failOnStatusCode: true,
  });
  const { sessionToken } = await response.json();
  return { Authorization: `Bearer ${sessionToken}` };
}
