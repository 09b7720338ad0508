import { listHoleScores } from '@fairpace/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useScoreSheet } from '@/components/scorecard';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useOwnCard } from '@/hooks/activeFlight/useOwnCard';

/**
 * Opens the Round summary when the flight finishes. A flight finishes by leaving its last green,
 * usually before anyone has scored that hole, so the score sheet comes first.
 */
export function useFlightCompletion(): void {
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const { roundId, progress, currentHole } = useActiveFlight();
  const { isOpen: isScoreSheetOpen, openScoreSheet } = useScoreSheet();
  const card = useOwnCard();
  const isFinished = progress.status === 'finished';
  // Null for a flight that was opened after its finish, which stays on the screen.
  const nextStep = useRef<'score' | 'summary'>(null);

  const runNextStep = useEffectEvent(() => {
    const scoredHoles = listHoleScores(card).filter(({ status }) => status !== 'unscored');
    const isLastScoreDue =
      scoredHoles.length > 0 &&
      scoredHoles.every(({ holeNumber }) => holeNumber !== currentHole.number);

    if (nextStep.current === 'score' && isLastScoreDue) {
      nextStep.current = 'summary';
      openScoreSheet();
    } else {
      nextStep.current = null;
      navigation.reset({
        index: 1,
        routes: [{ name: 'HomeTabs' }, { name: 'RoundSummary', params: { roundId } }],
      });
    }
  });

  useEffect(() => {
    if (!isFinished) nextStep.current = 'score';
    else if (nextStep.current && isFocused && !isScoreSheetOpen) runNextStep();
  }, [isFinished, isFocused, isScoreSheetOpen]);
}
