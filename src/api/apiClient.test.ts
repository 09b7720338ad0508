import { delay, http, HttpResponse } from 'msw';

import { getServerTime } from '@/stores/clockStore';
import { useSessionStore } from '@/stores/sessionStore';

import { MOCK_API_URL } from '../../dev/mock-server/createHandler';
import { mockServer } from '../../dev/mock-server/server';
import { failRoute, setOffline } from '../../test/support/mockApi';
import { configureApiClient } from './apiClient';
import { getErrorMessage, isRejectedRequest } from './errors';
import { getCurrentUser } from './generated';

const onSessionExpired = jest.fn();

beforeEach(() => {
  configureApiClient(MOCK_API_URL, onSessionExpired);
  useSessionStore.setState({ session: { token: 'token-1' } });
});

function getRequestError(options) {
  return getCurrentUser(options).catch((error) => error);
}

it('sends the bearer token, with a timeout of 10 s', async () => {
  const { config } = await getCurrentUser();

  expect(config).toMatchObject({ timeout: 10_000, headers: { Authorization: 'Bearer token-1' } });
});

it('treats a timeout as a retryable connection error', async () => {
  mockServer.use(http.get('*/me', () => delay(200)));

  const error = await getRequestError({ timeout: 1 });

  expect(error.message).toMatch('timeout');
  expect(isRejectedRequest(error)).toBe(false);
  expect(getErrorMessage(error)).toBe('No connection. Check your signal and try again.');
});

it('keeps the session without a connection', async () => {
  setOffline();

  await getRequestError();

  expect(onSessionExpired).not.toHaveBeenCalled();
});

it('ends the session on a 401', async () => {
  failRoute('get', '/me', 401, 'unauthenticated');

  await getRequestError();

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it("keeps the session on a 401 for an earlier session's token", async () => {
  failRoute('get', '/me', 401, 'unauthenticated');

  await getRequestError({ auth: 'token-0' });

  expect(onSessionExpired).not.toHaveBeenCalled();
});

it('describes a 403 as "Not allowed" and keeps the session', async () => {
  failRoute('get', '/me', 403, 'forbidden');

  expect(getErrorMessage(await getRequestError())).toBe('Not allowed');
  expect(onSessionExpired).not.toHaveBeenCalled();
});

it.each([
  [400, 'invalid_input', true],
  [403, 'forbidden', true],
  [409, 'card_closed', true],
  [401, 'unauthenticated', false],
  [429, 'rate_limited', false],
  [503, 'database_unavailable', false],
])('for %i %s, isRejectedRequest returns %p', async (status, code, expected) => {
  failRoute('get', '/me', status, code);

  expect(isRejectedRequest(await getRequestError())).toBe(expected);
});

it("treats a proxy's 403 page as retryable", async () => {
  mockServer.use(
    http.get('*/me', () => HttpResponse.html('<h1>Guest Wi-Fi</h1>', { status: 403 })),
  );

  expect(isRejectedRequest(await getRequestError())).toBe(false);
});

it("builds a message from the error's params", async () => {
  failRoute('get', '/me', 429, 'rate_limited', { retryAfterSeconds: 61 });

  expect(getErrorMessage(await getRequestError())).toBe('Too many tries. Try again in 2 min.');
});

it('describes an unknown code without showing it', async () => {
  failRoute('get', '/me', 409, 'code_of_a_newer_server');

  expect(getErrorMessage(await getRequestError())).toBe('Something went wrong. Try again.');
});

it("follows the server's clock from the Date header", async () => {
  mockServer.use(
    http.get('*/me', () =>
      HttpResponse.json({}, { headers: { date: 'Fri, 01 Jun 2040 12:00:00 GMT' } }),
    ),
  );

  await getCurrentUser();

  expect(new Date(getServerTime()).toISOString()).toMatch('2040-06-01T12:00');
});
