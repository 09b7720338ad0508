import type { CardHole } from '@fairpace/domain';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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

/** The button's accessible name comes from its content: the heading, then each score in words. */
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
  const strokeIndexText = label === String(hole.number) && `SI ${hole.strokeIndex}`;
  const headingParts = [formatHoleTitle(label), strokeIndexText, `par ${hole.par}`, length];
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
          <View role="group" aria-label={`${compact(headingParts).join(', ')}.`}>
            <Row gap="xs" align="baseline">
              <Text
                variant="titleLarge"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
              {strokeIndexText && <Text {...captionProps}>{strokeIndexText}</Text>}
            </Row>
            <Text {...captionProps}>{joinDetails(`Par ${hole.par}`, length?.toString())}</Text>
          </View>
        }
        players={players}
        renderPlayer={(player) => (
          <View role="img" aria-label={`${describePlayer(player)}.`}>
            <ScoreCell score={player.score} mode={mode} columnCount={players.length} />
          </View>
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
