import { createEmail, DEMO_LOGINS, signInDemoUser } from '../support/api';
import { chooseMenuItem, fillFields, pressButton } from '../support/controls';
import { failRequests, stallRequests } from '../support/network';

const STAFF_PATH = '/clubs/*/staff';

export async function showStaff({ openConsole, inspect }) {
  const page = await openConsole(await signInDemoUser(DEMO_LOGINS.heronLakes.admin), '/staff');
  await page.getByRole('heading', { name: 'Team' }).waitFor();
  await inspect(page, 'staff');

  await pressButton(page, 'Invite staff');
  await fillFields(page, { 'E-mail': 'kim.example.com' });
  await pressButton(page, 'Send invitation');
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await inspect(page, 'staff-invite-invalid');

  await fillFields(page, { 'E-mail': `maximiliane.featherstonehaugh.${createEmail()}` });
  await pressButton(page, 'Send invitation');
  await page.getByRole('heading', { name: 'Pending invitations', exact: true }).waitFor();
  await inspect(page, 'staff-pending');

  await page.context().setOffline(true);
  await chooseMenuItem(page, 'Actions for Morgan Hale', 'Remove as marshal');
  await page.getByText('Remove Morgan Hale as marshal?').waitFor();
  await inspect(page, 'staff-offline-remove');
  await page.context().setOffline(false);

  await stallRequests(page, STAFF_PATH);
  await page.reload();
  await page.getByRole('heading', { name: 'Roles' }).waitFor();
  await inspect(page, 'staff-loading');

  await failRequests(page, STAFF_PATH);
  await page.reload();
  await page.getByText('That did not load').waitFor();
  await inspect(page, 'staff-error');
}
