import { MS_PER_MINUTE } from '@fairpace/domain';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import type { GroupBooking, CourseSummary, TeeSheetGroup } from '@/api/generated';
import { DatePickerDialog } from '@/components/forms/dates';
import { useStaffCourse } from '@/hooks/staff/useStaffScope';
import { toLocalTime } from '@/utils';

import ImportDialog from '../import/ImportDialog';
import type { FreeTime } from '../list/sheetRows';
import type { SheetDay } from '../sheetDay';
import { listPlayers, toGroupBooking } from './bookingForms';
import FillDialog from './FillDialog';
import GroupDialog from './GroupDialog';
import MergeDialog from './MergeDialog';

export type SheetDialogState =
  | { type: 'import' | 'fill' | 'date' }
  | { type: 'add'; freeTime?: FreeTime }
  | { type: 'edit' | 'merge'; group: TeeSheetGroup };

interface SheetDialogProps {
  dialog: SheetDialogState;
  day: SheetDay;
  onChangeDate: (date: string) => void;
  onDismiss: () => void;
}

const DEFAULT_PLAYER_COUNT = 4;
const DEFAULT_LOCAL_TIME = '08:00';

function createBooking(
  id: string,
  day: SheetDay,
  course: CourseSummary,
  freeTime?: FreeTime,
): GroupBooking {
  const intervalMs = day.teeIntervalMin * MS_PER_MINUTE;
  const teeTime =
    freeTime?.teeTime ?? (day.isToday && Math.ceil(day.now / intervalMs) * intervalMs);
  const { courseId, startHole } = freeTime?.previousGroup ?? {
    courseId: course.id,
    startHole: 1,
  };
  return {
    id,
    courseId,
    startHole,
    holeCount:
      day.courses.find((candidate) => candidate.id === courseId)?.holes.length === 9 ? 9 : 18,
    localTime: teeTime ? toLocalTime(teeTime, course) : DEFAULT_LOCAL_TIME,
    usesCarts: false,
    players: listPlayers(DEFAULT_PLAYER_COUNT),
  };
}

export default function SheetDialog({
  dialog,
  day,
  onChangeDate,
  onDismiss,
}: SheetDialogProps): ReactElement {
  const course = useStaffCourse();
  const [newId] = useState(randomUUID);
  const props = { sheet: day, onDismiss };

  switch (dialog.type) {
    case 'add':
      return (
        <GroupDialog
          {...props}
          isNew
          booking={createBooking(newId, day, course, dialog.freeTime)}
        />
      );
    case 'edit': {
      const group = day.groups.find(({ id }) => id === dialog.group.id) ?? dialog.group;
      return (
        <GroupDialog
          {...props}
          isNew={false}
          hasStarted={group.teedOffAt !== null}
          booking={toGroupBooking(group)}
        />
      );
    }
    case 'fill':
      return <FillDialog {...props} booking={createBooking(newId, day, course)} />;
    case 'merge':
      return <MergeDialog day={day} group={dialog.group} onDismiss={onDismiss} />;
    case 'import':
      return <ImportDialog {...props} onImported={onChangeDate} />;
    case 'date':
      return (
        <DatePickerDialog
          title="Tee sheet for which day?"
          value={day.date}
          onChange={onChangeDate}
          onDismiss={onDismiss}
        />
      );
  }
}
