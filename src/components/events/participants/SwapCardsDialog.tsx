import { sortBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import type { Participant } from '@/api/generated';
import { Dialog, useToast } from '@/components/common';
import { FormError, SwitchRow } from '@/components/forms';
import { useSwapCards } from '@/hooks/events/useParticipants';

import ParticipantPicker from './ParticipantPicker';

export interface ParticipantActionProps {
  eventId: string;
  participant: Participant;
  /** The rest of the field. */
  others: Participant[];
  onDismiss: () => void;
}

export default function SwapCardsDialog({
  eventId,
  participant,
  others,
  onDismiss,
}: ParticipantActionProps): ReactElement {
  const showToast = useToast();
  const { mutate, isPending, error } = useSwapCards(eventId, participant.id);
  const [other, setOther] = useState<Participant>();
  const [movesAccounts, setMovesAccounts] = useState(true);
  const candidates = sortBy(
    others.filter(({ flightId }) => flightId !== null),
    [({ flightId }) => Number(flightId !== participant.flightId)],
  );

  function swapCards(): void {
    if (!other?.roundId) return;
    mutate(
      { participantId: other.id, roundId: other.roundId, movesAccounts },
      {
        onSuccess: () => {
          onDismiss();
          showToast(`Cards of ${participant.name} and ${other.name} swapped`);
        },
      },
    );
  }

  return (
    <Dialog
      title={`Move the card of ${participant.name}`}
      description="Choose the player whose scores these are. The two swap cards and stay in their flights. Swap again to undo it."
      onDismiss={onDismiss}
      notice={Boolean(error) && <FormError error={error} />}
      action={{ label: 'Swap cards', isBusy: isPending, isDisabled: !other, onPress: swapCards }}
    >
      <ParticipantPicker participants={candidates} selectedId={other?.id} onSelect={setOther} />
      {Boolean(participant.accountName ?? other?.accountName) && (
        <SwitchRow
          label="A golfer picked the wrong name"
          hint="Their phone then moves to the other name with their scores. Turn this off if only the scores were mixed up."
          value={movesAccounts}
          onChange={setMovesAccounts}
        />
      )}
    </Dialog>
  );
}
