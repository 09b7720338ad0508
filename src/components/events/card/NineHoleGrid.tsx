import { type FairwayResult, getHoleLabel, type HoleScore, summarizeHoles } from '@fairpace/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  Icon,
  type IconName,
  Row,
  Text,
  Touchable,
  useBreakpoint,
} from '@/components/common';
import ScoreMark from '@/components/scorecard/ScoreMark';
import { radii, spacing, useAppTheme } from '@/theme';
import {
  abbreviateHoleLabel,
  formatCount,
  formatHoleTitle,
  formatScoreToPar,
  MISSING_VALUE,
  type NamedNines,
} from '@/utils';

import { describeHoleResult } from './holeResults';

interface NineHoleGridProps {
  scores: HoleScore[];
  course: NamedNines;
  totalLabel: string; /** In place of the putts. */
  showsPoints: boolean;
  isDisabled: boolean;
  onSelect: (holeNumber: number) => void;
}

const FAIRWAY_ICONS: Partial<Record<FairwayResult, IconName>> = {
  hit: 'check-bold',
  left: 'arrow-top-left',
  right: 'arrow-top-right',
};

/** Nine holes and their total: one row of ten cells, or two rows of five on a phone. */
export default function NineHoleGrid({
  scores,
  course,
  totalLabel,
  showsPoints,
  isDisabled,
  onSelect,
}: NineHoleGridProps): ReactElement {
  const { colors, tones } = useAppTheme();
  const cellStyle = useBreakpoint() === 'compact' ? styles.compactCell : styles.cell;
  const totals = summarizeHoles(scores);

  function renderHeader(title: string, par: number): ReactElement {
    return (
      <Column align="center" style={[styles.header, { backgroundColor: colors.brand }]}>
        <Text variant="titleLarge" color="onBrand">
          {title}
        </Text>
        <Text variant="caption" color="onBrandVariant">
          Par {par}
        </Text>
      </Column>
    );
  }

  function renderHole(score: HoleScore): ReactElement {
    const label = getHoleLabel(course, score.holeNumber);
    const fairwayIcon = score.fairway && FAIRWAY_ICONS[score.fairway];
    return (
      <Touchable
        key={score.holeNumber}
        disabled={isDisabled}
        onPress={() => onSelect(score.holeNumber)}
        style={[cellStyle, score.isLocked && { backgroundColor: tones.info.tint }]}
      >
        <View role="group" aria-label={`${formatHoleTitle(label)}, par ${score.par}:`}>
          {renderHeader(abbreviateHoleLabel(label), score.par)}
        </View>
        <View role="img" aria-label={describeHoleResult(score)}>
          <View style={styles.score}>
            <ScoreMark score={score} size={34} />
          </View>
          <Row wrap gap="xs" rowGap={0} justify="center" style={styles.details}>
            {fairwayIcon && (
              <Icon
                name={fairwayIcon}
                size={12}
                color={score.fairway === 'hit' ? tones.ok.text : undefined}
              />
            )}
            {showsPoints && score.points !== null && (
              <Text variant="caption" tone="ok">
                {formatCount(score.points, 'pt')}
              </Text>
            )}
            {!showsPoints && score.putts !== null && (
              <Text variant="caption" color="onSurfaceVariant">
                {formatCount(score.putts, 'putt')}
              </Text>
            )}
          </Row>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={[styles.grid, { borderColor: colors.outlineVariant }]}>
      {scores.map(renderHole)}
      <View style={[cellStyle, { backgroundColor: colors.surfaceVariant }]}>
        {renderHeader(totalLabel, totals.par)}
        <View style={styles.score}>
          <Text variant="headlineMedium">{totals.thru > 0 ? totals.gross : MISSING_VALUE}</Text>
        </View>
        {totals.thru > 0 && (
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {showsPoints ? formatCount(totals.points, 'pt') : formatScoreToPar(totals.toPar)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: radii.banner,
    overflow: 'hidden',
  },
  // Each basis is below the cell's share, so that rounding cannot wrap the last cell of a row.
  cell: { flexGrow: 1, flexBasis: '9.5%' },
  compactCell: { flexGrow: 1, flexBasis: '19%' },
  header: { paddingVertical: spacing.xs },
  score: { minHeight: 52, alignItems: 'center', justifyContent: 'center', paddingTop: spacing.sm },
  details: { minHeight: 22, paddingBottom: spacing.sm },
});
