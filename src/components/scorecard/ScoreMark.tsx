import type { HoleScore } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '@/components/common';
import { type AppTheme, radii, useAppTheme } from '@/theme';
import { MISSING_VALUE } from '@/utils';

type MarkedScore = Pick<HoleScore, 'status' | 'strokes' | 'toPar'>;

interface ScoreMarkProps {
  score: MarkedScore;
  size?: number;
}

const FONT_SIZE_RATIO = 0.7;
const CORNER_RADIUS_RATIO = 0.2;

function getShapeStyle(
  { colors, tones }: AppTheme,
  { status, toPar }: MarkedScore,
): ViewStyle & { color: string } {
  if (status === 'unscored') return { color: colors.onSurfaceVariant };
  const outline = { borderWidth: 1, borderColor: colors.onSurfaceVariant };
  if (status !== 'holed' || toPar === null)
    return { ...outline, borderStyle: 'dashed', color: colors.onSurfaceVariant };
  if (toPar <= -2)
    return {
      borderRadius: radii.pill,
      backgroundColor: tones.leader.solid,
      color: tones.leader.onSolid,
      borderWidth: 1.5,
      borderColor: colors.scoreUnderPar,
    };
  if (toPar === -1)
    return {
      borderRadius: radii.pill,
      backgroundColor: colors.scoreUnderPar,
      color: colors.onScore,
    };
  if (toPar === 0) return { color: colors.onSurface };
  if (toPar === 1) return { ...outline, color: colors.onSurface };
  return { backgroundColor: colors.scoreOverPar, color: colors.onScore };
}

/** Strokes in a circle under par, in a square over par, and in a dashed square if not holed out. */
export default function ScoreMark({ score, size = 28 }: ScoreMarkProps): ReactElement {
  const { color, ...shapeStyle } = getShapeStyle(useAppTheme(), score);
  const fontSize = Math.round(size * FONT_SIZE_RATIO);

  return (
    <View
      style={[
        styles.mark,
        { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO },
        shapeStyle,
      ]}
    >
      <Text
        variant={score.status === 'unscored' ? 'caption' : 'titleLarge'}
        allowFontScaling={false}
        style={{ color, fontSize, lineHeight: fontSize * 1.2 }}
      >
        {score.strokes ?? (score.status === 'unscored' ? '·' : MISSING_VALUE)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
});
