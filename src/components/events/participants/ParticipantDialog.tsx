import { participantFields } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import type { Participant } from '@/api/generated';
import type { DialogProps } from '@/components/common';
import { EmailField, FormDialog, HandicapField, SelectField, TextField } from '@/components/forms';
import { useSaveParticipant } from '@/hooks/useParticipants';

import { listTeeSetOptions } from '../settings/teeSetOptions';
import type { EventProps } from '../types';

interface ParticipantDialogProps
  extends EventProps, Pick<DialogProps, 'title' | 'dismissLabel' | 'onDismiss' | 'children'> {
  /** Omitted for a new participant. */
  participant?: Participant;
  submitLabel: string;
  onSaved: (participant: Participant) => void;
}

const participantSchema = z.object({
  ...participantFields,
  email: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(participantFields.email),
});

export default function ParticipantDialog({
  event,
  course,
  participant,
  submitLabel,
  onSaved,
  children,
  ...dialogProps
}: ParticipantDialogProps): ReactElement {
  const [participantId] = useState(() => participant?.id ?? randomUUID());
  const { mutate, isPending, error } = useSaveParticipant(event.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(participantSchema),
    defaultValues: {
      name: participant?.name ?? '',
      email: participant?.email ?? '',
      handicap: participant?.handicap ?? null,
      teeSetId: participant?.teeSetId ?? null,
    },
  });
  const submitForm = handleSubmit((values) =>
    mutate({ ...values, participantId }, { onSuccess: onSaved }),
  );
  const inputProps = { control, onSubmitEditing: () => submitForm() };

  return (
    <FormDialog
      {...dialogProps}
      control={control}
      error={error}
      action={{ label: submitLabel, isBusy: isPending, onPress: submitForm }}
    >
      {children}
      <TextField
        {...inputProps}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!participant}
      />
      <HandicapField
        {...inputProps}
        name="handicap"
        label="Handicap index"
        hint="Counts in this event, whatever the golfer's profile says. A plus handicap is like +2.3."
      />
      <EmailField
        {...inputProps}
        name="email"
        label="E-mail (optional)"
        autoComplete="off"
        hint="With it, the event code takes this golfer straight to their flight."
      />
      {course.teeSets.length > 1 && (
        <SelectField
          control={control}
          name="teeSetId"
          label="Tee"
          options={[
            { value: null, label: 'Same as the event' },
            ...listTeeSetOptions(course.teeSets),
          ]}
        />
      )}
    </FormDialog>
  );
}
