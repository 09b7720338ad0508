import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { formatLocalDate } from '@/utils';

import type { FieldProps } from '../fields/fieldProps';
import PickerInput from '../inputs/PickerInput';
import type { DateLimits } from './calendarDates';
import DatePickerDialog from './DatePickerDialog';

/** The form value is 'YYYY-MM-DD'. */
export default function DateField<Values extends FieldValues, Output>({
  control,
  name,
  minDate,
  maxDate,
  ...inputProps
}: FieldProps<Values, Output> & DateLimits): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const localDate: string | null | undefined = field.value;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerInput
        {...inputProps}
        text={localDate ? formatLocalDate(localDate, 'withYear') : ''}
        icon="calendar-outline"
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerDialog
          title={inputProps.label}
          value={localDate}
          minDate={minDate}
          maxDate={maxDate}
          onChange={field.onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
