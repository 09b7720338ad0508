import { inviteMarshal, readConsolePath, requestMagicLink } from '../support/account';
import {
  callApi,
  createEmail,
  DEMO_LOGINS,
  DEMO_PASSWORD,
  registerGolfer,
  signInDemoUser,
} from '../support/api';
import { fillFields, pressButton } from '../support/controls';
import { URLS } from '../support/environment';
import { expect } from '../support/fixtures';
import { readMailLink } from '../support/mail';

function waitForHeading(page, name) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function showSignIn({ openPhone, inspect }) {
  const email = createEmail();
  const phone = await openPhone();
  await waitForHeading(phone, 'Sign in');
  await inspect(phone, 'sign-in');

  await pressButton(phone, /Create an account/);
  await waitForHeading(phone, 'Create an account');
  await inspect(phone, 'register');
  await pressButton(phone, 'Create account');
  await expect(phone.getByText('Enter a name')).toBeVisible();
  await inspect(phone, 'register-invalid');
  await pressButton(phone, 'Back');

  await fillFields(phone, { 'E-mail': email, Password: 'wrong' });
  await pressButton(phone, 'Sign in');
  await expect(phone.getByText(/do not match/)).toBeVisible();
  await inspect(phone, 'sign-in-error');

  await pressButton(phone, 'E-mail me a sign-in link');
  await fillFields(phone, { Code: (await readMailLink(email, 'magic-link')).code });
  await inspect(phone, 'sign-in-code');
  await pressButton(phone, 'Sign in');
  await waitForHeading(phone, 'Welcome to Fairpace');
  await inspect(phone, 'sign-in-new-address');
}

export async function showProfile({ openPhone, inspect }) {
  const phone = await openPhone(await signInDemoUser(DEMO_LOGINS.heronLakes.marshal));
  await pressButton(phone, 'Profile');
  await waitForHeading(phone, 'Morgan Hale');
  await inspect(phone, 'profile');

  await pressButton(phone, /Name and handicap/);
  await inspect(phone, 'profile-edit');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, /^E-mail/);
  await inspect(phone, 'profile-email');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, 'Change password');
  await inspect(phone, 'profile-password');
  await pressButton(phone, 'Cancel');
  await pressButton(phone, /Privacy/);
  await waitForHeading(phone, 'Your position');
  await inspect(phone, 'privacy');
}

export async function showDeletion({ openPhone, inspect }) {
  const phone = await openPhone(await registerGolfer('Maximiliane Featherstonehaugh-Cholmondeley'));
  await pressButton(phone, 'Profile');
  await expect(phone.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await inspect(phone, 'profile-unverified');

  await pressButton(phone, 'Delete my data');
  await waitForHeading(phone, 'Deleted at once');
  await inspect(phone, 'delete-account');
  await pressButton(phone, 'Delete my account and data');
  await inspect(phone, 'delete-account-confirm');
  await pressButton(phone, 'Delete for good');
  await waitForHeading(phone, 'Your data is deleted');
  await inspect(phone, 'delete-account-done');
}

export async function showLinkPages({ openConsole, inspect }) {
  const { email } = (await registerGolfer()).user;
  const page = await openConsole(null, await requestMagicLink(email));
  await waitForHeading(page, 'Your sign-in link');
  await inspect(page, 'magic-link');
  await pressButton(page, 'Sign in with this browser');
  await waitForHeading(page, 'Set a new password?');
  await inspect(page, 'password-offer');

  await page.goto(URLS.console + (await readConsolePath(email, 'verify-email')));
  await waitForHeading(page, 'Confirm your address');
  await inspect(page, 'verify-email');
  await pressButton(page, 'Confirm my address');
  await waitForHeading(page, 'Address confirmed');
  await inspect(page, 'verify-email-done');

  await page.goto(`${URLS.console}/invitation#token=expired`);
  await waitForHeading(page, 'This link no longer works');
  await inspect(page, 'invitation-expired');
  await page.goto(URLS.console + (await inviteMarshal(createEmail())));
  await waitForHeading(page, /^Join /);
  await inspect(page, 'invitation');
  await page.goto(`${URLS.console}/join?code=K7M2QD`);
  await waitForHeading(page, 'Join the round');
  await inspect(page, 'join-link');
}

export async function showConsoleAccount({ openConsole, inspect }) {
  const page = await openConsole(await registerGolfer(), '/account');
  await waitForHeading(page, 'My account');
  await inspect(page, 'console-account');
  await pressButton(page, 'Delete my data');
  await waitForHeading(page, 'Deleted at once');
  await inspect(page, 'console-delete-account');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await waitForHeading(page, 'Sign in');
  await inspect(page, 'console-sign-in');

  await fillFields(page, { 'E-mail': createEmail(), Password: DEMO_PASSWORD });
  await page.context().setOffline(true);
  await pressButton(page, 'Sign in');
  await expect(page.getByText(/^No connection/)).toBeVisible();
  await inspect(page, 'console-sign-in-offline');
}

export async function showEndedSession({ openPhone, inspect }) {
  const golfer = await registerGolfer();
  const credentials = { email: golfer.user.email, password: DEMO_PASSWORD };
  const phone = await openPhone(await callApi(null, 'POST', '/auth/login', credentials));
  await expect(phone.getByText('No rounds yet')).toBeVisible();
  const change = { currentPassword: DEMO_PASSWORD, newPassword: 'another password' };
  await callApi(golfer, 'PUT', '/auth/password', change);
  await expect(phone.getByText(/password was changed/)).toBeVisible();
  await inspect(phone, 'sign-in-ended-session');
}
