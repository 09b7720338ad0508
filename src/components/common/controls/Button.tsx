import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import { getButtonColors, type ButtonVariant } from './buttonColors';
import Icon, { type IconName } from '../Icon';
import Text from '../Text';
import Touchable from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** `large` is for the main action of a phone screen. */
  size?: 'medium' | 'large';
  icon?: IconName;
  trailingIcon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'medium',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { color, ...surfaceStyle } = getButtonColors(useAppTheme(), variant);

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      overlayColor={color}
      style={[styles.button, styles[size], surfaceStyle, isDisabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <Text
        variant={size === 'large' ? 'labelLarge' : 'titleSmall'}
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  medium: { minHeight: MIN_TOUCH_SIZE, minWidth: 80, paddingHorizontal: spacing.lg },
  large: { minHeight: MIN_TOUCH_SIZE + spacing.xs, paddingHorizontal: spacing.xxl },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
