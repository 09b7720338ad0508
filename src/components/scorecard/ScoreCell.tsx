import type { HoleScore } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/common';
import { spacing, useAppTheme } from '@/theme';
import { formatCount } from '@/utils';

import { FAIRWAY_APPEARANCES, getRecordedFairway } from './scoreWording';
import ScoreMark from './ScoreMark';

interface ScoreCellProps {
  score: HoleScore;
  rowHeight: number;
  /** A single column names the putts and adds the penalties. */
  columnCount: number;
}

const MARK_SIZE_RATIO = 0.88;
const MAX_MARK_SIZE = 30;
const MIN_STACKED_ROW_HEIGHT = 25;
const ICON_SIZE = 12;
/** An event flight has a sixth column after a withdrawal, which leaves no room beside the marks. */
const MAX_DETAILED_COLUMN_COUNT = 5;

export default function ScoreCell({ score, rowHeight, columnCount }: ScoreCellProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const { putts, penalties, isLocked } = score;
  const fairway = getRecordedFairway(score);
  const icon = isLocked ? 'lock' : fairway && FAIRWAY_APPEARANCES[fairway].icon;
  const narrowStyle = rowHeight >= MIN_STACKED_ROW_HEIGHT ? styles.stacked : styles.inline;
  const isWide = columnCount === 1;
  const markSize = Math.min(MAX_MARK_SIZE, Math.round(rowHeight * MARK_SIZE_RATIO));
  if (columnCount > MAX_DETAILED_COLUMN_COUNT) return <ScoreMark score={score} size={markSize} />;

  return (
    <View style={styles.cell}>
      <ScoreMark score={score} size={markSize} />
      <View style={isWide ? styles.wide : narrowStyle}>
        <View style={styles.icon}>
          {icon && (
            <Icon
              name={icon}
              size={ICON_SIZE}
              color={icon === 'check' ? tones.ok.solid : colors.onSurfaceVariant}
            />
          )}
        </View>
        {putts !== null && (
          <Text
            variant="caption"
            color="onSurfaceVariant"
            allowFontScaling={false}
            style={styles.count}
          >
            {isWide ? formatCount(putts, 'putt') : putts}
          </Text>
        )}
        {isWide && penalties !== null && penalties > 0 && (
          <Text variant="caption" tone="behind" allowFontScaling={false} style={styles.count}>
            {`${penalties} pen.`}
          </Text>
        )}
      </View>
    </View>
  );
}

// The details are out of the flow, so that the mark stays centred under the player's name.
const DETAILS_POSITION = { position: 'absolute', left: '100%', alignItems: 'center' } as const;

const styles = StyleSheet.create({
  cell: { justifyContent: 'center' },
  stacked: { ...DETAILS_POSITION, width: spacing.lg },
  inline: { ...DETAILS_POSITION, width: 28, flexDirection: 'row' },
  wide: {
    ...DETAILS_POSITION,
    width: 112,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
  },
  icon: { width: ICON_SIZE },
  count: { lineHeight: ICON_SIZE },
});
