import { getPaceStatus, summarizeRound } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { Button, Card, Column, Icon, PaceStatusChip, Row, Text } from '@/components/common';
import { hasFlightStarted } from '@/components/activeFlight/hasFlightStarted';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import type { ActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useOwnCard } from '@/hooks/activeFlight/useOwnCard';
import { useLocalPace } from '@/hooks/activeFlight/useLocalPace';
import { useAppTheme } from '@/theme';
import { formatDelta, formatHoleName } from '@/utils';

import HoleProgressBar from './HoleProgressBar';
import { describeActiveFlight } from './homeWording';

interface ActiveFlightCardProps {
  activeFlight: ActiveFlight;
}

const STATUS_LABELS: Record<ActiveFlight['progress']['status'], string> = {
  waiting: 'Ready to tee off',
  playing: 'Round in play',
  abandoned: 'Round paused',
  finished: 'Round finished',
};

export default function ActiveFlightCard({ activeFlight }: ActiveFlightCardProps): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useRootNavigation();
  const { now, deltaMin } = useLocalPace(activeFlight);
  const { roundId, flight, holes, currentHole, progress } = activeFlight;
  const totals = summarizeRound(useOwnCard());

  const hasStarted = hasFlightStarted(progress);
  const isFinished = progress.status === 'finished';
  const holeIndex = holes.findIndex(({ number }) => number === currentHole.number);
  const action = isFinished
    ? { label: 'View summary', onPress: () => navigation.navigate('RoundSummary', { roundId }) }
    : {
        label: `${hasStarted ? 'Back to' : 'Go to'} ${formatHoleName(currentHole.label)}`,
        onPress: () => navigation.navigate('Round'),
      };

  return (
    <Card color="brand">
      <Row justify="space-between" wrap>
        <Row gap="xs">
          <Icon name="circle" size={10} color={colors.accent} />
          <Text variant="overline" color="accent">
            {activeFlight.suspension ? 'Play suspended' : STATUS_LABELS[progress.status]}
          </Text>
        </Row>
        {hasStarted && (
          <PaceStatusChip
            status={flight.pace.delayCause === 'flight_ahead' ? 'waiting' : getPaceStatus(deltaMin)}
            label={`${formatDelta(deltaMin)} min`}
          />
        )}
      </Row>
      <Column>
        <Text variant="headlineMedium" color="onBrand" headingLevel={2} numberOfLines={2}>
          {flight.event?.name ?? flight.courseName}
        </Text>
        <Text color="onBrandVariant">{describeActiveFlight(activeFlight, totals, now)}</Text>
      </Column>
      {!isFinished && (
        <HoleProgressBar holeCount={holes.length} currentIndex={hasStarted ? holeIndex : -1} />
      )}
      <Button variant="accent" trailingIcon="arrow-right" {...action} />
    </Card>
  );
}
