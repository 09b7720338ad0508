import { lazy, type ReactElement, Suspense } from 'react';

import { setAccountPrompt, useAccountPrompt } from '@/hooks/account/useAccountPrompt';
import { useOptionalUser } from '@/hooks/account/useSession';

// Loaded on demand, so that the console starts without the form libraries.
const PasswordDialog = lazy(() => import('./profile/PasswordDialog'));

const DESCRIPTIONS = {
  password_cleared:
    'Your address was not confirmed until now, so we removed the old password to keep the account yours. You can also keep signing in by e-mail.',
  password_reset: 'You are signed in. If you forgot your password, choose a new one now.',
};

/** Follows a sign-in by e-mail, when the API accepts a new password without the current one. */
export default function PasswordOffer(): ReactElement | null {
  const prompt = useAccountPrompt();
  const isSignedIn = useOptionalUser() !== null;
  if (!isSignedIn || prompt === null || prompt === 'account_deleted') return null;

  return (
    <Suspense>
      <PasswordDialog
        title="Set a new password?"
        description={DESCRIPTIONS[prompt]}
        dismissLabel="Not now"
        onDismiss={() => setAccountPrompt(null)}
      />
    </Suspense>
  );
}
