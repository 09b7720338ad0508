import { type CourseDraft, getHoleLabel, type HoleScore } from '@fairpace/domain';
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Column, Icon, Row, Text } from '@/components/common';
import { FAIRWAY_APPEARANCES, getRecordedFairway } from '@/components/scorecard/scoreWording';
import { type AppTheme, radii, useAppTheme } from '@/theme';
import { abbreviateHoleLabel, formatHoleTitle, MISSING_VALUE } from '@/utils';

interface FairwayGridProps {
  /** In playing order. */
  scores: HoleScore[];
  nines: CourseDraft['nines'];
  currentHoleNumber?: number;
}

const HOLES_PER_ROW = 9;

function describeFairway({ fairway }: HoleScore): string {
  if (fairway === null) return 'not recorded';
  return fairway === 'na' ? 'par 3, not counted' : FAIRWAY_APPEARANCES[fairway].description;
}

function getCircleStyle(
  { colors, tones }: AppTheme,
  { fairway }: HoleScore,
  isCurrent: boolean,
): ViewStyle {
  if (fairway === 'hit') return { backgroundColor: tones.ok.solid };
  if (fairway === 'left' || fairway === 'right') return { backgroundColor: tones.warning.tint };
  if (isCurrent) return { borderWidth: 2, borderColor: colors.primary };
  return fairway === 'na' ? {} : { backgroundColor: colors.surfaceVariant };
}

export default function FairwayGrid({
  scores,
  nines,
  currentHoleNumber,
}: FairwayGridProps): ReactElement {
  const theme = useAppTheme();
  const { ok, warning } = theme.tones;

  function renderHole(score: HoleScore): ReactElement {
    const { holeNumber } = score;
    const label = getHoleLabel({ nines }, holeNumber);
    const fairway = getRecordedFairway(score);
    return (
      <Column
        key={holeNumber}
        accessible
        role="img"
        aria-label={`${formatHoleTitle(label)}: ${describeFairway(score)}`}
        flex={1}
        align="center"
      >
        <View
          style={[styles.circle, getCircleStyle(theme, score, holeNumber === currentHoleNumber)]}
        >
          {fairway && (
            <Icon
              name={FAIRWAY_APPEARANCES[fairway].icon}
              size={18}
              color={fairway === 'hit' ? ok.onSolid : warning.text}
            />
          )}
          {score.fairway === 'na' && <Text color="onSurfaceVariant">{MISSING_VALUE}</Text>}
        </View>
        <Text variant="caption" color="onSurfaceVariant">
          {abbreviateHoleLabel(label)}
        </Text>
      </Column>
    );
  }

  return (
    <Column gap="sm">
      {chunk(scores, HOLES_PER_ROW).map((rowScores, rowIndex) => (
        <Row key={rowIndex} gap="xs">
          {rowScores.map(renderHole)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: '100%',
    maxWidth: 40,
    aspectRatio: 1,
    marginBottom: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
