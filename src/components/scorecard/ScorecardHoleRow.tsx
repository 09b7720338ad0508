import type { CardHole } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { useAppTheme } from '@/theme';

import { listPlayerScores, type PlayerColumn } from './playerColumns';
import ScorecardRow, { MAX_GRID_FONT_SCALE } from './ScorecardRow';
import ScoreCell from './ScoreCell';
import { describeScore } from './scoreWording';

interface ScorecardHoleRowProps {
  hole: CardHole;
  columns: PlayerColumn[];
  height: number;
  isCurrent: boolean;
  onPress: () => void;
}

function renderHoleDetail(value: number): ReactElement {
  return (
    <Text variant="bodySmall" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
      {value}
    </Text>
  );
}

export default function ScorecardHoleRow({
  hole,
  columns,
  height,
  isCurrent,
  onPress,
}: ScorecardHoleRowProps): ReactElement {
  const { colors } = useAppTheme();
  const players = listPlayerScores(columns, hole.number);
  const descriptions = players.map(({ label, score }) => `${label}: ${describeScore(score)}`);

  return (
    <Touchable
      aria-label={[`Hole ${hole.number}, par ${hole.par}`, ...descriptions].join('. ')}
      isCurrent={isCurrent}
      onPress={onPress}
      style={[
        styles.row,
        {
          height,
          borderColor: colors.outlineVariant,
          backgroundColor: isCurrent ? colors.selected : colors.surface,
        },
      ]}
    >
      <ScorecardRow
        hole={
          <Text
            variant="figureSmall"
            maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
            style={styles.holeNumber}
          >
            {hole.number}
          </Text>
        }
        par={renderHoleDetail(hole.par)}
        strokeIndex={renderHoleDetail(hole.strokeIndex)}
        players={players}
        renderPlayer={({ score }) => (
          <ScoreCell score={score} rowHeight={height} columnCount={players.length} />
        )}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
  holeNumber: { fontSize: 16 },
});
