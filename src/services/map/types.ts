import type { LatLng } from '@fairpace/domain';
import type { ReactElement, ReactNode } from 'react';

/** Screen lengths are in points (CSS pixels on the web). */
export interface Size {
  width: number;
  height: number;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapCamera {
  centre: LatLng;
  metersPerPoint: number;
  /** The compass direction of the top of the screen, clockwise from north. */
  headingDegrees: number;
}

/** Polygons of one style. An island is a polygon of a later layer, as Apple Maps loses holes. */
export interface MapLayer {
  id: string;
  polygons: readonly (readonly LatLng[])[];
  fillColor: string;
  stroke?: { color: string; width: number };
}

export interface MapLine {
  id: string;
  points: readonly LatLng[];
  color: string;
  width: number;
  isDashed: boolean;
}

export interface MapMarker {
  id: string;
  position: LatLng;
  /** Re-rendered only when its type or the value of its props changes. */
  content: ReactElement;
  /** The box of `content`. Android clips anything outside it. */
  size: Size;
  /** The point of the box, from its top left corner, that is placed on `position`. */
  anchor: ScreenPoint;
  zIndex: number;
  /** A marker without a label is hidden from screen readers. */
  accessibilityLabel?: string;
  /** Presses call `onMarkerPress`. On any other marker they call `onPress`. */
  isPressable?: boolean;
  /** Animates changes of `position`. */
  isAnimated?: boolean;
}

export interface MapCapabilities {
  hasImagery: boolean;
  /** The credit of imagery whose map does not show one itself. */
  imageryAttribution?: string | null;
}

export interface MapViewProps {
  accessibilityLabel: string;
  size: Size;
  /** The map moves to each new object. In between, the user can pan and zoom. */
  camera: MapCamera;
  backgroundColor: string;
  /** In paint order. They are redrawn only when the identity of the array changes. */
  layers: readonly MapLayer[];
  /** Painted above the layers. */
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  /** Replaces `backgroundColor` with aerial imagery, if `onReady` reported `hasImagery`. */
  showsImagery?: boolean;
  /** The height of whatever covers the map's bottom edge. The provider's logo stays above it. */
  logoInset?: number;
  /** Mounted by `WebMapView` only, where it reaches the map through `useMapLibreMap`. */
  editor?: ReactNode;
  onReady?: (capabilities: MapCapabilities) => void;
  onPress?: (position: LatLng) => void;
  onMarkerPress?: (markerId: string) => void;
  /** Called at the end of each pan or zoom by the user. */
  onCameraChange?: (camera: MapCamera) => void;
}
