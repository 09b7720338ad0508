import { suspensionReasonField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { useToast } from '@/components/common';
import { FormDialog, TextField } from '@/components/forms';
import { useSuspendPlay } from '@/hooks/useSuspensions';

import PresetChips from './PresetChips';

interface SuspendDialogProps {
  courseId: string;
  onDismiss: () => void;
}

const schema = z.object({ reason: suspensionReasonField });

const PRESETS = [
  { label: 'Lightning', icon: 'weather-lightning', value: 'Lightning. Take shelter now.' },
  { label: 'Rain', icon: 'weather-pouring', value: 'Heavy rain. The course is unplayable.' },
  { label: 'Fog', icon: 'weather-fog', value: 'Fog. Wait until it lifts.' },
] as const;

export default function SuspendDialog({ courseId, onDismiss }: SuspendDialogProps): ReactElement {
  const showToast = useToast();
  const { mutate, isPending, error } = useSuspendPlay(courseId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { reason: '' },
  });
  const submitForm = handleSubmit(({ reason }) =>
    mutate(reason, {
      onSuccess: () => {
        showToast('Play is suspended');
        onDismiss();
      },
    }),
  );

  return (
    <FormDialog
      title="Suspend play"
      description="Every phone on the course shows a full-screen notice with this reason. Pace clocks stop until you resume play."
      control={control}
      error={error}
      action={{ label: 'Suspend now', variant: 'danger', isBusy: isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      <PresetChips control={control} name="reason" presets={PRESETS} />
      <TextField control={control} name="reason" label="Reason" onSubmitEditing={submitForm} />
    </FormDialog>
  );
}
