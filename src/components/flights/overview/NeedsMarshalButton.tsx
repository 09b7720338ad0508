import { isEqual } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Icon, Text, Touchable } from '@/components/common';
import { radii, spacing, useAppTheme } from '@/theme';

interface NeedsMarshalButtonProps {
  /** One line for each named flight and delay section, in order of priority. */
  delayTexts: readonly string[];
  onPress: () => void;
}

/** The phone's form of the "Needs a marshal" tile. */
function NeedsMarshalButton({ delayTexts, onPress }: NeedsMarshalButtonProps): ReactElement | null {
  const { solid, onSolid: color } = useAppTheme().tones.behind;
  if (delayTexts.length === 0) return null;

  return (
    <Touchable
      onPress={onPress}
      overlayColor={color}
      style={[styles.button, { backgroundColor: solid }]}
    >
      <Text variant="displaySmall" align="center" style={[styles.count, { color }]}>
        {delayTexts.length}
      </Text>
      <Column flex={1}>
        <Text variant="titleMedium" style={{ color }}>
          Needs a marshal
        </Text>
        <Text variant="bodySmall" numberOfLines={1} style={{ color }}>
          {delayTexts[0]}
        </Text>
      </Column>
      <Icon name="chevron-right" size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  count: { minWidth: 36 },
});

export default memo(NeedsMarshalButton, isEqual);
