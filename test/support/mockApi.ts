import { URL } from 'node:url';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { http, HttpResponse } from 'msw';

import { client } from '@/api/generated/client.gen';
import { useAccountPromptStore } from '@/stores/accountPromptStore';
import { usePendingRouteStore } from '@/stores/pendingRouteStore';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';

import { createErrorResponse, MOCK_API_URL } from '../../dev/mock-server/createHandler';
import { resetRecords } from '../../dev/mock-server/records';
import { mockServer } from '../../dev/mock-server/server';

// Importing this module gives each test of the file a fresh mock server and empty storage.

// MSW parses each request's URL several times, which is slow with Expo's polyfill.
globalThis.URL = URL;

// A request that outlives the last test never settles, and its timeout would keep Jest's worker alive.
const requestController = new AbortController();
client.setConfig({ signal: requestController.signal });

let isOffline = false;

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));

beforeEach(async () => {
  setOffline(false);
  mockServer.resetHandlers();
  mockServer.use(http.all('*', () => (isOffline ? HttpResponse.error() : undefined)));
  resetRecords();
  for (const store of [
    useSessionStore,
    usePendingRouteStore,
    useAccountPromptStore,
    usePreferencesStore,
  ])
    store.setState(store.getInitialState());
  await AsyncStorage.clear();
});

afterAll(() => {
  requestController.abort();
  mockServer.close();
});

export function setOffline(value = true) {
  isOffline = value;
  onlineManager.setOnline(!value);
}

/** Makes one route, such as `/flights/:flightId`, respond with an API error. */
export function failRoute(method, path, status, code, params) {
  mockServer.use(
    http[method](MOCK_API_URL + path, () => createErrorResponse(status, code, params)),
  );
}

/** Delays the responses of one route until the returned function is called. */
export function stallRoute(method, path) {
  let releaseResponses;
  const release = new Promise((resolve) => (releaseResponses = resolve));
  mockServer.use(http[method](MOCK_API_URL + path, () => release));
  return () => releaseResponses();
}
