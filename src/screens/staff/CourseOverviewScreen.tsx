import { MS_PER_SECOND } from '@fairpace/domain';
import { useState, type ReactElement } from 'react';

import ScreenWakeLock from '@/components/app/ScreenWakeLock';
import { QueryView, useBreakpoint } from '@/components/common';
import { ConnectionChip, useReplyAlerts } from '@/components/flights';
import CourseActions from '@/components/flights/overview/CourseActions';
import CourseDialog, { type CourseDialogName } from '@/components/flights/overview/CourseDialog';
import LiveCourse from '@/components/flights/overview/LiveCourse';
import OverviewSkeleton from '@/components/flights/overview/OverviewSkeleton';
import { ConsolePage } from '@/components/layout';
import { useCourse } from '@/hooks/useCourse';
import { useLiveFlights } from '@/hooks/useLiveFlights';
import { useNow } from '@/hooks/useNow';
import { useStaffCourse } from '@/hooks/useStaffScope';
import type { StaffScreenProps } from '@/navigation/staff/types';
import { formatClockTime, formatDate, joinDetails } from '@/utils';

const CLOCK_INTERVAL_MS = 10 * MS_PER_SECOND;

export default function CourseOverviewScreen({
  navigation,
  route: { params = {} },
}: StaffScreenProps<'CourseOverview'>): ReactElement {
  const course = useStaffCourse();
  const { id: courseId, clubId, utcOffsetMinutes } = course;
  const breakpoint = useBreakpoint();
  const now = useNow(CLOCK_INTERVAL_MS);
  const courseQuery = useCourse(courseId);
  const liveQuery = useLiveFlights({ courseId });
  const [dialogName, setDialogName] = useState<CourseDialogName>();
  const live = liveQuery.data;
  const hasPanel = breakpoint === 'expanded';

  function openFlight(flightId: string): void {
    if (hasPanel) navigation.setParams({ flightId });
    else navigation.navigate('FlightDetail', { clubId, courseId, flightId });
  }

  useReplyAlerts(live, hasPanel ? params.flightId : undefined, openFlight);

  const courseActions = live && (
    <CourseActions courseId={courseId} live={live} onOpenDialog={setDialogName} />
  );
  const query = {
    data: live && courseQuery.data && { live, course: courseQuery.data },
    dataUpdatedAt: liveQuery.dataUpdatedAt,
    error: liveQuery.error ?? courseQuery.error,
    refetch: () => Promise.all([liveQuery.refetch(), courseQuery.refetch()]),
  };

  return (
    <ConsolePage
      layout="fixed"
      title={course.name}
      subtitle={joinDetails(
        formatDate(now, utcOffsetMinutes, 'long'),
        formatClockTime(now, utcOffsetMinutes),
      )}
      actions={
        <>
          <ConnectionChip />
          {breakpoint !== 'compact' && courseActions}
        </>
      }
    >
      <ScreenWakeLock />
      <QueryView query={query} skeleton={<OverviewSkeleton />}>
        {(data) => (
          <LiveCourse
            {...data}
            params={params}
            courseActions={courseActions}
            onChangeParams={(changes) => navigation.setParams(changes)}
            onOpenFlight={openFlight}
            onAddGroup={() => setDialogName('add_group')}
          />
        )}
      </QueryView>
      {dialogName && (
        <CourseDialog
          name={dialogName}
          course={course}
          onDismiss={() => setDialogName(undefined)}
        />
      )}
    </ConsolePage>
  );
}
