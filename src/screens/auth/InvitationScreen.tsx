import type { ReactElement } from 'react';

import { getErrorCode } from '@/api/errors';
import InvalidLinkView from '@/components/account/signIn/InvalidLinkView';
import { QueryView, SkeletonList } from '@/components/common';
import { AuthLayout } from '@/components/layout';
import InvitationDetails from '@/components/staff/InvitationDetails';
import { useInvitationPreview } from '@/hooks/account/useInvitation';
import { useLinkToken } from '@/hooks/navigation/useLinks';
import type { RootScreenProps } from '@/navigation/types';

export default function InvitationScreen({
  route,
  navigation,
}: RootScreenProps<'Invitation'>): ReactElement {
  const token = useLinkToken(route.params);
  const invitationQuery = useInvitationPreview(token);
  const onBack = navigation.canGoBack() ? () => navigation.goBack() : undefined;

  if (getErrorCode(invitationQuery.error) === 'invalid_invitation')
    return <InvalidLinkView advice="Ask the club for a new invitation." />;
  if (invitationQuery.data)
    return <InvitationDetails token={token} invitation={invitationQuery.data} onBack={onBack} />;
  return (
    <AuthLayout title="Your invitation" onBack={onBack}>
      <QueryView query={invitationQuery} skeleton={<SkeletonList count={2} />}>
        {() => null}
      </QueryView>
    </AuthLayout>
  );
}
