import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/hooks/useServices';
import type { MapViewProps } from '@/services/map/types';
import { spacing } from '@/theme';

import MapAttribution from './MapAttribution';
import MapButton from './MapButton';
import NorthArrow from './NorthArrow';
import type { MapState } from './useMapState';

interface MapFrameProps extends Pick<
  MapViewProps,
  | 'accessibilityLabel'
  | 'backgroundColor'
  | 'layers'
  | 'lines'
  | 'markers'
  | 'editor'
  | 'onPress'
  | 'onMarkerPress'
> {
  state: MapState;
  attribution: string | null;
  /** The height of whatever covers the map's bottom edge. */
  bottomInset?: number;
  controlsOffset?: number;
  controlsDirection?: 'row' | 'column';
  /** Shown while the map is not north up. */
  hasNorthArrow?: boolean;
  /** `MapButton`s, shown after the imagery toggle. */
  children?: ReactNode;
}

/** Fills its parent with the entry point's `MapView`, the controls and the attribution. */
export default function MapFrame({
  state,
  attribution,
  bottomInset = 0,
  controlsOffset = 0,
  controlsDirection = 'column',
  hasNorthArrow = false,
  children,
  onMarkerPress,
  ...mapProps
}: MapFrameProps): ReactElement {
  const { MapView } = useServices();
  const [isMeasured, setIsMeasured] = useState(false);
  const { headingDegrees } = state.visibleCamera;
  // A new function would re-render every marker.
  const handleMarkerPress = useLatestCallback((markerId: string) => onMarkerPress?.(markerId));
  const toggleImagery = useLatestCallback(state.toggleImagery);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A navigator lays out a hidden screen at size 0.
    if (layout.width === 0 || layout.height === 0) return;
    state.setSize({ width: layout.width, height: layout.height });
    setIsMeasured(true);
  }

  return (
    <View
      onLayout={handleLayout}
      style={[styles.frame, { backgroundColor: mapProps.backgroundColor }]}
    >
      <View style={[StyleSheet.absoluteFill, !isMeasured && styles.hidden]}>
        <MapView
          {...mapProps}
          size={state.size}
          camera={state.camera}
          showsImagery={state.showsImagery}
          logoInset={bottomInset}
          onReady={state.setCapabilities}
          onCameraChange={state.setUserCamera}
          onMarkerPress={handleMarkerPress}
        />
      </View>
      {hasNorthArrow && Math.round(headingDegrees) % 360 !== 0 && (
        <NorthArrow headingDegrees={headingDegrees} />
      )}
      <View style={[styles.controls, { bottom: bottomInset + controlsOffset + spacing.md }]}>
        <View style={[styles.buttons, { flexDirection: controlsDirection }]}>
          {state.hasImagery && (
            <MapButton
              icon={state.showsImagery ? 'layers' : 'layers-outline'}
              label={state.showsImagery ? 'Show the drawn map' : 'Show satellite view'}
              onPress={toggleImagery}
            />
          )}
          {children}
        </View>
        {state.imageryAttribution && (
          <MapAttribution attribution={state.imageryAttribution} url={null} />
        )}
        {attribution ? <MapAttribution attribution={attribution} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0 },
  controls: {
    position: 'absolute',
    right: spacing.md,
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  buttons: { gap: spacing.sm, pointerEvents: 'box-none' },
});
