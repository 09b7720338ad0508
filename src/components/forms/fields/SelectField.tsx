import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { FieldProps } from './fieldProps';
import Select, { type SelectOption } from '../inputs/Select';

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly SelectOption<unknown>[];
}

export default function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: SelectFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <Select
      {...selectProps}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
    />
  );
}
