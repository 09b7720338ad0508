import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PeriodDifference, PeriodSample } from '@/api/generated';
import { Card, Chip, Column, Row, Text } from '@/components/common';
import {
  formatCount,
  formatDelta,
  formatHoursMinutes,
  formatNumber,
  formatPercent,
  MISSING_VALUE,
} from '@/utils';

import { formatFlightCount, formatMinutes, INSUFFICIENT_DATA_MESSAGE } from '../wording';

interface DifferenceCardProps {
  result: PeriodDifference;
  periodLabel: string;
  otherPeriodLabel: string;
}

interface Measure {
  title: string;
  formatMean: (mean: number) => string;
  differenceUnit: string;
  isLowerBetter: boolean;
}

const MEASURES: Record<PeriodDifference['measure'], Measure> = {
  round_minutes: {
    title: 'Average round',
    formatMean: formatHoursMinutes,
    differenceUnit: 'min',
    isLowerBetter: true,
  },
  wait_minutes: {
    title: 'Waiting per round',
    formatMean: formatMinutes,
    differenceUnit: 'min',
    isLowerBetter: true,
  },
  within_par_time_percent: {
    title: 'Within par time',
    formatMean: (percent) => formatPercent(percent / 100),
    differenceUnit: 'points',
    isLowerBetter: false,
  },
};

function renderVerdict(
  { difference, margin }: PeriodDifference,
  { isLowerBetter }: Measure,
): ReactElement | null {
  if (difference === null) return null;
  if (margin === null) return <Chip label="Too few days to tell" />;
  if (Math.abs(difference) <= margin) return <Chip label="Within noise" />;
  const isBetter = difference < 0 === isLowerBetter;
  return (
    <Chip label={isBetter ? 'Clearly better' : 'Clearly worse'} tone={isBetter ? 'ok' : 'behind'} />
  );
}

export default function DifferenceCard({
  result,
  periodLabel,
  otherPeriodLabel,
}: DifferenceCardProps): ReactElement {
  const measure = MEASURES[result.measure];
  const { difference, margin } = result;

  const renderSample = (
    label: string,
    { mean, flightCount, dayCount }: PeriodSample,
  ): ReactElement => (
    <Row justify="space-between">
      <Column flex={1} style={styles.sample}>
        <Text variant="titleSmall">{label}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {formatFlightCount(flightCount)} on {formatCount(dayCount, 'day')}
        </Text>
      </Column>
      <Text variant="titleLarge">{mean === null ? MISSING_VALUE : measure.formatMean(mean)}</Text>
    </Row>
  );

  return (
    <Card title={measure.title} trailing={renderVerdict(result, measure)} style={styles.card}>
      <Column style={styles.sample}>
        <Text variant="displaySmall">
          {difference === null
            ? MISSING_VALUE
            : `${formatDelta(difference, 1)} ${measure.differenceUnit}`}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {difference === null && INSUFFICIENT_DATA_MESSAGE}
          {difference !== null && margin === null && 'Each period needs rounds on three days.'}
          {margin !== null &&
            `Days vary, so up to ${formatNumber(margin, 1)} ${measure.differenceUnit} can be chance.`}
        </Text>
      </Column>
      {renderSample(periodLabel, result.period)}
      {renderSample(otherPeriodLabel, result.otherPeriod)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  sample: { gap: 0 },
});
