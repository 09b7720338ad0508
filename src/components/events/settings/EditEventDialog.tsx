import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { EventSettings } from '@/api/generated';
import { useToast } from '@/components/common';
import { FormDialog } from '@/components/forms';
import { useUpdateEvent } from '@/hooks/useEvents';

import type { EventProps } from '../types';
import EventFields from './EventFields';
import { eventSettingsSchema } from './eventSettings';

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
  const { control, handleSubmit } = useForm<EventSettings>({
    resolver: zodResolver(eventSettingsSchema),
    defaultValues: event,
  });

  function handleSaved(): void {
    onDismiss();
    showToast('Event saved');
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
        onPress: handleSubmit((settings) => mutate(settings, { onSuccess: handleSaved })),
      }}
    >
      <EventFields control={control} course={course} />
    </FormDialog>
  );
}
