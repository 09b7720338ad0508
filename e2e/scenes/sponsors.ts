import { createCourse } from '../support/api';
import { chooseFile, fillFields, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { stallRequests } from '../support/network';

const DARK_LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 300 60" fill="#1B2A5C">
  <circle cx="30" cy="30" r="24"/>
  <text x="66" y="43" font-family="sans-serif" font-weight="bold" font-size="36">Tidewell</text>
</svg>`;

export async function showSponsors({ openConsole, inspect }) {
  const { admin } = await createCourse();
  const page = await openConsole(admin, '/sponsors');
  await pressButton(page, 'Add sponsor');
  await pressButton(page, 'Save');
  await expect(page.getByText('Choose a logo')).toBeVisible();
  await inspect(page, 'sponsor-invalid');

  await chooseFile(page, 'Upload logo', {
    name: 'logo.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(DARK_LOGO_SVG),
  });
  await fillFields(page, { Name: 'Tidewell' });
  await page.getByRole('checkbox', { name: 'Hole 6' }).click();
  await expect(page.getByRole('img', { name: 'Logo' }).first()).toBeVisible();
  await inspect(page, 'sponsor-preview');

  await pressButton(page, 'Save');
  await expect(page.getByText('Tidewell saved')).toBeVisible();
  await inspect(page, 'sponsors');

  await pressButton(page, 'Remove Tidewell');
  await pressButton(page, 'Remove');
  await expect(page.getByText('Tidewell removed')).toBeVisible();
  await inspect(page, 'sponsors-empty');

  await stallRequests(page, '/clubs/*/sponsors');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Sponsors' })).toBeVisible();
  await inspect(page, 'sponsors-loading');
}
