import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import {
  addMockGroup,
  teeSheetRecords,
} from '../../../../dev/mock-server/handlers/teeSheet/teeSheet';
import { setOffline } from '../../../../test/support/mockApi';
import { renderStaffScreen, restartPhoneApp } from '../../../../test/support/renderApp';
import { pressControl } from '../../../../test/support/userActions';

async function renderWithoutSignal() {
  addMockGroup('Kim Dahl', 2);
  addMockGroup('Lee Novak', 12);
  const services = await renderStaffScreen('TeeSheet', { roles: ['marshal'] });
  await screen.findByText('Kim Dahl');
  await act(async () => setOffline());
  return services;
}

it.each(['Teed off', 'No-show'])('moves on after %s, and says that it is unsent', async (label) => {
  await renderWithoutSignal();

  await pressControl(label);

  expect(await screen.findByText('Lee Novak')).toBeOnTheScreen();
  expect(screen.getByText(/1 change unsent/)).toBeOnTheScreen();
});

it('returns to the group when a queued Teed off is undone', async () => {
  await renderWithoutSignal();
  await pressControl('Teed off');
  await screen.findByText('Lee Novak');

  await pressControl('Undo');

  expect(await screen.findByText('Kim Dahl')).toBeOnTheScreen();
});

it('sends a queued no-show after a restart', async () => {
  const services = await renderWithoutSignal();
  await pressControl('No-show');
  await screen.findByText('Lee Novak');

  await restartPhoneApp(services, () => setOffline(false));

  await waitFor(() => expect(teeSheetRecords.groups[0].absence).toBe('no_show'));
});

it("opens the day's sheet after a restart", async () => {
  const services = await renderWithoutSignal();
  await waitFor(async () =>
    expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain('Kim'),
  );
  await restartPhoneApp(services);

  await pressControl(/Staff console/);
  await pressControl('Open menu');
  await pressControl('Tee sheet');

  expect(await screen.findByText('Kim Dahl')).toBeOnTheScreen();
});

it('reports a failed swap until the starter dismisses it', async () => {
  await renderWithoutSignal();
  await pressControl(/^Swap with/);
  await screen.findByText(/^No connection/);

  await pressControl('OK');

  expect(screen.queryByText(/^No connection/)).toBeNull();
});
