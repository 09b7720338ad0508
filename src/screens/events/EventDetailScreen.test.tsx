import { act, fireEventAsync, screen, waitFor, within } from '@testing-library/react-native';

import { eventRecords, updateMockEvent } from '../../../dev/mock-server/handlers/events/events';
import {
  addMockLeaderboardRow,
  leaderboardRecords,
} from '../../../dev/mock-server/handlers/events/leaderboards';
import { addMockLiveFlight } from '../../../dev/mock-server/handlers/flights/liveFlights';
import { addMockMessage } from '../../../dev/mock-server/handlers/duty/messages';
import { addMockEventFlight } from '../../../dev/mock-server/handlers/events/startSheets';
import { renderEvent } from '../../../test/support/events';
import { failRoute } from '../../../test/support/mockApi';
import { fillFields, pressControl } from '../../../test/support/userActions';

function createLateScore(holeNumber, isLocked = false) {
  const result = { status: 'holed', putts: null, fairway: null, penalties: null };
  return {
    editIds: [`edit-${holeNumber}`],
    roundId: 'round-1',
    name: 'Jordan Vale',
    holeNumber,
    par: 4,
    isLocked,
    current: { ...result, strokes: 6 },
    proposed: { ...result, strokes: 5 },
    editedAt: 0,
    receivedAt: 0,
  };
}

describe('EventDetailScreen', () => {
  it('offers to count a hole again after it is cancelled', async () => {
    addMockEventFlight('08:00', { hasStarted: true });
    await renderEvent({ tab: 'settings' });

    await pressControl('Cancel a hole');
    await pressControl('Hole 7', 'menuitem');
    await pressControl('Leave it out');

    expect(await screen.findByLabelText('Count it again: Hole 7')).toBeOnTheScreen();
  });

  it('shows a new score after leaderboard:update', async () => {
    const row = addMockLeaderboardRow({ value: 1 });
    const { socket } = await renderEvent();
    await screen.findByText('+1');

    row.value = -2;
    await act(async () => socket.emit('leaderboard:update', { eventId: 'event-1', version: 2 }));

    expect(await screen.findByText('−2')).toBeOnTheScreen();
  });

  it('fetches a missed score when the socket reconnects', async () => {
    const row = addMockLeaderboardRow({ value: 1 });
    const { socket } = await renderEvent();
    await screen.findByText('+1');

    row.value = -2;
    await act(async () => socket.emit('connect'));

    expect(await screen.findByText('−2')).toBeOnTheScreen();
  });

  it("announces a golfer's reply while another tab is open", async () => {
    addMockLiveFlight({ eventId: 'event-1', shotgunLabel: '1A' });
    const { socket } = await renderEvent({ view: 'course' });
    await screen.findByText('1 on pace');
    await pressControl('Settings', 'tab');

    const message = addMockMessage({ senderRole: 'golfer', body: 'We need a ruling' });
    await act(async () => socket.emit('message:new', { message }));

    expect(screen.getByText('1A flight: We need a ruling')).toBeOnTheScreen();
  });

  it('confirms that a draft is live after its checklist has closed', async () => {
    updateMockEvent({ status: 'draft', name: 'Spring Cup' });
    await renderEvent();

    await pressControl('Go live');
    await fireEventAsync.press(within(screen.getByLabelText('Go live?')).getByText('Go live'));

    expect(await screen.findByText('Spring Cup is live')).toBeOnTheScreen();
  });

  it('shows who corrected a score', async () => {
    addMockLeaderboardRow({ name: 'Jordan Vale' });
    await renderEvent();

    await pressControl(/Jordan Vale/, 'row');
    await pressControl(/^Hole 3, par 3/);
    await fillFields({ Strokes: '4' });
    await pressControl('Save correction');

    expect(
      await screen.findByText(/^Hole 3 corrected by Alex Moreau on \d+ \w+ at \d+:\d\d$/),
    ).toBeOnTheScreen();
  });

  it('marks a player as disqualified from their card', async () => {
    const { participantId } = addMockLeaderboardRow();
    await renderEvent({ participantId });

    await pressControl('Status: Playing');
    await pressControl('Disqualified', 'menuitem');

    expect((await screen.findAllByText('DQ'))[0]).toBeOnTheScreen();
  });

  it('lists the missing holes before it closes an event', async () => {
    leaderboardRecords.incompleteCards = [
      { ...addMockLeaderboardRow(), missingHoleNumbers: [3, 16, 17, 18] },
    ];
    await renderEvent();

    await pressControl('More event actions');
    await pressControl('Close event', 'menuitem');

    expect(await screen.findByText('Holes 3, 16–18')).toBeOnTheScreen();
    expect(eventRecords.events[0].status).toBe('live');
  });

  it('applies all late scores except those on corrected holes', async () => {
    updateMockEvent({ status: 'closed' });
    leaderboardRecords.lateScores = [
      createLateScore(16),
      createLateScore(17, true),
      createLateScore(18),
    ];
    await renderEvent();

    await pressControl('Review');
    await pressControl('Apply all');

    await waitFor(() => expect(screen.queryByLabelText('Apply all')).not.toBeOnTheScreen());
    expect(leaderboardRecords.resolutions).toEqual([
      { editIds: ['edit-16', 'edit-18'], status: 'applied' },
    ]);
  });

  it('reopens a closed event after a confirmation', async () => {
    updateMockEvent({ status: 'closed' });
    await renderEvent();

    await pressControl('More event actions');
    await pressControl('Reopen event', 'menuitem');
    await pressControl('Reopen');

    expect(await screen.findByText(/^Live scoring on/)).toBeOnTheScreen();
  });

  it('turns live scoring off', async () => {
    await renderEvent({ tab: 'settings' });

    await fireEventAsync.press(await screen.findByText('Live scoring'));

    expect(await screen.findByText(/^Live scoring off/)).toBeOnTheScreen();
  });

  it('revokes the clubhouse link after a confirmation', async () => {
    const event = updateMockEvent({ hasClubhouseLink: true });
    await renderEvent();

    await pressControl('More event actions');
    await pressControl('Clubhouse screen', 'menuitem');
    await pressControl('Revoke link');
    await pressControl('Revoke');

    await screen.findByText('The link no longer works.');
    expect(event.hasClubhouseLink).toBe(false);
  });

  it('returns to the list after deleting the event', async () => {
    await renderEvent({ tab: 'settings' });

    await pressControl('Delete event');
    await pressControl('Delete');

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  });

  it("refuses another organiser's event", async () => {
    failRoute('get', '/events/:eventId', 403, 'forbidden');

    await renderEvent();

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  });
});
