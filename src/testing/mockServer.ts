import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/node';

import type { ErrorBody } from '@/api/generated';

import { activityDefaults } from './fixtures/activity';
import { buildContract } from './fixtures/contracts';
import { expenseDefaults } from './fixtures/expenses';
import { notificationDefaults } from './fixtures/notifications';
import { referenceDefaults } from './fixtures/reference';
import { timeOffDefaults } from './fixtures/timeOff';

export const API_URL = 'https://api.fernpay.test';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface RecordedRequest {
  url: URL;
  headers: Headers;
  /** Parsed JSON, the text of each part of a form, or the text of any other body. */
  body: unknown;
}

const defaultBodies = {
  ...activityDefaults,
  ...expenseDefaults,
  ...notificationDefaults,
  ...referenceDefaults,
  ...timeOffDefaults,
  '/contracts': [buildContract()],
};

export const mockServer = setupServer(
  ...Object.entries(defaultBodies).map(([path, body]) =>
    http.get(API_URL + path, () => HttpResponse.json(body)),
  ),
);

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));
beforeEach(() => mockServer.resetHandlers());
afterAll(() => mockServer.close());

async function readBody(request: Request): Promise<unknown> {
  const contentType = request.headers.get('Content-Type');
  const text = await request.text();
  if (contentType?.startsWith('multipart/form-data')) {
    const parts = text.matchAll(/; name="(.+?)".*?\r\n\r\n(.*?)\r\n--/gs);
    return Object.fromEntries([...parts].map(([, name, value]) => [name, value]));
  }
  return text && contentType === 'application/json' ? JSON.parse(text) : text;
}

/** Answers `path` with `responseBody`. Returns a list that fills with the requests. */
export function mockEndpoint<Body extends JsonBodyType>(
  method: Method,
  path: string,
  responseBody: Body,
  status = 200,
): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  mockServer.use(
    http[method](API_URL + path, async ({ request }) => {
      requests.push({
        url: new URL(request.url),
        headers: request.headers,
        body: await readBody(request),
      });
      return HttpResponse.json(responseBody, { status });
    }),
  );
  return requests;
}

export function mockRefusal(
  method: Method,
  path: string,
  error: Partial<ErrorBody>,
  status = 422,
): RecordedRequest[] {
  return mockEndpoint<ErrorBody>(
    method,
    path,
    { code: 'refused', reason: 'Refused.', fieldErrors: {}, ...error },
    status,
  );
}

export function mockOutage(method: Method, path: string): RecordedRequest[] {
  return mockEndpoint(method, path, null, 503);
}
