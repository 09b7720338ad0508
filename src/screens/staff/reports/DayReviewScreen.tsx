import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import * as z from 'zod';

import { Button, combineQueries, EmptyView, QueryView, useBreakpoint } from '@/components/common';
import DayContent from '@/components/dayReview/DayContent';
import DateStepper from '@/components/forms/dates/DateStepper';
import { ConsolePage } from '@/components/layout';
import ChartsSkeleton from '@/components/statistics/ChartsSkeleton';
import { useCourse } from '@/hooks/courses/useCourse';
import { useCourseToday } from '@/hooks/courses/useCourseToday';
import { useDayReview } from '@/hooks/pace/useDayReview';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import type { StaffScreenProps } from '@/navigation/staff/types';
import { addLocalDays, formatCount, joinDetails } from '@/utils';

export default function DayReviewScreen({
  navigation,
  route: { params = {} },
}: StaffScreenProps<'DayReview'>): ReactElement {
  const { id: courseId, clubId, name } = useStaffCourse();
  const today = useCourseToday();
  const date = z.iso.date().safeParse(params.date).data ?? today;
  const dayQuery = useDayReview(courseId, date);
  const query = combineQueries(dayQuery, useCourse(courseId));
  const breakpoint = useBreakpoint();
  const hasShortcuts = breakpoint !== 'compact';
  const flights = dayQuery.data?.flights ?? [];
  const trackedCount = flights.filter(({ explanation }) => explanation).length;

  const selectFlight = useLatestCallback((flightId: string) => navigation.setParams({ flightId }));
  const openFlight = useLatestCallback((flightId: string) =>
    navigation.navigate('FlightDetail', { clubId, courseId, flightId }),
  );
  const changeDate = (newDate: string): void =>
    navigation.setParams({ date: newDate, flightId: undefined });

  return (
    <ConsolePage
      layout={breakpoint === 'expanded' ? 'fixed' : 'scroll'}
      title="Day review"
      subtitle={joinDetails(
        name,
        flights.length > 0 &&
          joinDetails(formatCount(flights.length, 'group'), `${trackedCount} tracked`),
      )}
      actions={
        <>
          {hasShortcuts && (
            <Button
              variant="outlined"
              icon="magnify"
              label="Find a golfer"
              onPress={() => navigation.navigate('Golfers', { clubId, courseId })}
            />
          )}
          <DateStepper title="Day to review" date={date} today={today} onChange={changeDate} />
          {hasShortcuts && (
            <Button
              icon="file-outline"
              label="Weekly report"
              onPress={() => navigation.navigate('WeeklyReport', { clubId, courseId })}
            />
          )}
        </>
      }
    >
      <QueryView
        query={query}
        skeleton={<ChartsSkeleton widthRatio={2.2} />}
        isEmpty={([day]) => day.flights.length === 0}
        empty={
          <EmptyView
            illustration="flag"
            title="No group played on this day"
            message="A day appears here from its first tee time."
            action={{
              label: 'Show the day before',
              onPress: () => changeDate(addLocalDays(date, -1)),
            }}
          />
        }
      >
        {([day, course]) => (
          <DayContent
            key={date}
            course={course}
            day={day}
            selectedFlightId={params.flightId}
            onSelectFlight={selectFlight}
            onOpenFlight={openFlight}
          />
        )}
      </QueryView>
    </ConsolePage>
  );
}
