import { Pressable, View } from 'react-native';

import type { MapViewProps } from '@/services/map/types';

/**
 * Renders the markers as plain views. `screen.getByTestId('map').props` holds the other props, and
 * `fireEvent.press(screen.getByTestId('map'), position)` presses a coordinate.
 */
export default function FakeMapView(props: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {props.markers.map(({ id, content, accessibilityLabel, isPressable }) =>
        isPressable ? (
          <Pressable
            key={id}
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => props.onMarkerPress?.(id)}
          >
            {content}
          </Pressable>
        ) : (
          <View key={id} aria-label={accessibilityLabel}>
            {content}
          </View>
        ),
      )}
    </View>
  );
}
