import { configureApiClient } from '@/api/apiClient';
import { createSocketClient } from '@/api/socketClient';

import type { Services } from '../services';
import type { TokenStorage } from '../storage/types';
import { SessionService } from './sessionService';

/** Points the HTTP client at `apiUrl`, and builds the session and the socket that go with it. */
export function connectToApi(
  apiUrl: string,
  tokenStorage: TokenStorage,
): Pick<Services, 'session' | 'socket'> {
  const session = new SessionService(tokenStorage);
  const endSession = (): void => void session.endRejectedSession();
  configureApiClient(apiUrl, endSession);
  return { session, socket: createSocketClient(apiUrl, endSession) };
}
