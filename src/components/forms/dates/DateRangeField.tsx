import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { formatDateRange } from '@/utils';

import type { FieldProps } from '../fieldProps';
import PickerInput from '../PickerInput';
import type { DateLimits } from './calendarDates';
import DateRangePickerDialog, { type DateRange } from './DateRangePickerDialog';

/** The form value is a `DateRange`. */
export default function DateRangeField<Values extends FieldValues, Output>({
  control,
  name,
  minDate,
  maxDate,
  ...inputProps
}: FieldProps<Values, Output> & DateLimits): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const range: DateRange | null | undefined = field.value;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerInput
        {...inputProps}
        text={range ? formatDateRange(range.from, range.to) : ''}
        icon="calendar-range"
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateRangePickerDialog
          title={inputProps.label}
          value={range}
          minDate={minDate}
          maxDate={maxDate}
          onChange={field.onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
