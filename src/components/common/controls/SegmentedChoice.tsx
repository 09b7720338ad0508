import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, MIN_TOUCH_SIZE, spacing, useAppTheme } from '@/theme';

import Icon, { type IconName } from '../Icon';
import Text from '../Text';
import Touchable from './Touchable';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
}

interface SegmentedChoiceProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function SegmentedChoice<Value>({
  label,
  options,
  value,
  onChange,
  isDisabled = false,
  style,
}: SegmentedChoiceProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const borderStyle = { borderColor: colors.outline };
  const enabledOptions = options.filter((option) => !option.isDisabled);
  const tabStopOption =
    enabledOptions.find((option) => option.value === value) ?? enabledOptions[0];

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, borderStyle, isDisabled && styles.disabled, style]}
    >
      {options.map((option, index) => {
        const isChecked = option.value === value;
        const uncheckedColor = option.isDisabled ? 'onSurfaceDisabled' : 'onSurface';
        const color = isChecked ? 'onPrimaryContainer' : uncheckedColor;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isChecked}
            isTabStop={option === tabStopOption}
            disabled={isDisabled || option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              borderStyle,
              index > 0 && styles.divider,
              isChecked && { backgroundColor: colors.primaryContainer },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={colors[color]} />}
            <Text variant="titleSmall" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
            {isChecked && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: MIN_TOUCH_SIZE / 2,
    overflow: 'hidden',
  },
  disabled: { opacity: DISABLED_OPACITY },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  divider: { borderLeftWidth: 1 },
  label: { flexShrink: 1 },
  // The tint alone is too faint to mark the choice in sunlight.
  indicator: {
    position: 'absolute',
    bottom: 6,
    left: '50%',
    width: 16,
    height: 3,
    marginLeft: -8,
    borderRadius: 2,
  },
});
