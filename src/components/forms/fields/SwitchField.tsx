import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import FieldMessage from '../inputs/FieldMessage';
import type { FieldProps } from './fieldProps';
import SwitchRow from '../inputs/SwitchRow';

export default function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  style,
  ...rowProps
}: FieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <View style={style}>
      <SwitchRow {...rowProps} value={field.value === true} onChange={field.onChange} />
      <FieldMessage errorMessage={fieldState.error?.message} />
    </View>
  );
}
