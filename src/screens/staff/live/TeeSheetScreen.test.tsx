import { act, screen, waitFor } from '@testing-library/react-native';

import { correctionRecords } from '../../../../dev/mock-server/handlers/flights/flightCorrections';
import {
  addMockGroup,
  teeSheetRecords,
} from '../../../../dev/mock-server/handlers/teeSheet/teeSheet';
import { createFakeBrowser } from '../../../../test/fakes/fakeBrowser';
import { failRoute } from '../../../../test/support/mockApi';
import { renderStaffScreen } from '../../../../test/support/renderApp';
import { restartProcess } from '../../../../test/support/testServices';
import { fillFields, pressControl, pressTexts } from '../../../../test/support/userActions';

function renderTeeSheet(options = {}) {
  return renderStaffScreen('TeeSheet', { roles: ['marshal'], ...options });
}

describe('Next off', () => {
  it('shows the code of the first group that is still to go', async () => {
    addMockGroup('Kim Dahl', -20);
    const { code } = addMockGroup('Lee Novak', 5);

    await renderTeeSheet();

    expect(await screen.findByText(code)).toBeOnTheScreen();
  });

  it("opens on the starter's last tee", async () => {
    addMockGroup('Kim Dahl', 5);
    const { code } = addMockGroup('Lee Novak', 5, { teeId: 'hole-10', startHole: 10 });
    const services = await renderTeeSheet();
    await pressTexts(/^10th tee/);
    await screen.unmountAsync();

    await renderTeeSheet({ services: restartProcess(services) });

    expect(await screen.findByText(code)).toBeOnTheScreen();
  });

  it.each([
    [{ status: 'clear', distanceMeters: null }, 'Ready to go.'],
    [{ status: 'in_range', distanceMeters: 180 }, 'Wait.'],
    [{ status: 'unknown', distanceMeters: null }, 'Check the fairway.'],
  ])('advises on a group ahead with %j', async (clearance, expectedAdvice) => {
    addMockGroup('Kim Dahl', -5, { teedOffAt: Date.now() - 300_000, clearance });
    addMockGroup('Lee Novak', 5);

    await renderTeeSheet();

    expect(await screen.findByText(expectedAdvice)).toBeOnTheScreen();
  });

  it('holds the group that fell due during a suspension', async () => {
    teeSheetRecords.suspendedAt = Date.now() - 1_800_000;
    const { code } = addMockGroup('Kim Dahl', -20);
    addMockGroup('Lee Novak', 5);

    await renderTeeSheet();

    expect(await screen.findByText('Hold the tee.')).toBeOnTheScreen();
    expect(screen.getByText(code)).toBeOnTheScreen();
  });

  it("keeps a colleague's change to a field that the open form did not touch", async () => {
    const group = addMockGroup('Kim Dahl', 2);
    const services = await renderTeeSheet();
    await pressControl('Edit group');
    await fillFields({ 'Player 1': 'Lee Novak' });
    group.usesCarts = true;
    await act(() => services.socket.emit('connect'));
    await screen.findByRole('switch', { name: 'In carts', checked: true });

    await pressControl('Save');

    await screen.findByText('Group saved');
    expect(teeSheetRecords.bookingRequests[0].bookings).toMatchObject([
      { usesCarts: true, players: [{ name: 'Lee Novak' }] },
    ]);
  });

  it('undoes Teed off', async () => {
    addMockGroup('Kim Dahl', 2);
    await renderTeeSheet();

    await pressControl('Teed off');
    await pressControl('Undo');

    await screen.findByText('Undone');
    expect(correctionRecords.undoneCommandIds).toHaveLength(1);
  });

  it('moves on after a no-show', async () => {
    addMockGroup('Kim Dahl', 2);
    addMockGroup('Lee Novak', 12);
    await renderTeeSheet();

    await pressControl('No-show');

    expect(await screen.findByText('Lee Novak')).toBeOnTheScreen();
  });

  it.each([['No-show'], [/^Swap with/]])(
    'returns to the group when %s is undone',
    async (label) => {
      addMockGroup('Kim Dahl', 2);
      addMockGroup('Lee Novak', 12);
      await renderTeeSheet();
      await pressControl(label);
      await screen.findByText('Lee Novak');

      await pressControl('Undo');

      expect(await screen.findByText('Kim Dahl')).toBeOnTheScreen();
    },
  );

  it('explains a refused action', async () => {
    addMockGroup('Kim Dahl', 2);
    failRoute('put', '/courses/:courseId/tee-sheet/absences', 409, 'flight_started');
    await renderTeeSheet();

    await pressControl('No-show');

    expect(await screen.findByText('This flight has already started.')).toBeOnTheScreen();
  });

  it('removes one player from the middle of a group', async () => {
    const players = ['Kim Dahl', 'Lee Novak', 'Ari Stone'].map((name) => ({
      name,
      email: null,
      handicap: 4,
    }));
    addMockGroup('', 2, { players });
    await renderTeeSheet();

    await pressControl('Edit group');
    await pressControl('Remove player 2');
    await pressControl('Save');

    await screen.findByText('Group saved');
    expect(teeSheetRecords.bookingRequests[0].bookings[0].players).toEqual([
      players[0],
      players[2],
    ]);
  });

  it("does not pass a golfer's address to the name that replaces them", async () => {
    addMockGroup('', 2, { players: [{ name: 'Kim Dahl', email: 'kim@example.com', handicap: 4 }] });
    await renderTeeSheet();

    await pressControl('Edit group');
    await fillFields({ 'Player 1': 'Lee Novak' });
    await pressControl('Save');

    await screen.findByText('Group saved');
    expect(teeSheetRecords.bookingRequests[0].bookings[0].players).toEqual([
      { name: 'Lee Novak', email: null, handicap: null },
    ]);
  });
});

