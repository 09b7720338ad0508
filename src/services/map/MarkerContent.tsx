import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { radii } from '@/theme';

import type { MarkerProps } from './markerProps';
import type { MapViewProps } from './types';

type MarkerContentProps = MarkerProps & Pick<MapViewProps, 'onMarkerPress'>;

/** A marker's box, role and label, for the maps whose markers are ordinary views. */
export default function MarkerContent({ marker, onMarkerPress }: MarkerContentProps): ReactElement {
  const { id, content, size, accessibilityLabel, isPressable } = marker;
  if (isPressable) {
    return (
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={() => onMarkerPress?.(id)}
        style={({ pressed }) => [size, styles.button, pressed && styles.pressed]}
      >
        {content}
      </Pressable>
    );
  }
  const hasLabel = accessibilityLabel !== undefined;
  return (
    <View
      accessible={hasLabel}
      role="img"
      aria-label={accessibilityLabel}
      aria-hidden={!hasLabel}
      style={[size, styles.image]}
    >
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.field, pointerEvents: 'auto' },
  pressed: { transform: [{ scale: 0.94 }] },
  image: { pointerEvents: 'none' },
});
