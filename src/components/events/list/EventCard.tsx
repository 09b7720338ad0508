import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventDetail } from '@/api/generated';
import { Card, Column, Icon, Row, Text, useBreakpoint } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';
import {
  formatCount,
  formatEventFormat,
  formatLocalDate,
  formatNumber,
  joinDetails,
} from '@/utils';

import EventStatusChip from '../EventStatusChip';

interface EventCardProps {
  event: EventDetail;
  onPress: () => void;
}

const COLORS = {
  live: { card: 'brand', date: 'brandRaised', text: 'onBrand', detail: 'onBrandVariant' },
  other: { card: 'surface', date: 'surfaceVariant', text: 'onSurface', detail: 'onSurfaceVariant' },
} as const;

export default function EventCard({ event, onPress }: EventCardProps): ReactElement {
  const { colors } = useAppTheme();
  const isCompact = useBreakpoint() === 'compact';
  const { card, date, text, detail } = event.status === 'live' ? COLORS.live : COLORS.other;
  const [day, ...monthAndYear] = formatLocalDate(event.date, 'withYear').split(' ');
  const counts = { Players: event.participantCount, Flights: event.flightCount };

  return (
    <Card color={card} onPress={onPress}>
      <Row gap="lg">
        <Column align="center" style={[styles.date, { backgroundColor: colors[date] }]}>
          <Text variant="headlineLarge" color={text}>
            {day}
          </Text>
          <Text variant="caption" color={detail}>
            {monthAndYear.join(' ')}
          </Text>
        </Column>
        <Column flex={1} gap="xs" align="flex-start">
          <Text variant="headlineSmall" color={text} numberOfLines={2}>
            {event.name}
          </Text>
          <Text variant="bodySmall" color={detail}>
            {joinDetails(
              formatEventFormat(event),
              event.courseName,
              isCompact && formatCount(event.participantCount, 'player'),
            )}
          </Text>
          {isCompact && <EventStatusChip event={event} />}
        </Column>
        {!isCompact && (
          <>
            <EventStatusChip event={event} />
            {Object.entries(counts).map(([label, count]) => (
              <Column key={label} align="flex-end" style={styles.count}>
                <Text variant="headlineMedium" color={text}>
                  {formatNumber(count)}
                </Text>
                <Text variant="overline" color={detail}>
                  {label}
                </Text>
              </Column>
            ))}
          </>
        )}
        <Icon name="chevron-right" size={24} color={colors[detail]} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  date: { minWidth: 72, padding: spacing.sm, borderRadius: radii.field },
  count: { minWidth: 72 },
});
