import type { ReactElement } from 'react';

import { getErrorCode } from '@/api/errors';
import InvalidLinkView from '@/components/account/signIn/InvalidLinkView';
import OpenAppButton from '@/components/account/signIn/OpenAppButton';
import { Button, Notice } from '@/components/common';
import { FormError } from '@/components/forms';
import { AuthLayout } from '@/components/layout';
import { useVerifyEmail } from '@/hooks/account/useAccount';
import { useServices } from '@/hooks/common/useServices';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import { useLinkToken } from '@/hooks/navigation/useLinks';
import type { RootScreenProps } from '@/navigation/types';

export default function VerifyEmailScreen({ route }: RootScreenProps<'VerifyEmail'>): ReactElement {
  const token = useLinkToken(route.params);
  const verifyEmail = useVerifyEmail();
  const closeScreen = useCloseScreen();
  const isBrowser = useServices().browser !== null;

  if (!token || getErrorCode(verifyEmail.error) === 'invalid_link')
    return (
      <InvalidLinkView advice="If your address still needs confirming, your profile offers a new one." />
    );
  if (verifyEmail.isSuccess) {
    return (
      <AuthLayout title="Address confirmed">
        <Notice tone="ok">You are all set. Events can now find your flight by this address.</Notice>
        <OpenAppButton path="/" />
        <Button
          size="large"
          variant={isBrowser ? 'outlined' : 'primary'}
          label={isBrowser ? 'Continue in this browser' : 'Continue'}
          onPress={closeScreen}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title="Confirm your address"
      description="Confirm that you created this Fairpace account."
      onBack={isBrowser ? undefined : closeScreen}
    >
      <FormError error={verifyEmail.error} />
      <Button
        size="large"
        label="Confirm my address"
        isBusy={verifyEmail.isPending}
        onPress={() => verifyEmail.mutate(token)}
      />
    </AuthLayout>
  );
}
