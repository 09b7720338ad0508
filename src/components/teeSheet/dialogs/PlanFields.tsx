import { MAX_PLAYERS_PER_FLIGHT } from '@fairpace/domain';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { TeeSheet } from '@/api/generated';
import { Row } from '@/components/common';
import {
  HOLE_COUNT_OPTIONS,
  SegmentedField,
  Select,
  SelectField,
  SwitchField,
} from '@/components/forms';

import { formatTeeName } from '../sheetWording';
import type { PlanValues } from './bookingForms';

interface PlanFieldsProps {
  sheet: TeeSheet;
  /** A group on the course keeps its holes. */
  hasStarted?: boolean;
}

const PLAYER_COUNT_OPTIONS = range(1, MAX_PLAYERS_PER_FLIGHT + 1).map((value) => ({
  value,
  label: String(value),
}));

/** Where and how a group plays. Render it inside the form's `FormProvider`. */
export default function PlanFields({ sheet, hasStarted = false }: PlanFieldsProps): ReactElement {
  const { control, setValue } = useFormContext<PlanValues>();
  const courseId = useWatch({ control, name: 'courseId' });
  const listHoles = (id: string): TeeSheet['courses'][number]['holes'] =>
    sheet.courses.find((course) => course.id === id)?.holes ?? [];
  const holes = listHoles(courseId);

  function changeCourse(newCourseId: string): void {
    setValue('courseId', newCourseId, { shouldDirty: true });
    setValue('startHole', 1);
    setValue('holeCount', listHoles(newCourseId).length === 9 ? 9 : 18);
  }

  return (
    <>
      {!hasStarted && sheet.courses.length > 1 && (
        <Select
          label="Course"
          options={sheet.courses.map(({ id, name }) => ({ value: id, label: name }))}
          value={courseId}
          onChange={changeCourse}
        />
      )}
      {!hasStarted && (
        <Row gap="md" align="flex-start">
          <SelectField
            control={control}
            name="startHole"
            label="Start"
            options={holes.map(({ number }) => ({
              value: number,
              label: formatTeeName(sheet, { courseId, startHole: number }),
            }))}
            style={styles.field}
          />
          <SelectField
            control={control}
            name="holeCount"
            label="Plays"
            options={HOLE_COUNT_OPTIONS.filter(({ value }) => value <= holes.length)}
            style={styles.field}
          />
        </Row>
      )}
      <SwitchField control={control} name="usesCarts" label="In carts" />
      <SegmentedField
        control={control}
        name="playerCount"
        label="Players"
        options={PLAYER_COUNT_OPTIONS}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
