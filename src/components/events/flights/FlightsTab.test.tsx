import { screen } from '@testing-library/react-native';

import {
  addMockParticipant,
  participantRecords,
} from '../../../../dev/mock-server/handlers/events/participants';
import {
  addMockEventFlight,
  startSheetRecords,
} from '../../../../dev/mock-server/handlers/events/startSheets';
import { createFakeBrowser } from '../../../../test/fakes/fakeBrowser';
import { renderEvent } from '../../../../test/support/events';
import { fillFields, pressControl, pressTexts } from '../../../../test/support/userActions';

const PARAMS = { tab: 'flights' };

function addPlayer(name, localTime, overrides) {
  return addMockParticipant({ name, flightId: addMockEventFlight(localTime).id, ...overrides });
}

describe('FlightsTab', () => {
  it('prints no flight whose players have all withdrawn', async () => {
    const browser = createFakeBrowser();
    addPlayer('Ann', '08:00');
    addPlayer('Ben', '08:10', { status: 'withdrawn' });
    await renderEvent(PARAMS, browser);

    await pressControl('Print');
    await pressTexts('Start sheet');

    expect(browser.printDocument.mock.calls[0][0].flights).toMatchObject([{ teeTime: '8:00' }]);
  });

  it("draws a shotgun start at the course's tee interval", async () => {
    addMockParticipant();
    await renderEvent(PARAMS);

    await pressControl('Draw flights');
    await pressControl('Shotgun', 'radio');
    await fillFields({ 'First tee time': '930' });
    await pressControl('Draw');

    await screen.findByText('1 flight drawn');
    expect(startSheetRecords.drawRequests).toEqual([
      {
        startType: 'shotgun',
        order: 'random',
        firstLocalTime: '09:30',
        intervalMinutes: 10,
        flightSize: 4,
      },
    ]);
  });

  it('moves a player to another flight', async () => {
    const player = addPlayer('Jordan Vale', '08:00');
    addMockEventFlight('08:10');
    await renderEvent(PARAMS);

    await pressControl('Jordan Vale');
    await pressControl('Move here: 8:10, hole 1');

    await screen.findByText('Jordan Vale moved');
    expect(player.flightId).toBe('flight-2');
  });

  it('replaces a player who has scores, and marks them as withdrawn', async () => {
    addPlayer('Jordan Vale', '08:00', { hasScores: true });
    await renderEvent(PARAMS);

    await pressControl('Jordan Vale');
    await pressControl('Replace');
    await fillFields({ Name: 'Kim Dahl' });
    await pressControl('Add and replace');
    await pressControl('Withdraw and replace');

    await screen.findByText('Kim Dahl replaces Jordan Vale');
    expect(participantRecords.participants).toMatchObject([
      { name: 'Jordan Vale', flightId: 'flight-1', status: 'withdrawn' },
      { name: 'Kim Dahl', flightId: 'flight-1', status: 'active' },
    ]);
  });

  it('prints flight cards with the link to join', async () => {
    addPlayer('Jordan Vale', '08:00');
    const { browser } = await renderEvent(PARAMS);

    await pressControl('Print');
    await pressControl('Flight cards', 'menuitem');

    expect(browser.printDocument.mock.lastCall[0]).toMatchObject({
      layout: 'flightCards',
      flights: [
        {
          teeTime: '8:00',
          joinUrl: 'https://fairpace.example/console/join?code=FKT4W2',
          players: [{ name: 'Jordan Vale' }],
        },
      ],
    });
  });
});
