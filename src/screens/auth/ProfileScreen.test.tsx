import { screen } from '@testing-library/react-native';

import { createFlightActions } from '@/services/flight/actions/flightActions';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { accountRecords, MOCK_CLUB } from '../../../dev/mock-server/handlers/account/accounts';
import { courseRecords } from '../../../dev/mock-server/handlers/courses/courses';
import { getMockScorecard } from '../../../dev/mock-server/handlers/flights/scores';
import { failRoute, setOffline } from '../../../test/support/mockApi';
import { renderPhoneApp } from '../../../test/support/renderApp';
import { trackFlight } from '../../../test/support/testServices';
import { fillFields, pressControl } from '../../../test/support/userActions';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

function renderProfile(options) {
  const routes = [{ name: 'HomeTabs', state: { routes: [{ name: 'Profile' }] } }];
  return renderPhoneApp({ routes, ...options });
}

async function saveOfflineScore(services) {
  await trackFlight(services);
  setOffline();
  const { saveScore } = createFlightActions(await services.flightRuntime.loadClient());
  await saveScore('flight-1', getMockScorecard().players[0], 1, { strokes: 5 });
}

it('shows a saved name', async () => {
  await renderProfile();

  await pressControl(/Name and handicap/);
  await fillFields({ Name: 'Alex Lee' });
  await pressControl('Save');

  expect(await screen.findByRole('heading', { name: 'Alex Lee' })).toBeOnTheScreen();
});

it("shows the app's version", async () => {
  await renderProfile();

  expect(await screen.findByText('Fairpace 1.2.3')).toBeOnTheScreen();
});

it('stores the distance unit', async () => {
  await renderProfile();

  await pressControl('Metres', 'radio');

  expect(usePreferencesStore.getState().distanceUnit).toBe('meters');
});

it('reports an incorrect current password', async () => {
  failRoute('put', '/auth/password', 400, 'incorrect_password');
  await renderProfile();

  await pressControl('Change password');
  await fillFields({ 'Current password': 'wrong', 'New password': 'a new password' });
  await pressControl('Save password');

  expect(await screen.findByText('That is not your current password.')).toBeOnTheScreen();
});

it('sends the verification link of an unverified address again', async () => {
  accountRecords.user.isEmailVerified = false;
  await renderProfile();

  await pressControl('Send the link again');

  await screen.findByText('Link sent. Check your e-mail.');
  expect(accountRecords.mailRecipients).toEqual(['alex@example.com']);
});

it('opens the staff screens of a club', async () => {
  accountRecords.user.clubs = [{ ...MOCK_CLUB, roles: ['marshal'] }];
  courseRecords.courses = [];
  await renderProfile();

  await pressControl(/Heron Lakes Golf Club/);

  expect(await screen.findByText('No course yet')).toBeOnTheScreen();
});

it('signs out without a connection or an error', async () => {
  const { crashReporter } = await renderProfile({ prepare: () => setOffline() });

  await pressControl('Sign out');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  expect(crashReporter.reportError).not.toHaveBeenCalled();
});

it('warns before signing out with an unsent score', async () => {
  await renderProfile({ prepare: saveOfflineScore });

  await pressControl('Sign out');

  expect(await screen.findByText(/Not sent yet: 1 score/)).toBeOnTheScreen();
});

it('corrects an unconfirmed address', async () => {
  accountRecords.user.isEmailVerified = false;
  await renderProfile();

  await pressControl(/E-mail/);
  await fillFields({ 'New e-mail': 'alex.moreau@example.com', Password: 'secret' });
  await pressControl('Change address');

  expect(await screen.findByText('alex.moreau@example.com')).toBeOnTheScreen();
});

it('explains a sign-out by the server, and that the scores are safe', async () => {
  failRoute('get', '/me', 401, 'unauthenticated', { reason: 'password_changed' });

  await renderProfile();

  expect(
    await screen.findByText(/password was changed on another device. Your scores are safe/),
  ).toBeOnTheScreen();
});
