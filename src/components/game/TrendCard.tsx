import { mean } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import type { TrendRound } from '@/api/generated';
import LineChart from '@/components/charts/LineChart';
import { Card, Chip, Column, Notice, Row, SegmentedChoice, Text } from '@/components/common';
import { formatLocalDate } from '@/utils';

import { describeSample } from './gameWording';
import {
  calculateChange,
  COMPARED_ROUND_COUNT,
  listTrendValues,
  SCORE_TREND,
  TRENDS,
} from './trends';

interface TrendCardProps {
  rounds: TrendRound[];
}

const OPTIONS = TRENDS.map((trend) => ({ value: trend, label: trend.label }));
/** A smaller change, in strokes or percentage points, is not worth a mention. */
const MIN_CHANGE = 1;

export default function TrendCard({ rounds }: TrendCardProps): ReactElement {
  const [trend, setTrend] = useState(SCORE_TREND);
  const values = listTrendValues(trend, rounds);
  const change = calculateChange(values) ?? 0;
  const isImproving = (trend.isLowerBetter ? -change : change) >= MIN_CHANGE;
  const points = rounds.flatMap((round) => {
    const value = trend.getValue(round);
    if (value === null) return [];
    return {
      key: round.roundId,
      axisLabel: formatLocalDate(round.playDate, 'short'),
      description: `${formatLocalDate(round.playDate)}: ${trend.formatValue(value)} ${trend.unit}`,
      value,
      referenceValue: null,
    };
  });

  return (
    <Card>
      <SegmentedChoice label="Trend" options={OPTIONS} value={trend} onChange={setTrend} />
      {values.length === 0 ? (
        <Notice tone="ok" icon="lightbulb-on-outline">
          {trend.invitation}
        </Notice>
      ) : (
        <Row wrap justify="space-between">
          <Column accessible>
            <Text variant="displaySmall">{trend.formatValue(mean(values), 1)}</Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {`${trend.unit} · ${describeSample(values.length)}`}
            </Text>
          </Column>
          {isImproving && (
            <Chip tone="ok" icon="check" label={`Better in your last ${COMPARED_ROUND_COUNT}`} />
          )}
        </Row>
      )}
      {values.length === 1 && (
        <Text color="onSurfaceVariant">Play one more round, and your trend appears here.</Text>
      )}
      {values.length > 1 && (
        <LineChart
          label={trend.label}
          caption="The dashed line is your average. Tap a round for its figure."
          categories={points}
          average={mean(values)}
          isFilled
          formatTick={(value) => trend.formatValue(value)}
        />
      )}
    </Card>
  );
}
