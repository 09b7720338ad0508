import { GENDERS, handicapField, nameField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';

import type { FlightPlayer, GuestRequest, TeeSet } from '@/api/generated';
import { FormDialog, NumberField, TextField, useEditForm } from '@/components/forms';

import CardChoice from './CardChoice';
import TeeSetChoice from './TeeSetChoice';

interface GuestDialogProps {
  teeSets: TeeSet[];
  flightTeeSetId: string | null | undefined;
  /** Omitted for a new guest. */
  guest?: Pick<FlightPlayer, 'roundId' | 'name' | 'handicap' | 'gender'>;
  isSaving?: boolean;
  error?: unknown;
  onSubmit: (guest: GuestRequest) => void;
  onDismiss: () => void;
}

const guestSchema = z.object({
  name: nameField,
  handicap: handicapField.nullable(),
  teeSetId: z.string().optional(),
  gender: z.enum(GENDERS).optional(),
});

export default function GuestDialog({
  teeSets,
  flightTeeSetId,
  guest,
  isSaving,
  error,
  onSubmit,
  onDismiss,
}: GuestDialogProps): ReactElement {
  const [roundId] = useState(() => guest?.roundId ?? randomUUID());
  const { control, handleSubmit } = useEditForm<z.infer<typeof guestSchema>>({
    resolver: zodResolver(guestSchema),
    values: { name: guest?.name ?? '', handicap: guest?.handicap ?? null },
  });
  const { field: teeSetId } = useController({ control, name: 'teeSetId' });
  const { field: gender } = useController({ control, name: 'gender' });
  const teeSet = teeSets.find(({ id }) => id === (teeSetId.value ?? flightTeeSetId));
  const submitGuest = handleSubmit((values) => onSubmit({ ...values, roundId }));

  return (
    <FormDialog
      title={guest ? 'Edit guest' : 'Add a guest'}
      description="You keep their score. If they join later with the flight code, they can take it over."
      control={control}
      error={error}
      onDismiss={onDismiss}
      action={{ label: guest ? 'Save' : 'Add', isBusy: isSaving, onPress: submitGuest }}
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitGuest()}
      />
      <NumberField control={control} name="handicap" label="Handicap (optional)" />
      {teeSets.length > 1 && (
        <TeeSetChoice
          teeSets={teeSets}
          value={teeSetId.value ?? flightTeeSetId}
          onChange={teeSetId.onChange}
        />
      )}
      {teeSet?.womensCard && (
        <CardChoice value={gender.value ?? guest?.gender} onChange={gender.onChange} />
      )}
    </FormDialog>
  );
}
