import { screen } from '@testing-library/react-native';

import { courseRecords } from '../../../dev/mock-server/handlers/courses/courses';
import { staffRecords } from '../../../dev/mock-server/handlers/account/staff';
import { createFakeLinks } from '../../../test/fakes/fakeLinks';
import { failRoute } from '../../../test/support/mockApi';
import { renderPhoneApp } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/userActions';

function launchWithInvitation(options) {
  const links = createFakeLinks('fairpace://console/invitation#token=secret');
  return renderPhoneApp({ services: { links }, ...options });
}

it.each([false, true])('opens the staff screens, with isSignedIn %s', async (isSignedIn) => {
  courseRecords.courses = [];
  await launchWithInvitation({ isSignedIn });

  await pressControl('Accept invitation');

  expect(await screen.findByRole('button', { name: 'Set up the course' })).toBeOnTheScreen();
});

it('warns a user who is signed in with another address', async () => {
  staffRecords.preview.email = 'kim@example.com';

  await launchWithInvitation();

  expect(await screen.findByText(/You are signed in as alex@example.com/)).toBeOnTheScreen();
});

it('explains a revoked invitation', async () => {
  failRoute('post', '/invitations/preview', 400, 'invalid_invitation');

  await launchWithInvitation();

  expect(await screen.findByText(/Ask the club for a new invitation/)).toBeOnTheScreen();
});
