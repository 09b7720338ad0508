import { localTimeField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { useToast } from '@/components/common';
import { FormDialog } from '@/components/forms';
import { TimeField } from '@/components/forms/dates';
import { useCorrectStartTime } from '@/hooks/useFlightCorrections';
import { toLocalTime } from '@/utils';

import type { FlightDetail } from '../detail/flightDetail';
import { toNearestTimestamp } from './nearestTimestamp';

interface StartTimeDialogProps {
  detail: FlightDetail;
  onDismiss: () => void;
}

const schema = z.object({ startTime: localTimeField });

export default function StartTimeDialog({
  detail: { flight, label, utcOffsetMinutes },
  onDismiss,
}: StartTimeDialogProps): ReactElement {
  const showToast = useToast();
  const { mutate, isPending, error } = useCorrectStartTime(flight.id);
  const startedAt = flight.holeLogs[0]?.enteredAt ?? flight.teeTime;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { startTime: toLocalTime(startedAt, utcOffsetMinutes) },
  });

  const submitForm = handleSubmit(({ startTime }) =>
    mutate(toNearestTimestamp(startTime, startedAt, utcOffsetMinutes), {
      onSuccess: () => {
        showToast('Start time corrected');
        onDismiss();
      },
    }),
  );

  return (
    <FormDialog
      title="Correct the start time"
      description={`When did the ${label} flight tee off? Its delta counts from then.`}
      control={control}
      error={error}
      action={{ label: 'Save', isBusy: isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      <TimeField
        control={control}
        name="startTime"
        label="Start time"
        onSubmitEditing={submitForm}
      />
    </FormDialog>
  );
}
