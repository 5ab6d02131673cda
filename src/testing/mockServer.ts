import { http, HttpResponse, type JsonBodyType } from 'msw';
import { setupServer } from 'msw/node';

import type { ErrorBody } from '@/api/generated';

import { activityDefaults } from './fixtures/activity';
import { notificationDefaults } from './fixtures/notifications';
import { referenceDefaults } from './fixtures/reference';

export const API_URL = 'https://api.fernpay.test';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export interface RecordedRequest {
  url: URL;
  headers: Headers;
  /** Parsed JSON, or the text of any other body. */
  body: unknown;
}

const defaultBodies = { ...activityDefaults, ...notificationDefaults, ...referenceDefaults };

export const mockServer = setupServer(
  ...Object.entries(defaultBodies).map(([path, body]) =>
    http.get(API_URL + path, () => HttpResponse.json(body)),
  ),
);

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));
beforeEach(() => mockServer.resetHandlers());
afterAll(() => mockServer.close());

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
      const text = await request.text();
      const isJson = text && request.headers.get('Content-Type') === 'application/json';
      requests.push({
        url: new URL(request.url),
        headers: request.headers,
        body: isJson ? JSON.parse(text) : text,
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
