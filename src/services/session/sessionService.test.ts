import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSessionStore } from '@/stores/sessionStore';

import { MOCK_API_URL } from '../../../dev/mock-server/createHandler';
import { accountRecords } from '../../../dev/mock-server/handlers/account/accounts';
import { createFakeTokenStorage } from '../../../test/fakes/fakeTokenStorage';
import { failRoute, setOffline } from '../../../test/support/mockApi';
import { listStoredUserIds } from '../storage/storage';
import { connectToApi } from './connectToApi';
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

  expect(await tokenStorage.readToken('session-token')).toBeNull();
});

it('keeps the session through a keychain read error', async () => {
  const { service, tokenStorage } = await signInAndRestart();
  jest.spyOn(tokenStorage, 'readToken').mockRejectedValueOnce(new Error('Keychain is locked'));
  await service.restoreSession();

  await service.restoreSession();

  expect(useSessionStore.getState().session).toEqual(SESSION);
});

describe('with unsent changes of two users', () => {
  let service;

  beforeEach(async () => {
    service = connectToApi(MOCK_API_URL, createFakeTokenStorage()).session;
    await service.startSession(SESSION);
    await AsyncStorage.setItem('user:user-1:outbox:1', '{}');
    await AsyncStorage.setItem('user:user-2:outbox:1', '{}');
  });

  it('erases the data of a rejected session whose account was deleted elsewhere', async () => {
    accountRecords.deletedUserIds = ['user-1'];

    await service.endRejectedSession();

    expect(await listStoredUserIds()).toEqual(['user-2']);
  });

  it('keeps the data of a rejected session whose account exists', async () => {
    await service.endRejectedSession();

    expect(await listStoredUserIds()).toEqual(['user-1', 'user-2']);
  });

  it('keeps the data of a rejected session while the deletion status is unknown', async () => {
    accountRecords.deletedUserIds = ['user-1'];
    setOffline();

    await service.endRejectedSession();

    expect(await listStoredUserIds()).toEqual(['user-1', 'user-2']);
  });

  it('erases the data of a signed-out user whose account was deleted', async () => {
    accountRecords.deletedUserIds = ['user-2'];

    await service.eraseDeletedUsers();

    expect(await listStoredUserIds()).toEqual(['user-1']);
  });
});

it('ends the server session of an offline sign-out after a restart', async () => {
  const tokenStorage = createFakeTokenStorage();
  const { session } = connectToApi(MOCK_API_URL, tokenStorage);
  await session.startSession(SESSION);
  setOffline();
  await session.endSession();
  await session.completeSignOuts();

  setOffline(false);
  await new SessionService(tokenStorage).completeSignOuts();

  expect(accountRecords.signOutCount).toBe(1);
  expect(await tokenStorage.readToken('signed-out-tokens')).toBeNull();
});

it('remembers why the server ended a session after a restart', async () => {
  const { session } = connectToApi(MOCK_API_URL, createFakeTokenStorage());
  await session.startSession(SESSION);
  failRoute('get', '/me', 401, 'unauthenticated', { reason: 'password_changed' });
  await session.endRejectedSession();
  useSessionStore.setState(useSessionStore.getInitialState());

  await session.restoreSession();

  expect(useSessionStore.getState().endedSession.reason).toBe('password_changed');
});
