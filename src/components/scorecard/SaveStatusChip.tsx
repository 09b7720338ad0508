import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName, Row, Text, Touchable } from '@/components/common';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useRootNavigation } from '@/hooks/navigation/useRootNavigation';
import { useSyncStatus } from '@/hooks/outbox/useSyncStatus';
import { MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

function getAppearance(
  pendingCount: number,
  deadLetterCount: number,
  isOnline: boolean,
): { label: string; icon: IconName } {
  if (pendingCount > 0) return { label: 'Saved on this phone', icon: 'cellphone-check' };
  if (deadLetterCount > 0) return { label: `${deadLetterCount} not saved`, icon: 'alert-outline' };
  if (!isOnline) return { label: 'Offline', icon: 'cloud-off-outline' };
  return { label: 'Saved', icon: 'cloud-check-outline' };
}

export default function SaveStatusChip(): ReactElement {
  const { colors, tones } = useAppTheme();
  const navigation = useRootNavigation();
  const { pendingCount, deadLetterCount } = useSyncStatus();
  const isOnline = useIsOnline();
  const { label, icon } = getAppearance(pendingCount, deadLetterCount, isOnline);
  const [color, backgroundColor] =
    deadLetterCount > 0
      ? [tones.warning.onSolid, tones.warning.solid]
      : [colors.onBrand, colors.brandRaised];

  return (
    <Touchable
      aria-label={label}
      overlayColor={colors.onBrand}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, { backgroundColor }]}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="labelSmall" maxFontSizeMultiplier={1.1} style={[styles.label, { color }]}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The fixed width keeps the header from wrapping again, and the card from moving, on each score.
  target: {
    width: 104,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.chip,
  },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
