import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SegmentedChoice, Text, type ChoiceOption } from '@/components/common';
import { spacing } from '@/theme';

import FieldMessage from '../inputs/FieldMessage';
import type { FieldProps } from './fieldProps';

interface SegmentedFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  options: readonly ChoiceOption<unknown>[];
}

export default function SegmentedField<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  style,
  ...choiceProps
}: SegmentedFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <View style={style}>
      <Text variant="labelMedium" color="onSurfaceVariant" style={styles.label}>
        {choiceProps.label}
      </Text>
      <SegmentedChoice {...choiceProps} value={field.value} onChange={field.onChange} />
      <FieldMessage errorMessage={fieldState.error?.message} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingBottom: spacing.xs },
});
