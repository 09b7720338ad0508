import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/common';
import { radii, useAppTheme } from '@/theme';

interface StrokesKeyProps {
  /** The large text. Without it, the key shows only `caption`. */
  figure?: string;
  caption: string;
  columnSpan?: number;
  isPar?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

export const KEY_HEIGHT = 56;
export const KEY_MARGIN = 3;
const COLUMN_COUNT = 6;

/** A thumb that bounces is faster than this, and one that enters the next player's equal score is slower. */
const DOUBLE_TAP_INTERVAL_MS = 250;

export default function StrokesKey({
  figure,
  caption,
  columnSpan = 1,
  isPar = false,
  isSelected = false,
  onPress,
}: StrokesKeyProps): ReactElement {
  const { colors } = useAppTheme();
  const isEmphasized = isSelected || isPar;
  const color = isSelected ? 'onAccent' : 'onSurface';

  return (
    <View style={{ width: `${(100 * columnSpan) / COLUMN_COUNT}%` }}>
      <Touchable
        aria-label={figure === undefined ? caption : `${figure}, ${caption}`}
        isCurrent={isSelected}
        doubleTapIntervalMs={DOUBLE_TAP_INTERVAL_MS}
        onPress={onPress}
        style={[
          styles.key,
          {
            borderWidth: isEmphasized ? 2 : 1,
            borderColor: isEmphasized ? colors.primary : colors.outline,
          },
          isSelected && { backgroundColor: colors.accent },
        ]}
      >
        {figure === undefined ? (
          <Text variant="titleSmall" color={color} maxFontSizeMultiplier={1.3}>
            {caption}
          </Text>
        ) : (
          <>
            <Text
              variant="headlineMedium"
              color={color}
              maxFontSizeMultiplier={1.1}
              style={styles.figure}
            >
              {figure}
            </Text>
            <Text
              variant="caption"
              color={isSelected ? color : 'onSurfaceVariant'}
              maxFontSizeMultiplier={1.1}
            >
              {caption}
            </Text>
          </>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    height: KEY_HEIGHT,
    margin: KEY_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  figure: { lineHeight: 28 },
});
