import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { MapViewProps } from '../types';
import SvgMarker from './SvgMarker';
import SvgShapes from './SvgShapes';
import { useGestureCamera } from './useGestureCamera';

/** The map that needs no provider, key or network. */
export default function SvgMapView(props: MapViewProps): ReactElement {
  const {
    accessibilityLabel,
    size,
    backgroundColor,
    layers,
    lines,
    markers,
    onReady,
    onMarkerPress,
  } = props;
  const { visibleCamera, gesture } = useGestureCamera(props);

  useEffect(() => {
    onReady?.({ hasImagery: false });
  }, [onReady]);

  return (
    <View role="group" aria-label={accessibilityLabel} style={[styles.map, { backgroundColor }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <SvgShapes size={size} camera={visibleCamera} layers={layers} lines={lines} />
        </View>
      </GestureDetector>
      {markers.map((marker) => (
        <SvgMarker
          key={marker.id}
          marker={marker}
          camera={visibleCamera}
          onMarkerPress={onMarkerPress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
});
