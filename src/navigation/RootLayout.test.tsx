import { act, screen } from '@testing-library/react-native';

import { accountRecords } from '../../dev/mock-server/handlers/account/accounts';
import { createFakeLinks } from '../../test/fakes/fakeLinks';
import { failRoute } from '../../test/support/mockApi';
import { renderPhoneApp } from '../../test/support/renderApp';
import { fillFields, pressControl } from '../../test/support/userActions';

it("opens an event's join link after the user has signed in", async () => {
  failRoute('post', '/codes/tee-times', 409, 'account_required');
  const links = createFakeLinks('https://pace.example.com/console/join?code=K7M2QD');
  await renderPhoneApp({ isSignedIn: false, services: { links } });

  await pressControl('Go to sign-in');
  await fillFields({ 'E-mail': 'alex@example.com', Password: 'correct horse' });
  await pressControl('Sign in');

  expect(await screen.findByDisplayValue('K7M2QD')).toBeOnTheScreen();
});

it('keeps a join link while a magic link signs the user in', async () => {
  const links = createFakeLinks('fairpace://console/join?code=K7M2QD');
  await renderPhoneApp({ isSignedIn: false, services: { links } });

  await act(async () => links.emitUrl('fairpace://console/magic-link#token=secret'));
  await pressControl('Sign in on this phone');
  await pressControl('Not now');

  expect(await screen.findByDisplayValue('K7M2QD')).toBeOnTheScreen();
});

it('opens a verification link that arrives while the app runs', async () => {
  const { links } = await renderPhoneApp();

  await act(async () => links.emitUrl('fairpace://console/verify-email#token=secret'));
  await pressControl('Confirm my address');

  expect(await screen.findByText('Address confirmed')).toBeOnTheScreen();
  expect(accountRecords.redeemedSecrets).toEqual(['secret']);
});
