import { listEventHoleNumbers } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';

import { Button, Card, Column, Text, TileGrid } from '@/components/common';
import { formatCourseHoleRanges, formatEventFormat, formatLocalDate, MISSING_VALUE } from '@/utils';

import type { EventProps } from '../types';
import EditEventDialog from './EditEventDialog';
import { findTeeSetName } from './teeSetOptions';

export default function EventDetailsCard({ event, course }: EventProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const details = {
    Name: event.name,
    Date: formatLocalDate(event.date, 'withYear'),
    Course: event.courseName,
    Holes: formatCourseHoleRanges(course, listEventHoleNumbers(event)),
    Format: formatEventFormat(event),
    Tee: findTeeSetName(course.teeSets, event.teeSetId) ?? MISSING_VALUE,
    Allowance: `${event.handicapAllowancePercent}% of handicap`,
  };

  return (
    <Card
      title="Details"
      trailing={
        <Button
          variant="outlined"
          icon="pencil-outline"
          label="Edit"
          isDisabled={event.status === 'closed'}
          onPress={() => setIsEditing(true)}
        />
      }
    >
      <TileGrid minTileWidth={140}>
        {Object.entries(details).map(([label, value]) => (
          <Column key={label}>
            <Text variant="overline" color="onSurfaceVariant">
              {label}
            </Text>
            <Text variant="titleMedium">{value}</Text>
          </Column>
        ))}
      </TileGrid>
      {isEditing && (
        <EditEventDialog event={event} course={course} onDismiss={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
