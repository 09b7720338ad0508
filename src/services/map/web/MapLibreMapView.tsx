import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, type CameraOptions, type MapMouseEvent } from 'maplibre-gl';
import {
  lazy,
  Suspense,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import { useCameraMoves } from '../animation';
import { calculateMetersPerPoint, calculateZoom } from '../camera';
import type { MapCamera, MapViewProps } from '../types';
import { MapLibreContext } from './mapLibreContext';
import MapLibreImagery from './MapLibreImagery';
import MapLibreMarker from './MapLibreMarker';
import MapLibreShapes from './MapLibreShapes';
import { MAP_STYLE } from './mapStyle';

interface MapLibreMapViewProps extends MapViewProps {
  tileUrl: string | null;
  tileAttribution: string | null;
}

const TILE_SIZE = 512;
/** From this zoom on, the world outline is so coarse that it would put a links course in the sea. */
const MAX_WORLD_ZOOM = 9;

const MapLibreWorld = lazy(() => import('./MapLibreWorld'));

function toCameraOptions(camera: MapCamera): CameraOptions {
  return {
    center: camera.centre,
    zoom: calculateZoom(camera, TILE_SIZE),
    bearing: camera.headingDegrees,
  };
}

function getCamera(map: MapLibreMap): MapCamera {
  const { lat, lng } = map.getCenter().wrap();
  return {
    centre: { lat, lng },
    metersPerPoint: calculateMetersPerPoint({ lat, lng }, map.getZoom(), TILE_SIZE),
    headingDegrees: map.getBearing(),
  };
}

function createMap(container: HTMLElement, camera: MapCamera): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: MAP_STYLE,
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
    // There are no symbols to fade, and the fade repaints for 300 ms after each data change.
    fadeDuration: 0,
    ...toCameraOptions(camera),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  return map;
}

export default function MapLibreMapView({
  accessibilityLabel,
  size,
  camera,
  layers,
  lines,
  markers,
  showsImagery,
  tileUrl,
  tileAttribution,
  editor,
  onReady,
  onPress,
  onMarkerPress,
  onCameraChange,
}: MapLibreMapViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  // After a wheel zoom, `moveend` can lack the `originalEvent` that marks user input.
  const hasWheelInputRef = useRef(false);
  const [initialCamera] = useState(camera);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const [showsWorld, setShowsWorld] = useState(false);

  const handleLoad = useEffectEvent((loadedMap: MapLibreMap) => {
    loadedMap.jumpTo(toCameraOptions(camera));
    setMap(loadedMap);
  });
  const handleClick = useEffectEvent(({ lngLat, originalEvent, target }: MapMouseEvent) => {
    const { lat, lng } = lngLat.wrap();
    // A click on a pressable marker also bubbles to the map.
    if (originalEvent.target === target.getCanvas()) onPress?.({ lat, lng });
  });
  const reportCamera = useEffectEvent((movedMap: MapLibreMap) =>
    onCameraChange?.(getCamera(movedMap)),
  );

  useEffect(() => {
    if (!containerRef.current) return undefined;
    const newMap = createMap(containerRef.current, initialCamera);
    newMap.on('load', () => handleLoad(newMap));
    newMap.on('click', (event) => handleClick(event));
    newMap.on('move', () => setShowsWorld(newMap.getZoom() < MAX_WORLD_ZOOM));
    newMap.on('wheel', () => {
      hasWheelInputRef.current = true;
    });
    newMap.on('moveend', ({ originalEvent }) => {
      if (originalEvent || hasWheelInputRef.current) reportCamera(newMap);
    });
    // React cleans up a parent before its children, and their clean-ups still use the map.
    return () => queueMicrotask(() => newMap.remove());
  }, [initialCamera]);

  useEffect(() => {
    map?.getCanvas().setAttribute('aria-label', accessibilityLabel);
  }, [map, accessibilityLabel]);

  useEffect(() => {
    onReady?.({ hasImagery: tileUrl !== null, imageryAttribution: tileAttribution });
  }, [onReady, tileUrl, tileAttribution]);

  useCameraMoves(camera, size, (nextCamera, duration) => {
    hasWheelInputRef.current = false;
    map?.easeTo({ ...toCameraOptions(nextCamera), duration });
  });

  return (
    <div ref={containerRef} style={{ position: 'absolute', inset: 0 }}>
      {map && (
        <MapLibreContext value={map}>
          <Suspense>{showsWorld && <MapLibreWorld />}</Suspense>
          {showsImagery && tileUrl && <MapLibreImagery tileUrl={tileUrl} />}
          <MapLibreShapes layers={layers} lines={lines} />
          {markers.map((marker) => (
            <MapLibreMarker key={marker.id} marker={marker} onMarkerPress={onMarkerPress} />
          ))}
          <Suspense>{editor}</Suspense>
        </MapLibreContext>
      )}
    </div>
  );
}
