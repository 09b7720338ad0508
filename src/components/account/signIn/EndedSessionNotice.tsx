import type { ReactElement } from 'react';

import { Notice } from '@/components/common';
import { useEndedSession } from '@/hooks/account/useSession';
import { useServices } from '@/hooks/common/useServices';

const REASON_TEXTS: Partial<Record<string, string>> = {
  password_changed: 'Your password was changed on another device.',
  address_claimed: 'Your address was confirmed by signing in on another device.',
  expired: 'Your sign-in has expired.',
};
const UNKNOWN_REASON_TEXT = 'Your sign-in is no longer valid.';
const SCORES_TEXT = 'Your scores are safe. Sign in again, and your round carries on.';

/** Explains a sign-out that the user did not ask for. */
export default function EndedSessionNotice(): ReactElement | null {
  const endedSession = useEndedSession();
  const isPhone = useServices().flightRuntime !== null;
  if (!endedSession) return null;

  const reasonText = REASON_TEXTS[endedSession.reason ?? ''] ?? UNKNOWN_REASON_TEXT;
  return (
    <Notice tone="info" icon="logout" title="You were signed out">
      {isPhone ? `${reasonText} ${SCORES_TEXT}` : reasonText}
    </Notice>
  );
}
