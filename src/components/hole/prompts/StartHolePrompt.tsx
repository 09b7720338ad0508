import { getHoleLabel, type Timestamp } from '@fairpace/domain';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useActionRunner } from '@/components/common';
import { useActiveFlight, useFlightActions } from '@/hooks/activeFlight/useActiveFlight';
import { formatHoleName } from '@/utils';

import PromptCard from './PromptCard';
import { useStartHoleToast } from '../useUndoToast';

interface StartHolePromptProps {
  offer: { holeNumber: number; startedAt: Timestamp };
}

export default function StartHolePrompt({ offer }: StartHolePromptProps): ReactElement {
  const { course, flight } = useActiveFlight();
  const { acceptStartHole, declineStartHole } = useFlightActions();
  const { mutateAsync, isPending } = useMutation({ mutationFn: acceptStartHole });
  const runAction = useActionRunner();
  const showStartHoleToast = useStartHoleToast();
  const name = formatHoleName(getHoleLabel(course, offer.holeNumber));
  const plannedName = formatHoleName(getHoleLabel(course, flight.plan.startHole));

  async function acceptOffer(): Promise<void> {
    await mutateAsync(offer);
    showStartHoleToast(flight.plan.startHole);
  }

  return (
    <PromptCard
      content={{
        icon: 'golf-tee',
        title: `Did you start on ${name}?`,
        message: `Your round is set to start on ${plannedName}. Change it, and your holes, scores and pace follow.`,
      }}
      primaryAction={{
        label: `Start on ${name}`,
        isBusy: isPending,
        onPress: () => runAction({ sendRequest: acceptOffer }),
      }}
      secondaryAction={{ label: 'No', isDisabled: isPending, onPress: declineStartHole }}
    />
  );
}
