import { FORMAT_RULES, getRankedValue, isTeamFormat, scoreCompetitor } from '@fairpace/domain';
import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ScorecardEvent } from '@/api/generated';
import { Row, Text } from '@/components/common';
import { spacing } from '@/theme';
import { describeRankedValue } from '@/utils';

import type { PlayerColumn } from './playerColumns';
import { MAX_GRID_FONT_SCALE } from './ScorecardRow';

interface SideTotalsProps {
  event: ScorecardEvent;
  columns: PlayerColumn[];
}

/** The better-ball score of each side of a four-ball. Renders nothing in another format. */
export default function SideTotals({ event, columns }: SideTotalsProps): ReactElement | null {
  if (!isTeamFormat(event.format) || FORMAT_RULES[event.format].hasSharedBall) return null;
  return (
    <Row justify="space-between" style={styles.row}>
      {Object.entries(groupBy(columns, ({ card }) => `side ${card.teamNumber}`)).map(
        ([key, side]) => {
          const score = scoreCompetitor(
            side.map(({ card }) => card),
            event,
          );
          return (
            <Row key={key} accessible gap="xs" align="baseline" style={styles.shrink}>
              <Text
                variant="bodySmall"
                color="onSurfaceVariant"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
                style={styles.shrink}
              >
                {side.map(({ label }) => label).join(' & ')}
              </Text>
              <Text variant="figureSmall" tone="ok" maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
                {score.isNoReturn
                  ? 'No return'
                  : describeRankedValue(getRankedValue(score, event), event)}
              </Text>
            </Row>
          );
        },
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  shrink: { flexShrink: 1 },
});
