import { listHoleScores } from '@fairpace/domain';
import { chunk, sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import type { PlayerCard } from '@/api/generated';
import { QueryView, Skeleton, Text } from '@/components/common';
import { useParticipantCard } from '@/hooks/useLeaderboard';
import { formatHandicap, joinDetails } from '@/utils';

import type { EventProps } from '../types';
import CorrectionDialog from './CorrectionDialog';
import CorrectionLog from './CorrectionLog';
import NineHoleGrid from './NineHoleGrid';

interface PlayerScorecardProps extends EventProps {
  roundId: string;
}

const HOLES_PER_NINE = 9;

export default function PlayerScorecard({
  event,
  course,
  roundId,
}: PlayerScorecardProps): ReactElement {
  const query = useParticipantCard(event.id, roundId);
  const [editedHoleNumber, setEditedHoleNumber] = useState<number>();
  const isClosed = event.status === 'closed';

  function renderCard(card: PlayerCard): ReactElement {
    const scores = sortBy(listHoleScores(card), ['holeNumber']);
    const editedScore = scores.find(({ holeNumber }) => holeNumber === editedHoleNumber);
    return (
      <>
        {chunk(scores, HOLES_PER_NINE).map((nineScores, index) => (
          <NineHoleGrid
            key={index}
            scores={nineScores}
            totalLabel={index === 0 ? 'Out' : 'In'}
            isDisabled={isClosed}
            onSelect={setEditedHoleNumber}
          />
        ))}
        <Text variant="bodySmall" color="onSurfaceVariant">
          {joinDetails(
            card.playingHandicap !== null && `Plays off ${formatHandicap(card.playingHandicap)}`,
            card.teeSetName && `${card.teeSetName} tee`,
            isClosed ? 'Reopen the event to correct a score' : 'Choose a hole to correct its score',
          )}
        </Text>
        <CorrectionLog entries={card.entries} utcOffsetMinutes={course.utcOffsetMinutes} />
        {editedScore && (
          <CorrectionDialog
            key={editedScore.holeNumber}
            eventId={event.id}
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
