import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useConfirm, useToast } from '@/components/common';
import { useFlightInvitation } from '@/components/players/useFlightInvitation';
import { useUnsavedChangesGuard } from '@/hooks/common/useUnsavedChangesGuard';
import {
  type EnterFlightResult,
  type EnterFlightRequest,
  useEnterFlight,
} from '@/hooks/flights/useEnterFlight';
import { useLocationAccess } from '@/hooks/location/useLocation';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';

/** Resolves to null when the form shows a validation message. */
type RequestFactory = () => Promise<EnterFlightRequest | null>;
type ExplanationResolver = (isAccepted: boolean) => void;

interface RoundStart {
  submission: UseMutationResult<EnterFlightResult | null, Error, RequestFactory>;
  /** Set while the location explanation must be shown. */
  answerExplanation: ExplanationResolver | null;
}

/** Explains and requests location access, enters the flight, and opens the round. */
export function useRoundStart({ hasUnsavedInput }: { hasUnsavedInput: boolean }): RoundStart {
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { shareCode } = useFlightInvitation();
  const { access, requestAccess } = useLocationAccess();
  const [answerExplanation, setAnswerExplanation] = useState<ExplanationResolver | null>(null);
  const enterFlight = useEnterFlight(() =>
    confirm({
      title: 'Leave your current flight?',
      message: 'You can be in one flight at a time. Your scores so far are kept.',
      confirmLabel: 'Leave and continue',
      isDestructive: true,
    }),
  );

  async function explainLocation(): Promise<void> {
    Keyboard.dismiss();
    const isAccepted = await new Promise<boolean>((resolve) => setAnswerExplanation(() => resolve));
    setAnswerExplanation(null);
    if (isAccepted) await requestAccess();
  }

  async function startRound(createRequest: RequestFactory): Promise<EnterFlightResult | null> {
    // First, because the position decides whether the form asks for a tee time.
    if (access === 'undetermined') await explainLocation();
    const request = await createRequest();
    if (!request) return null;

    const result = await enterFlight(request);
    // Otherwise the Hole view opens, which shows the code.
    if (!result.isTracking) {
      showToast(`Your flight code is ${result.flight.code}`, {
        action: { label: 'Share', onPress: () => shareCode(result.flight) },
      });
    }
    return result;
  }

  const submission = useMutation({ mutationFn: startRound });
  const isTracking = submission.data?.isTracking;
  useUnsavedChangesGuard(hasUnsavedInput && !submission.isPending && !submission.data);
  // An effect, because the navigator has the Round route only after it has rendered the open flight.
  useEffect(() => {
    if (isTracking === undefined) return;
    navigation.reset({
      routes: isTracking ? [{ name: 'HomeTabs' }, { name: 'Round' }] : [{ name: 'HomeTabs' }],
    });
  }, [navigation, isTracking]);

  return { submission, answerExplanation };
}
