import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, radii, useAppTheme } from '@/theme';

import { getButtonColors, type ButtonVariant } from './buttonColors';
import Icon, { type IconName } from '../Icon';
import Touchable from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Acts on both taps of a double tap. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function IconButton({
  icon,
  label,
  onPress,
  variant = 'text',
  isBusy = false,
  isDisabled = false,
  isRepeatable,
  style,
}: IconButtonProps): ReactElement {
  const { color, ...surfaceStyle } = getButtonColors(useAppTheme(), variant);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isRepeatable={isRepeatable}
      onPress={onPress}
      overlayColor={color}
      style={[styles.button, surfaceStyle, isDisabled && styles.disabled, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
