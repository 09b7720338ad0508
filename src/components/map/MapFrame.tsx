import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '@/hooks/common/useServices';
import type { MapInsets, MapViewProps, Size } from '@/services/map/types';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { NO_INSETS } from './insets';
import MapAttribution, { ATTRIBUTION_HEIGHT } from './MapAttribution';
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
  /** The edges that overlays cover. The controls stay between the top and the bottom one. */
  insets?: MapInsets;
  controlsDirection?: 'row' | 'column';
  /** Shown while the map is not north up. */
  hasNorthArrow?: boolean;
  /** `MapButton`s, shown after the imagery toggle. */
  children?: ReactNode;
  /** Reports the corner that the buttons cover, from the right edge and the bottom inset. */
  onControlsResize?: (size: Size) => void;
}

const MAX_BUTTON_COUNT = 4;
const BUTTON_PITCH = MIN_TOUCH_SIZE + spacing.sm;

/** Fills its parent with the entry point's `MapView`, the controls and the attribution. */
export default function MapFrame({
  state,
  attribution,
  insets = NO_INSETS,
  controlsDirection = 'column',
  hasNorthArrow = false,
  children,
  onMarkerPress,
  onControlsResize,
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

  const creditHeight = spacing.md + (attribution ? ATTRIBUTION_HEIGHT + spacing.sm : 0);
  const freeHeight = state.size.height - insets.top - insets.bottom - creditHeight;
  const isLow = controlsDirection === 'column' && freeHeight < MAX_BUTTON_COUNT * BUTTON_PITCH;

  function handleButtonsLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    onControlsResize?.({ width: layout.width + spacing.md, height: layout.height + creditHeight });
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
          logoInset={insets.bottom}
          onReady={state.setCapabilities}
          onCameraChange={state.setUserCamera}
          onMarkerPress={handleMarkerPress}
        />
      </View>
      {hasNorthArrow && Math.round(headingDegrees) % 360 !== 0 && (
        <NorthArrow headingDegrees={headingDegrees} />
      )}
      <View style={[styles.controls, { bottom: insets.bottom + spacing.md }]}>
        <View
          onLayout={handleButtonsLayout}
          style={[styles.buttons, { flexDirection: controlsDirection }, isLow && styles.twoColumns]}
        >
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
  twoColumns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: 2 * BUTTON_PITCH,
  },
});
