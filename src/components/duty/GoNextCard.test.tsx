import { screen } from '@testing-library/react-native';

import { addMockLiveFlight } from '../../../dev/mock-server/handlers/flights/liveFlights';
import { renderStaffScreen } from '../../../test/support/renderApp';
import { pressTexts } from '../../../test/support/userActions';

it('logs a visit in two taps, and shows the change since', async () => {
  addMockLiveFlight({ holeMinutes: [23, 2], pace: { delayCause: 'own_pace' } });
  await renderStaffScreen('CourseOverview', { roles: ['marshal'] });

  await pressTexts('Log a visit', 'First warning');

  expect(await screen.findByText('+9 → +9')).toBeOnTheScreen();
});
