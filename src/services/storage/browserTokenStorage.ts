import { readStoredValue, removeStoredValue, writeStoredValue } from './storage';
import type { TokenStorage } from './types';

/** A browser has no keychain, so the token is in the origin's local storage. */
export const browserTokenStorage: TokenStorage = {
  readToken: readStoredValue,
  writeToken: writeStoredValue,
  removeToken: removeStoredValue,
};
