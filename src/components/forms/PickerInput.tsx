import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';

import OutlinedInput, { type OutlinedInputProps } from './OutlinedInput';

interface PickerInputProps extends Pick<
  OutlinedInputProps,
  'label' | 'hint' | 'errorMessage' | 'isDisabled' | 'style'
> {
  /** The displayed choice; empty when there is none. */
  text: string;
  icon: IconName;
  onPress: () => void;
}

/** A button that looks like a field, and opens a menu or a calendar. */
export default function PickerInput({
  text,
  icon,
  onPress,
  ...inputProps
}: PickerInputProps): ReactElement {
  const { colors } = useAppTheme();
  const { label, isDisabled } = inputProps;

  return (
    <OutlinedInput
      {...inputProps}
      value={text}
      render={({ onLayout }) => (
        <Touchable
          // Paper truncates the label to the width that this reports.
          onLayout={onLayout}
          aria-label={text === '' ? label : `${label}: ${text}`}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.button}
        >
          <Text
            variant="bodyLarge"
            color={isDisabled ? 'onSurfaceDisabled' : 'onSurface'}
            numberOfLines={2}
            style={styles.text}
          >
            {text}
          </Text>
          <Icon name={icon} size={24} color={colors.primary} />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
  },
  text: { flex: 1 },
});
