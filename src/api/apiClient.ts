import type { AxiosError, InternalAxiosRequestConfig } from 'axios';

import { adjustClockOffset } from '@/stores/clockStore';
import { getSessionToken } from '@/stores/sessionStore';

import { getErrorCode } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 10_000;

/** Sets up the generated client. `onSessionExpired` runs when the API rejects the current token. */
export function configureApiClient(apiUrl: string, onSessionExpired: () => void): void {
  client.setConfig({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, auth: getSessionToken });

  const sendTimes = new WeakMap<InternalAxiosRequestConfig, number>();
  const { request, response } = client.instance.interceptors;
  request.clear();
  response.clear();

  request.use((config) => {
    // The API does not negotiate content, and a phone sends about 1,300 requests in a round.
    config.headers.delete('Accept');
    sendTimes.set(config, Date.now());
    return config;
  });
  response.use(
    (result) => {
      const serverTime = Date.parse(String(result.headers.date));
      const sentAt = sendTimes.get(result.config);
      if (serverTime && sentAt) adjustClockOffset({ serverTime, sentAt, receivedAt: Date.now() });
      return result;
    },
    (error: AxiosError) => {
      // A late response to a request of the previous session must not end the current one.
      const usedCurrentToken =
        error.config?.headers.Authorization === `Bearer ${getSessionToken()}`;
      if (getErrorCode(error) === 'unauthenticated' && usedCurrentToken) onSessionExpired();
      throw error;
    },
  );
}

/** The absolute URL of a path that the API returned, such as a sponsor's logo. */
export function resolveApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}
