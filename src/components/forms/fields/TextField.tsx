import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import ParsedField, { type InputFieldProps } from './ParsedField';

export default function TextField<Values extends FieldValues, Output>(
  props: InputFieldProps<Values, Output>,
): ReactElement {
  return <ParsedField parseText={String} {...props} />;
}
