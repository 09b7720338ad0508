import { fireEventAsync, screen } from '@testing-library/react-native';

import { correctionRecords } from '../../../../dev/mock-server/handlers/flights/flightCorrections';
import { flightRecords } from '../../../../dev/mock-server/handlers/flights/flights';
import { addMockLiveFlight } from '../../../../dev/mock-server/handlers/flights/liveFlights';
import { failRoute } from '../../../../test/support/mockApi';
import { renderStaffScreen } from '../../../../test/support/renderApp';
import { fillFields, pressTexts } from '../../../../test/support/userActions';

const HOLE_CHANGE = {
  id: 'command-1',
  type: 'set_hole',
  at: Date.parse('2026-06-12T09:42Z'),
  holeNumber: 3,
  authorRole: 'player',
};

async function openOptions(flight = {}) {
  addMockLiveFlight(flight);
  await renderStaffScreen('FlightDetail', { roles: ['marshal'], params: { flightId: 'flight-1' } });
  await screen.findByText('Jordan Vale, Pat Reyes');
  await fireEventAsync.press(screen.getByLabelText('Flight options'));
}

it("undoes a golfer's hole change", async () => {
  flightRecords.flight.lastCommand = HOLE_CHANGE;
  await openOptions();

  await pressTexts(/^Hole change, by a golfer at/);

  await screen.findByText('Change undone');
  expect(correctionRecords.undoneCommandIds).toEqual(['command-1']);
});

it('explains a change that can no longer be undone', async () => {
  flightRecords.flight.lastCommand = HOLE_CHANGE;
  failRoute('delete', '/flights/:flightId/commands/:commandId', 409, 'command_not_undoable');
  await openOptions();

  await pressTexts(/^Hole change, by a golfer at/);

  expect(await screen.findByText('This can no longer be undone.')).toBeOnTheScreen();
});

it('sets the starting hole', async () => {
  await openOptions();

  await pressTexts('Set the starting hole');
  await fireEventAsync.press(screen.getByLabelText('Starts on: Hole 1'));
  await pressTexts('Hole 10', 'Save');

  await screen.findByText('Starting hole changed');
  expect(flightRecords.flight.plan.startHole).toBe(10);
});

it('changes the tee time of a waiting flight', async () => {
  await openOptions({ holeMinutes: [], teeTime: Date.parse('2026-06-12T08:00Z') });

  await pressTexts('Change the tee time');
  await fillFields({ 'Tee time': '830' });
  await pressTexts('Save');

  await screen.findByText(/^The tee time is now/);
  expect(flightRecords.flight.plan.teeTime).toBe(Date.parse('2026-06-12T08:30Z'));
});

it('puts a flight back to waiting', async () => {
  await openOptions();

  await pressTexts('Back to waiting', 'Back to waiting');

  await screen.findByText('The flight is waiting to start');
  expect(flightRecords.commands).toMatchObject([{ type: 'return_to_waiting' }]);
});

it('restores a removed flight from the toast', async () => {
  await openOptions();
  await pressTexts('Remove the flight', 'Remove');

  await pressTexts('Undo');

  await screen.findByText('Flight restored');
  expect(flightRecords.flight.removalReason).toBeNull();
});
