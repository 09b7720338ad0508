import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { parseDecimal } from '@/utils';

import ParsedField, { type InputFieldProps } from './ParsedField';

/** The form value is a number, null for a blank field, or NaN for text that is not a number. */
export default function NumberField<Values extends FieldValues, Output>(
  props: InputFieldProps<Values, Output>,
): ReactElement {
  return <ParsedField parseText={parseDecimal} inputMode="decimal" selectTextOnFocus {...props} />;
}
