import type { ReactElement } from 'react';

import type { ClubRole, StaffMember } from '@/api/generated';
import { Avatar, useActionRunner } from '@/components/common';
import { useCurrentUser } from '@/hooks/useSession';
import { useRemoveStaffRole } from '@/hooks/useStaff';

import StaffRow from './StaffRow';

interface MemberRowProps {
  clubId: string;
  member: StaffMember;
  /** Every role that the member has in this club. */
  roles: ClubRole[];
  adminCount: number;
}

export default function MemberRow({
  clubId,
  member,
  roles,
  adminCount,
}: MemberRowProps): ReactElement {
  const isCurrentUser = useCurrentUser().id === member.userId;
  const removeRole = useRemoveStaffRole(clubId);
  const runAction = useActionRunner();

  function confirmRemoval(role: ClubRole): void {
    const losesEvents =
      role !== 'marshal' && roles.every((other) => other === role || other === 'marshal');
    const subject = isCurrentUser ? 'You' : 'They';
    runAction({
      confirmation: {
        title: `Remove ${isCurrentUser ? 'yourself' : member.displayName} as ${role}?`,
        message: `${subject} lose this role at once${losesEvents ? ', and any events pass to an admin' : ''}. Only a new invitation brings it back.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      sendRequest: () => removeRole.mutateAsync({ ...member, role }),
      successMessage: 'Role removed',
    });
  }

  return (
    <StaffRow
      leading={<Avatar name={member.displayName} />}
      title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
      subtitle={member.email}
      roles={roles}
      isBusy={removeRole.isPending}
      menuItems={roles.map((role) => {
        const isLastAdmin = role === 'admin' && adminCount === 1;
        return {
          label: `Remove as ${role}`,
          description: isLastAdmin ? 'A club needs one admin' : undefined,
          icon: 'account-remove-outline',
          isDestructive: true,
          isDisabled: isLastAdmin,
          onPress: () => confirmRemoval(role),
        };
      })}
    />
  );
}
