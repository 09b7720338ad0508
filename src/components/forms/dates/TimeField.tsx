import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TimePickerModal } from 'react-native-paper-dates';

import { parseLocalTime } from '@/utils';

import ParsedField, { type InputFieldProps } from '../ParsedField';
import { PICKER_LOCALE } from './calendarDates';

/**
 * A time that is typed ("830") or set on a clock. The form value is 'HH:mm', or the typed text
 * when that is not a time, so that the form's schema can refuse it.
 */
export default function TimeField<Values extends FieldValues, Output>(
  props: InputFieldProps<Values, Output>,
): ReactElement {
  const { field } = useController({ control: props.control, name: props.name });
  const [isOpen, setIsOpen] = useState(false);
  const [hours, minutes] = parseLocalTime(String(field.value))?.split(':').map(Number) ?? [];

  function selectTime(time: { hours: number; minutes: number }): void {
    field.onChange(
      [time.hours, time.minutes].map((part) => String(part).padStart(2, '0')).join(':'),
    );
    setIsOpen(false);
  }

  return (
    <>
      <ParsedField
        parseText={(text) => parseLocalTime(text) ?? text}
        inputMode="numeric"
        selectTextOnFocus
        button={{
          icon: 'clock-outline',
          label: 'Choose on a clock',
          onPress: () => setIsOpen(true),
        }}
        {...props}
      />
      {isOpen && (
        <TimePickerModal
          visible
          use24HourClock
          locale={PICKER_LOCALE}
          label={props.label}
          confirmLabel="Done"
          hours={hours}
          minutes={minutes}
          onConfirm={selectTime}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
