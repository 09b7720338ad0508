import { usePreferencesStore } from '@/stores/preferencesStore';
import { act, screen } from '@testing-library/react-native';

import { accountRecords, MOCK_CLUB } from '../../../dev/mock-server/handlers/account/accounts';
import { courseRecords, MOCK_COURSE } from '../../../dev/mock-server/handlers/courses/courses';
import { failRoute } from '../../../test/support/mockApi';
import { renderConsole, renderPhoneApp, renderStaffScreen } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/userActions';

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

it('closes the drawer when a section is selected', async () => {
  await renderStaffScreen('Sponsors');

  await pressControl('Open menu');
  await pressControl('Staff');

  await screen.findByRole('heading', { name: 'Team' });
  expect(screen.queryByText('Daily flags')).toBeNull();
});

it("leads from the phone app's drawer back to Home", async () => {
  accountRecords.user.clubs = [{ ...MOCK_CLUB, roles: ['marshal'] }];
  await renderPhoneApp({ routes: [{ name: 'HomeTabs' }, { name: 'Staff' }] });

  await pressControl('Open menu');
  await pressControl('Back to my golf');

  expect(await screen.findByRole('button', { name: 'Start round' })).toBeOnTheScreen();
});

it('returns to sign-in when the API rejects the token', async () => {
  failRoute('get', '/me', 401, 'unauthenticated');

  await renderConsole();

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('with several courses', () => {
  const EARLIER_COURSE = { ...MOCK_COURSE, id: 'course-0', name: 'Alder Nine', nines: [] };

  it('keeps the overview for an unpublished course with flights', async () => {
    courseRecords.courses = [{ ...MOCK_COURSE, isPublished: false, isInUse: true }];

    await renderStaffScreen('CourseOverview');

    expect(await screen.findByRole('heading', { name: 'Heron Lakes' })).toBeOnTheScreen();
  });

  it('refreshes the courses when another is published, and stays on its own', async () => {
    const { socket } = await renderStaffScreen('CourseOverview');
    await screen.findByRole('heading', { name: 'Heron Lakes' });
    courseRecords.courses = [EARLIER_COURSE, { ...MOCK_COURSE, name: 'Heron Lakes Old' }];

    await act(async () => socket.emit('course:update', { courseId: 'course-0', change: 'setup' }));

    expect(await screen.findByRole('heading', { name: 'Heron Lakes Old' })).toBeOnTheScreen();
  });

  it('opens on the course that it showed before a restart', async () => {
    usePreferencesStore.setState({ staffCourseIds: { [MOCK_CLUB.id]: MOCK_COURSE.id } });
    courseRecords.courses = [EARLIER_COURSE, MOCK_COURSE];

    await renderStaffScreen('CourseOverview');

    expect(await screen.findByRole('heading', { name: 'Heron Lakes' })).toBeOnTheScreen();
  });
});
