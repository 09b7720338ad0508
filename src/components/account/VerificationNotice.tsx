import type { ReactElement } from 'react';

import { Notice, useActionRunner } from '@/components/common';
import { useSendVerificationLink } from '@/hooks/account/useAccount';

export default function VerificationNotice(): ReactElement {
  const sendLink = useSendVerificationLink();
  const runAction = useActionRunner();

  return (
    <Notice
      tone="warning"
      icon="email-alert-outline"
      title="Confirm your e-mail address"
      action={{
        label: 'Send the link again',
        isBusy: sendLink.isPending,
        onPress: () =>
          runAction({
            sendRequest: () => sendLink.mutateAsync(),
            successMessage: 'Link sent. Check your e-mail.',
          }),
      }}
    >
      Open the link that we sent you, so that events can find your flight.
    </Notice>
  );
}
