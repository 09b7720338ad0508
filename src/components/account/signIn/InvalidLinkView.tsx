import type { ReactElement } from 'react';

import { Button, Notice } from '@/components/common';
import { AuthLayout } from '@/components/layout';
import { useOptionalUser } from '@/hooks/account/useSession';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';

interface InvalidLinkViewProps {
  /** How to get a new link. */
  advice: string;
}

export default function InvalidLinkView({ advice }: InvalidLinkViewProps): ReactElement {
  const isSignedIn = useOptionalUser() !== null;
  const closeScreen = useCloseScreen();

  return (
    <AuthLayout title="This link no longer works">
      <Notice tone="warning" icon="link-variant-off">
        It has expired or was already used. {advice}
      </Notice>
      <Button
        size="large"
        label={isSignedIn ? 'Continue' : 'Go to sign-in'}
        onPress={closeScreen}
      />
    </AuthLayout>
  );
}
