import type { ReactElement } from 'react';

import { Notice, Strong } from '@/components/common';
import { useOptionalUser } from '@/hooks/account/useSession';

interface SignedInNoticeProps {
  /** The address that the link signs in, if it is known. */
  linkEmail?: string;
}

/** Warns that redeeming a link can replace the current session. */
export default function SignedInNotice({ linkEmail }: SignedInNoticeProps): ReactElement | null {
  const user = useOptionalUser();
  if (!user || user.email === linkEmail) return null;

  return (
    <Notice>
      You are signed in as <Strong>{user.email}</Strong>. If you continue, you switch to the account
      that this link was sent to.
    </Notice>
  );
}
