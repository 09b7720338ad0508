import { noop } from 'es-toolkit';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Course } from '@/api/generated';
import { Column, EmptyView, FilterChip, Row, Text } from '@/components/common';
import { CourseMap } from '@/components/map';
import { useOptionalActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { radii } from '@/theme';

import type { PreviewPhone } from '../previewPhone';
import HoleShortcuts from './HoleShortcuts';
import { useMovement } from './useMovement';

interface PositionCardProps {
  phone: PreviewPhone;
}

export default function PositionCard({ phone }: PositionCardProps): ReactElement {
  const activeFlight = useOptionalActiveFlight();
  const { position, isOnline } = useStore(phone.deviceStore);
  const movement = useMovement(phone.deviceStore);
  const [courses, setCourses] = useState<Course[]>([]);
  const [courseIndex, setCourseIndex] = useState(0);
  useEffect(() => {
    if (isOnline) phone.fetchCourses().then(setCourses, noop);
  }, [phone, isOnline]);

  const course = activeFlight?.course ?? courses[courseIndex];
  if (!course)
    return (
      <EmptyView
        illustration="map"
        title="No course yet"
        message="The map appears once the phone has reached the server."
      />
    );

  const holeNumber = activeFlight?.currentHole.number ?? 1;
  return (
    <Column gap="md" flex={1}>
      <Row justify="space-between" wrap>
        <Text variant="titleLarge">{course.name}</Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          Click the map to move the phone
        </Text>
      </Row>
      {!activeFlight && (
        <Row wrap>
          {courses.map(({ id, name }, index) => (
            <FilterChip
              key={id}
              label={name}
              isSelected={id === course.id}
              onPress={() => setCourseIndex(index)}
            />
          ))}
        </Row>
      )}
      <View style={styles.map}>
        <CourseMap
          courseId={course.id}
          holes={course.holes}
          attribution={course.attribution}
          position={position}
          onPress={movement.setPosition}
        />
      </View>
      <HoleShortcuts
        key={`${course.id}:${holeNumber}`}
        course={course}
        initialHoleNumber={holeNumber}
        teeSetId={activeFlight?.flight.plan.teeSetId ?? null}
        movement={movement}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 240, borderRadius: radii.field, overflow: 'hidden' },
});
