import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { failRoute } from '../../../test/support/mockApi';
import { renderRound } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/userActions';

async function deleteAccountDuringRound() {
  const services = await renderRound({ routes: [{ name: 'DeleteAccount' }] });
  await pressControl('Delete my account and data');
  await pressControl('Delete for good');
  return services;
}

it("removes the user's token and stored values, and keeps another user's", async () => {
  await AsyncStorage.setItem('user:user-2:outbox:1', '{}');

  const { tokenStorage } = await deleteAccountDuringRound();

  await screen.findByText('Your data is deleted');
  await waitFor(async () => {
    const userKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('user'));
    expect(userKeys).toEqual(['user:user-2:outbox:1']);
  });
  expect(await tokenStorage.readToken()).toBeNull();
});

it("tells a club's only admin to invite another one", async () => {
  failRoute('post', '/me/deletion', 409, 'last_admin', { clubName: 'Heron Lakes' });

  await deleteAccountDuringRound();

  expect(await screen.findByText(/Heron Lakes needs at least one admin/)).toBeOnTheScreen();
});
