import { type ReactElement, useDeferredValue } from 'react';

import { combineQueries, QueryView, useBreakpoint } from '@/components/common';
import { useCourse } from '@/hooks/courses/useCourse';
import { useLiveFlights } from '@/hooks/flights/useLiveFlights';

import { getFlightFilter } from '../list/flightFilters';
import LiveCourse, { type LiveCourseProps } from './LiveCourse';
import OverviewSkeleton from './OverviewSkeleton';

interface OverviewContentProps extends Omit<LiveCourseProps, 'course' | 'live'> {
  courseId: string;
}

/** Subscribes to the flights below the page header, so that a position does not render the header. */
export default function OverviewContent({
  courseId,
  ...props
}: OverviewContentProps): ReactElement {
  const courseQuery = useCourse(courseId);
  const liveQuery = useLiveFlights({ courseId });
  const { needsWholeDay = false } = getFlightFilter(props.params.filter);
  const dayQuery = useLiveFlights({ courseId, isWholeDay: true }, { isEnabled: needsWholeDay });
  const query = combineQueries(needsWholeDay && dayQuery.data ? dayQuery : liveQuery, courseQuery);
  // React renders a deferred update in short tasks. In one, the list and map take over 100 ms.
  const data = useDeferredValue(query.data !== undefined) ? query.data : undefined;
  const isCompact = useBreakpoint() === 'compact';

  return (
    <>
      <QueryView query={{ ...query, data }} skeleton={<OverviewSkeleton />}>
        {([live, course]) => <LiveCourse {...props} live={live} course={course} />}
      </QueryView>
      {isCompact && !data && props.courseActions}
    </>
  );
}
