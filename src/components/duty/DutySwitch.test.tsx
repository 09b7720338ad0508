import { screen, waitFor } from '@testing-library/react-native';

import { marshallingRecords } from '../../../dev/mock-server/handlers/duty/marshalling';
import { failRoute } from '../../../test/support/mockApi';
import { renderStaffScreen, restartPhoneApp } from '../../../test/support/renderApp';
import { pressControl } from '../../../test/support/userActions';

function renderOverview(locationAccess = 'granted') {
  return renderStaffScreen('CourseOverview', {
    prepare: ({ location, flightRuntime }) => {
      location.setAccess(locationAccess);
      return flightRuntime.access.refreshAccess();
    },
  });
}

it('explains the use of location, then starts the duty and tracking', async () => {
  const { location } = await renderOverview('undetermined');

  await pressControl('Go on duty');
  await screen.findByText('Your colleagues see where you are');
  await pressControl('Continue');

  await screen.findByText('On duty');
  expect([marshallingRecords.isOnDuty, location.isTracking()]).toEqual([true, true]);
});

it('shows the duty on Home after a restart', async () => {
  const services = await renderOverview();
  await pressControl('Go on duty');
  await screen.findByText('On duty');

  await restartPhoneApp(services);

  await screen.findByText(/^Staff console/);
  expect(await screen.findByText('On duty')).toBeOnTheScreen();
});

it('ends the duty after a confirmation', async () => {
  const { location } = await renderOverview();
  await pressControl('Go on duty');

  await pressControl('On duty');
  await pressControl('End duty');

  await waitFor(() =>
    expect([marshallingRecords.isOnDuty, location.isTracking()]).toEqual([false, false]),
  );
});

it('starts no duty that could not alert a locked phone', async () => {
  await renderOverview('denied');

  await pressControl('Go on duty');

  await screen.findByText(/only with precise location/);
  expect(marshallingRecords.isOnDuty).toBe(false);
});

it('says that the duty is silent while notifications are off', async () => {
  const { notifications } = await renderOverview();
  notifications.isEnabled.mockResolvedValue(false);

  await pressControl('Go on duty');

  expect(await screen.findByText('On duty, silent')).toBeOnTheScreen();
});

it('stays off duty when the request fails', async () => {
  failRoute('put', '/courses/:courseId/duty', 503, 'database_unavailable');
  const { location } = await renderOverview();

  await pressControl('Go on duty');

  await screen.findByRole('alert');
  expect(location.isTracking()).toBe(false);
});
