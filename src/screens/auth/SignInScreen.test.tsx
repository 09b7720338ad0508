import { screen } from '@testing-library/react-native';

import { accountRecords } from '../../../dev/mock-server/handlers/account/accounts';
import { failRoute } from '../../../test/support/mockApi';
import { renderPhoneApp } from '../../../test/support/renderApp';
import { fillFields, pressControl } from '../../../test/support/userActions';

beforeEach(() => renderPhoneApp({ isSignedIn: false }));

async function signInWithCode() {
  await fillFields({ 'E-mail': 'alex@example.com' });
  await pressControl('E-mail me a sign-in link');
  await fillFields({ Code: 'k7m 2qd' });
  await pressControl('Sign in');
}

it('opens Home after a sign-in with a password', async () => {
  await fillFields({ 'E-mail': 'alex@example.com', Password: 'correct horse' });
  await pressControl('Sign in');

  expect(await screen.findByRole('button', { name: 'Profile' })).toBeOnTheScreen();
});

it('keeps the typed address after a wrong password', async () => {
  failRoute('post', '/auth/login', 401, 'invalid_credentials');

  await fillFields({ 'E-mail': 'alex@example.com', Password: 'wrong' });
  await pressControl('Sign in');

  expect(await screen.findByText(/do not match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('alex@example.com');
});

it('sends no link without an address', async () => {
  await pressControl('E-mail me a sign-in link');

  expect(await screen.findByText(/Enter an e-mail address/)).toBeOnTheScreen();
  expect(accountRecords.mailRecipients).toEqual([]);
});

it('resets the password after a sign-in with an e-mailed code', async () => {
  await signInWithCode();

  await fillFields({ 'New password': 'a new password' });
  await pressControl('Save password');

  await screen.findByText('Password saved');
  expect(accountRecords.passwordChanges).toMatchObject([{ newPassword: 'a new password' }]);
});

it('explains that the password of an unverified account was removed', async () => {
  accountRecords.user.isEmailVerified = false;

  await signInWithCode();

  expect(await screen.findByText(/we removed the old password/)).toBeOnTheScreen();
});

it('asks a new address for a name and a handicap', async () => {
  accountRecords.hasAccount = false;
  accountRecords.user.hasPassword = false;
  await signInWithCode();

  await fillFields({ Name: 'Kim Lee', Handicap: '20,5' });
  await pressControl('Create account');

  await screen.findByRole('button', { name: 'Profile' });
  expect(accountRecords.redeemedSecrets).toEqual(['K7M2QD']);
  expect(accountRecords.user).toMatchObject({ displayName: 'Kim Lee', handicap: 20.5 });
});
