import type { ReactElement } from 'react';

import { Notice, useResultToast } from '@/components/common';
import { useSendVerificationLink } from '@/hooks/useAccount';

export default function VerificationNotice(): ReactElement {
  const sendLink = useSendVerificationLink();
  const showResult = useResultToast();

  return (
    <Notice
      tone="warning"
      icon="email-alert-outline"
      title="Confirm your e-mail address"
      action={{
        label: 'Send the link again',
        isBusy: sendLink.isPending,
        onPress: () => showResult(sendLink.mutateAsync(), 'Link sent. Check your e-mail.'),
      }}
    >
      Open the link that we sent you, so that events can find your flight.
    </Notice>
  );
}
