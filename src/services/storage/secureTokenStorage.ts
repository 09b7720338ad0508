import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './types';

// The default level throws while the phone is locked, which is when the background task reads.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const secureTokenStorage: TokenStorage = {
  readToken: (key) => SecureStore.getItemAsync(key, OPTIONS),
  writeToken: (key, token) => SecureStore.setItemAsync(key, token, OPTIONS),
  removeToken: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
