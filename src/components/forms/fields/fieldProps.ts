import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { StyleProp, ViewStyle } from 'react-native';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}
