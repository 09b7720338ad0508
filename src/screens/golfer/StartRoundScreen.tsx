import { normalizeCode } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';

import {
  Button,
  type ButtonProps,
  type ChoiceOption,
  Notice,
  SegmentedChoice,
} from '@/components/common';
import { FormError } from '@/components/forms';
import { Screen } from '@/components/layout';
import LocationExplanationDialog from '@/components/location/LocationExplanationDialog';
import JoinFields from '@/components/startRound/JoinFields';
import NewFlightFields from '@/components/startRound/NewFlightFields';
import { useJoinForm } from '@/components/startRound/useJoinForm';
import { useNewFlightForm } from '@/components/startRound/useNewFlightForm';
import { useRoundStart } from '@/components/startRound/useRoundStart';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useOptionalActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import type { RootScreenProps } from '@/navigation/types';

type Mode = 'create' | 'join';

const MODE_OPTIONS: ChoiceOption<Mode>[] = [
  { value: 'create', label: 'New flight', icon: 'golf-tee' },
  { value: 'join', label: 'Join with a code', icon: 'account-multiple-plus-outline' },
];

export default function StartRoundScreen({
  route,
  navigation,
}: RootScreenProps<'StartRound'>): ReactElement {
  const initialCode = route.params?.code;
  const [mode, setMode] = useState<Mode>(initialCode === undefined ? 'create' : 'join');
  const activeFlight = useOptionalActiveFlight();
  const isOnline = useIsOnline();
  const newFlightForm = useNewFlightForm();
  const joinForm = useJoinForm(normalizeCode(String(initialCode ?? '')));
  const { submission, answerExplanation } = useRoundStart({
    hasUnsavedInput: newFlightForm.guests.length > 0,
  });
  const isBusy = submission.isPending;

  function getAction(): ButtonProps | undefined {
    if (mode === 'create') {
      return (
        newFlightForm.course && {
          label: 'Start round',
          onPress: () => submission.mutate(newFlightForm.createRequest),
        }
      );
    }
    if (!joinForm.preview)
      return { label: 'Find flight', isBusy: joinForm.isLookingUp, onPress: joinForm.lookUpCode };
    return {
      label: joinForm.preview.type === 'event' ? 'Join event' : 'Join flight',
      isDisabled: !joinForm.canJoin,
      onPress: () => submission.mutate(joinForm.createRequest),
    };
  }

  function changeMode(nextMode: Mode): void {
    submission.reset();
    setMode(nextMode);
  }

  const action = getAction();
  return (
    <Screen
      title="Start round"
      onBack={() => navigation.popTo('HomeTabs')}
      actions={
        action && (
          <>
            <FormError error={submission.error} />
            <Button size="large" isBusy={isBusy} {...action} />
          </>
        )
      }
    >
      {activeFlight && activeFlight.progress.status !== 'finished' && !isBusy && (
        <Notice icon="golf" action={{ label: 'Open', onPress: () => navigation.popTo('Round') }}>
          {`You already have a round at ${activeFlight.flight.courseName}.`}
        </Notice>
      )}
      {!isOnline && mode === 'create' && newFlightForm.course && (
        <Notice tone="neutral" icon="cloud-off-outline" title="Offline">
          Starting needs a connection. After that, the round works without one.
        </Notice>
      )}
      <SegmentedChoice
        label="How to start"
        options={MODE_OPTIONS}
        value={mode}
        isDisabled={isBusy}
        onChange={changeMode}
      />
      {mode === 'create' ? (
        <NewFlightFields form={newFlightForm} />
      ) : (
        <JoinFields form={joinForm} shouldFocus={!initialCode} />
      )}
      {answerExplanation && <LocationExplanationDialog onAnswer={answerExplanation} />}
    </Screen>
  );
}
