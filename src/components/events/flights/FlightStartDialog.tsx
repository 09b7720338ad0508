import { getFirstHoleNumber, listEventHoleNumbers, localTimeField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import * as z from 'zod';

import type { StartSheet, StartSheetFlight } from '@/api/generated';
import { TileGrid, useToast } from '@/components/common';
import {
  FormDialog,
  SegmentedField,
  SelectField,
  toHoleOption,
  useEditForm,
} from '@/components/forms';
import { TimeField } from '@/components/forms/dates';
import { useSaveEventFlight } from '@/hooks/events/useStartSheet';

import type { EventProps } from '../types';
import { getFlightValues, getNewFlightValues, SHOTGUN_LETTERS } from './startSheet';

interface FlightStartDialogProps extends EventProps {
  sheet: StartSheet;
  /** Omitted for a new flight. */
  flight?: StartSheetFlight;
  onDismiss: () => void;
}

const flightSchema = z.object({
  localTime: localTimeField,
  startHole: z.int(),
  shotgunLetter: z.enum(SHOTGUN_LETTERS).nullable(),
});

const SHOTGUN_OPTIONS = [
  { value: null, label: 'No' },
  { value: 'A', label: 'A, first off' },
  { value: 'B', label: 'B, second off' },
];

export default function FlightStartDialog({
  event,
  course,
  sheet,
  flight,
  onDismiss,
}: FlightStartDialogProps): ReactElement {
  const showToast = useToast();
  const [flightId] = useState(() => flight?.id ?? randomUUID());
  const { mutate, isPending, error } = useSaveEventFlight(event.id);
  const [newValues] = useState(() => ({
    ...getNewFlightValues(sheet, course.teeIntervalMin),
    startHole: getFirstHoleNumber(event),
  }));
  const storedFlight = flight && (sheet.flights.find(({ id }) => id === flightId) ?? flight);
  const { control, handleSubmit } = useEditForm({
    resolver: zodResolver(flightSchema),
    values: storedFlight ? getFlightValues(storedFlight) : newValues,
  });

  function handleSaved(): void {
    onDismiss();
    showToast(flight ? 'Start changed' : 'Flight added');
  }

  return (
    <FormDialog
      title={flight ? 'Change start' : 'Add flight'}
      control={control}
      error={error}
      onDismiss={onDismiss}
      action={{
        label: flight ? 'Save' : 'Add',
        isBusy: isPending,
        onPress: handleSubmit((values) =>
          mutate({ ...values, flightId }, { onSuccess: handleSaved }),
        ),
      }}
    >
      <TileGrid minTileWidth={140}>
        <TimeField control={control} name="localTime" label="Tee time" />
        <SelectField
          control={control}
          name="startHole"
          label="Starts on"
          options={listEventHoleNumbers(event).map((holeNumber) =>
            toHoleOption(holeNumber, course.nines),
          )}
        />
      </TileGrid>
      <SegmentedField
        control={control}
        name="shotgunLetter"
        label="Shotgun flight"
        options={SHOTGUN_OPTIONS}
      />
    </FormDialog>
  );
}
