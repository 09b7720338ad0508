import { type CourseDraft, createCourseDraft } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { getCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FormDialog, HOLE_COUNT_OPTIONS, SegmentedField, TextField } from '@/components/forms';
import { useStaffScope } from '@/hooks/staff/useStaffScope';

import { courseFormSchema } from '../courseSchema';

interface NewCourseDialogProps {
  isSaving: boolean;
  saveError: unknown;
  onCreate: (course: CourseDraft) => void;
  onDismiss: () => void;
}

export default function NewCourseDialog({
  isSaving,
  saveError,
  onCreate,
  onDismiss,
}: NewCourseDialogProps): ReactElement {
  const { club, course: existingCourse } = useStaffScope();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(courseFormSchema),
    defaultValues: createCourseDraft({
      name: existingCourse ? '' : club.name,
      town: existingCourse?.town ?? '',
      // The course's first position replaces it.
      timeZone: existingCourse?.timeZone ?? getCalendars()[0].timeZone ?? 'UTC',
      holeCount: 18,
    }),
  });
  const submitForm = handleSubmit((values) => onCreate(createCourseDraft(values)));

  return (
    <FormDialog
      title="New course"
      description="It stays a draft, hidden from golfers, until you publish it."
      control={control}
      error={saveError}
      action={{ label: 'Create course', isBusy: isSaving, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      <TextField
        control={control}
        name="name"
        label="Course name"
        autoCapitalize="words"
        onSubmitEditing={() => submitForm()}
      />
      <TextField
        control={control}
        name="town"
        label="Town"
        autoCapitalize="words"
        hint="Golfers search by name or town."
        onSubmitEditing={() => submitForm()}
      />
      <SegmentedField
        control={control}
        name="holeCount"
        label="Holes"
        options={HOLE_COUNT_OPTIONS}
      />
    </FormDialog>
  );
}
