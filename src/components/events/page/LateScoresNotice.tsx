import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/common';
import { useLateScores } from '@/hooks/events/useLeaderboard';
import { formatCount } from '@/utils';

import type { EventProps } from '../types';
import LateScoresDialog from './LateScoresDialog';

export default function LateScoresNotice({ event, course }: EventProps): ReactElement {
  const lateScores = useLateScores(event.id).data ?? [];
  const [isReviewing, setIsReviewing] = useState(false);

  return (
    <>
      {lateScores.length > 0 && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          action={{ label: 'Review', onPress: () => setIsReviewing(true) }}
        >
          {`${formatCount(lateScores.length, 'score')} arrived after you closed the event.`}
        </Notice>
      )}
      {isReviewing && (
        <LateScoresDialog
          event={event}
          course={course}
          lateScores={lateScores}
          onDismiss={() => setIsReviewing(false)}
        />
      )}
    </>
  );
}
