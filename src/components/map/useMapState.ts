import type { LatLng } from '@fairpace/domain';
import { useState } from 'react';
import { Dimensions } from 'react-native';

import {
  fitCamera,
  isInViewport,
  projectPosition,
  zoomCamera,
  type MapFraming,
} from '@/services/map/camera';
import type { MapCamera, MapCapabilities, Size } from '@/services/map/types';

interface CameraState {
  framingKey: string;
  layoutKey: string;
  /** The last camera requested from the map. */
  camera: MapCamera;
  /** Where the user has moved the map since it was fitted. */
  userCamera: MapCamera | null;
}

export interface MapState {
  size: Size;
  camera: MapCamera;
  visibleCamera: MapCamera;
  isFitted: boolean;
  hasImagery: boolean;
  showsImagery: boolean;
  /** Null while no imagery is shown. */
  imageryAttribution: string | null;
  setSize: (size: Size) => void;
  setCapabilities: (capabilities: MapCapabilities) => void;
  setUserCamera: (camera: MapCamera) => void;
  toggleImagery: () => void;
  resetCamera: () => void;
  changeZoom: (factor: number) => void;
  revealPosition: (position: LatLng) => void;
}

/**
 * The size, camera and imagery of a map. The camera is fitted to the framing when `framingKey`
 * changes, and after a layout change unless the user has moved the map.
 */
export function useMapState(
  createFraming: (size: Size) => MapFraming,
  framingKey: string,
  fitFraming = fitCamera,
): MapState {
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));
  const [{ hasImagery, imageryAttribution = null }, setCapabilities] = useState<MapCapabilities>({
    hasImagery: false,
  });
  const [prefersImagery, setPrefersImagery] = useState(false);

  const framing = createFraming(size);
  const layoutKey = JSON.stringify([size, framing.insets]);
  const createFittedState = (): CameraState => ({
    framingKey,
    layoutKey,
    camera: fitFraming(framing, size),
    userCamera: null,
  });
  const [state, setState] = useState(createFittedState);
  if (state.framingKey !== framingKey || (state.layoutKey !== layoutKey && !state.userCamera)) {
    setState(createFittedState());
  }

  const visibleCamera = state.userCamera ?? state.camera;
  const moveCamera = (camera: MapCamera): void =>
    setState((current) => ({ ...current, camera, userCamera: camera }));

  return {
    size,
    camera: state.camera,
    visibleCamera,
    isFitted: !state.userCamera,
    hasImagery,
    showsImagery: hasImagery && prefersImagery,
    imageryAttribution: prefersImagery ? imageryAttribution : null,
    setSize,
    setCapabilities,
    setUserCamera: (userCamera) => setState((current) => ({ ...current, userCamera })),
    toggleImagery: () => setPrefersImagery(!prefersImagery),
    resetCamera: () => setState(createFittedState()),
    changeZoom: (factor) => moveCamera(zoomCamera(visibleCamera, factor)),
    revealPosition: (centre) => {
      if (!isInViewport(projectPosition(centre, visibleCamera), size))
        moveCamera({ ...visibleCamera, centre });
    },
  };
}
