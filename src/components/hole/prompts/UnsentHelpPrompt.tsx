import type { ReactElement } from 'react';

import { useActionRunner, useToast } from '@/components/common';
import { UNSENT_CALL_WORDING } from '@/components/help/helpWording';
import { usePhoneCall } from '@/components/help/usePhoneCall';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useHelpCall, useHelpDelivery } from '@/hooks/duty/useHelpCall';

import PromptCard from './PromptCard';

interface UnsentHelpPromptProps {
  callId: string;
}

export default function UnsentHelpPrompt({ callId }: UnsentHelpPromptProps): ReactElement {
  const { proShopPhone } = useActiveFlight().course;
  const { cancellation } = useHelpCall();
  const startPhoneCall = usePhoneCall();
  const runAction = useActionRunner();
  const showToast = useToast();
  useHelpDelivery(({ call }) => {
    if (call) showToast('Your call for help has been sent');
  });

  const cancelAction = {
    label: 'Cancel call',
    onPress: () => runAction({ sendRequest: () => cancellation.mutateAsync(callId) }),
  };
  return (
    <PromptCard
      content={{ ...UNSENT_CALL_WORDING, icon: 'lifebuoy' }}
      primaryAction={
        proShopPhone === null
          ? { ...cancelAction, variant: 'outlined' }
          : { label: 'Pro shop', icon: 'phone', onPress: () => startPhoneCall(proShopPhone) }
      }
      secondaryAction={proShopPhone === null ? undefined : cancelAction}
    />
  );
}
