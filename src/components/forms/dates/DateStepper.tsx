import { useState, type ReactElement } from 'react';

import { Button, IconButton, Row } from '@/components/common';
import { addLocalDays, formatRelativeDate } from '@/utils';

import DatePickerDialog from './DatePickerDialog';

interface DateStepperProps {
  /** The calendar's title. */
  title: string;
  date: string;
  today: string;
  minDate?: string;
  onChange: (date: string) => void;
}

export default function DateStepper({
  title,
  date,
  today,
  minDate,
  onChange,
}: DateStepperProps): ReactElement {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const label = formatRelativeDate(date, today);
  return (
    <Row>
      <IconButton
        variant="outlined"
        icon="chevron-left"
        isRepeatable
        label="Previous day"
        isDisabled={date === minDate}
        onPress={() => onChange(addLocalDays(date, -1))}
      />
      <Button
        variant="outlined"
        icon="calendar"
        label={label}
        accessibilityLabel={`Date: ${label}`}
        onPress={() => setIsCalendarOpen(true)}
      />
      <IconButton
        variant="outlined"
        icon="chevron-right"
        isRepeatable
        label="Next day"
        onPress={() => onChange(addLocalDays(date, 1))}
      />
      {isCalendarOpen && (
        <DatePickerDialog
          title={title}
          value={date}
          minDate={minDate}
          onChange={onChange}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </Row>
  );
}
