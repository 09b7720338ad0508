import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Notice } from '@/components/common';
import { spacing } from '@/theme';

import type { PlayerScore } from '../playerColumns';
import DoneButton from './DoneButton';
import PlayerTiles from './PlayerTiles';
import ScoreDetails from './ScoreDetails';
import StrokesPad, { STROKES_PAD_HEIGHT } from './StrokesPad';
import { useHoleScoring } from './useHoleScoring';

interface HoleScoreFormProps {
  flightId: string;
  players: PlayerScore[];
  isCardClosed: boolean;
  /** Keeps the sheet open after the last score. */
  expectsDetails: boolean;
}

const CLOSED_NOTICE = {
  title: 'This card is closed',
  children:
    'Scores can be changed for 24 hours after the round, until its event closes or you leave the flight.',
};
const SCORED_NOTICE = {
  tone: 'ok',
  icon: 'check-circle-outline',
  title: 'Everyone has a score',
  children: 'To change one, tap that player first.',
} as const;

const LOCKED_NOTICE = {
  title: 'Corrected by the organiser',
  children: 'Only the organiser can change this score now.',
};

export default function HoleScoreForm({
  flightId,
  players,
  isCardClosed,
  expectsDetails,
}: HoleScoreFormProps): ReactElement | null {
  const scoring = useHoleScoring(flightId, players, expectsDetails);
  const { strokesPlayer, detailsPlayer } = scoring;
  if (!detailsPlayer) return null;

  function renderStrokes(): ReactElement {
    const noticeProps = { tone: 'neutral', icon: 'lock-outline', style: styles.notice } as const;
    if (isCardClosed) return <Notice {...noticeProps} {...CLOSED_NOTICE} />;
    if (!strokesPlayer) return <Notice {...noticeProps} {...SCORED_NOTICE} />;
    if (strokesPlayer.score.isLocked) return <Notice {...noticeProps} {...LOCKED_NOTICE} />;
    return (
      <StrokesPad
        player={strokesPlayer}
        onSelect={(strokes) => scoring.saveStrokes(strokesPlayer, strokes)}
        onPageChange={() => scoring.selectPlayer(strokesPlayer)}
      />
    );
  }

  return (
    <Column gap="md">
      <Column gap="sm" style={styles.inset}>
        {scoring.hasSaveFailed && (
          <Notice tone="behind" title="That score was not saved">
            Free up some storage on this phone, then enter it again.
          </Notice>
        )}
        <PlayerTiles
          players={players}
          selectedPlayer={strokesPlayer}
          onSelect={scoring.selectPlayer}
        />
        {renderStrokes()}
      </Column>
      <ScoreDetails
        player={detailsPlayer}
        isDisabled={isCardClosed || detailsPlayer.score.isLocked}
        onChange={(changes) => scoring.saveChanges(detailsPlayer, changes)}
        onClear={() => scoring.clearScore(detailsPlayer)}
        onUndo={scoring.undoChange}
      />
      <Column style={styles.inset}>
        <DoneButton isAutoClosing={scoring.isAutoClosing} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.lg },
  // As tall as the pad that it replaces, so that the player tiles stay under the thumb.
  notice: { minHeight: STROKES_PAD_HEIGHT, alignContent: 'center' },
});
