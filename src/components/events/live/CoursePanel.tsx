import type { ReactElement } from 'react';

import type { Course, EventDetail, LiveFlights } from '@/api/generated';
import { combineQueries, QueryView, Skeleton, useBreakpoint } from '@/components/common';
import { useReplyAlerts } from '@/components/flights';
import { useLiveQueryState } from '@/components/flights/useLiveQueryState';
import { useCourse } from '@/hooks/courses/useCourse';
import { useLiveFlights } from '@/hooks/flights/useLiveFlights';

import LiveFlightsView from './LiveFlightsView';

interface CoursePanelProps {
  event: EventDetail;
  selectedFlightId: string | undefined;
  onSelectFlight: (flightId: string | undefined) => void;
}

export default function CoursePanel({ event, ...selectionProps }: CoursePanelProps): ReactElement {
  const isExpanded = useBreakpoint() === 'expanded';
  const liveQuery = useLiveFlights({ eventId: event.id });
  const query = combineQueries(useLiveQueryState(liveQuery), useCourse(event.courseId));
  useReplyAlerts(liveQuery.data, selectionProps.selectedFlightId, selectionProps.onSelectFlight);

  function renderFlights([live, course]: [LiveFlights, Course]): ReactElement {
    return <LiveFlightsView eventId={event.id} course={course} live={live} {...selectionProps} />;
  }

  // Beside the leaderboard, `QueryView` would repeat its offline notice.
  if (isExpanded && query.data) return renderFlights(query.data);
  return (
    <QueryView query={query} skeleton={<Skeleton flex={1} radius="card" />}>
      {renderFlights}
    </QueryView>
  );
}
