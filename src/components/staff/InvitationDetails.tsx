import type { ReactElement } from 'react';

import type { InvitationPreview } from '@/api/generated';
import FactList from '@/components/account/FactList';
import NewProfileForm from '@/components/account/signIn/NewProfileForm';
import OpenAppButton from '@/components/account/signIn/OpenAppButton';
import SignedInNotice from '@/components/account/signIn/SignedInNotice';
import { Button, Card, Strong, Text } from '@/components/common';
import { FormError } from '@/components/forms';
import { AuthLayout } from '@/components/layout';
import { useAcceptInvitation } from '@/hooks/account/useInvitation';

import { ROLE_FACTS } from './roleFacts';

interface InvitationDetailsProps {
  token: string;
  invitation: InvitationPreview;
  onBack?: () => void;
}

export default function InvitationDetails({
  token,
  invitation,
  onBack,
}: InvitationDetailsProps): ReactElement {
  const { clubId, clubName, email, role, hasAccount } = invitation;
  const acceptInvitation = useAcceptInvitation(clubId);

  return (
    <AuthLayout title={`Join ${clubName}`} hasTallContent onBack={onBack}>
      <Text color="onSurfaceVariant">
        The club invites <Strong>{email}</Strong> to its staff.
      </Text>
      <Card>
        <FactList facts={[ROLE_FACTS[role]]} />
      </Card>
      <SignedInNotice linkEmail={email} />
      {hasAccount ? (
        <>
          <FormError error={acceptInvitation.error} />
          <Button
            size="large"
            label="Accept invitation"
            isBusy={acceptInvitation.isPending}
            onPress={() => acceptInvitation.mutate({ token })}
          />
        </>
      ) : (
        <NewProfileForm
          redemption={acceptInvitation}
          submitLabel="Accept invitation"
          onSubmit={(profile) => acceptInvitation.mutate({ token, profile })}
        />
      )}
      <OpenAppButton variant="text" path={`/invitation#token=${token}`} />
    </AuthLayout>
  );
}
