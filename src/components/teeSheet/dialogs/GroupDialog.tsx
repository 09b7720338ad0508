import { zodResolver } from '@hookform/resolvers/zod';
import { range } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import type { GroupBooking, TeeSheet } from '@/api/generated';
import { FormDialog, TextField, useEditForm } from '@/components/forms';
import { TimeField } from '@/components/forms/dates';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import { useSaveBookings, useTeeSheetChanges } from '@/hooks/teeSheet/useTeeSheetChanges';

import { useUndoableAction } from '../useUndoableAction';
import { groupSchema, listNameFields, listPlayers } from './bookingForms';
import PlanFields from './PlanFields';

interface GroupDialogProps {
  sheet: TeeSheet;
  booking: GroupBooking;
  isNew: boolean;
  hasStarted?: boolean;
  onDismiss: () => void;
}

export default function GroupDialog({
  sheet,
  isNew,
  hasStarted,
  onDismiss,
  ...props
}: GroupDialogProps): ReactElement {
  // The proposed time of a new group moves with the clock.
  const [initialBooking] = useState(props.booking);
  const booking = isNew ? initialBooking : props.booking;
  const courseId = useStaffCourse().id;
  const { mutate, isPending, error } = useSaveBookings(courseId);
  const changes = useTeeSheetChanges(courseId);
  const { offerUndo } = useUndoableAction();
  const form = useEditForm({
    resolver: zodResolver(groupSchema),
    values: {
      ...booking,
      playerCount: booking.players.length,
      names: listNameFields(booking.players),
    },
  });
  const { control } = form;
  const playerCount = useWatch({ control, name: 'playerCount' });
  const { date } = sheet;

  function handleSaved(): void {
    onDismiss();
    if (isNew)
      offerUndo('Group added', () =>
        changes.setAbsence({ flightIds: [booking.id], absence: 'removed' }),
      );
    else offerUndo('Group saved', () => changes.saveBookings({ date, bookings: [booking] }));
  }

  function removePlayer(playerIndex: number): void {
    const names = form.getValues('names').filter((_name, index) => index !== playerIndex);
    form.setValue('names', [...names, ''], { shouldDirty: true });
    form.setValue('playerCount', playerCount - 1, { shouldDirty: true });
  }

  const submitForm = form.handleSubmit(({ names, playerCount: count, ...plan }) => {
    const players = listPlayers(count, names, booking.players);
    mutate({ date, bookings: [{ ...plan, id: booking.id, players }] }, { onSuccess: handleSaved });
  });

  return (
    <FormDialog
      title={isNew ? 'Add a group' : 'Edit group'}
      control={control}
      error={error}
      action={{ label: isNew ? 'Add group' : 'Save', isBusy: isPending, onPress: submitForm }}
      onDismiss={onDismiss}
    >
      {!hasStarted && <TimeField control={control} name="localTime" label="Tee time" />}
      <FormProvider {...form}>
        <PlanFields sheet={sheet} hasStarted={hasStarted} />
      </FormProvider>
      {range(playerCount).map((index) => (
        <TextField
          key={index}
          control={control}
          name={`names.${index}`}
          label={`Player ${index + 1}`}
          placeholder="Guest"
          autoCapitalize="words"
          autoComplete="off"
          button={
            playerCount > 1
              ? {
                  icon: 'close',
                  label: `Remove player ${index + 1}`,
                  onPress: () => removePlayer(index),
                }
              : undefined
          }
        />
      ))}
    </FormDialog>
  );
}
