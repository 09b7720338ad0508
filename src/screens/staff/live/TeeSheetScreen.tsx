import { MS_PER_SECOND } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';
import * as z from 'zod';

import {
  Button,
  Column,
  EmptyView,
  QueryView,
  SkeletonList,
  SkeletonTiles,
  useBreakpoint,
} from '@/components/common';
import { ConsolePage } from '@/components/layout';
import SheetDialog, { type SheetDialogState } from '@/components/teeSheet/dialogs/SheetDialog';
import SheetActions from '@/components/teeSheet/SheetActions';
import SheetContent from '@/components/teeSheet/SheetContent';
import { createSheetDay } from '@/components/teeSheet/sheetDay';
import { useNow } from '@/hooks/common/useNow';
import { useCourseToday } from '@/hooks/courses/useCourseToday';
import { usePendingStaffSummary } from '@/hooks/outbox/useOutboxClient';
import { useStaffCourse, useStaffScope } from '@/hooks/staff/useStaffScope';
import { useQueuedMarks } from '@/hooks/teeSheet/useGroupMarks';
import { setStarterTeeKey, useStarterTeeKey } from '@/hooks/teeSheet/useStarterTeeKey';
import { useTeeSheet } from '@/hooks/teeSheet/useTeeSheet';
import type { StaffScreenProps } from '@/navigation/staff/types';
import { applyGroupMarks } from '@/services/flight/outbox/groupMarks';
import { formatClockTime, formatLocalDate, joinDetails } from '@/utils';

const CLOCK_INTERVAL_MS = 10 * MS_PER_SECOND;

export default function TeeSheetScreen({
  navigation,
  route,
}: StaffScreenProps<'TeeSheet'>): ReactElement {
  const { club } = useStaffScope();
  const course = useStaffCourse();
  const today = useCourseToday();
  const now = useNow(CLOCK_INTERVAL_MS);
  const isCompact = useBreakpoint() === 'compact';
  const [dialog, setDialog] = useState<SheetDialogState>();
  const date = z.iso.date().safeParse(route.params?.date).data ?? today;
  const query = useTeeSheet(course.id, date);
  const queuedMarks = useQueuedMarks();
  const pendingSummary = usePendingStaffSummary();
  const day = query.data && createSheetDay(applyGroupMarks(query.data, queuedMarks), today, now);
  const lastTeeKey = useStarterTeeKey();
  const tee =
    day?.tees.find(({ key }) => key === (route.params?.tee ?? lastTeeKey)) ?? day?.tees[0];
  // Without a date, a screen that stays open moves on to the next day at midnight.
  const changeDate = (newDate: string): void =>
    navigation.setParams({ date: newDate === today ? undefined : newDate });

  function changeTee(key: string): void {
    setStarterTeeKey(key);
    navigation.setParams({ tee: key });
  }

  return (
    <ConsolePage
      layout="fixed"
      title="Tee sheet"
      isHeaderCompact={isCompact}
      subtitle={joinDetails(
        !isCompact && (day && day.courses.length > 1 ? club.name : course.name),
        formatLocalDate(date, 'long'),
        date === today && formatClockTime(now, course),
      )}
      actions={
        <SheetActions
          date={date}
          today={today}
          day={day}
          onChangeDate={changeDate}
          onOpenDialog={setDialog}
        />
      }
    >
      <QueryView
        query={query}
        pendingSummary={pendingSummary}
        skeleton={
          <Column gap="md">
            <SkeletonTiles />
            <SkeletonList variant="rows" />
          </Column>
        }
      >
        {() =>
          day && tee ? (
            <SheetContent
              key={date}
              day={day}
              tee={tee}
              onChangeTee={changeTee}
              onOpenDialog={setDialog}
              onOpenFlight={(flightId) =>
                navigation.navigate('FlightDetail', {
                  clubId: club.id,
                  courseId: course.id,
                  flightId,
                })
              }
            />
          ) : (
            <EmptyView
              illustration="people"
              title="No groups on this day"
              message="With the day's bookings, Fairpace also follows the groups that have no phone."
              action={{
                label: 'Import the bookings',
                icon: 'tray-arrow-down',
                onPress: () => setDialog({ type: 'import' }),
              }}
            >
              <Button
                variant="text"
                label="Fill a range of times"
                onPress={() => setDialog({ type: 'fill' })}
              />
            </EmptyView>
          )
        }
      </QueryView>
      {dialog && day && (
        <SheetDialog
          dialog={dialog}
          day={day}
          onChangeDate={changeDate}
          onDismiss={() => setDialog(undefined)}
        />
      )}
    </ConsolePage>
  );
}
