import { getHoleLabel, type Timestamp } from '@fairpace/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useActionRunner } from '@/components/common';
import { useActiveFlight, useFlightActions } from '@/hooks/activeFlight/useActiveFlight';
import { formatHoleName } from '@/utils';

import PromptCard from './PromptCard';

interface StartHolePromptProps {
  offer: { holeNumber: number; startedAt: Timestamp };
}

export default function StartHolePrompt({ offer }: StartHolePromptProps): ReactElement {
  const { course, flight } = useActiveFlight();
  const { acceptStartHole, declineStartHole } = useFlightActions();
  const { mutateAsync, isPending } = useMutation({ mutationFn: acceptStartHole });
  const runAction = useActionRunner();
  const name = formatHoleName(getHoleLabel(course, offer.holeNumber));
  const plannedName = formatHoleName(getHoleLabel(course, flight.plan.startHole));

  return (
    <PromptCard
      content={{
        icon: 'golf-tee',
        title: `Did you start on ${name}?`,
        message: `Your round is set to start on ${plannedName}. Change it, and your holes and pace follow.`,
      }}
      primaryAction={{
        label: `Start on ${name}`,
        isBusy: isPending,
        onPress: () => runAction({ sendRequest: () => mutateAsync(offer) }),
      }}
      secondaryAction={{ label: 'No', isDisabled: isPending, onPress: declineStartHole }}
    />
  );
}
