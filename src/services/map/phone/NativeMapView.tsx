import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ProviderMapView, { type MapType } from 'react-native-maps';

import { useCameraMoves } from '../animation';
import type { MapCamera, MapViewProps } from '../types';
import { fromCoordinate, fromNativeCamera, toNativeCamera } from './nativeCamera';
import NativeFeatures from './NativeFeatures';

/** Apple Maps has no blank map type; the ground polygon covers its standard map. */
const BLANK_MAP_TYPE: MapType = Platform.OS === 'android' ? 'none' : 'standard';
/** Without a range, Apple Maps does not zoom in far enough to fill the screen with a green. */
const APPLE_ZOOM_RANGE_METERS = {
  minCenterCoordinateDistance: 30,
  maxCenterCoordinateDistance: 40_000_000,
};
/** The package ignores that range above its default of 20: it zooms out, and turns the map to north. */
const APPLE_MAX_ZOOM_LEVEL = 24;

/** Apple Maps on iOS and Google Maps on Android. */
export default function NativeMapView({
  accessibilityLabel,
  size,
  camera,
  backgroundColor,
  layers,
  lines,
  markers,
  showsImagery,
  logoInset = 0,
  onReady,
  onPress,
  onMarkerPress,
  onCameraChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<ProviderMapView>(null);
  // Apple Maps does not report whether a gesture caused a camera change.
  const isTouchedRef = useRef(false);
  const [initialCamera] = useState(() => toNativeCamera(camera, size));
  const [isReady, setIsReady] = useState(false);

  function moveCamera(nextCamera: MapCamera, duration: number): void {
    const nativeCamera = toNativeCamera(nextCamera, size);
    isTouchedRef.current = false;
    // animateCamera replaces a duration of 0 with 500 ms.
    if (duration === 0) mapRef.current?.setCamera(nativeCamera);
    else mapRef.current?.animateCamera(nativeCamera, { duration });
  }
  useCameraMoves(camera, size, moveCamera);

  function handleReady(): void {
    setIsReady(true);
    moveCamera(camera, 0);
    onReady?.({ hasImagery: true });
  }

  async function reportCamera(): Promise<void> {
    if (!isTouchedRef.current || !mapRef.current) return;
    // It rejects when the map was unmounted in the meantime.
    const nativeCamera = await mapRef.current.getCamera().catch(() => null);
    if (nativeCamera) onCameraChange?.(fromNativeCamera(nativeCamera, size));
  }

  // A native marker consumes every press, and does not report where it was pressed.
  function handleMarkerPress(markerId: string): void {
    const marker = markers.find(({ id }) => id === markerId);
    if (marker?.isPressable) onMarkerPress?.(markerId);
    else if (marker) onPress?.(marker.position);
  }

  // Google's logo follows the padding. An equal top padding keeps the camera's centre in place.
  const googlePadding = { top: logoInset, right: 0, bottom: logoInset, left: 0 };
  const appleLogoInsets = { ...googlePadding, top: 0 };
  // An empty draft has nothing to illustrate, so it shows the street map.
  const illustratedMapType = layers.length > 0 ? BLANK_MAP_TYPE : 'standard';

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      onTouchStart={() => {
        isTouchedRef.current = true;
      }}
      style={[styles.fill, { backgroundColor }]}
    >
      <ProviderMapView
        ref={mapRef}
        style={styles.fill}
        initialCamera={initialCamera}
        mapType={showsImagery ? 'satellite' : illustratedMapType}
        cameraZoomRange={APPLE_ZOOM_RANGE_METERS}
        maxZoomLevel={Platform.OS === 'ios' ? APPLE_MAX_ZOOM_LEVEL : undefined}
        mapPadding={Platform.OS === 'android' && isReady ? googlePadding : undefined}
        appleLogoInsets={appleLogoInsets}
        legalLabelInsets={appleLogoInsets}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsBuildings={false}
        showsCompass={false}
        showsPointsOfInterests={false}
        onMapReady={handleReady}
        onRegionChangeComplete={reportCamera}
        onMarkerPress={({ nativeEvent }) => handleMarkerPress(nativeEvent.id)}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== 'marker-press')
            onPress?.(fromCoordinate(nativeEvent.coordinate));
        }}
      >
        <NativeFeatures
          layers={layers}
          lines={lines}
          markers={markers}
          groundColor={showsImagery ? null : backgroundColor}
        />
      </ProviderMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
