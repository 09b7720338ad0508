import type { ReactElement } from 'react';

import type { ParticipantStatus } from '@/api/generated';
import { Chip } from '@/components/common';
import { PARTICIPANT_STATUS_LABELS } from '@/utils';

interface ParticipantStatusChipProps {
  status: ParticipantStatus;
}

/** Renders nothing for a participant who is playing. */
export default function ParticipantStatusChip({
  status,
}: ParticipantStatusChipProps): ReactElement | null {
  if (status === 'active') return null;
  return (
    <Chip
      label={PARTICIPANT_STATUS_LABELS[status]}
      tone={status === 'disqualified' ? 'behind' : 'neutral'}
    />
  );
}
