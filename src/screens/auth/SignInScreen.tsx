import { emailField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import AccountDeletedView from '@/components/account/AccountDeletedView';
import EmailCodeStep from '@/components/account/signIn/EmailCodeStep';
import EndedSessionNotice from '@/components/account/signIn/EndedSessionNotice';
import SignInForm from '@/components/account/signIn/SignInForm';
import TextLink from '@/components/account/TextLink';
import { Button, Notice } from '@/components/common';
import { AuthLayout } from '@/components/layout';
import { useAccountPrompt } from '@/hooks/account/useAccountPrompt';
import { useEndedSession, useOptionalUser } from '@/hooks/account/useSession';
import { usePendingJoinCode } from '@/hooks/navigation/useLinks';
import type { RootScreenProps } from '@/navigation/types';

const credentialsSchema = z.object({
  email: emailField,
  password: z.string().min(1, 'Enter your password'),
});

/** In the console, sign-in takes the place of a route that requires a session. */
const TEXTS_BY_ROUTE = {
  SignIn: { title: 'Sign in' },
  Staff: {
    title: 'Sign in',
    description: 'For club staff. New here? Ask your club for an invitation.',
    tagline: 'See every flight.\nKeep the whole course moving.',
  },
  DeleteAccount: {
    title: 'Delete my data',
    description:
      'Sign in first, so that we know the account is yours. Nothing is deleted until you confirm.',
  },
};

export default function SignInScreen({
  route,
  navigation,
}: RootScreenProps<keyof typeof TEXTS_BY_ROUTE>): ReactElement {
  const isAccountDeleted = useAccountPrompt() === 'account_deleted';
  const joinCode = usePendingJoinCode();
  const isGuest = useOptionalUser() !== null;
  const endedSession = useEndedSession();
  const [linkEmail, setLinkEmail] = useState<string>();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: endedSession?.email ?? '', password: '' },
  });
  // A scanned code needs no account, so its screen comes first.
  const isDeclined =
    route.params && 'declinedCode' in route.params && route.params.declinedCode === joinCode;
  useEffect(() => {
    if (joinCode && !isDeclined) navigation.navigate('TeeTime', { code: joinCode });
  }, [navigation, joinCode, isDeclined]);

  if (isAccountDeleted) return <AccountDeletedView />;
  if (linkEmail) return <EmailCodeStep email={linkEmail} onBack={() => setLinkEmail(undefined)} />;
  return (
    <AuthLayout
      {...TEXTS_BY_ROUTE[route.name]}
      hasTallContent={route.name === 'SignIn'}
      onBack={isGuest ? navigation.goBack : undefined}
    >
      {isGuest && <Notice tone="ok">Sign in, and this round moves to your account.</Notice>}
      <EndedSessionNotice />
      {joinCode !== undefined && (
        <Notice tone="ok" icon="account-group">
          Sign in or create an account, and we take you to your flight.
        </Notice>
      )}
      <SignInForm form={form} onLinkSent={setLinkEmail} />
      {route.name === 'SignIn' && !isGuest && (
        <Button
          size="large"
          variant="tonal"
          icon="qrcode"
          label="Play with a code, no account"
          onPress={() => navigation.navigate('TeeTime', { code: joinCode })}
        />
      )}
      {route.name === 'SignIn' ? (
        <TextLink
          prefix="New here?"
          label="Create an account"
          onPress={() => navigation.navigate('Register', { email: form.getValues('email') })}
        />
      ) : (
        <TextLink
          prefix="Your data:"
          label="Privacy and deletion"
          onPress={() => navigation.navigate('Privacy')}
        />
      )}
    </AuthLayout>
  );
}
