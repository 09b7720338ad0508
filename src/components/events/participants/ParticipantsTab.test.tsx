import { screen } from '@testing-library/react-native';

import {
  addMockParticipant,
  participantRecords,
} from '../../../../dev/mock-server/handlers/participants';
import { renderEvent } from '../../../../test/support/events';
import { fillFields, pressControl } from '../../../../test/support/userActions';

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
