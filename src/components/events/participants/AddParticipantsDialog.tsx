import { type ReactElement, useState } from 'react';

import type { Participant } from '@/api/generated';
import { Notice } from '@/components/common';

import type { EventProps } from '../types';
import ParticipantDialog from './ParticipantDialog';

interface AddParticipantsDialogProps extends EventProps {
  onDismiss: () => void;
}

/** Stays open with an empty form after each save, for entering several participants. */
export default function AddParticipantsDialog(props: AddParticipantsDialogProps): ReactElement {
  const [lastParticipant, setLastParticipant] = useState<Participant>();

  return (
    <ParticipantDialog
      key={lastParticipant?.id}
      {...props}
      title="Add participant"
      submitLabel="Add"
      dismissLabel={lastParticipant && 'Done'}
      onSaved={(participant) => setLastParticipant(participant)}
    >
      {lastParticipant && (
        <Notice tone="ok">{`${lastParticipant.name} added. Who is next?`}</Notice>
      )}
    </ParticipantDialog>
  );
}
