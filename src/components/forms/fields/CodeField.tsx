import { normalizeCode } from '@fairpace/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { spacing, useAppTheme } from '@/theme';

import ParsedField, { type InputFieldProps } from './ParsedField';

/** A flight, event or sign-in code. The form value is upper case, without spaces or hyphens. */
export default function CodeField<Values extends FieldValues, Output>(
  props: InputFieldProps<Values, Output>,
): ReactElement {
  const { fontFamily, fontSize } = useAppTheme().fonts.headlineMedium;

  return (
    <ParsedField
      parseText={normalizeCode}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      contentStyle={{ fontFamily, fontSize, letterSpacing: spacing.xs }}
      {...props}
    />
  );
}
