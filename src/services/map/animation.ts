import type { LatLng } from '@fairpace/domain';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Animated } from 'react-native';

import { useReducedMotion } from '@/theme';

import type { MapCamera, MapMarker, Size } from './types';

const CAMERA_DURATION_MS = 400;
/** react-native-maps truncates this duration to whole seconds on iOS. */
export const MARKER_DURATION_MS = 1000;

type CancelAnimation = () => void;

/** Calls `onFrame` with an eased fraction from 0 to 1. */
export function startAnimation(
  durationMs: number,
  onFrame: (fraction: number) => void,
): CancelAnimation {
  const fraction = new Animated.Value(0);
  fraction.addListener(({ value }) => onFrame(value));
  Animated.timing(fraction, { toValue: 1, duration: durationMs, useNativeDriver: false }).start();
  return () => fraction.stopAnimation();
}

function interpolatePosition(from: LatLng, to: LatLng, fraction: number): LatLng {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
  };
}

export function interpolateCamera(from: MapCamera, to: MapCamera, fraction: number): MapCamera {
  const rotationDegrees = to.headingDegrees - from.headingDegrees;
  const shortestRotationDegrees = rotationDegrees - 360 * Math.round(rotationDegrees / 360);
  return {
    centre: interpolatePosition(from.centre, to.centre, fraction),
    metersPerPoint: from.metersPerPoint + (to.metersPerPoint - from.metersPerPoint) * fraction,
    headingDegrees: from.headingDegrees + shortestRotationDegrees * fraction,
  };
}

/** Calls `moveCamera` with each new `camera`. The duration is 0 when a resize caused the change. */
export function useCameraMoves(
  camera: MapCamera,
  size: Size,
  moveCamera: (camera: MapCamera, durationMs: number) => void,
): void {
  const isMotionReduced = useReducedMotion();
  const previousRef = useRef({ camera, size });
  const handleChange = useEffectEvent((isResized: boolean) =>
    moveCamera(camera, isResized || isMotionReduced ? 0 : CAMERA_DURATION_MS),
  );

  useEffect(() => {
    if (camera !== previousRef.current.camera) handleChange(size !== previousRef.current.size);
    previousRef.current = { camera, size };
  }, [camera, size]);
}

/** Calls `onFrame` with each position on the way to a marker's new position. */
export function useMarkerMoves(
  { position, isAnimated }: MapMarker,
  onFrame: (position: LatLng) => void,
): void {
  const isMotionReduced = useReducedMotion();
  const currentRef = useRef(position);
  const startMove = useEffectEvent(() => {
    const start = currentRef.current;
    if (start === position) return undefined;
    return startAnimation(isAnimated && !isMotionReduced ? MARKER_DURATION_MS : 0, (fraction) => {
      currentRef.current = interpolatePosition(start, position, fraction);
      onFrame(currentRef.current);
    });
  });

  useEffect(() => startMove(), [position.lat, position.lng]);
}
