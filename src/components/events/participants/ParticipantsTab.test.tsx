import { screen, waitFor } from '@testing-library/react-native';

import {
  addMockParticipant,
  participantRecords,
} from '../../../../dev/mock-server/handlers/participants';
import { startListRecords } from '../../../../dev/mock-server/handlers/startLists';
import { enterText, pressLabel, pressText, renderEvent } from '../../../../test/support/events';
import { failRoute } from '../../../../test/support/mockApi';

const PARAMS = { tab: 'participants' };

async function chooseFile() {
  const { files } = await renderEvent(PARAMS);
  files.pickFile.mockResolvedValue({
    name: 'field.csv',
    requestOptions: { body: {}, bodySerializer: () => '' },
  });
  if (participantRecords.participants.length > 0) await pressLabel('Add participants');
  await pressText('Import start list');
  await pressLabel('Choose file');
}

async function submitImport(label = 'Import') {
  await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
  await pressLabel(label);
  await screen.findByText(/players? imported/);
  return startListRecords.importRequests[0];
}

describe('participants', () => {
  it('adds a participant without an e-mail address', async () => {
    await renderEvent(PARAMS);

    await pressLabel('Add participant');
    await enterText('Name', 'Mika Laine');
    await enterText('Handicap index', '6,4');
    await pressLabel('Add');

    await screen.findByText('Mika Laine added. Who is next?');
    expect(participantRecords.participants).toMatchObject([
      { name: 'Mika Laine', handicap: 6.4, email: null },
    ]);
  });

  it('releases a name that the wrong golfer picked', async () => {
    const participant = addMockParticipant({ name: 'Mika Laine', accountName: 'Pat Reyes' });
    await renderEvent(PARAMS);

    await pressLabel('Actions for Mika Laine');
    await pressText('Release name');
    await pressLabel('Release');

    await screen.findByText('Mika Laine released');
    expect(participant.accountName).toBeNull();
  });
});

describe('start list import', () => {
  it('uses the column that the organiser chooses', async () => {
    await chooseFile();

    await pressLabel('Name: Name');
    await pressText('Nickname');

    expect((await submitImport()).mapping.columns.name).toBe(1);
  });

  it('is disabled while a row has a problem', async () => {
    startListRecords.problems = { 3: 'Enter a handicap from 0 to 54' };

    await chooseFile();

    expect(await screen.findByText('Enter a handicap from 0 to 54')).toBeOnTheScreen();
    expect(screen.getByLabelText('Import')).toBeDisabled();
  });

  it('leaves out a skipped row', async () => {
    startListRecords.problems = { 3: 'Enter a handicap from 0 to 54' };
    await chooseFile();

    await pressLabel('Skip row 3');

    expect((await submitImport()).skippedRowNumbers).toEqual([3]);
  });

  it('removes a participant who is not in the file on request', async () => {
    addMockParticipant({ id: 'absent' });
    await chooseFile();

    await pressLabel('Remove');

    expect((await submitImport('Import and remove 1')).removedParticipantIds).toEqual(['absent']);
  });

  it('explains why a file cannot be read', async () => {
    failRoute('post', '/events/:eventId/start-list/file', 422, 'start_list_unreadable', {
      reason: 'quotes',
      rowNumber: 7,
    });

    await chooseFile();

    expect(await screen.findByText(/Row 7 has a quotation mark/)).toBeOnTheScreen();
  });

  it('asks for a computer on a phone', async () => {
    await renderEvent(PARAMS, null);

    await pressLabel('Import start list');

    expect(screen.getByText('To import a file, open Fairpace on a computer.')).toBeOnTheScreen();
  });
});
