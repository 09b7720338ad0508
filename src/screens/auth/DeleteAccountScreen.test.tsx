import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { MOCK_API_URL } from '../../../dev/mock-server/createHandler';
import { accountRecords, MOCK_CLUB } from '../../../dev/mock-server/handlers/account/accounts';
import { mockServer } from '../../../dev/mock-server/server';
import { failRoute } from '../../../test/support/mockApi';
import { renderRound } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/userActions';

async function deleteAccountDuringRound() {
  const services = await renderRound({ routes: [{ name: 'DeleteAccount' }] });
  await pressControl('Delete my account and data');
  await pressControl('Delete for good');
  return services;
}

async function listUserKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('user'));
}

it("removes the user's token and stored values, and keeps another user's", async () => {
  await AsyncStorage.setItem('user:user-2:outbox:1', '{}');

  const { tokenStorage } = await deleteAccountDuringRound();

  await screen.findByText('Your data is deleted');
  await waitFor(async () => expect(await listUserKeys()).toEqual(['user:user-2:outbox:1']));
  expect(await tokenStorage.readToken('session-token')).toBeNull();
});

it('removes the stored values when the response to the deletion is lost', async () => {
  mockServer.use(
    http.post(`${MOCK_API_URL}/me/deletion`, () => {
      accountRecords.deletedUserIds = ['user-1'];
      failRoute('get', '/me', 401, 'unauthenticated');
      return HttpResponse.error();
    }),
  );

  await deleteAccountDuringRound();

  await screen.findByText('Your data is deleted');
  await waitFor(async () => expect(await listUserKeys()).toEqual([]));
});

it("tells a club's only admin to invite another one", async () => {
  failRoute('post', '/me/deletion', 409, 'last_admin', { clubName: 'Heron Lakes' });

  await deleteAccountDuringRound();

  expect(await screen.findByText(/Heron Lakes needs at least one admin/)).toBeOnTheScreen();
});

it("leads a club's only admin to its Staff screen", async () => {
  accountRecords.user.clubs = [{ ...MOCK_CLUB, roles: ['admin'] }];
  failRoute('post', '/me/deletion', 409, 'last_admin', {
    clubId: MOCK_CLUB.id,
    clubName: MOCK_CLUB.name,
  });
  await deleteAccountDuringRound();

  await pressControl('Invite an admin');

  expect(await screen.findByRole('button', { name: 'Invite staff' })).toBeOnTheScreen();
});
