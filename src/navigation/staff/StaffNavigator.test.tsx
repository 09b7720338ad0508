import { screen } from '@testing-library/react-native';

import { courseRecords } from '../../../dev/mock-server/handlers/courses';
import { failRoute } from '../../../test/support/mockApi';
import { renderConsole, renderStaffScreen } from '../../../test/support/renderApp';

it('tells a golfer that the console is for staff', async () => {
  await renderConsole();

  expect(await screen.findByText('This console is for club staff')).toBeOnTheScreen();
});

it('shows "Not allowed" to a marshal who opens Course setup', async () => {
  await renderStaffScreen('CourseSetup', { roles: ['marshal'] });

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

it('offers Course setup to the admin of a club without a course', async () => {
  courseRecords.courses = [];

  await renderStaffScreen('CourseOverview');

  expect(await screen.findByRole('button', { name: 'Set up the course' })).toBeOnTheScreen();
});

it('loads the requested screen', async () => {
  await renderStaffScreen('Sponsors');

  expect(await screen.findByRole('heading', { name: 'Sponsors' })).toBeOnTheScreen();
});

it('returns to sign-in when the API rejects the token', async () => {
  failRoute('get', '/me', 401, 'unauthenticated');

  await renderConsole();

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});
