import { HOLES_PER_NINE, listEventHoleNumbers } from '@fairpace/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';

import { useToast } from '@/components/common';
import { FormDialog, useEditForm } from '@/components/forms';
import { useUpdateEvent } from '@/hooks/events/useEvents';

import type { EventProps } from '../types';
import EventFields from './EventFields';
import { eventSettingsSchema, type EventValues } from './eventSettings';

interface EditEventDialogProps extends EventProps {
  onDismiss: () => void;
}

export default function EditEventDialog({
  event,
  course,
  onDismiss,
}: EditEventDialogProps): ReactElement {
  const showToast = useToast();
  const { mutate, isPending, error } = useUpdateEvent(event.id);
  const { control, handleSubmit } = useEditForm<EventValues>({
    resolver: zodResolver(eventSettingsSchema),
    values: event,
  });

  function handleSaved(): void {
    onDismiss();
    showToast('Event saved');
  }

  function saveSettings(settings: EventValues): void {
    const holeNumbers = listEventHoleNumbers({
      ...settings,
      holeCount: settings.holeSelection === 'all' ? course.holeCount : HOLES_PER_NINE,
    });
    const contests = settings.contests.filter(({ holeNumber }) => holeNumbers.includes(holeNumber));
    mutate({ ...settings, contests }, { onSuccess: handleSaved });
  }

  return (
    <FormDialog
      title="Edit event"
      description="A new tee, format or allowance recalculates the leaderboard."
      control={control}
      error={error}
      maxWidth={540}
      onDismiss={onDismiss}
      action={{
        label: 'Save',
        isBusy: isPending,
        onPress: handleSubmit(saveSettings),
      }}
    >
      <EventFields control={control} course={course} />
    </FormDialog>
  );
}
