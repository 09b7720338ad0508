import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { InputFieldProps } from './ParsedField';
import TextField from './TextField';

export default function EmailField<Values extends FieldValues, Output>(
  props: InputFieldProps<Values, Output>,
): ReactElement {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
