import * as Sentry from '@sentry/react-native';
import { AxiosError } from 'axios';
import { http, HttpResponse } from 'msw';

import { mockServer } from '@/testing/mockServer';

import { startCrashReports } from './crashReports';

const SENTRY_URL = 'https://sentry.fernpay.test';
const CARD_ID = '3f2b8c1e-9a4d-4e7b-8c55-0d1e2f3a4b5c';
const CARD = { number: '4999991234564821', expiry: '01/30', securityCode: '737' };
const SESSION_TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiJzZXNzaW9uIn0.c2lnbmF0dXJlLW9mLWEtdGVzdA';
const DEVICE_SECRET = 'Zk_qVbXwYtRsPnMlKjHgFdSaQwErTyUiOpAsDfGhJkL';

it('does not start Sentry without a DSN', () => {
  startCrashReports(undefined).reportError(new Error('Render failed'));

  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  let crashReports;

  beforeAll(() => {
    crashReports = startCrashReports('https://key@sentry.fernpay.test/1');
  });
  afterEach(() => Sentry.getIsolationScope().clear());
  afterAll(() => Sentry.close());

  /** Returns the event as the real SDK posts it. */
  function sendError(error) {
    return new Promise((resolve) => {
      mockServer.use(
        http.post(`${SENTRY_URL}/api/1/envelope/`, async ({ request }) => {
          const [, , payload] = (await request.text()).split('\n');
          resolve(JSON.parse(payload));
          return HttpResponse.json({});
        }),
      );
      crashReports.reportError(error, 'in CardsScreen');
    });
  }

  it('keeps the message, the stack and the component stack', async () => {
    const event = await sendError(new TypeError("Cannot read property 'last4' of undefined"));

    const [exception] = event.exception.values;
    expect(exception.value).toBe("Cannot read property 'last4' of undefined");
    expect(exception.stacktrace.frames.length).toBeGreaterThan(0);
    expect(event.contexts.react.componentStack).toBe('in CardsScreen');
  });

  it.each([
    CARD.number,
    '4999 9912 3456 4821',
    '4999-9912-3456-4821',
    CARD.expiry,
    CARD.securityCode,
    '2580',
    SESSION_TOKEN,
    DEVICE_SECRET,
    'ExponentPushToken[xxxxxxxxxxxxxxxxxxxxxx]',
    'amara@example.com',
    JSON.stringify({ details: { holderName: 'Amara Okafor' } }),
  ])('removes %s from an error message', async (secret) => {
    const event = await sendError(new Error(`Unexpected value ${secret}`));

    expect(event.exception.values[0].value).toBe('Unexpected value [Filtered]');
  });

  it('sends nothing of the request or the response of a failed call', async () => {
    const config = {
      headers: { Authorization: `Bearer ${SESSION_TOKEN}` },
      data: JSON.stringify({ deviceSecret: DEVICE_SECRET }),
    };
    const cause = new AxiosError(`Invalid ${JSON.stringify(CARD)}`, '', config, {}, { data: CARD });

    const event = await sendError(new Error('Reveal failed', { cause }));

    const secrets = [SESSION_TOKEN, DEVICE_SECRET, CARD.number];
    expect(secrets.filter((secret) => JSON.stringify(event).includes(secret))).toEqual([]);
  });

  it('drops what other code has put in the scope', async () => {
    Sentry.setUser({ id: CARD.number });
    Sentry.setTag('card', CARD.number);
    Sentry.setExtra('card', CARD);
    Sentry.setContext('card', CARD);

    const event = await sendError(new Error('Scope test'));

    expect(JSON.stringify(event)).not.toContain(CARD.number);
  });

  it('drops the fields of a thrown object', async () => {
    expect(JSON.stringify(await sendError({ ...CARD }))).not.toContain(CARD.number);
  });

  it('reduces a request breadcrumb to its method, route and status', async () => {
    Sentry.addBreadcrumb({
      category: 'xhr',
      data: {
        method: 'POST',
        url: `https://api.fernpay.test/cards/${CARD_ID}/activate?search=pharmacy`,
        status_code: 422,
        body: '{"last4":"4821","pin":"2580"}',
      },
    });

    const event = await sendError(new Error('Activation failed'));

    expect(event.breadcrumbs.map(({ data }) => data)).toEqual([
      { method: 'POST', url: 'https://api.fernpay.test/cards/:id/activate', status_code: 422 },
    ]);
  });

  it.each(['console', 'touch', 'ui.input'])('drops %s breadcrumbs', async (category) => {
    Sentry.addBreadcrumb({ category, message: 'PIN 2580' });

    const event = await sendError(new Error(`Failed after ${category}`));

    expect(event.breadcrumbs).toBeUndefined();
  });
});
