import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './types';

const TOKEN_KEY = 'session-token';

// The default level throws while the phone is locked, which is when the background task reads.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
