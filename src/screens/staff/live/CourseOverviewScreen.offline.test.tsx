import { MS_PER_HOUR, MS_PER_MINUTE } from '@fairpace/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  addMockDelaySection,
  addMockLiveFlight,
  liveFlightRecords,
} from '../../../../dev/mock-server/handlers/flights/liveFlights';
import { listFlightRows } from '../../../../test/support/flightRows';
import { setOffline } from '../../../../test/support/mockApi';
import { renderStaffScreen, restartPhoneApp } from '../../../../test/support/renderApp';
import { pressControl, pressTexts } from '../../../../test/support/userActions';

/** A morning in the past, so that no timer that outlives a test is set months ahead. */
const NOW = Date.parse('2026-06-13T09:00:00Z');

let dateSpy;

beforeEach(() => {
  const startedAt = performance.now();
  dateSpy = jest.spyOn(Date, 'now');
  dateSpy.mockImplementation(() => Math.round(NOW + performance.now() - startedAt));
});
afterEach(() => dateSpy.mockRestore());

function advanceClock(durationMs) {
  const getTime = dateSpy.getMockImplementation();
  dateSpy.mockImplementation(() => getTime() + durationMs);
}

async function renderWithoutSignal() {
  const services = await renderStaffScreen('CourseOverview', { roles: ['marshal'] });
  await screen.findByLabelText('View');
  await act(async () => setOffline());
  return services;
}

async function reopenOverviewAfter(durationMs) {
  addMockLiveFlight({ shotgunLabel: '1A', holeMinutes: [5] });
  const services = await renderWithoutSignal();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('user:user-1:queries')).toContain('liveFlights'),
  );
  await restartPhoneApp(services, () => advanceClock(durationMs));
  await pressControl(/Staff console/);
}

async function logSightingWithoutSignal() {
  addMockDelaySection();
  const services = await renderWithoutSignal();
  await pressTexts('Which group do you see?');
  await pressControl('Seen: the 1A on hole 4');
  await screen.findByText(/^Seen \d+:\d\d · unsent$/);
  return services;
}

it('opens after a restart, and calls no flight on pace or late from old data', async () => {
  await reopenOverviewAfter(25 * MS_PER_MINUTE);

  expect(await screen.findByText('Last update 25 min ago')).toBeOnTheScreen();
  expect(screen.getByText('Offline and out of date')).toBeOnTheScreen();
  expect(listFlightRows()).toContainEqual([
    '1A · Hole 1',
    'Last seen 25 min ago',
    'No position, 0 min',
  ]);
});

it("does not show yesterday's flights", async () => {
  await reopenOverviewAfter(22 * MS_PER_HOUR);

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

it('does not say that nobody is on duty', async () => {
  await logSightingWithoutSignal();

  expect(screen.queryByText('Nobody is on duty')).toBeNull();
});

it('sends a sighting with its own time, after a restart', async () => {
  const services = await logSightingWithoutSignal();

  await restartPhoneApp(services, () => {
    advanceClock(20 * MS_PER_MINUTE);
    setOffline(false);
  });

  await waitFor(() => expect(liveFlightRecords.sightings.size).toBe(1));
  const [{ at }] = liveFlightRecords.sightings.values();
  expect(at - NOW).toBeLessThan(5 * MS_PER_MINUTE);
});

it('leaves no sighting that was logged and undone without a signal', async () => {
  const { outboxClientStore } = await logSightingWithoutSignal();
  await pressTexts('Undo');
  await screen.findByText(/^Undone/);

  await act(async () => {
    setOffline(false);
    await outboxClientStore.getState().client.sender.flushOutbox();
  });

  expect(liveFlightRecords.sightings.size).toBe(0);
});
