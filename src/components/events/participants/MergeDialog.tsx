import { sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import type { Participant } from '@/api/generated';
import { Dialog, useToast } from '@/components/common';
import { FormError } from '@/components/forms';
import { useMergeParticipant } from '@/hooks/events/useParticipants';

import { matchesSearch } from '../search';
import ParticipantPicker from './ParticipantPicker';
import type { ParticipantActionProps } from './SwapCardsDialog';

export default function MergeDialog({
  eventId,
  participant,
  others,
  onDismiss,
}: ParticipantActionProps): ReactElement {
  const showToast = useToast();
  const { mutate, isPending, error } = useMergeParticipant(eventId, participant.id);
  const [target, setTarget] = useState<Participant>();
  const words = participant.name.split(/\s+/);
  const candidates = sortBy(others, [
    ({ name }) => -words.filter((word) => matchesSearch(name, word)).length,
  ]);

  function handleMerged(): void {
    onDismiss();
    showToast('Entries merged');
  }

  return (
    <Dialog
      title={`Merge ${participant.name}`}
      description="For a golfer who is entered twice. The entry that you choose keeps its name and handicap, and takes this one's phone and scores. This one is removed."
      onDismiss={onDismiss}
      notice={Boolean(error) && <FormError error={error} />}
      action={{
        label: 'Merge',
        variant: 'danger',
        isBusy: isPending,
        isDisabled: !target,
        onPress: () => target && mutate(target.id, { onSuccess: handleMerged }),
      }}
    >
      <ParticipantPicker participants={candidates} selectedId={target?.id} onSelect={setTarget} />
    </Dialog>
  );
}
