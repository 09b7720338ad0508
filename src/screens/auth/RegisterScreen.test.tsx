import { screen } from '@testing-library/react-native';

import { accountRecords } from '../../../dev/mock-server/handlers/account/accounts';
import { renderPhoneApp } from '../../../test/support/renderApp';
import { fillFields, pressControl } from '../../../test/support/userActions';

beforeEach(async () => {
  await renderPhoneApp({ isSignedIn: false });
  await pressControl(/Create an account/);
  await fillFields({ Name: 'Kim Lee', 'E-mail': ' Kim@Example.com', Password: 'correct horse' });
});

it('registers a golfer without a handicap', async () => {
  await pressControl('Create account');

  await screen.findByRole('button', { name: 'Profile' });
  expect(accountRecords.user).toMatchObject({ email: 'kim@example.com', handicap: null });
});

it('rejects a handicap above 54', async () => {
  await fillFields({ Handicap: '55' });
  await pressControl('Create account');

  expect(await screen.findByText('Enter a handicap from 0 to 54')).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});
