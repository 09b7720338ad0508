import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSessionStore } from '@/stores/sessionStore';

import { createFakeTokenStorage } from '../../../test/fakes/fakeTokenStorage';
import { SessionService } from './sessionService';

const SESSION = { token: 'token', user: { id: 'user-1' } };

async function signInAndRestart() {
  const tokenStorage = createFakeTokenStorage();
  await new SessionService(tokenStorage).startSession(SESSION);
  useSessionStore.setState(useSessionStore.getInitialState());
  return { tokenStorage, service: new SessionService(tokenStorage) };
}

it('restores the session after a restart', async () => {
  const { service } = await signInAndRestart();

  await service.restoreSession();

  expect(useSessionStore.getState().session).toEqual(SESSION);
});

it('removes a token that survived a reinstall', async () => {
  const { service, tokenStorage } = await signInAndRestart();
  await AsyncStorage.clear();

  await service.restoreSession();

  expect(await tokenStorage.readToken()).toBeNull();
});

it('keeps the session through a keychain read error', async () => {
  const { service, tokenStorage } = await signInAndRestart();
  jest.spyOn(tokenStorage, 'readToken').mockRejectedValueOnce(new Error('Keychain is locked'));
  await service.restoreSession();

  await service.restoreSession();

  expect(useSessionStore.getState().session).toEqual(SESSION);
});
