import { useEffect, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { interpolateCamera, startAnimation, useCameraMoves } from '../animation';
import { panCamera, unprojectOffset, zoomCamera } from '../camera';
import type { MapCamera, MapViewProps, ScreenPoint } from '../types';

interface CameraMove {
  from: MapCamera;
  to: MapCamera;
  durationMs: number;
}

interface GestureCamera {
  visibleCamera: MapCamera;
  gesture: ComposedGesture;
}

/** The camera on screen: it follows the `camera` prop, and the user's pan and pinch. */
export function useGestureCamera({
  camera,
  size,
  onPress,
  onCameraChange,
}: MapViewProps): GestureCamera {
  const [visibleCamera, setVisibleCamera] = useState(camera);
  const [move, setMove] = useState<CameraMove | null>(null);

  useCameraMoves(camera, size, (to, durationMs) =>
    setMove({ from: visibleCamera, to, durationMs }),
  );
  useEffect(() => {
    if (!move) return undefined;
    return startAnimation(move.durationMs, (fraction) =>
      setVisibleCamera(interpolateCamera(move.from, move.to, fraction)),
    );
  }, [move]);

  const toOffset = (x: number, y: number): ScreenPoint => ({
    x: x - size.width / 2,
    y: y - size.height / 2,
  });
  const cancelMove = (): void => setMove(null);
  const reportCamera = (): void => onCameraChange?.(visibleCamera);

  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .averageTouches(true)
    .onStart(cancelMove)
    .onChange(({ changeX, changeY }) =>
      setVisibleCamera((current) => panCamera(current, { x: changeX, y: changeY })),
    )
    .onEnd(reportCamera);
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onStart(cancelMove)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setVisibleCamera((current) => zoomCamera(current, scaleChange, toOffset(focalX, focalY))),
    )
    .onEnd(reportCamera);
  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => onPress?.(unprojectOffset(toOffset(x, y), visibleCamera)));

  return { visibleCamera, gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap) };
}
