import { nameField } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';

import { useToast } from '@/components/common';
import { FormDialog, SwitchField, TextField } from '@/components/forms';
import { DateField } from '@/components/forms/dates';
import { useDuplicateEvent } from '@/hooks/events/useEvents';
import { useManagedSponsors } from '@/hooks/sponsors/useSponsors';
import { addLocalDays, formatCount, formatList } from '@/utils';

import type { EventProps } from '../types';

interface DuplicateEventDialogProps extends EventProps {
  onDuplicated: (eventId: string) => void;
  onDismiss: () => void;
}

const DAYS_PER_WEEK = 7;

const duplicateSchema = z.object({
  name: nameField,
  date: z.iso.date(),
  includesParticipants: z.boolean(),
  includesSponsors: z.boolean(),
});

/** The next day with the weekday of `date` that is not in the past. */
function getNextDate(date: string, today: string): string {
  const nextDate = addLocalDays(date, DAYS_PER_WEEK);
  return nextDate < today ? getNextDate(nextDate, today) : nextDate;
}

export default function DuplicateEventDialog({
  event,
  course,
  onDuplicated,
  onDismiss,
}: DuplicateEventDialogProps): ReactElement {
  const showToast = useToast();
  const sponsors = useManagedSponsors({ clubId: event.clubId, eventId: event.id }).data ?? [];
  const [id] = useState(randomUUID);
  const { mutate, isPending, error } = useDuplicateEvent(event.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(duplicateSchema),
    defaultValues: {
      name: event.name,
      date: getNextDate(event.date, course.today),
      includesParticipants: false,
      includesSponsors: true,
    },
  });

  function handleCreated(): void {
    showToast('Copy created as a draft');
    onDuplicated(id);
  }

  return (
    <FormDialog
      title="Duplicate event"
      description="The copy is a draft with the same format, divisions and contests. It has no flights or scores."
      control={control}
      error={error}
      onDismiss={onDismiss}
      action={{
        label: 'Create copy',
        isBusy: isPending,
        onPress: handleSubmit((values) => mutate({ ...values, id }, { onSuccess: handleCreated })),
      }}
    >
      <TextField control={control} name="name" label="Event name" autoCapitalize="words" />
      <DateField control={control} name="date" label="Date" />
      {event.participantCount > 0 && (
        <SwitchField
          control={control}
          name="includesParticipants"
          label={`Enter the same ${formatCount(event.participantCount, 'player')}`}
          hint="With their handicaps and teams as they are here."
        />
      )}
      {sponsors.length > 0 && (
        <SwitchField
          control={control}
          name="includesSponsors"
          label={`Keep the ${sponsors.length === 1 ? 'sponsor' : 'sponsors'}`}
          hint={formatList(sponsors.map(({ name }) => name))}
        />
      )}
    </FormDialog>
  );
}
