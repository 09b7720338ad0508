import { formatHoleName } from '@/utils/holeName';
import type { Hole, LatLng } from '@fairpace/domain';
import { useMemo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { fitCamera, projectPosition, unprojectOffset } from '@/services/map/camera';
import SvgMarker from '@/services/map/svg/SvgMarker';
import SvgShapes from '@/services/map/svg/SvgShapes';
import { radii, spacing, useAppTheme } from '@/theme';

import { calculateApproachDegrees, listFlagPresets } from './greenGeometry';
import { addMargin, NO_INSETS } from './insets';
import { buildHoleLayers } from './layers/holeLayers';
import { createFlagMarker } from './markers/FlagPin';
import TapArea from './TapArea';

interface GreenMapProps {
  hole: Hole;
  flag: LatLng | null;
  width: number;
  height: number;
  /** A larger span also shows the approach. */
  minSpanMeters?: number;
  /** `position` can be off the green. */
  onPress: (position: LatLng) => void;
}

const MIN_SPAN_METERS = 20;
const PRESET_SIZE = 24;

/**
 * One green, seen from the approach. It is always SVG and does not pan: a page shows 18 of them in
 * a scroll view, and a browser allows only 16 WebGL contexts.
 */
export default function GreenMap({
  hole,
  flag,
  width,
  height,
  minSpanMeters = MIN_SPAN_METERS,
  onPress,
}: GreenMapProps): ReactElement {
  const palette = useAppTheme().map.hole;
  const layers = useMemo(() => buildHoleLayers(hole, palette), [hole, palette]);
  const size = { width, height };
  const camera = fitCamera(
    {
      points: hole.greenPolygon,
      headingDegrees: calculateApproachDegrees(hole),
      insets: addMargin(NO_INSETS, spacing.xxl),
      minSpanMeters,
    },
    size,
  );

  return (
    <View
      role="group"
      aria-label={`Green of ${formatHoleName(hole.label)}`}
      style={[styles.map, size, { backgroundColor: palette.firstCut }]}
    >
      <TapArea
        onTap={(x, y) => onPress(unprojectOffset({ x: x - width / 2, y: y - height / 2 }, camera))}
      >
        <SvgShapes size={size} camera={camera} layers={layers} lines={[]} />
      </TapArea>
      {/* These buttons serve the keyboard and screen readers; a pointer passes through them. */}
      {listFlagPresets(hole).map(({ name, position }) => {
        const { x, y } = projectPosition(position, camera);
        return (
          <Pressable
            key={name}
            role="button"
            aria-label={`Put the flag of ${formatHoleName(hole.label)} at the ${name}`}
            onPress={() => onPress(position)}
            style={[
              styles.preset,
              { left: x + (width - PRESET_SIZE) / 2, top: y + (height - PRESET_SIZE) / 2 },
            ]}
          >
            <View style={[styles.presetDot, { backgroundColor: palette.fairway }]} />
          </Pressable>
        );
      })}
      {flag && <SvgMarker marker={createFlagMarker(flag)} camera={camera} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.field, overflow: 'hidden' },
  preset: {
    position: 'absolute',
    width: PRESET_SIZE,
    height: PRESET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    pointerEvents: 'none',
  },
  presetDot: { width: spacing.xs, height: spacing.xs, borderRadius: radii.pill },
});
