import { listLinkedCourses, suspensionReasonField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { Notice, useToast } from '@/components/common';
import { FormDialog, SegmentedField, TextField } from '@/components/forms';
import { useSuspendPlay } from '@/hooks/messages/useSuspensions';
import { isCoursePlayable, useStaffScope } from '@/hooks/staff/useStaffScope';

import PresetChips from './PresetChips';

interface SuspendDialogProps {
  courseId: string;
  onDismiss: () => void;
}

const schema = z.object({ reason: suspensionReasonField, scope: z.enum(['club', 'course']) });

const SCOPE_OPTIONS = [
  { value: 'club', label: 'Whole club' },
  { value: 'course', label: 'This course' },
];

const PRESETS = [
  { label: 'Lightning', icon: 'weather-lightning', value: 'Lightning. Take shelter now.' },
  { label: 'Rain', icon: 'weather-pouring', value: 'Heavy rain. The course is unplayable.' },
  { label: 'Fog', icon: 'weather-fog', value: 'Fog. Wait until it lifts.' },
] as const;

export default function SuspendDialog({ courseId, onDismiss }: SuspendDialogProps): ReactElement {
  const showToast = useToast();
  const { mutate, isPending, error } = useSuspendPlay(courseId);
  const { control, handleSubmit } = useForm<z.infer<typeof schema>>({
    resolver: zodResolver(schema),
    defaultValues: { reason: '', scope: 'club' },
  });
  const clubCourses = useStaffScope().courses.filter(isCoursePlayable);
  const linkedCourses = listLinkedCourses(clubCourses, courseId);
  const coveredCourses =
    useWatch({ control, name: 'scope' }) === 'club' ? clubCourses : linkedCourses;
  const submitForm = handleSubmit((request) =>
    mutate(request, {
      onSuccess: () => {
        showToast('Play is suspended');
        onDismiss();
      },
    }),
  );

  return (
    <FormDialog
      title="Suspend play"
      description="Every golfer’s phone shows a full-screen notice with this reason. Pace clocks stop until you resume play."
      control={control}
      error={error}
      action={{ label: 'Suspend now', variant: 'danger', isBusy: isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      {linkedCourses.length < clubCourses.length && (
        <SegmentedField control={control} name="scope" label="Where" options={SCOPE_OPTIONS} />
      )}
      <Notice tone="warning" icon="timer-pause" title="Stops play on">
        {coveredCourses.map(({ name }) => name).join(', ')}
      </Notice>
      <PresetChips control={control} name="reason" presets={PRESETS} />
      <TextField control={control} name="reason" label="Reason" onSubmitEditing={submitForm} />
    </FormDialog>
  );
}
