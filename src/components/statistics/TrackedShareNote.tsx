import type { ReactElement } from 'react';

import { Notice, Strong } from '@/components/common';
import { formatPercent } from '@/utils';

interface TrackedShareNoteProps {
  trackedPercent: number | null;
}

export default function TrackedShareNote({
  trackedPercent,
}: TrackedShareNoteProps): ReactElement | null {
  if (trackedPercent === null) return null;
  return (
    <Notice tone="neutral" icon="cellphone-marker">
      <Strong>{formatPercent(trackedPercent / 100)} of groups were tracked.</Strong>
      {trackedPercent < 100 &&
        ' A hole’s playing and waiting leave out the flights directly behind a group without a phone.'}
    </Notice>
  );
}
