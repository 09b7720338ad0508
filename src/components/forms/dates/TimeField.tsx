import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { parseLocalTime } from '@/utils';

import ParsedField, { type InputFieldProps } from '../ParsedField';
import TimePickerDialog from './TimePickerDialog';

/**
 * A time that is typed ("830") or set on a clock. The form value is 'HH:mm', or the typed text
 * when that is not a time, so that the form's schema can refuse it.
 */
export default function TimeField<Values extends FieldValues, Output>(
  props: InputFieldProps<Values, Output>,
): ReactElement {
  const { field } = useController({ control: props.control, name: props.name });
  const [isOpen, setIsOpen] = useState(false);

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
        <TimePickerDialog
          title={props.label}
          value={parseLocalTime(String(field.value))}
          onChange={field.onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
