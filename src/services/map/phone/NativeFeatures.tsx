import { createCirclePolygon, type LatLng } from '@fairpace/domain';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';

import { getDashPattern } from '../dashPattern';
import type { MapLayer, MapViewProps } from '../types';
import { toCoordinate } from './nativeCamera';
import NativeMarker from './NativeMarker';

interface NativeFeaturesProps extends Pick<MapViewProps, 'layers' | 'lines' | 'markers'> {
  /** The colour that covers the base map, or null to leave it visible. */
  groundColor: string | null;
}

const GROUND_RADIUS_METERS = 20_000;
/** Above every marker's, so that lines are the last native children. Markers still paint on top. */
const LINE_Z_INDEX = 1000;
/** Android takes dash lengths in pixels. */
const DASH_SCALE = Platform.OS === 'android' ? PixelRatio.get() : 1;

function createGroundLayer(centre: LatLng, fillColor: string): MapLayer {
  return { id: 'ground', polygons: [createCirclePolygon(centre, GROUND_RADIUS_METERS)], fillColor };
}

function renderLayers(layers: readonly MapLayer[], groundColor: string | null): ReactElement[] {
  const centre = layers[0]?.polygons[0]?.[0];
  const groundLayers = centre && groundColor ? [createGroundLayer(centre, groundColor)] : [];
  return [...groundLayers, ...layers].flatMap(({ id, polygons, fillColor, stroke }) =>
    polygons.map((polygon, index) => (
      <Polygon
        key={`${id}-${index}`}
        coordinates={polygon.map(toCoordinate)}
        fillColor={fillColor}
        strokeColor={stroke?.color ?? 'transparent'}
        strokeWidth={stroke?.width ?? 0}
        tappable={false}
      />
    )),
  );
}

/**
 * Both platforms paint polygons in mount order, and Apple Maps moves a restyled polygon to the top.
 * The key therefore remounts the polygons, and the lines above them, whenever a layer changes.
 */
export default function NativeFeatures({
  layers,
  lines,
  markers,
  groundColor,
}: NativeFeaturesProps): ReactElement {
  const polygons = useMemo(() => renderLayers(layers, groundColor), [layers, groundColor]);
  const [mounted, setMounted] = useState({ layers, version: 0 });
  if (mounted.layers !== layers) setMounted({ layers, version: mounted.version + 1 });

  return (
    <Fragment key={`${mounted.version}:${groundColor}`}>
      {polygons}
      {markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} />
      ))}
      {lines.map((line) => (
        <Polyline
          key={line.id}
          coordinates={line.points.map(toCoordinate)}
          strokeColor={line.color}
          strokeWidth={line.width}
          lineCap="butt"
          lineDashPattern={getDashPattern(line)?.map((length) => length * DASH_SCALE)}
          tappable={false}
          zIndex={LINE_Z_INDEX}
        />
      ))}
    </Fragment>
  );
}
