import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { InputFieldProps } from './ParsedField';
import TextField from './TextField';

export default function PasswordField<Values extends FieldValues, Output>(
  props: InputFieldProps<Values, Output>,
): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      button={{
        icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
        label: isRevealed ? 'Hide password' : 'Show password',
        onPress: () => setIsRevealed(!isRevealed),
      }}
      {...props}
    />
  );
}
