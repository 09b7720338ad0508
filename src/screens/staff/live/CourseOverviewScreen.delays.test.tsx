import { MS_PER_MINUTE } from '@fairpace/domain';
import { fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import {
  addMockDelaySection,
  liveFlightRecords,
} from '../../../../dev/mock-server/handlers/flights/liveFlights';
import { renderStaffScreen } from '../../../../test/support/renderApp';
import { pressTexts } from '../../../../test/support/userActions';

async function openSection() {
  addMockDelaySection();
  await renderStaffScreen('CourseOverview', { roles: ['marshal'] });
  await screen.findByLabelText('View');
  await pressTexts('Which group do you see?');
}

function listSightings() {
  return [...liveFlightRecords.sightings.values()];
}

it('says which groups a delay section can be, and who waits', async () => {
  await openSection();

  const dialog = within(await screen.findByLabelText('Delay on holes 3 to 4'));
  expect(
    dialog.getByText('One of 2 groups without a phone, the 1A or 1B. The 1C is waiting behind.'),
  ).toBeOnTheScreen();
});

it('logs a sighting on the estimated hole in one tap', async () => {
  await openSection();

  await fireEventAsync.press(await screen.findByLabelText('Seen: the 1A on hole 4'));

  await waitFor(() =>
    expect(listSightings()).toMatchObject([{ groupId: 'flight-1', holeNumber: 4 }]),
  );
});

it('undoes a sighting', async () => {
  await openSection();
  await fireEventAsync.press(await screen.findByLabelText('Seen: the 1A on hole 4'));

  await pressTexts('Undo');

  await waitFor(() => expect(listSightings()).toEqual([]));
});

it('back-dates a sighting', async () => {
  await openSection();
  await fireEventAsync.press(await screen.findByLabelText('Saw the 1B elsewhere or earlier'));

  await pressTexts('10 min ago', 'Save');

  await waitFor(() => expect(listSightings()).toHaveLength(1));
  expect((Date.now() - listSightings()[0].at) / MS_PER_MINUTE).toBeCloseTo(10, 0);
});

it('undoes a back-dated sighting', async () => {
  await openSection();
  await fireEventAsync.press(await screen.findByLabelText('Saw the 1B elsewhere or earlier'));
  await pressTexts('10 min ago', 'Save');

  await pressTexts('Undo');

  await waitFor(() => expect(listSightings()).toEqual([]));
});
