import { MS_PER_MINUTE } from '@fairpace/domain';
import { intersection, sortBy, take } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import type { TeeTime } from '@/api/generated';
import { Button, Card } from '@/components/common';
import TeeTimeChoice from '@/components/teeTimes/TeeTimeChoice';
import { useFreeTeeTimes } from '@/hooks/bookings/useTeeTimes';
import { useNow } from '@/hooks/common/useNow';

interface BookingOfferProps {
  courseId: string;
  value: TeeTime | undefined;
  onChange: (booking: TeeTime | undefined) => void;
}

/** More would push the form for a flight without a booking off the screen. */
const COLLAPSED_COUNT = 3;

export default function BookingOffer({
  courseId,
  value,
  onChange,
}: BookingOfferProps): ReactElement | null {
  const freeTeeTimes = useFreeTeeTimes(courseId);
  const now = useNow(MS_PER_MINUTE);
  const [isExpanded, setIsExpanded] = useState(false);
  if (value) {
    return (
      <Card title="Your booking">
        <TeeTimeChoice teeTimes={[value]} value={value} onChange={() => onChange(undefined)} />
        <Button variant="text" label="That is not my booking" onPress={() => onChange(undefined)} />
      </Card>
    );
  }
  if (freeTeeTimes.length === 0) return null;

  const nearest = sortBy(freeTeeTimes, [({ teeTime }) => Math.abs(teeTime - now)]);
  const visible = intersection(freeTeeTimes, isExpanded ? nearest : take(nearest, COLLAPSED_COUNT));
  return (
    <Card title="Do you have a booking?" subtitle="Choose it, and the club knows your group.">
      <TeeTimeChoice teeTimes={visible} value={undefined} onChange={onChange} />
      {visible.length < freeTeeTimes.length && (
        <Button variant="text" label="More times" onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}
