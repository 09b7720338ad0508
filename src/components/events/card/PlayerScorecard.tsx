import { getScoringMethod, HOLES_PER_NINE, listCountedScores } from '@fairpace/domain';
import { groupBy, sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import type { PlayerCard } from '@/api/generated';
import { QueryView, Skeleton, Text } from '@/components/common';
import { useParticipantCard } from '@/hooks/events/useLeaderboard';
import { formatHandicap, joinDetails } from '@/utils';

import type { EventProps } from '../types';
import CorrectionDialog from './CorrectionDialog';
import CorrectionLog from './CorrectionLog';
import NineHoleGrid from './NineHoleGrid';

interface PlayerScorecardProps extends EventProps {
  roundId: string;
}

export default function PlayerScorecard({
  event,
  course,
  roundId,
}: PlayerScorecardProps): ReactElement {
  const query = useParticipantCard(event.id, roundId);
  const [editedHoleNumber, setEditedHoleNumber] = useState<number>();
  const isClosed = event.status === 'closed';

  function renderCard(card: PlayerCard): ReactElement {
    const scores = sortBy(listCountedScores(card, event), ['holeNumber']);
    const editedScore = scores.find(({ holeNumber }) => holeNumber === editedHoleNumber);
    return (
      <>
        {Object.entries(
          groupBy(scores, ({ holeNumber }) => (holeNumber <= HOLES_PER_NINE ? 'Out' : 'In')),
        ).map(([totalLabel, nineScores]) => (
          <NineHoleGrid
            key={totalLabel}
            scores={nineScores}
            course={course}
            totalLabel={totalLabel}
            showsPoints={getScoringMethod(event) === 'points'}
            isDisabled={isClosed}
            onSelect={setEditedHoleNumber}
          />
        ))}
        <Text variant="bodySmall" color="onSurfaceVariant">
          {joinDetails(
            card.playingHandicap !== null && `Plays off ${formatHandicap(card.playingHandicap)}`,
            card.teeSetName && `${card.teeSetName} tee`,
            card.confirmedAt !== null && 'Card confirmed',
            isClosed ? 'Reopen the event to correct a score' : 'Choose a hole to correct its score',
          )}
        </Text>
        <CorrectionLog entries={card.entries} course={course} />
        {editedScore && (
          <CorrectionDialog
            key={editedScore.holeNumber}
            event={event}
            card={card}
            score={editedScore}
            onDismiss={() => setEditedHoleNumber(undefined)}
          />
        )}
      </>
    );
  }

  return (
    <QueryView query={query} skeleton={<Skeleton height={290} radius="banner" />}>
      {renderCard}
    </QueryView>
  );
}
