import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldProps } from './fieldProps';
import OutlinedInput, { type OutlinedInputProps } from '../inputs/OutlinedInput';

export type InputFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Omit<OutlinedInputProps, 'value' | 'onChangeText' | 'onBlur' | 'errorMessage' | 'ref'>;

type ParsedFieldProps<Values extends FieldValues, Output> = InputFieldProps<Values, Output> & {
  /** Converts the typed text to the form value. */
  parseText: (text: string) => string | number | null;
  /** The inverse of `parseText` for a number. */
  formatNumber?: (value: number) => string;
};

/** Binds an input to a form value, and shows the text as typed ("12,") until the field is left. */
export default function ParsedField<Values extends FieldValues, Output>({
  control,
  name,
  parseText,
  formatNumber = String,
  ...inputProps
}: ParsedFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState<string>();
  // After `reset` or `setValue`, the typed text no longer represents the form value.
  const isTypedTextCurrent = typedText !== undefined && Object.is(parseText(typedText), value);
  const numberText = Number.isNaN(value) ? '' : formatNumber(Number(value));
  const valueText = typeof value === 'number' ? numberText : String(value ?? '');

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChange(parseText(text));
  }

  function handleBlur(): void {
    if (!Number.isNaN(value)) setTypedText(undefined);
    onBlur();
  }

  return (
    <OutlinedInput
      ref={ref}
      value={isTypedTextCurrent ? typedText : valueText}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      errorMessage={fieldState.error?.message}
      {...inputProps}
    />
  );
}
