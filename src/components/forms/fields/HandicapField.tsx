import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

import { formatHandicap, parseHandicap } from '@/utils';

import ParsedField, { type InputFieldProps } from './ParsedField';

/** Accepts a plus handicap: "+2.3" is the form value -2.3. The decimal keypads have no plus key. */
export default function HandicapField<Values extends FieldValues, Output>(
  props: InputFieldProps<Values, Output>,
): ReactElement {
  return (
    <ParsedField
      parseText={parseHandicap}
      formatNumber={formatHandicap}
      keyboardType={Platform.select({ ios: 'numbers-and-punctuation', default: 'phone-pad' })}
      selectTextOnFocus
      {...props}
    />
  );
}
