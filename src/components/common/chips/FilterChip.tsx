import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing, type Tone } from '@/theme';

import Chip from './Chip';
import type { IconName } from '../Icon';
import Touchable from '../controls/Touchable';

interface FilterChipProps {
  label: string;
  onPress: () => void;
  /** Omitted for a chip that performs an action, such as a quick reply. */
  isSelected?: boolean;
  tone?: Tone;
  icon?: IconName;
  accessibilityLabel?: string;
}

export default function FilterChip({
  label,
  onPress,
  isSelected,
  tone = isSelected ? 'ok' : 'neutral',
  icon,
  accessibilityLabel = label,
}: FilterChipProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      isCurrent={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <Chip label={label} tone={tone} icon={icon} isSolid={isSelected} style={styles.chip} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target extends past the chip on every side, where the press overlay shows as a ring.
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    marginHorizontal: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
  },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
});
