import { useState, type ReactElement } from 'react';

import { formatDateRange } from '@/utils';

import {
  fromCalendarDate,
  PICKER_LOCALE,
  toCalendarDate,
  toValidRange,
  type DateLimits,
} from './calendarDates';
import CalendarDialog from './CalendarDialog';
import { Calendar } from './lazyPickers';

/** Inclusive, as 'YYYY-MM-DD'. */
export interface DateRange {
  from: string;
  to: string;
}

interface DateRangePickerDialogProps extends DateLimits {
  title: string;
  value: DateRange | null | undefined;
  onChange: (range: DateRange) => void;
  /** Also called after `onChange`. */
  onDismiss: () => void;
}

export default function DateRangePickerDialog({
  title,
  value,
  onChange,
  onDismiss,
  ...limits
}: DateRangePickerDialogProps): ReactElement {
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
