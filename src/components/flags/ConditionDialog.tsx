import {
  calculateLineLengthMeters,
  findConditionProblem,
  findPointAlongLine,
  type Hole,
  type HoleCondition,
  type LatLng,
} from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { uniqBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import type { Course } from '@/api/generated';
import { Row, useToast } from '@/components/common';
import { FormDialog, SegmentedField, Select, useEditForm } from '@/components/forms';
import { DateField } from '@/components/forms/dates';
import { useSaveCondition } from '@/hooks/courses/useConditions';
import { useCourseToday } from '@/hooks/courses/useCourseToday';
import { formatHoleTitle } from '@/utils';

import TemporaryGreenPicker from './TemporaryGreenPicker';

interface ConditionDialogProps {
  course: Course;
  /** The first day of a new condition. */
  date: string;
  /** Undefined for a new condition. */
  condition?: HoleCondition;
  onDismiss: () => void;
}

const DEFAULT_GREEN_ADVANCE_METERS = 35;

const TYPE_OPTIONS = [
  { value: 'closed', label: 'Closed' },
  { value: 'temporary_green', label: 'Temporary green' },
];

const HINTS = {
  closed:
    'Flights pass over the hole, and it leaves their cards. In an event that has started, its organiser decides.',
  temporary_green: 'Distances, hole changes and the flag use this green instead.',
};

function getDefaultGreenCentre({ centreLine }: Hole): LatLng {
  return findPointAlongLine(
    centreLine,
    calculateLineLengthMeters(centreLine) - DEFAULT_GREEN_ADVANCE_METERS,
  );
}

export default function ConditionDialog({
  course,
  date,
  condition,
  onDismiss,
}: ConditionDialogProps): ReactElement {
  const showToast = useToast();
  const today = useCourseToday();
  const save = useSaveCondition(course.id);
  const schema = z.custom<HoleCondition>().superRefine((values, context) => {
    const problem = findConditionProblem(values, { ...course, today });
    if (problem)
      context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
  });
  const [newCondition] = useState<HoleCondition>(() => ({
    id: randomUUID(),
    holeId: '',
    type: 'closed',
    firstDate: date,
    lastDate: date,
    greenCentre: null,
  }));
  const { control, handleSubmit, setValue, formState } = useEditForm<HoleCondition>({
    resolver: zodResolver(schema),
    values: condition ?? newCondition,
  });
  const [holeId, type, greenCentre] = useWatch({
    control,
    name: ['holeId', 'type', 'greenCentre'],
  });
  const hole = course.holes.find(({ id }) => id === holeId);
  const editOptions = { shouldDirty: true, shouldValidate: formState.isSubmitted };

  function selectHole(selectedHole: Hole): void {
    setValue('greenCentre', getDefaultGreenCentre(selectedHole), editOptions);
    setValue('holeId', selectedHole.id, editOptions);
  }

  const submitForm = handleSubmit((values) =>
    save.mutate(values, {
      onSuccess: () => {
        showToast('Saved. Golfers see the change now.');
        onDismiss();
      },
    }),
  );

  return (
    <FormDialog
      title={condition ? 'Edit condition' : 'Add a condition'}
      control={control}
      error={save.error}
      action={{ label: 'Save', isBusy: save.isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      <Select
        label="Hole"
        options={uniqBy(course.holes, ({ id }) => id).map((value) => ({
          value,
          label: formatHoleTitle(value.label),
        }))}
        value={hole}
        onChange={selectHole}
        errorMessage={formState.errors.holeId?.message}
      />
      <SegmentedField
        control={control}
        name="type"
        label="Condition"
        options={TYPE_OPTIONS}
        hint={HINTS[type]}
      />
      <Row gap="md" align="flex-start">
        <DateField
          control={control}
          name="firstDate"
          label="First day"
          minDate={today}
          style={styles.field}
        />
        <DateField
          control={control}
          name="lastDate"
          label="Last day"
          minDate={today}
          style={styles.field}
        />
      </Row>
      {hole && type === 'temporary_green' && (
        <TemporaryGreenPicker
          hole={hole}
          value={greenCentre}
          onChange={(point) => setValue('greenCentre', point, editOptions)}
          errorMessage={formState.errors.greenCentre?.message}
        />
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
