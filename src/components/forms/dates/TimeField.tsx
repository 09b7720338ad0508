import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { parseLocalTime } from '@/utils';

import ParsedField, { type InputFieldProps } from '../fields/ParsedField';
import TimePickerDialog from './TimePickerDialog';

/** The clock face animates with `useNativeDriver`, which react-native-web does not support. */
const HAS_CLOCK = Platform.OS !== 'web';

/**
 * A time that is typed ("830") or, on a phone, set on a clock. The form value is 'HH:mm', or the
 * typed text when that is not a time, so that the form's schema can refuse it.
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
        placeholder="08:30"
        button={
          HAS_CLOCK
            ? { icon: 'clock-outline', label: 'Choose on a clock', onPress: () => setIsOpen(true) }
            : undefined
        }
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
