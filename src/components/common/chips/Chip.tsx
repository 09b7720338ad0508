import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useAppTheme, type Tone } from '@/theme';

import Icon, { type IconName } from '../Icon';
import Row from '../Row';
import Text from '../Text';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isSolid?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A read-only status. Place it in a `Row`, or it stretches to its parent's width. */
export default function Chip({
  label,
  tone = 'neutral',
  icon,
  isSolid = false,
  style,
}: ChipProps): ReactElement {
  const { solid, onSolid, tint, text } = useAppTheme().tones[tone];
  const color = isSolid ? onSolid : text;

  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: isSolid ? solid : tint }, style]}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="labelMedium" numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
