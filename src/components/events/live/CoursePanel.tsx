import type { ReactElement } from 'react';

import type { EventDetail } from '@/api/generated';
import { QueryView, Skeleton } from '@/components/common';
import { useReplyAlerts } from '@/components/flights';
import { useCourse } from '@/hooks/useCourse';
import { useLiveFlights } from '@/hooks/useLiveFlights';

import LiveFlightsView from './LiveFlightsView';

interface CoursePanelProps {
  event: EventDetail;
  selectedFlightId: string | undefined;
  onSelectFlight: (flightId: string | undefined) => void;
}

export default function CoursePanel({ event, ...selectionProps }: CoursePanelProps): ReactElement {
  const courseQuery = useCourse(event.courseId);
  const liveQuery = useLiveFlights({ eventId: event.id });
  useReplyAlerts(liveQuery.data, selectionProps.selectedFlightId, selectionProps.onSelectFlight);

  // Outside `QueryView`, because the leaderboard beside this panel shows the offline notice.
  if (courseQuery.data && liveQuery.data) {
    return (
      <LiveFlightsView
        eventId={event.id}
        course={courseQuery.data}
        live={liveQuery.data}
        {...selectionProps}
      />
    );
  }
  return (
    <QueryView<unknown>
      query={courseQuery.data ? liveQuery : courseQuery}
      skeleton={<Skeleton flex={1} radius="card" />}
    >
      {() => null}
    </QueryView>
  );
}
