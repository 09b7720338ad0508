import { getPaceStatus, summarizeRound } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { Button, Card, Column, Icon, PaceStatusChip, Row, Text } from '@/components/common';
import { hasFlightStarted } from '@/components/round/hasFlightStarted';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import type { ActiveRound } from '@/hooks/rounds/useActiveRound';
import { useOwnCard } from '@/hooks/rounds/useOwnCard';
import { useRoundPace } from '@/hooks/rounds/useRoundPace';
import { useAppTheme } from '@/theme';
import { formatDelta } from '@/utils';

import HoleProgressBar from './HoleProgressBar';
import { describeActiveRound } from './homeWording';

interface ActiveRoundCardProps {
  round: ActiveRound;
}

const STATUS_LABELS: Record<ActiveRound['progress']['status'], string> = {
  waiting: 'Ready to tee off',
  playing: 'Round in play',
  abandoned: 'Round paused',
  finished: 'Round finished',
};

export default function ActiveRoundCard({ round }: ActiveRoundCardProps): ReactElement {
  const { colors } = useAppTheme();
  const navigation = useRootNavigation();
  const { now, deltaMin } = useRoundPace(round);
  const { roundId, flight, holes, currentHole, progress } = round;
  const totals = summarizeRound(useOwnCard());

  const hasStarted = hasFlightStarted(progress);
  const isFinished = progress.status === 'finished';
  const holeIndex = holes.findIndex(({ number }) => number === currentHole.number);
  const action = isFinished
    ? { label: 'View summary', onPress: () => navigation.navigate('RoundSummary', { roundId }) }
    : {
        label: `${hasStarted ? 'Back to' : 'Go to'} hole ${currentHole.number}`,
        onPress: () => navigation.navigate('Round'),
      };

  return (
    <Card color="brand">
      <Row justify="space-between" wrap>
        <Row gap="xs">
          <Icon name="circle" size={10} color={colors.accent} />
          <Text variant="overline" color="accent">
            {round.suspension ? 'Play suspended' : STATUS_LABELS[progress.status]}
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
        <Text color="onBrandVariant">{describeActiveRound(round, totals, now)}</Text>
      </Column>
      {!isFinished && (
        <HoleProgressBar holeCount={holes.length} currentIndex={hasStarted ? holeIndex : -1} />
      )}
      <Button variant="accent" trailingIcon="arrow-right" {...action} />
    </Card>
  );
}
