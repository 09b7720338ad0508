import type { ReactElement } from 'react';
import * as z from 'zod';

import GreenGrid from '@/components/flags/GreenGrid';
import { DateStepper } from '@/components/forms/dates';
import { ConsolePage } from '@/components/layout';
import { useCourseToday } from '@/hooks/courses/useCourseToday';
import { useFlags } from '@/hooks/flags/useFlags';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import type { StaffScreenProps } from '@/navigation/staff/types';
import { formatLocalDate, joinDetails } from '@/utils';

export default function DailyFlagsScreen({
  navigation,
  route,
}: StaffScreenProps<'DailyFlags'>): ReactElement {
  const course = useStaffCourse();
  const today = useCourseToday();
  const requestedDate = z.iso.date().safeParse(route.params?.date).data;
  const date = requestedDate && requestedDate > today ? requestedDate : today;
  const flagsQuery = useFlags(course.id, date);
  const flaggedHoleIds = flagsQuery.data?.flags.map(
    ({ holeNumber }) => course.holeIds[holeNumber - 1],
  );

  return (
    <ConsolePage
      title="Daily flags"
      subtitle={joinDetails(
        course.name,
        formatLocalDate(date),
        flaggedHoleIds && `${new Set(flaggedHoleIds).size} of ${new Set(course.holeIds).size} set`,
      )}
      actions={
        <DateStepper
          date={date}
          title="Flags for which day?"
          today={today}
          minDate={today}
          onChange={(newDate) => navigation.setParams({ date: newDate })}
        />
      }
    >
      <GreenGrid flagsQuery={flagsQuery} />
    </ConsolePage>
  );
}
