import type { ReactElement } from 'react';

import type { Scorecard } from '@/api/generated';
import { useHasPassed } from '@/hooks/useHasPassed';

import { listPlayerColumns, listPlayerScores } from '../playerColumns';
import HoleScoreForm from './HoleScoreForm';
import ModalSheet from './ModalSheet';
import ScoreSheetHeader from './ScoreSheetHeader';

interface ScoreSheetProps {
  scorecard: Scorecard;
  ownRoundId: string;
  holeNumber: number;
  isFairwayEvent?: boolean;
  onHoleChange: (holeNumber: number) => void;
  onClose: () => void;
}

export default function ScoreSheet({
  scorecard,
  ownRoundId,
  holeNumber,
  isFairwayEvent = false,
  onHoleChange,
  onClose,
}: ScoreSheetProps): ReactElement {
  const isCardClosed = useHasPassed(scorecard.editDeadline);
  const columns = listPlayerColumns(scorecard.players, ownRoundId);

  return (
    <ModalSheet label="Enter scores" onClose={onClose}>
      <ScoreSheetHeader
        holes={columns[0]?.card.holes ?? []}
        holeNumber={holeNumber}
        onHoleChange={onHoleChange}
      />
      <HoleScoreForm
        key={holeNumber}
        flightId={scorecard.flightId}
        players={listPlayerScores(columns, holeNumber)}
        isCardClosed={isCardClosed}
        isFairwayEvent={isFairwayEvent}
      />
    </ModalSheet>
  );
}
