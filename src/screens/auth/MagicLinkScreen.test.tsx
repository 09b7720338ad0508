import { screen } from '@testing-library/react-native';

import { accountRecords } from '../../../dev/mock-server/handlers/account/accounts';
import { createFakeBrowser } from '../../../test/fakes/fakeBrowser';
import { createFakeLinks } from '../../../test/fakes/fakeLinks';
import { failRoute } from '../../../test/support/mockApi';
import { renderConsole, renderPhoneApp } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/userActions';

function launchWithLink(options) {
  const links = createFakeLinks('fairpace://console/magic-link#token=secret');
  return renderPhoneApp({ isSignedIn: false, services: { links }, ...options });
}

it.each([false, true])('closes after its link is used, with isSignedIn %s', async (isSignedIn) => {
  await launchWithLink({ isSignedIn });

  await pressControl('Sign in on this phone');
  await pressControl('Not now');

  expect(await screen.findByRole('button', { name: 'Profile' })).toBeOnTheScreen();
  expect(screen.queryByText('Your sign-in link')).not.toBeOnTheScreen();
  expect(accountRecords.redeemedSecrets).toEqual(['secret']);
});

it('leads from an expired link to sign-in', async () => {
  failRoute('post', '/auth/magic/link', 400, 'invalid_link');
  await launchWithLink();

  await pressControl('Sign in on this phone');
  await pressControl('Go to sign-in');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

it('passes the link from a browser to the app without redeeming it', async () => {
  const browser = createFakeBrowser({ fragmentToken: 'secret' });
  await renderConsole({
    isSignedIn: false,
    routes: [{ name: 'MagicLink' }],
    services: { browser },
  });

  await pressControl('Open in the Fairpace app');

  expect(browser.openPhoneApp).toHaveBeenCalledWith('/magic-link#token=secret');
  expect(accountRecords.redeemedSecrets).toEqual([]);
});

it('returns to the deletion page that the link was requested on', async () => {
  accountRecords.linkDestination = 'delete_account';
  const browser = createFakeBrowser({ fragmentToken: 'secret' });
  await renderConsole({
    isSignedIn: false,
    routes: [{ name: 'MagicLink' }],
    services: { browser },
  });

  await pressControl('Sign in with this browser');

  expect(await screen.findByText('Delete my account and data')).toBeOnTheScreen();
});
