import { zodResolver } from '@hookform/resolvers/zod';
import { memoize } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { GroupBooking, TeeSheet } from '@/api/generated';
import { Row } from '@/components/common';
import { FormDialog, NumberField } from '@/components/forms';
import { TimeField } from '@/components/forms/dates';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import { useSaveBookings, useTeeSheetChanges } from '@/hooks/teeSheet/useTeeSheetChanges';
import { formatCount } from '@/utils';

import { useUndoableAction } from '../useUndoableAction';
import { fillSchema, listFreeRangeTimes, listPlayers } from './bookingForms';
import PlanFields from './PlanFields';

interface FillDialogProps {
  sheet: TeeSheet;
  /** The first group of the range. */
  booking: GroupBooking;
  onDismiss: () => void;
}

export default function FillDialog({ sheet, booking, onDismiss }: FillDialogProps): ReactElement {
  const courseId = useStaffCourse().id;
  const { mutate, isPending, error } = useSaveBookings(courseId);
  const changes = useTeeSheetChanges(courseId);
  const { offerUndo } = useUndoableAction();
  // A retry repeats each time's id, so a request whose response was lost adds no second group.
  const [getFlightId] = useState(() => memoize((_localTime: string) => randomUUID()));
  const form = useForm({
    resolver: zodResolver(fillSchema),
    defaultValues: {
      ...booking,
      playerCount: booking.players.length,
      lastLocalTime: '',
      intervalMinutes: sheet.teeIntervalMin,
    },
  });
  const { control } = form;
  const validValues = fillSchema.safeParse(useWatch({ control })).data;
  const groupCount = validValues && listFreeRangeTimes(sheet, validValues).length;

  const submitForm = form.handleSubmit((values) => {
    const bookings = listFreeRangeTimes(sheet, values).map((localTime) => ({
      ...values,
      id: getFlightId(localTime),
      localTime,
      players: listPlayers(values.playerCount),
    }));
    const flightIds = bookings.map(({ id }) => id);
    function handleSaved(): void {
      onDismiss();
      offerUndo(`${formatCount(bookings.length, 'group')} added`, () =>
        changes.setAbsence({ flightIds, absence: 'removed' }),
      );
    }
    mutate({ date: sheet.date, bookings }, { onSuccess: handleSaved });
  });

  return (
    <FormDialog
      title="Fill a range of times"
      description="Adds a group without names at every time that is still free."
      control={control}
      error={error}
      action={{
        label:
          groupCount === undefined || isPending
            ? 'Add groups'
            : `Add ${formatCount(groupCount, 'group')}`,
        isBusy: isPending,
        isDisabled: groupCount === 0 && !isPending,
        onPress: submitForm,
      }}
      onDismiss={onDismiss}
    >
      <Row gap="md" align="flex-start">
        <TimeField control={control} name="localTime" label="First time" style={styles.field} />
        <TimeField
          control={control}
          name="lastLocalTime"
          label="Last time"
          placeholder="14:00"
          style={styles.field}
        />
      </Row>
      <NumberField control={control} name="intervalMinutes" label="Every" unit="min" />
      <FormProvider {...form}>
        <PlanFields sheet={sheet} />
      </FormProvider>
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
