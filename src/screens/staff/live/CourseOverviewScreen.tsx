import { listLinkedCourses, MS_PER_SECOND } from '@fairpace/domain';
import { useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';

import ScreenWakeLock from '@/components/app/ScreenWakeLock';
import { useBreakpoint } from '@/components/common';
import DutySwitch from '@/components/duty/DutySwitch';
import { ConnectionChip } from '@/components/flights';
import CourseActions from '@/components/flights/overview/CourseActions';
import CourseDialog, { type CourseDialogName } from '@/components/flights/overview/CourseDialog';
import OverviewContent from '@/components/flights/overview/OverviewContent';
import { ConsolePage } from '@/components/layout';
import { useNow } from '@/hooks/common/useNow';
import { useServices } from '@/hooks/common/useServices';
import { isCoursePlayable, useStaffCourse, useStaffScope } from '@/hooks/staff/useStaffScope';
import type { StaffScreenProps } from '@/navigation/staff/types';
import { formatClockTime, formatDate, joinDetails } from '@/utils';

const CLOCK_INTERVAL_MS = 10 * MS_PER_SECOND;

export default function CourseOverviewScreen({
  navigation,
  route: { params = {} },
}: StaffScreenProps<'CourseOverview'>): ReactElement {
  const course = useStaffCourse();
  const { id: courseId, clubId } = course;
  const { club, courses } = useStaffScope();
  const isShared = listLinkedCourses(courses.filter(isCoursePlayable), courseId).length > 1;
  const breakpoint = useBreakpoint();
  const now = useNow(CLOCK_INTERVAL_MS);
  const [dialogName, setDialogName] = useState<CourseDialogName>();
  const isPhoneApp = useServices().flightRuntime !== null;
  const isCompact = breakpoint === 'compact';
  const hasPanel = breakpoint === 'expanded';

  const openFlight = useLatestCallback((flightId: string) => {
    if (hasPanel) navigation.setParams({ flightId, tab: undefined });
    else navigation.navigate('FlightDetail', { clubId, courseId, flightId });
  });

  const courseActions = <CourseActions courseId={courseId} onOpenDialog={setDialogName} />;

  return (
    <ConsolePage
      layout="fixed"
      isHeaderCompact={isCompact}
      title={isShared ? club.name : course.name}
      subtitle={joinDetails(formatDate(now, course, 'long'), formatClockTime(now, course))}
      actions={
        <>
          <ConnectionChip showsOnlyConnecting={isCompact && isPhoneApp} />
          {isPhoneApp && <DutySwitch />}
          {!isCompact && courseActions}
        </>
      }
    >
      <ScreenWakeLock />
      <OverviewContent
        courseId={courseId}
        params={params}
        courseActions={courseActions}
        onChangeParams={(changes) => navigation.setParams(changes)}
        onOpenFlight={openFlight}
        onAddGroup={() => setDialogName('add_group')}
      />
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
