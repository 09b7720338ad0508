import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';

import {
  combineQueries,
  QueryView,
  Row,
  SegmentedChoice,
  useBreakpoint,
} from '@/components/common';
import { useOfflineCourse } from '@/hooks/courses/useOfflineCourse';
import { useLiveFlights } from '@/hooks/flights/useLiveFlights';
import { usePendingStaffSummary } from '@/hooks/outbox/useOutboxClient';

import { getFlightFilter } from '../list/flightFilters';
import { useLiveQueryState } from '../useLiveQueryState';
import LiveCourse, { type LiveCourseProps } from './LiveCourse';
import OverviewSkeleton from './OverviewSkeleton';

interface OverviewContentProps extends Omit<LiveCourseProps, 'course' | 'live'> {
  courseId: string;
  /** Shown at the bottom on a phone. */
  courseActions: ReactNode;
}

const VIEW_OPTIONS = [
  { value: false, label: 'List', icon: 'format-list-bulleted' },
  { value: true, label: 'Map', icon: 'map-outline' },
] as const;

/** Subscribes to the flights below the page header, so that a position does not render the header. */
export default function OverviewContent({
  courseId,
  courseActions,
  ...props
}: OverviewContentProps): ReactElement {
  const courseQuery = useOfflineCourse(courseId);
  const liveQuery = useLiveFlights({ courseId });
  const { needsWholeDay = false } = getFlightFilter(props.params.filter);
  const dayQuery = useLiveFlights({ courseId, isWholeDay: true }, { isEnabled: needsWholeDay });
  const flightsQuery = useLiveQueryState(needsWholeDay && dayQuery.data ? dayQuery : liveQuery);
  const query = combineQueries(flightsQuery, courseQuery);
  const pendingSummary = usePendingStaffSummary();
  // React renders a deferred update in short tasks. In one, the list and map take over 100 ms.
  const data = useDeferredValue(query.data !== undefined) ? query.data : undefined;
  const isCompact = useBreakpoint() === 'compact';

  return (
    <>
      <QueryView
        query={{ ...query, data }}
        pendingSummary={pendingSummary}
        skeleton={<OverviewSkeleton />}
      >
        {([live, course]) => <LiveCourse {...props} live={live} course={course} />}
      </QueryView>
      {/* Outside `QueryView`, so that an open menu stays open when the flights arrive. */}
      {isCompact && (
        <Row justify="flex-end">
          {data && (
            <SegmentedChoice
              label="View"
              options={VIEW_OPTIONS}
              value={props.params.view === 'map'}
              onChange={(showsMap) => props.onChangeParams({ view: showsMap ? 'map' : undefined })}
              style={styles.viewChoice}
            />
          )}
          {courseActions}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewChoice: { flex: 1 },
});
