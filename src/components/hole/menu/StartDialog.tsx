import { MS_PER_MINUTE } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { useToast } from '@/components/common';
import { FormDialog, SegmentedField, SelectField } from '@/components/forms';
import { TimeField } from '@/components/forms/dates';
import { hasFlightStarted } from '@/components/activeFlight/hasFlightStarted';
import { useNow } from '@/hooks/common/useNow';
import { useActiveFlight, useFlightActions } from '@/hooks/activeFlight/useActiveFlight';
import {
  addLocalDays,
  formatHoleTitle,
  formatRelativeDate,
  toLocalDate,
  toLocalTime,
} from '@/utils';

import { createStartSchema } from './startSchema';
import { useStartHoleToast } from '../useUndoToast';

interface StartDialogProps {
  onDismiss: () => void;
}

/** Changes the starting hole and, before the start, the tee time. */
export default function StartDialog({ onDismiss }: StartDialogProps): ReactElement {
  const { flight, course, progress } = useActiveFlight();
  const { plan, utcOffsetMinutes } = flight;
  const showToast = useToast();
  const showStartHoleToast = useStartHoleToast();
  const now = useNow(MS_PER_MINUTE);
  const { mutate, isPending, error } = useMutation({ mutationFn: useFlightActions().changePlan });
  const hasStarted = hasFlightStarted(progress);
  const today = toLocalDate(now, utcOffsetMinutes);
  const date = toLocalDate(plan.teeTime, utcOffsetMinutes);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createStartSchema(plan.teeTime, utcOffsetMinutes, now)),
    defaultValues: {
      date,
      time: toLocalTime(plan.teeTime, utcOffsetMinutes),
      startHole: plan.startHole,
    },
  });

  const submitForm = handleSubmit((changes) =>
    mutate(changes, {
      onSuccess: () => {
        if (changes.teeTime === undefined) showStartHoleToast(plan.startHole);
        else showToast('Changed for your whole flight');
        onDismiss();
      },
    }),
  );

  return (
    <FormDialog
      title={hasStarted ? 'Change the first hole' : 'Change your start'}
      description={
        hasStarted ? 'Your holes, scores and pace move to start from that hole.' : undefined
      }
      control={control}
      error={error}
      action={{ label: 'Save', isBusy: isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      {!hasStarted && (
        <>
          <SegmentedField
            control={control}
            name="date"
            label="Day"
            options={uniq([date, today, addLocalDays(today, 1)])
              .sort()
              .map((value) => ({ value, label: formatRelativeDate(value, today) }))}
          />
          <TimeField control={control} name="time" label="Tee time" />
        </>
      )}
      <SelectField
        control={control}
        name="startHole"
        label="Start on"
        options={course.holes.map(({ number, label }) => ({
          value: number,
          label: formatHoleTitle(label),
        }))}
      />
    </FormDialog>
  );
}
