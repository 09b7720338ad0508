import { useState, type ReactElement } from 'react';

import { formatDateRange } from '@/utils';

import {
  fromCalendarDate,
  PICKER_LOCALE,
  toCalendarDate,
  toValidRange,
  type PickerDialogProps,
} from './calendarDates';
import CalendarDialog from './CalendarDialog';
import { Calendar } from './lazyPickers';

/** Inclusive, as 'YYYY-MM-DD'. */
export interface DateRange {
  from: string;
  to: string;
}

export default function DateRangePickerDialog({
  title,
  value,
  onChange,
  onDismiss,
  ...limits
}: PickerDialogProps<DateRange>): ReactElement {
  const [{ startDate, endDate }, setSelection] = useState({
    startDate: toCalendarDate(value?.from),
    endDate: toCalendarDate(value?.to),
  });
  const range = startDate && {
    from: fromCalendarDate(startDate),
    to: fromCalendarDate(endDate ?? startDate),
  };

  function applyRange(): void {
    if (range) onChange(range);
    onDismiss();
  }

  return (
    <CalendarDialog
      isScrolling
      title={title}
      description={
        range && endDate
          ? formatDateRange(range.from, range.to)
          : 'Choose the first day, then the last.'
      }
      action={{ label: 'Apply', isDisabled: !range, onPress: applyRange }}
      onDismiss={onDismiss}
    >
      <Calendar
        mode="range"
        locale={PICKER_LOCALE}
        startWeekOnMonday
        startDate={startDate}
        endDate={endDate}
        validRange={toValidRange(limits)}
        onChange={setSelection}
      />
    </CalendarDialog>
  );
}
