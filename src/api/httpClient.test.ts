import { getAuthSession, setAuthSession } from '@/store/auth.store';
import { API_URL, mockEndpoint, mockOutage, mockRefusal } from '@/testing/mockServer';

import { isRefusal } from './errors';
import { sendRequest, setApiUrl } from './httpClient';

const SESSION = { sessionToken: 'token-1', userId: 'user-1', isAwaitingInvitation: false };

function postPayment() {
  return sendRequest({ method: 'POST', url: '/payments' }, { idempotencyKey: 'key-1' }).catch(
    (error) => error,
  );
}

beforeEach(() => {
  setApiUrl(API_URL);
  setAuthSession(SESSION);
});

it('sends the session token as a bearer token', async () => {
  const requests = mockEndpoint('post', '/payments', {});

  await postPayment();

  expect(requests[0].headers.get('Authorization')).toBe('Bearer token-1');
});

it('retries a 5xx three times with the same idempotency key', async () => {
  const requests = mockOutage('post', '/payments');

  await postPayment();

  expect(requests.map(({ headers }) => headers.get('Idempotency-Key'))).toEqual(
    Array(4).fill('key-1'),
  );
});

it('reports an unreachable server after the last retry', async () => {
  mockOutage('post', '/payments');

  expect((await postPayment()).reason).toBe("Couldn't reach the server");
});

it('does not retry a 4xx', async () => {
  const requests = mockRefusal('post', '/payments', {});

  await postPayment();

  expect(requests).toHaveLength(1);
});

it.each([
  [422, true],
  [429, false],
])('treats status %i as a definite refusal: %s', async (status, expected) => {
  mockRefusal('post', '/payments', {}, status);

  expect(isRefusal(await postPayment())).toBe(expected);
});

it('does not treat a 4xx from a proxy as a refusal', async () => {
  mockEndpoint('post', '/payments', 'Forbidden', 403);

  expect(isRefusal(await postPayment())).toBe(false);
});

it('keeps a newer session when a request of the previous one gets 401', async () => {
  mockRefusal('post', '/payments', {}, 401);
  const response = postPayment();
  const newerSession = { ...SESSION, sessionToken: 'token-2' };

  setAuthSession(newerSession);
  await response;

  expect(getAuthSession()).toBe(newerSession);
});
