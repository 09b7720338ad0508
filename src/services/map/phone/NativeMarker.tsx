import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarker as MarkerHandle } from 'react-native-maps';

import { useReducedMotion } from '@/theme';

import { MARKER_DURATION_MS } from '../animation';
import { areMarkerPropsEqual, type MarkerProps } from '../markerProps';
import { toCoordinate } from './nativeCamera';

function NativeMarker({ marker }: MarkerProps): ReactElement {
  const { id, position, content, size, anchor, zIndex, accessibilityLabel, isPressable } = marker;
  const { lat, lng } = position;
  const markerRef = useRef<MarkerHandle>(null);
  const isMotionReduced = useReducedMotion();
  const isAnimated = marker.isAnimated && !isMotionReduced;
  // A change of the `coordinate` prop is a jump, so an animated marker keeps its first value.
  const [initialPosition] = useState(position);

  useEffect(() => {
    if (!isAnimated) return undefined;
    const coordinate = toCoordinate({ lat, lng });
    markerRef.current?.animateMarkerToCoordinate(coordinate, MARKER_DURATION_MS);
    // iOS drops an animation that is requested while another runs.
    const timer = setTimeout(
      () => markerRef.current?.setCoordinates(coordinate),
      MARKER_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [isAnimated, lat, lng]);

  // Android shows a bitmap of the content, and refreshes it by itself only after a layout change.
  useEffect(() => markerRef.current?.redraw(), [content]);

  return (
    <Marker
      ref={markerRef}
      identifier={id}
      coordinate={toCoordinate(isAnimated ? initialPosition : position)}
      anchor={{ x: anchor.x / size.width, y: anchor.y / size.height }}
      centerOffset={{ x: size.width / 2 - anchor.x, y: size.height / 2 - anchor.y }}
      zIndex={zIndex}
    >
      {/* Android sizes the bitmap from the first native child, so this view must not be flattened. */}
      <View
        collapsable={false}
        accessible={accessibilityLabel !== undefined}
        role={isPressable ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        style={size}
      >
        {content}
      </View>
    </Marker>
  );
}

export default memo(NativeMarker, areMarkerPropsEqual);
