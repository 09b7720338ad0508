import type { ReactElement } from 'react';

import type { EventDetail } from '@/api/generated';
import { Button, Card, useConfirm, useToast } from '@/components/common';
import { FormError } from '@/components/forms';
import { useDeleteEvent } from '@/hooks/events/useEvents';

interface DeleteEventCardProps {
  event: EventDetail;
  onDeleted: () => void;
}

export default function DeleteEventCard({ event, onDeleted }: DeleteEventCardProps): ReactElement {
  const confirm = useConfirm();
  const showToast = useToast();
  const { mutate, isPending, error } = useDeleteEvent(event.id);

  function handleDeleted(): void {
    onDeleted();
    showToast(`${event.name} deleted`);
  }

  async function deleteEvent(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${event.name}?`,
      message: 'Its participants, flights and sponsors are deleted too. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) mutate(undefined, { onSuccess: handleDeleted });
  }

  return (
    <Card
      title="Called off?"
      subtitle="You can delete an event until its first flight starts."
      trailing={
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label="Delete event"
          isBusy={isPending}
          onPress={deleteEvent}
        />
      }
    >
      <FormError error={error} />
    </Card>
  );
}
