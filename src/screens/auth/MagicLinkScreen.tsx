import type { ReactElement } from 'react';

import { getErrorCode } from '@/api/errors';
import InvalidLinkView from '@/components/account/signIn/InvalidLinkView';
import NewProfileStep from '@/components/account/signIn/NewProfileStep';
import OpenAppButton from '@/components/account/signIn/OpenAppButton';
import { isProfileRequired } from '@/components/account/signIn/redemption';
import SignedInNotice from '@/components/account/signIn/SignedInNotice';
import { Button, useBreakpoint } from '@/components/common';
import { FormError } from '@/components/forms';
import { AuthLayout } from '@/components/layout';
import { useRedeemMagicLink } from '@/hooks/account/useSignIn';
import { useServices } from '@/hooks/common/useServices';
import { useCloseScreen } from '@/hooks/navigation/useCloseScreen';
import { useLinkToken } from '@/hooks/navigation/useLinks';
import type { RootScreenProps } from '@/navigation/types';

/** Redeems its link only on a button press, because mail scanners open links. */
export default function MagicLinkScreen({ route }: RootScreenProps<'MagicLink'>): ReactElement {
  const token = useLinkToken(route.params);
  const redeemLink = useRedeemMagicLink();
  const closeScreen = useCloseScreen();
  const isBrowser = useServices().browser !== null;
  const isPhoneBrowser = useBreakpoint() === 'compact' && isBrowser;
  const appPath = `/magic-link#token=${token}`;

  if (!token || getErrorCode(redeemLink.error) === 'invalid_link')
    return <InvalidLinkView advice="You can ask for a new one when you sign in." />;
  if (isProfileRequired(redeemLink)) {
    return (
      <NewProfileStep
        redemption={redeemLink}
        onSubmit={(profile) => redeemLink.mutate({ token, profile })}
        onBack={redeemLink.reset}
      />
    );
  }
  return (
    <AuthLayout
      title="Your sign-in link"
      description={
        isBrowser
          ? 'It works once. Open it in the app to play, or sign in here for the staff console and your account.'
          : 'One tap and you are in. No password needed.'
      }
      onBack={isBrowser ? undefined : closeScreen}
    >
      <SignedInNotice />
      <FormError error={redeemLink.error} />
      {isPhoneBrowser && <OpenAppButton path={appPath} />}
      <Button
        size="large"
        variant={isPhoneBrowser ? 'outlined' : 'primary'}
        label={isBrowser ? 'Sign in with this browser' : 'Sign in on this phone'}
        isBusy={redeemLink.isPending}
        onPress={() => redeemLink.mutate({ token })}
      />
      {!isPhoneBrowser && <OpenAppButton variant="outlined" path={appPath} />}
    </AuthLayout>
  );
}
