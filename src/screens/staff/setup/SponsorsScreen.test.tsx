import { MAX_LOGO_BYTES } from '@fairpace/domain';
import { act, screen } from '@testing-library/react-native';

import {
  createMockSponsor,
  sponsorRecords,
} from '../../../../dev/mock-server/handlers/courses/sponsors';
import { failRoute } from '../../../../test/support/mockApi';
import { renderStaffScreen } from '../../../../test/support/renderApp';
import { fillFields, pressControl } from '../../../../test/support/userActions';

async function uploadLogo(sizeBytes = 100) {
  const { files } = await renderStaffScreen('Sponsors');
  files.pickFile.mockResolvedValue({
    name: 'logo.png',
    sizeBytes,
    requestOptions: { bodySerializer: null },
  });
  await pressControl('Add sponsor');
  await pressControl('Upload logo');
}

test('adds a sponsor with a logo and its placements', async () => {
  await uploadLogo();
  await screen.findAllByRole('img', { name: 'Logo' });
  await fillFields({ Name: 'Northbank' });
  await pressControl('Hole 7', 'checkbox');
  await pressControl('Hole 2', 'checkbox');

  await pressControl('Save');

  expect(await screen.findByText('Holes 2, 7')).toBeOnTheScreen();
});

test("keeps a colleague's change to a field that the open form did not touch", async () => {
  sponsorRecords.club = [createMockSponsor()];
  const { socket } = await renderStaffScreen('Sponsors');
  await pressControl('Edit Northbank');
  await fillFields({ Name: 'Southbank' });
  sponsorRecords.club = [createMockSponsor({ holeIds: ['hole-4'] })];
  await act(() => socket.emit('course:update', { courseId: 'course-1', change: 'sponsors' }));
  await screen.findByRole('checkbox', { name: 'Hole 4', checked: true });

  await pressControl('Save');

  await screen.findByText('Southbank saved');
  expect(sponsorRecords.club).toMatchObject([{ name: 'Southbank', holeIds: ['hole-4'] }]);
});

test('explains a file that is not an image', async () => {
  failRoute('post', '/clubs/:clubId/sponsor-logos', 400, 'logo_unreadable');

  await uploadLogo();

  expect(await screen.findByText(/That file is not an image we can use/)).toBeOnTheScreen();
});

test('rejects a file over the size limit', async () => {
  await uploadLogo(MAX_LOGO_BYTES + 1);

  expect(await screen.findByText('That file is too large. The limit is 5 MB.')).toBeOnTheScreen();
});

test("disables another sponsor's hole", async () => {
  sponsorRecords.club = [createMockSponsor()];
  await renderStaffScreen('Sponsors');

  await pressControl('Add sponsor');

  expect(screen.getByRole('checkbox', { name: 'Hole 1, taken by Northbank' })).toBeDisabled();
});

test('restores a removed sponsor with Undo', async () => {
  sponsorRecords.club = [createMockSponsor()];
  await renderStaffScreen('Sponsors');
  await pressControl('Remove Northbank');
  await pressControl('Remove');

  await pressControl('Undo');

  await screen.findByText('Northbank is back');
  expect(sponsorRecords.club).toEqual([createMockSponsor()]);
});

test('removes a sponsor after a confirmation', async () => {
  sponsorRecords.club = [createMockSponsor()];
  await renderStaffScreen('Sponsors');

  await pressControl('Remove Northbank');
  await pressControl('Remove');

  expect(await screen.findByText('No sponsors yet')).toBeOnTheScreen();
});
