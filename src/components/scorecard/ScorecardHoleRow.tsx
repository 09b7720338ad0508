import type { CardHole } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text, Touchable } from '@/components/common';
import { useAppTheme } from '@/theme';
import { formatHoleTitle, joinDetails } from '@/utils';

import { CARD_MODES, type CardMode } from './cardModes';
import { listPlayerScores, type PlayerColumn, type PlayerScore } from './playerColumns';
import ScorecardRow, { MAX_GRID_FONT_SCALE } from './ScorecardRow';
import ScoreCell from './ScoreCell';
import { describeScore } from './scoreWording';

interface ScorecardHoleRowProps {
  hole: CardHole;
  label: string;
  /** In the user's unit. Undefined until the course has loaded. */
  length: number | undefined;
  columns: PlayerColumn[];
  mode: CardMode;
  isCurrent: boolean;
  onPress: () => void;
}

export const ROW_HEIGHT = 48;

export default function ScorecardHoleRow({
  hole,
  label,
  length,
  columns,
  mode,
  isCurrent,
  onPress,
}: ScorecardHoleRowProps): ReactElement {
  const { colors } = useAppTheme();
  const players = listPlayerScores(columns, hole.number);
  const captionProps = {
    variant: 'caption',
    color: 'onSurfaceVariant',
    allowFontScaling: false,
    numberOfLines: 1,
  } as const;

  function describePlayer(player: PlayerScore): string {
    const detail = mode === 'putts' ? null : CARD_MODES[mode].getDetail(player.score);
    const description = `${player.label}: ${describeScore(player.score)}`;
    return detail === null
      ? description
      : `${description}, ${CARD_MODES[mode].describeDetail(detail)}`;
  }

  return (
    <Touchable
      aria-label={[
        `${formatHoleTitle(label)}, par ${hole.par}`,
        ...players.map(describePlayer),
      ].join('. ')}
      isCurrent={isCurrent}
      onPress={onPress}
      style={[
        styles.row,
        {
          borderColor: colors.outlineVariant,
          backgroundColor: isCurrent ? colors.selected : colors.surface,
        },
      ]}
    >
      <ScorecardRow
        heading={
          <>
            <Row gap="xs" align="baseline">
              <Text
                variant="titleLarge"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
              {label === String(hole.number) && (
                <Text {...captionProps}>{`SI ${hole.strokeIndex}`}</Text>
              )}
            </Row>
            <Text {...captionProps}>{joinDetails(`Par ${hole.par}`, length?.toString())}</Text>
          </>
        }
        players={players}
        renderPlayer={({ score }) => (
          <ScoreCell score={score} mode={mode} columnCount={players.length} />
        )}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    height: ROW_HEIGHT,
    justifyContent: 'center',
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  label: { flexShrink: 1, lineHeight: 22 },
});
