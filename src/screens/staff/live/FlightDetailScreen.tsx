import type { ReactElement } from 'react';

import ScreenWakeLock from '@/components/app/ScreenWakeLock';
import { QueryView, useBreakpoint } from '@/components/common';
import { useReplyAlerts } from '@/components/flights';
import { createFlightDetail } from '@/components/flights/detail/flightDetail';
import FlightMenu from '@/components/flights/detail/FlightMenu';
import FlightPage from '@/components/flights/detail/FlightPage';
import FlightSkeleton from '@/components/flights/detail/FlightSkeleton';
import FlightStatusChip from '@/components/flights/detail/FlightStatusChip';
import { useLiveQueryState } from '@/components/flights/useLiveQueryState';
import { usePaceClock } from '@/components/flights/usePaceClock';
import { ConsolePage } from '@/components/layout';
import { useLiveFlights } from '@/hooks/flights/useLiveFlights';
import { useStaffCourse, useStaffScope } from '@/hooks/staff/useStaffScope';
import type { StaffScreenProps } from '@/navigation/staff/types';
import { formatDayLabel, toLocalDate } from '@/utils';

export default function FlightDetailScreen({
  navigation,
  route,
}: StaffScreenProps<'FlightDetail'>): ReactElement {
  const { flightId } = route.params;
  const { id: courseId, clubId } = useStaffCourse();
  const { courses } = useStaffScope();
  const isCompact = useBreakpoint() === 'compact';

  // Today's flights are usually cached, and only they name the flight that causes a queue.
  const todayQuery = useLiveFlights({ courseId });
  const isToday = todayQuery.data?.flights.some(({ id }) => id === flightId) ?? false;
  const flightQuery = useLiveFlights({ flightId }, { isEnabled: !isToday });
  const query = useLiveQueryState(isToday ? todayQuery : flightQuery);

  const now = usePaceClock(query.data);
  const flight = query.data?.flights.find(({ id }) => id === flightId);
  const detail = query.data && flight && createFlightDetail(flight, query.data, courses, now);

  function openFlight(otherFlightId: string): void {
    navigation.setParams({ flightId: otherFlightId, tab: undefined });
  }

  function goBack(): void {
    if (navigation.getState().index > 0) navigation.goBack();
    else navigation.popTo('CourseOverview', { clubId, courseId });
  }

  function showOnMap(): void {
    navigation.popTo('CourseOverview', { clubId, courseId, flightId, view: 'map' });
  }

  useReplyAlerts(todayQuery.data, flightId, openFlight);

  return (
    <ConsolePage
      layout="fixed"
      isHeaderCompact={isCompact}
      title={detail ? `${detail.label} flight` : 'Flight'}
      subtitle={
        detail && formatDayLabel(toLocalDate(detail.flight.teeTime, detail.utcOffsetMinutes))
      }
      onBack={goBack}
      actions={
        detail && (
          <>
            <FlightStatusChip summary={detail} />
            <FlightMenu key={flightId} detail={detail} onShowOnMap={showOnMap} />
          </>
        )
      }
    >
      {detail && !detail.isEnded && <ScreenWakeLock />}
      <QueryView query={query} onBack={goBack} skeleton={<FlightSkeleton />}>
        {() => detail && <FlightPage key={flightId} detail={detail} onOpenFlight={openFlight} />}
      </QueryView>
    </ConsolePage>
  );
}
