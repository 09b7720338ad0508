import { MAX_LOGO_BYTES } from '@fairpace/domain';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { createMockSponsor, sponsorRecords } from '../../../dev/mock-server/handlers/sponsors';
import { failRoute } from '../../../test/support/mockApi';
import { renderStaffScreen } from '../../../test/support/renderApp';

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function uploadLogo(sizeBytes = 100) {
  const { files } = await renderStaffScreen('Sponsors');
  files.pickFile.mockResolvedValue({
    name: 'logo.png',
    sizeBytes,
    requestOptions: { bodySerializer: null },
  });
  await pressButton('Add sponsor');
  await pressButton('Upload logo');
}

test('adds a sponsor with a logo and its placements', async () => {
  await uploadLogo();
  await screen.findByText('What golfers see');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Northbank');
  await userEvent.press(screen.getByRole('checkbox', { name: 'Hole 7' }));
  await userEvent.press(screen.getByRole('checkbox', { name: 'Hole 2' }));

  await pressButton('Save');

  expect(await screen.findByText('Holes 2, 7')).toBeOnTheScreen();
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

  await pressButton('Add sponsor');

  expect(screen.getByRole('checkbox', { name: 'Hole 1, taken by Northbank' })).toBeDisabled();
});

test('removes a sponsor after a confirmation', async () => {
  sponsorRecords.club = [createMockSponsor()];
  await renderStaffScreen('Sponsors');

  await pressButton('Remove Northbank');
  await pressButton('Remove');

  expect(await screen.findByText('No sponsors yet')).toBeOnTheScreen();
});
