import { screen } from '@testing-library/react-native';

import { addMockLiveFlight } from '../../../../dev/mock-server/handlers/flights/liveFlights';
import {
  addMockDelay,
  delayRecords,
} from '../../../../dev/mock-server/handlers/teeSheet/startDelays';
import { renderStaffScreen } from '../../../../test/support/renderApp';
import { pressTexts } from '../../../../test/support/userActions';

async function openDialog() {
  addMockLiveFlight({ holeMinutes: [] });
  addMockDelay(30);
  await renderStaffScreen('CourseOverview', { roles: ['marshal'] });
  await pressTexts('Whole course', 'Delay waiting flights');
}

it('shows a delay in force before another is added', async () => {
  await openDialog();

  expect(await screen.findByText('Already delayed by 30 min')).toBeOnTheScreen();
  expect(screen.getByText('Delay further')).toBeOnTheScreen();
});

it('undoes a delay in force', async () => {
  await openDialog();

  await pressTexts('Undo', 'Undo the delay');

  await screen.findByText('Delay undone');
  expect(delayRecords.delays).toMatchObject([{ minutes: 0 }]);
});
