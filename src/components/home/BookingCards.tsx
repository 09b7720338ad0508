import { MS_PER_MINUTE } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { Button, Card, Column, Row, Text } from '@/components/common';
import { describeStart } from '@/components/teeTimes/teeTimeWording';
import { useOwnBookings } from '@/hooks/bookings/useTeeTimes';
import { useNow } from '@/hooks/common/useNow';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { formatClockTime, formatRelativeDate, toLocalDate } from '@/utils';

/** The bookings that a club's tee sheet lists under the user's address. */
export default function BookingCards(): ReactElement[] {
  const navigation = useRootNavigation();
  const now = useNow(MS_PER_MINUTE);

  return useOwnBookings().map((booking, index) => {
    const { code, ownName, teeTime, utcOffsetMinutes, courseName, playerNames } = booking;
    const date = toLocalDate(teeTime, utcOffsetMinutes);
    const today = toLocalDate(now, utcOffsetMinutes);
    return (
      <Card key={code}>
        <Row gap="lg">
          <Column>
            <Text variant="overline" color="onSurfaceVariant">
              {formatRelativeDate(date, today)}
            </Text>
            <Text variant="displaySmall">{formatClockTime(teeTime, utcOffsetMinutes)}</Text>
          </Column>
          <Column flex={1}>
            <Text variant="titleMedium" headingLevel={2}>
              {courseName}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {describeStart(booking)}
            </Text>
            <Text variant="bodySmall" color="onSurfaceVariant">
              {playerNames.join(', ')}
            </Text>
          </Column>
        </Row>
        {date <= today && (
          <Button
            variant={index === 0 ? 'primary' : 'outlined'}
            label="Open my booking"
            trailingIcon="arrow-right"
            onPress={() => navigation.navigate('TeeTime', { code, playerName: ownName })}
          />
        )}
      </Card>
    );
  });
}
