import { MS_PER_MINUTE } from '@fairpace/domain';
import type { ReactElement } from 'react';

import type { Invitation } from '@/api/generated';
import { IconCircle, useActionRunner } from '@/components/common';
import { useNow } from '@/hooks/common/useNow';
import { useRevokeInvitation, useSendInvitation } from '@/hooks/staff/useStaff';
import { formatAge, joinDetails } from '@/utils';

import StaffRow from './StaffRow';

interface InvitationRowProps {
  clubId: string;
  invitation: Invitation;
}

export default function InvitationRow({ clubId, invitation }: InvitationRowProps): ReactElement {
  const { id, email, role, sentAt, expiresAt } = invitation;
  const now = useNow(MS_PER_MINUTE);
  const sendInvitation = useSendInvitation(clubId);
  const revokeInvitation = useRevokeInvitation(clubId);
  const runAction = useActionRunner();
  const isExpired = expiresAt <= now;

  function resendInvitation(): void {
    runAction({
      sendRequest: () => sendInvitation.mutateAsync({ email, role }),
      successMessage: `New invitation sent to ${email}`,
    });
  }

  function confirmRevocation(): void {
    runAction({
      confirmation: {
        title: 'Revoke this invitation?',
        message: `The link that was sent to ${email} stops working.`,
        confirmLabel: 'Revoke',
        isDestructive: true,
      },
      sendRequest: () => revokeInvitation.mutateAsync(id),
      successMessage: 'Invitation revoked',
    });
  }

  return (
    <StaffRow
      leading={<IconCircle icon="email-outline" tone={isExpired ? 'warning' : 'neutral'} />}
      title={email}
      subtitle={joinDetails(isExpired && 'Expired', `Sent ${formatAge(sentAt, now)}`)}
      subtitleTone={isExpired ? 'warning' : undefined}
      roles={[role]}
      isBusy={sendInvitation.isPending || revokeInvitation.isPending}
      menuItems={[
        { label: 'Resend', icon: 'email-sync-outline', onPress: resendInvitation },
        {
          label: 'Revoke',
          icon: 'email-remove-outline',
          isDestructive: true,
          onPress: confirmRevocation,
        },
      ]}
    />
  );
}
