import { getScoringMethod, summarizeHoles } from '@fairpace/domain';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Scorecard, ScorecardEvent } from '@/api/generated';
import { Button, useActionRunner } from '@/components/common';
import { useHasPassed } from '@/hooks/common/useHasPassed';
import { useFlightActions } from '@/hooks/activeFlight/useActiveFlight';
import { formatCount, joinDetails } from '@/utils';

import { listPlayerColumns, type PlayerColumn } from './playerColumns';

interface CardConfirmationProps {
  scorecard: Scorecard;
  ownRoundId: string;
  style?: StyleProp<ViewStyle>;
}

function hasLastScore({ scores }: PlayerColumn): boolean {
  return scores.at(-1)?.status !== 'unscored';
}

function describeColumn({ label, scores }: PlayerColumn, event: ScorecardEvent): string {
  const { gross, points } = summarizeHoles(scores);
  const blankCount = scores.filter(({ strokes }) => strokes === null).length;
  return `${label}: ${joinDetails(
    formatCount(gross, 'stroke'),
    getScoringMethod(event) === 'points' && formatCount(points, 'point'),
    blankCount > 0 && `${formatCount(blankCount, 'hole')} without a score`,
  )}`;
}

/** After the last hole of an event, asks the golfer to confirm their card and those that they kept for others. */
export default function CardConfirmation({
  scorecard,
  ownRoundId,
  style,
}: CardConfirmationProps): ReactElement | null {
  const runAction = useActionRunner();
  const { confirmCard } = useFlightActions();
  const isClosed = useHasPassed(scorecard.editDeadline);
  const { event, flightId } = scorecard;
  const columns = listPlayerColumns(scorecard, ownRoundId).filter(
    (column) =>
      (column.isOwn || column.card.userId === null) &&
      column.isPlaying &&
      hasLastScore(column) &&
      column.card.confirmedAt === null,
  );
  if (!event || isClosed || columns.length === 0) return null;

  const message = `${columns.map((column) => describeColumn(column, event)).join('\n')}\n\nIf a score changes later, you confirm that card again.`;
  const title = columns.length > 1 ? 'Are these cards right?' : 'Is this card right?';

  function confirmCards(): void {
    runAction({
      confirmation: { title, message, confirmLabel: 'Confirm' },
      sendRequest: () => Promise.all(columns.map(({ card }) => confirmCard(flightId, card))),
      successMessage: 'Confirmed',
    });
  }

  return (
    <Button
      variant="tonal"
      icon="check-decagram"
      label="Confirm card"
      onPress={confirmCards}
      style={style}
    />
  );
}
