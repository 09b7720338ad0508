import type { ReactElement } from 'react';

import type { EventDetail } from '@/api/generated';
import { Chip } from '@/components/common';

interface EventStatusChipProps {
  event: EventDetail;
}

export default function EventStatusChip({ event }: EventStatusChipProps): ReactElement {
  if (event.status === 'draft') return <Chip label="Draft" tone="info" icon="pencil-outline" />;
  if (event.status === 'closed') return <Chip label="Closed" icon="flag-checkered" />;
  return event.isLiveScoringEnabled ? (
    <Chip label="Live scoring on" tone="ok" icon="record" />
  ) : (
    <Chip label="Live scoring off" tone="warning" icon="eye-off-outline" />
  );
}
