import { MS_PER_DAY } from '@fairpace/domain';

import type * as Api from '@/api/generated';

import { createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { accountRecords, MOCK_CLUB, signInByEmail } from './accounts';

interface StaffRecords extends Api.ClubStaff {
  preview: Api.InvitationPreview;
}

export const staffRecords = defineRecords<StaffRecords>(() => ({
  members: [
    { userId: 'user-1', displayName: 'Alex Moreau', email: 'alex@example.com', role: 'admin' },
    { userId: 'user-2', displayName: 'Morgan Hale', email: 'morgan@example.com', role: 'marshal' },
  ],
  invitations: [],
  preview: {
    clubId: MOCK_CLUB.id,
    clubName: MOCK_CLUB.name,
    email: 'alex@example.com',
    role: 'admin',
    hasAccount: true,
  },
}));

export function addMockInvitation(
  request: Api.InvitationRequest,
  sentAt = Date.now(),
): Api.Invitation {
  const id = `${request.role}-${request.email}`;
  const invitation = { ...request, id, sentAt, expiresAt: sentAt + 7 * MS_PER_DAY };
  removeInvitation(id);
  staffRecords.invitations.push(invitation);
  return invitation;
}

function removeInvitation(invitationId: string): void {
  staffRecords.invitations = staffRecords.invitations.filter(({ id }) => id !== invitationId);
}

export const staffHandlers = [
  createHandler<Api.GetStaffData, Api.GetStaffResponse>('get', '/clubs/{clubId}/staff', () => ({
    members: staffRecords.members,
    invitations: staffRecords.invitations,
  })),
  createHandler<Api.RemoveStaffRoleData, void>(
    'delete',
    '/clubs/{clubId}/staff/{userId}/roles/{role}',
    ({ path }) => {
      staffRecords.members = staffRecords.members.filter(
        ({ userId, role }) => userId !== path.userId || role !== path.role,
      );
    },
  ),
  createHandler<Api.ChangeStaffRoleData, void>(
    'put',
    '/clubs/{clubId}/staff/{userId}/role',
    ({ path, body }) => {
      staffRecords.members = staffRecords.members.map((member) =>
        member.userId === path.userId ? { ...member, ...body } : member,
      );
    },
  ),
  createHandler<Api.SendInvitationData, Api.SendInvitationResponse>(
    'post',
    '/clubs/{clubId}/invitations',
    ({ body }) => addMockInvitation(body),
  ),
  createHandler<Api.RevokeInvitationData, void>(
    'delete',
    '/clubs/{clubId}/invitations/{invitationId}',
    ({ path }) => removeInvitation(path.invitationId),
  ),
  createHandler<Api.PreviewInvitationData, Api.PreviewInvitationResponse>(
    'post',
    '/invitations/preview',
    () => staffRecords.preview,
  ),
  createHandler<Api.AcceptInvitationData, Api.AcceptInvitationResponse>(
    'post',
    '/invitations/acceptance',
    ({ body }) => {
      accountRecords.user = {
        ...accountRecords.user,
        clubs: [{ ...MOCK_CLUB, roles: [staffRecords.preview.role] }],
      };
      return signInByEmail(body.token, body.profile);
    },
  ),
];