describe('the list', () => {
  it('finds a golfer', async () => {
    addMockGroup('Kim Dahl', 2);
    addMockGroup('Lee Novák', 12);
    await renderTeeSheet();

    await pressControl('All groups', 'radio');
    await fillFields({ 'Find a golfer': 'novak' });

    expect(screen.getByText('Lee Novák')).toBeOnTheScreen();
    expect(screen.queryByText('Kim Dahl')).toBeNull();
  });

  it('offers a free time between two groups', async () => {
    addMockGroup('Kim Dahl', 2);
    addMockGroup('Lee Novak', 22);
    await renderTeeSheet();

    await pressControl('All groups', 'radio');

    expect(screen.getAllByLabelText(/^Add a group at/)).toHaveLength(1);
  });
});

describe('adding groups', () => {
  it('fills a range of times', async () => {
    await renderTeeSheet();

    await pressControl('Fill a range of times');
    await fillFields({ 'First time': '800', 'Last time': '825' });
    await pressControl('Add 3 groups');

    await screen.findByText('3 groups added');
    expect(teeSheetRecords.bookingRequests[0].bookings).toMatchObject([
      { localTime: '08:00' },
      { localTime: '08:10' },
      { localTime: '08:20' },
    ]);
  });

  it('counts the rows that an import leaves out', async () => {
    await renderTeeSheet();

    await pressControl('Import the bookings');
    await fillFields({ 'Paste rows': '08:00 Jordan Vale' });
    await pressControl('Check rows');

    expect(
      await screen.findByText('Not imported: 1 cancelled row and 2 rows for other dates.'),
    ).toBeOnTheScreen();
  });

  it('says how many groups its undo leaves', async () => {
    const after = {
      ...addMockGroup('Kim Dahl', 2, { isCheckedIn: true }),
      playerNames: ['Kim Dahl'],
    };
    const change = { type: 'added', changedFields: [], before: null, after };
    teeSheetRecords.changes = [change, change];
    await renderTeeSheet();
    await pressControl('Tee sheet actions');
    await pressControl('Import or paste', 'menuitem');
    await fillFields({ 'Paste rows': '08:00 Jordan Vale' });
    await pressControl('Check rows');
    await screen.findByText(/^Not imported/);
    await pressControl('Import');

    await pressControl('Undo');

    expect(await screen.findByText(/^Import undone, except for 1 group/)).toBeOnTheScreen();
  });

  it('cancels no group for pasted rows', async () => {
    await renderTeeSheet();
    await pressControl('Import the bookings');
    await fillFields({ 'Paste rows': '08:00 Jordan Vale' });
    await pressControl('Check rows');
    await screen.findByText(/^Not imported/);

    await pressControl('Import');

    await waitFor(() =>
      expect(teeSheetRecords.importRequests).toMatchObject([{ cancelsMissingGroups: false }]),
    );
  });
});

it('prints the poster with the link of its code', async () => {
  const browser = createFakeBrowser();
  await renderTeeSheet({ services: { browser } });

  await pressControl('Tee sheet actions');
  await pressControl(/Print the first-tee poster/, 'menuitem');

  await waitFor(() =>
    expect(browser.printDocument).toHaveBeenCalledWith(
      expect.objectContaining({
        layout: 'poster',
        joinUrl: expect.stringMatching(/join\?code=PSTR23$/),
      }),
    ),
  );
});
