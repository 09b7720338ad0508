import type { ReactElement } from 'react';

import type { EventDetail } from '@/api/generated';
import { Chip } from '@/components/common';

import { describeEventStatus } from './wording';

interface EventStatusChipProps {
  event: EventDetail;
}

export default function EventStatusChip({ event }: EventStatusChipProps): ReactElement {
  const label = describeEventStatus(event);
  if (event.status === 'draft') return <Chip label={label} tone="info" icon="pencil-outline" />;
  if (event.status === 'closed') return <Chip label={label} icon="flag-checkered" />;
  return event.isLiveScoringEnabled ? (
    <Chip label={label} tone="ok" icon="record" />
  ) : (
    <Chip label={label} tone="warning" icon="eye-off-outline" />
  );
}
