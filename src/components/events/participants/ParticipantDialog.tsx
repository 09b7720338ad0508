import { isTeamFormat, nameField, participantFields } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import * as z from 'zod';

import type { Participant } from '@/api/generated';
import type { DialogProps } from '@/components/common';
import {
  EmailField,
  FormDialog,
  HandicapField,
  SegmentedField,
  SelectField,
  TextField,
  useEditForm,
} from '@/components/forms';
import { useSaveParticipant } from '@/hooks/events/useParticipants';

import { listTeeSetOptions } from '../settings/teeSetOptions';
import type { EventProps } from '../types';

interface ParticipantDialogProps
  extends EventProps, Pick<DialogProps, 'title' | 'dismissLabel' | 'onDismiss' | 'children'> {
  /** Omitted for a new participant. */
  participant?: Participant;
  submitLabel: string;
  onSaved: (participant: Participant) => void;
}

const GENDER_OPTIONS = [
  { value: 'men', label: "Men's" },
  { value: 'women', label: "Women's" },
];

const optionalText = z.string().transform((text) => text.trim() || null);

const participantSchema = z.object({
  ...participantFields,
  email: optionalText.pipe(participantFields.email),
  team: optionalText.pipe(nameField.nullable()),
  division: optionalText.pipe(nameField.nullable()),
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
  const { control, handleSubmit } = useEditForm({
    resolver: zodResolver(participantSchema),
    values: {
      name: participant?.name ?? '',
      email: participant?.email ?? '',
      handicap: participant?.handicap ?? null,
      teeSetId: participant?.teeSetId ?? null,
      team: participant?.team ?? '',
      division: participant?.division ?? '',
      gender: participant?.gender ?? 'men',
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
      {isTeamFormat(event.format) && (
        <TextField
          {...inputProps}
          name="team"
          label="Team (optional)"
          autoComplete="off"
          hint="Give partners the same name or number. The draw finds a team for the others."
        />
      )}
      {event.divisionRule === 'column' && (
        <TextField {...inputProps} name="division" label="Division (optional)" autoComplete="off" />
      )}
      <SegmentedField control={control} name="gender" label="Card" options={GENDER_OPTIONS} />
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
