import { isEqual, without } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { ClubRole, StaffMember } from '@/api/generated';
import { Avatar, type MenuItem, useActionRunner } from '@/components/common';
import { useCurrentUser } from '@/hooks/account/useSession';
import { useChangeStaffRole, useRemoveStaffRole } from '@/hooks/staff/useStaff';

import { ROLE_FACTS, ROLES } from './roleFacts';
import StaffRow from './StaffRow';

interface MemberRowProps {
  clubId: string;
  member: StaffMember;
  /** Every role that the member has in this club. */
  roles: ClubRole[];
  adminCount: number;
}

function canOrganise(roles: ClubRole[]): boolean {
  return roles.some((role) => role !== 'marshal');
}

export default function MemberRow({
  clubId,
  member,
  roles,
  adminCount,
}: MemberRowProps): ReactElement {
  const isCurrentUser = useCurrentUser().id === member.userId;
  const removeRole = useRemoveStaffRole(clubId);
  const changeRole = useChangeStaffRole(clubId);
  const runAction = useActionRunner();
  const name = isCurrentUser ? 'yourself' : member.displayName;
  const isLastAdmin = roles.includes('admin') && adminCount === 1;

  function describeLosses(remainingRoles: ClubRole[]): string {
    const losesEvents = canOrganise(roles) && !canOrganise(remainingRoles);
    const losesInvitations = roles.includes('admin') && !remainingRoles.includes('admin');
    return [
      losesEvents && 'Any events pass to an admin.',
      losesInvitations && `Invitations that ${isCurrentUser ? 'you' : 'they'} sent are revoked.`,
    ]
      .filter(Boolean)
      .join(' ');
  }

  function confirmChange(role: ClubRole): void {
    runAction({
      confirmation: {
        title: `Change ${name} to ${role}?`,
        message: `${ROLE_FACTS[role].description} ${describeLosses([role])}`,
        confirmLabel: 'Change role',
      },
      sendRequest: () => changeRole.mutateAsync({ ...member, role }),
      successMessage: 'Role changed',
    });
  }

  function confirmRemoval(role: ClubRole): void {
    runAction({
      confirmation: {
        title: `Remove ${name} as ${role}?`,
        message: `The role ends at once. ${describeLosses(without(roles, role))}`,
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      sendRequest: () => removeRole.mutateAsync({ ...member, role }),
      successMessage: 'Role removed',
    });
  }

  const newRoles = ROLES.filter((role) => !isLastAdmin && !isEqual(roles, [role]));
  const changeItems = newRoles.map((role): MenuItem => ({
    label: `Change to ${role}`,
    icon: ROLE_FACTS[role].icon,
    onPress: () => confirmChange(role),
  }));
  const removalItems = roles.map((role): MenuItem => {
    const isDisabled = role === 'admin' && isLastAdmin;
    return {
      label: `Remove as ${role}`,
      description: isDisabled ? 'A club needs one admin' : undefined,
      icon: 'account-remove-outline',
      isDestructive: true,
      isDisabled,
      onPress: () => confirmRemoval(role),
    };
  });

  return (
    <StaffRow
      leading={<Avatar name={member.displayName} />}
      title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
      subtitle={member.email}
      roles={roles}
      isBusy={removeRole.isPending || changeRole.isPending}
      menuItems={[...changeItems, ...removalItems]}
    />
  );
}
