import { codeField } from '@fairpace/domain';
import type { ReactElement } from 'react';

import OpenAppButton from '@/components/account/signIn/OpenAppButton';
import StoreButtons from '@/components/account/signIn/StoreButtons';
import { Card } from '@/components/common';
import { AuthLayout } from '@/components/layout';
import JoinCode from '@/components/players/JoinCode';
import type { RootScreenProps } from '@/navigation/types';
import { createJoinUrl } from '@/utils';

/** What a browser shows for a shared link or a QR code that did not open the phone app. */
export default function JoinLinkScreen({ route }: RootScreenProps<'StartRound'>): ReactElement {
  const { data: code } = codeField.safeParse(route.params?.code);
  if (!code) {
    return (
      <AuthLayout
        title="This link is incomplete"
        description="Ask for the 6-character code, and enter it in the Fairpace app."
      >
        <StoreButtons />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout
      title="Join the round"
      description="Open the Fairpace app on your phone, and enter this code."
      hasTallContent
    >
      <Card color="brand">
        <JoinCode label="Your code" code={code} />
      </Card>
      <OpenAppButton path={createJoinUrl('', code)} />
      <StoreButtons />
    </AuthLayout>
  );
}
