import { readStoredValue, removeStoredValue, writeStoredValue } from './storage';
import type { TokenStorage } from './types';

const TOKEN_KEY = 'session-token';

/** A browser has no keychain, so the token is in the origin's local storage. */
export const browserTokenStorage: TokenStorage = {
  readToken: () => readStoredValue(TOKEN_KEY),
  writeToken: (token) => writeStoredValue(TOKEN_KEY, token),
  removeToken: () => removeStoredValue(TOKEN_KEY),
};
