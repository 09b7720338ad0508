import type { HoleScore } from '@fairpace/domain';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/common';
import { radii, useAppTheme } from '@/theme';

import { CARD_MODES, type CardMode } from './cardModes';
import ScoreMark from './ScoreMark';
import { FAIRWAY_APPEARANCES, getRecordedFairway } from './scoreWording';

interface ScoreCellProps {
  score: HoleScore;
  mode: CardMode;
  /** One or two columns have room to name the detail. */
  columnCount: number;
}

const MARK_SIZE = 30;
const ICON_SIZE = 12;
const DOT_SIZE = 5;

/** A flight has a sixth column after a player was replaced, which leaves no room beside the marks. */
const MAX_DETAILED_COLUMN_COUNT = 5;

export default function ScoreCell({ score, mode, columnCount }: ScoreCellProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const { handicapStrokes, isLocked, status } = score;
  const fairway = mode === 'putts' ? getRecordedFairway(score) : null;
  const icon = isLocked ? 'lock' : fairway && FAIRWAY_APPEARANCES[fairway].icon;
  const detail = CARD_MODES[mode].getDetail(score);
  const isWide = columnCount === 1;
  // A hollow dot is a stroke that a plus handicap gives back.
  const dotStyle = [
    styles.dot,
    { borderColor: colors.primary },
    handicapStrokes > 0 && { backgroundColor: colors.primary },
  ];

  return (
    <View style={styles.cell}>
      <View style={styles.dots}>
        {range(Math.abs(handicapStrokes)).map((index) => (
          <View key={index} style={dotStyle} />
        ))}
      </View>
      <ScoreMark
        score={mode === 'points' && status === 'picked_up' ? { ...score, strokes: null } : score}
        size={MARK_SIZE}
      />
      {columnCount <= MAX_DETAILED_COLUMN_COUNT && (
        <View style={[styles.details, isWide ? styles.wide : styles.narrow]}>
          {icon && (
            <Icon
              name={icon}
              size={ICON_SIZE}
              color={icon === 'check' ? tones.ok.solid : colors.onSurfaceVariant}
            />
          )}
          {detail !== null && (
            <Text
              variant="figureSmall"
              allowFontScaling={false}
              numberOfLines={1}
              style={[
                styles.detail,
                { color: mode === 'putts' ? colors.onSurfaceVariant : tones.ok.text },
              ]}
            >
              {isWide ? CARD_MODES[mode].describeDetail(detail) : detail}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', gap: 2 },
  dots: { height: DOT_SIZE, flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 1, borderRadius: radii.pill },
  // The details are out of the flow, so that the mark stays centred under the player's name.
  details: {
    position: 'absolute',
    left: '100%',
    bottom: 0,
    height: MARK_SIZE,
    alignItems: 'center',
  },
  narrow: { width: 18, justifyContent: 'center' },
  wide: { width: 100, flexDirection: 'row', gap: 4, paddingLeft: 8 },
  detail: { fontSize: 15, lineHeight: 17 },
});
