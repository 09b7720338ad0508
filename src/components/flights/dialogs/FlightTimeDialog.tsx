import { localTimeField, type Timestamp } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { FormDialog } from '@/components/forms';
import { TimeField } from '@/components/forms/dates';
import { toLocalTime } from '@/utils';

import { toNearestTimestamp } from './nearestTimestamp';

interface FlightTimeDialogProps {
  title: string;
  description: string;
  fieldLabel: string;
  initialTime: Timestamp;
  utcOffsetMinutes: number;
  mutation: { isPending: boolean; error: Error | null };
  /** Receives the instant with the entered time of day that is nearest to `initialTime`. */
  onSubmit: (time: Timestamp) => void;
  onDismiss: () => void;
}

const schema = z.object({ time: localTimeField });

export default function FlightTimeDialog({
  title,
  description,
  fieldLabel,
  initialTime,
  utcOffsetMinutes,
  mutation,
  onSubmit,
  onDismiss,
}: FlightTimeDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { time: toLocalTime(initialTime, utcOffsetMinutes) },
  });
  const submitForm = handleSubmit(({ time }) =>
    onSubmit(toNearestTimestamp(time, initialTime, utcOffsetMinutes)),
  );

  return (
    <FormDialog
      title={title}
      description={description}
      control={control}
      error={mutation.error}
      action={{ label: 'Save', isBusy: mutation.isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      <TimeField control={control} name="time" label={fieldLabel} onSubmitEditing={submitForm} />
    </FormDialog>
  );
}
