import { useState, type ReactElement } from 'react';

import { Button, IconButton, Row } from '@/components/common';
import { DatePickerDialog } from '@/components/forms/dates';
import { addLocalDays, formatRelativeDate } from '@/utils';

interface DateStepperProps {
  date: string;
  /** The earliest date. */
  today: string;
  onChange: (date: string) => void;
}

export default function DateStepper({ date, today, onChange }: DateStepperProps): ReactElement {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const label = formatRelativeDate(date, today);
  return (
    <Row>
      <IconButton
        variant="outlined"
        icon="chevron-left"
        isRepeatable
        label="Previous day"
        isDisabled={date === today}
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
          title="Flags for which day?"
          value={date}
          minDate={today}
          onChange={onChange}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      )}
    </Row>
  );
}
