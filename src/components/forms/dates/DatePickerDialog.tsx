import type { ReactElement } from 'react';

import {
  fromCalendarDate,
  PICKER_LOCALE,
  toCalendarDate,
  toValidRange,
  type PickerDialogProps,
} from './calendarDates';
import CalendarDialog from './CalendarDialog';
import { Calendar } from './lazyPickers';

export default function DatePickerDialog({
  title,
  value,
  onChange,
  onDismiss,
  ...limits
}: PickerDialogProps<string>): ReactElement {
  function selectDate({ date }: { date: Date | undefined }): void {
    if (date) onChange(fromCalendarDate(date));
    onDismiss();
  }

  return (
    <CalendarDialog title={title} onDismiss={onDismiss}>
      <Calendar
        mode="single"
        locale={PICKER_LOCALE}
        startWeekOnMonday
        date={toCalendarDate(value)}
        validRange={toValidRange(limits)}
        onChange={selectDate}
      />
    </CalendarDialog>
  );
}
