import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { applyMockInputs, flightRecords } from '../../dev/mock-server/handlers/flights/flights';
import { messageRecords } from '../../dev/mock-server/handlers/duty/messages';
import { addMockScore } from '../../dev/mock-server/handlers/flights/scores';
import { failRoute } from '../../test/support/mockApi';
import { renderRound } from '../../test/support/renderApp';

const SUSPENSION = {
  id: 'suspension-1',
  reason: 'Lightning',
  startedAt: Date.now(),
  endedAt: null,
};

function emitFlightUpdate({ socket }) {
  return act(async () => socket.emit('flight:update', { flights: [{ flightId: 'flight-1' }] }));
}

function finishFlight(services) {
  applyMockInputs([{ type: 'finish', at: Date.now() }]);
  return emitFlightUpdate(services);
}

beforeEach(() => void applyMockInputs([{ type: 'set_hole', holeNumber: 18, at: Date.now() }]));

describe('when the flight finishes', () => {
  it('opens the summary if the last hole is scored', async () => {
    addMockScore('round-1', 18, { strokes: 4 });
    const services = await renderRound();

    await finishFlight(services);

    expect(await screen.findByText('View scorecard')).toBeOnTheScreen();
  });

  it('asks for the missing score of the last hole before the summary', async () => {
    addMockScore('round-1', 17, { strokes: 5 });
    const services = await renderRound();

    await finishFlight(services);
    const doneButton = await screen.findByText('Done');
    expect(screen.queryByText('View scorecard')).toBeNull();
    await fireEventAsync.press(doneButton);

    expect(await screen.findByText('View scorecard')).toBeOnTheScreen();
  });
});

it('goes to Home when the golfer is removed from the flight', async () => {
  const services = await renderRound();
  failRoute('get', '/flights/:flightId', 403, 'forbidden');

  await emitFlightUpdate(services);

  expect(await screen.findByLabelText('Profile')).toBeOnTheScreen();
});

describe('the suspension notice', () => {
  it('covers a screen outside the round until it is acknowledged', async () => {
    const services = await renderRound({ routes: [{ name: 'SyncStatus' }] });
    flightRecords.flight.suspensions = [SUSPENSION];
    await emitFlightUpdate(services);

    await fireEventAsync.press(await screen.findByLabelText('Acknowledge the suspension'));

    await waitFor(() => expect(messageRecords.acknowledgedSuspensionIds).toEqual(['suspension-1']));
    expect(screen.queryByText('Play is suspended')).toBeNull();
  });

  it('closes when play resumes', async () => {
    flightRecords.flight.suspensions = [SUSPENSION];
    const services = await renderRound();
    await screen.findByText('Play is suspended');

    flightRecords.flight.suspensions = [{ ...SUSPENSION, endedAt: Date.now() }];
    await emitFlightUpdate(services);

    await waitFor(() => expect(screen.queryByText('Play is suspended')).not.toBeOnTheScreen());
  });
});
