import { screen, waitFor } from '@testing-library/react-native';

import { addMockParticipant } from '../../../../dev/mock-server/handlers/events/participants';
import { startListRecords } from '../../../../dev/mock-server/handlers/events/startLists';
import { renderEvent } from '../../../../test/support/events';
import { failRoute } from '../../../../test/support/mockApi';
import { pressControl } from '../../../../test/support/userActions';

const PARAMS = { tab: 'participants' };

async function chooseFile() {
  addMockParticipant({ id: 'absent' });
  const { files } = await renderEvent(PARAMS);
  files.pickFile.mockResolvedValue({
    name: 'field.csv',
    requestOptions: { body: {}, bodySerializer: () => '' },
  });
  await pressControl('Add participants');
  await pressControl('Import start list', 'menuitem');
  await pressControl('Choose file');
}

async function submitImport(label = 'Import') {
  await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
  await pressControl(label);
  await screen.findByText(/players? imported/);
  return startListRecords.importRequests[0];
}

describe('ImportDialog', () => {
  it('uses the column that the organiser chooses', async () => {
    await chooseFile();

    await pressControl('Name: Name');
    await pressControl('Nickname', 'menuitem');

    expect((await submitImport()).mapping.columns.name).toBe(1);
  });

  it('is disabled while a row has a problem', async () => {
    startListRecords.problems = { 3: 'Enter a handicap from 0 to 54' };

    await chooseFile();

    expect(await screen.findByText('Enter a handicap from 0 to 54')).toBeOnTheScreen();
    expect(screen.getByLabelText('Import')).toBeDisabled();
  });

  it('asks the organiser to check the names of a file in a legacy encoding', async () => {
    startListRecords.encoding = 'ISO-8859-1';

    await chooseFile();

    expect(await screen.findByText('Check the names with accents')).toBeOnTheScreen();
  });

  it('sends the answer to a question about the file', async () => {
    const options = [{ value: '3', label: 'Round 3' }];
    startListRecords.questions = [{ name: 'round', text: 'Which round is this?', options }];
    await chooseFile();

    await pressControl(/^Round/);
    await pressControl('Round 3', 'menuitem');

    expect((await submitImport()).answers).toEqual({ round: '3' });
  });

  it('leaves out a skipped row', async () => {
    startListRecords.problems = { 3: 'Enter a handicap from 0 to 54' };
    await chooseFile();

    await pressControl('Skip row 3');

    expect((await submitImport()).skippedRowNumbers).toEqual([3]);
  });

  it('removes a participant who is not in the file on request', async () => {
    await chooseFile();

    await pressControl('Remove', 'radio');

    expect((await submitImport('Import and remove 1')).removedParticipantIds).toEqual(['absent']);
  });

  it('asks before it discards the preview', async () => {
    await chooseFile();
    await screen.findByText(/players? ready/);

    await pressControl('Cancel');

    expect(screen.getByText('Discard this import?')).toBeOnTheScreen();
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

    await pressControl('Import start list');

    expect(screen.getByText('To import a file, open Fairpace on a computer.')).toBeOnTheScreen();
  });
});
