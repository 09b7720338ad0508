import { screen } from '@testing-library/react-native';

import { updateMockEvent } from '../../../../dev/mock-server/handlers/events/events';
import {
  addMockParticipant,
  participantRecords,
} from '../../../../dev/mock-server/handlers/events/participants';
import { addMockEventFlight } from '../../../../dev/mock-server/handlers/events/startSheets';
import { renderEvent } from '../../../../test/support/events';
import { fillFields, pressControl, pressTexts } from '../../../../test/support/userActions';

const PARAMS = { tab: 'participants' };

describe('ParticipantsTab', () => {
  it('adds a participant without an e-mail address', async () => {
    await renderEvent(PARAMS);

    await pressControl('Add participant');
    await fillFields({ Name: 'Mika Laine' });
    await fillFields({ 'Handicap index': '6,4' });
    await pressControl('Add');

    await screen.findByText('Mika Laine added. Who is next?');
    expect(participantRecords.participants).toMatchObject([
      { name: 'Mika Laine', handicap: 6.4, email: null },
    ]);
  });

  it.each([
    ['Move card', 'Swap cards', 'Cards of Mika Laine and Pat Reyes swapped'],
    ['Merge', 'Merge', 'Entries merged'],
  ])('sends "%s" for the chosen participant', async (menuLabel, buttonLabel, expectedMessage) => {
    const flightId = addMockEventFlight('08:00').id;
    const source = addMockParticipant({ name: 'Mika Laine', flightId, hasScores: true });
    const target = addMockParticipant({ name: 'Pat Reyes', flightId, roundId: 'round-2' });
    await renderEvent(PARAMS);

    await pressControl('Actions for Mika Laine');
    await pressTexts(menuLabel, 'No scores', buttonLabel);

    await screen.findByText(expectedMessage);
    expect(participantRecords.transfers).toMatchObject([
      { fromId: source.id, participantId: target.id },
    ]);
  });

  it('names a player without a gender when the divisions depend on it', async () => {
    addMockParticipant({ name: 'Mika Laine' });
    addMockParticipant({ name: 'Pat Reyes', gender: 'men' });
    updateMockEvent({ divisionRule: 'gender' });

    await renderEvent(PARAMS);

    expect(await screen.findByText(/no gender for Mika Laine\./)).toBeOnTheScreen();
  });

  it('releases a name that the wrong golfer picked', async () => {
    const participant = addMockParticipant({ name: 'Mika Laine', accountName: 'Pat Reyes' });
    await renderEvent(PARAMS);

    await pressControl('Actions for Mika Laine');
    await pressControl('Release name', 'menuitem');
    await pressControl('Release');

    await screen.findByText('Mika Laine released');
    expect(participant.accountName).toBeNull();
  });
});
