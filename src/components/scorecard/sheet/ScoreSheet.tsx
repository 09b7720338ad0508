import { getScoringMethod } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Course, Scorecard } from '@/api/generated';
import { useHasPassed } from '@/hooks/common/useHasPassed';
import { spacing } from '@/theme';

import ContestNotice from '../contests/ContestNotice';
import { listPlayerColumns, listPlayerScores } from '../playerColumns';
import HoleScoreForm from './HoleScoreForm';
import ModalSheet from './ModalSheet';
import ScoreSheetHeader from './ScoreSheetHeader';

interface ScoreSheetProps {
  scorecard: Scorecard;
  ownRoundId: string;
  holeNumber: number;
  /** For the hole's label. */
  course: Course | undefined;
  onHoleChange: (holeNumber: number) => void;
  onClose: () => void;
}

export default function ScoreSheet({
  scorecard,
  ownRoundId,
  holeNumber,
  course,
  onHoleChange,
  onClose,
}: ScoreSheetProps): ReactElement {
  const isCardClosed = useHasPassed(scorecard.editDeadline);
  const columns = listPlayerColumns(scorecard, ownRoundId);
  const players = listPlayerScores(columns, holeNumber).filter(
    ({ isPlaying, isOwn, score }) => isPlaying || isOwn || score.status !== 'unscored',
  );
  const { event } = scorecard;
  const contest = event?.contests.find((candidate) => candidate.holeNumber === holeNumber);
  const areFairwaysRanked = event !== null && getScoringMethod(event) === 'fairways';

  return (
    <ModalSheet label="Enter scores" onClose={onClose}>
      <ScoreSheetHeader
        holes={columns[0]?.card.holes ?? []}
        holeNumber={holeNumber}
        holeLabel={
          course?.holes.find(({ number }) => number === holeNumber)?.label ?? String(holeNumber)
        }
        onHoleChange={onHoleChange}
      />
      {contest && !isCardClosed && (
        <ContestNotice
          flightId={scorecard.flightId}
          contest={contest}
          players={players}
          style={styles.contest}
        />
      )}
      <HoleScoreForm
        key={holeNumber}
        flightId={scorecard.flightId}
        players={players}
        isCardClosed={isCardClosed}
        expectsDetails={
          contest !== undefined || (areFairwaysRanked && players[0]?.score.fairway !== 'na')
        }
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  contest: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
