import * as SecureStore from 'expo-secure-store';

import { secureTokenStorage } from './secureTokenStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));

it('stores the token so that a locked phone can read it', async () => {
  await secureTokenStorage.writeToken('session-token', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session-token', 'token', {
    keychainAccessible: 'after-first-unlock',
  });
});
