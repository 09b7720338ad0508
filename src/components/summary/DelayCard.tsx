import type { ReactElement } from 'react';

import { Card, Text } from '@/components/common';
import { describeDelay, GOLFER_VOICE } from '@/components/dayReview/delayWording';
import { useFlightDelay } from '@/hooks/pace/useDayReview';

interface DelayCardProps {
  flightId: string;
}

/** Absent for an untracked round, and while the explanation cannot be loaded. */
export default function DelayCard({ flightId }: DelayCardProps): ReactElement | null {
  const explanation = useFlightDelay(flightId).data?.explanation;
  if (!explanation) return null;

  return (
    <Card title="Where the time went">
      <Text>{describeDelay(explanation, GOLFER_VOICE)}</Text>
    </Card>
  );
}
