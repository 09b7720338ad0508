import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';

import FieldFrame, { type FieldFrameProps } from './FieldFrame';

interface PickerInputProps extends Omit<FieldFrameProps, 'isFocused' | 'children'> {
  /** The displayed choice; empty when there is none. */
  text: string;
  /** Shown while `text` is empty. */
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
}

/** A button that looks like a field, and opens a menu or a calendar. */
export default function PickerInput({
  text,
  placeholder,
  icon,
  onPress,
  ...frameProps
}: PickerInputProps): ReactElement {
  const { colors } = useAppTheme();
  const { label, isDisabled } = frameProps;
  const shownText = text || placeholder;
  const textColor = text === '' ? 'onSurfaceVariant' : 'onSurface';

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={shownText ? `${label}: ${shownText}` : label}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.button}
      >
        <Text
          variant="bodyLarge"
          color={isDisabled ? 'onSurfaceDisabled' : textColor}
          numberOfLines={2}
          style={styles.text}
        >
          {shownText}
        </Text>
        <Icon
          name={icon}
          size={24}
          color={isDisabled ? colors.onSurfaceDisabled : colors.primary}
        />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  text: { flex: 1 },
});
