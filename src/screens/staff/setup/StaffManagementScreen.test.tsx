import { MS_PER_DAY } from '@fairpace/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import {
  addMockInvitation,
  staffRecords,
} from '../../../../dev/mock-server/handlers/account/staff';
import { renderStaffScreen } from '../../../../test/support/renderApp';
import { fillFields, pressControl } from '../../../../test/support/userActions';

const INVITATION = { email: 'kim@example.com', role: 'organiser' };

it('lists a new invitation', async () => {
  await renderStaffScreen('StaffManagement');

  await pressControl('Invite staff');
  await fillFields({ 'E-mail': 'Kim@example.com' });
  await pressControl('Organiser', 'radio');
  await pressControl('Send invitation');

  expect(await screen.findByText('kim@example.com')).toBeOnTheScreen();
  expect(staffRecords.invitations).toMatchObject([INVITATION]);
});

it('renews an expired invitation', async () => {
  addMockInvitation(INVITATION, Date.now() - 8.5 * MS_PER_DAY);
  await renderStaffScreen('StaffManagement');
  await screen.findByText('Expired · Sent 8 days ago');

  await pressControl('Actions for kim@example.com');
  await pressControl('Resend', 'menuitem');

  expect(await screen.findByText('Sent just now')).toBeOnTheScreen();
});

it('revokes an invitation', async () => {
  addMockInvitation(INVITATION);
  await renderStaffScreen('StaffManagement');

  await pressControl('Actions for kim@example.com');
  await pressControl('Revoke', 'menuitem');
  await pressControl('Revoke');

  expect(await screen.findByText('No pending invitations')).toBeOnTheScreen();
});

it('removes a marshal', async () => {
  await renderStaffScreen('StaffManagement');

  await pressControl('Actions for Morgan Hale');
  await pressControl('Remove as marshal', 'menuitem');
  await pressControl('Remove');

  await waitFor(() => expect(screen.queryByText('Morgan Hale')).not.toBeOnTheScreen());
});

it("disables the removal of a club's only admin", async () => {
  await renderStaffScreen('StaffManagement');

  await pressControl('Actions for Alex Moreau (you)');

  expect(await screen.findByRole('menuitem', { name: /Remove as admin/ })).toBeDisabled();
});

it('mounts only the first rows of 200 members', async () => {
  staffRecords.members = range(200).map((index) => ({
    userId: `marshal-${index}`,
    displayName: `Marshal ${index}`,
    email: `marshal${index}@example.com`,
    role: 'marshal',
  }));

  await renderStaffScreen('StaffManagement');

  expect(await screen.findAllByLabelText(/^Actions for /)).toHaveLength(14);
});

it("changes a member's role", async () => {
  await renderStaffScreen('StaffManagement');

  await pressControl('Actions for Morgan Hale');
  await pressControl('Change to organiser', 'menuitem');
  await pressControl('Change role');

  await waitFor(() => expect(staffRecords.members[1].role).toBe('organiser'));
});
