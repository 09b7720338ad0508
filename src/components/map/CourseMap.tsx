import type { LatLng, SceneryShape, UnassignedShape } from '@fairpace/domain';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { fitCamera, fitRotatedCamera } from '@/services/map/camera';
import { useAppTheme } from '@/theme';

import { createCourseFraming, getControlsDirection, getCourseInsets } from './courseFraming';
import MapButton from './MapButton';
import MapFrame from './MapFrame';
import { createPinMarkers } from './markers/FlagPin';
import { buildFlightOverlay, type MapFlight } from './markers/flightOverlay';
import { createHoleNumberMarkers, type MapHole } from './markers/holeNumberMarkers';
import { getMarkerBox } from './markers/labelBoxes';
import { createPositionMarker } from './markers/positionMarker';
import {
  createHelpCallMarker,
  createStaffMarker,
  type MapHelpCall,
  type MapStaffMember,
} from './markers/staffMarkers';
import { useCourseShapes } from './useCourseShapes';
import { useMapState } from './useMapState';

interface CourseMapProps {
  /** The camera is fitted again when this changes, but not when `holes` are edited. */
  courseId: string;
  /** Published or draft holes. Keep the identity of this and the next two arrays between renders. */
  holes: readonly MapHole[];
  scenery?: readonly SceneryShape[];
  unassignedShapes?: readonly UnassignedShape[];
  /** Keeps the map from turning the course to fill its panel. */
  isNorthUp?: boolean;
  /** Shown while no hole has a position. Without it, such a course shows the world. */
  centre?: LatLng | null;
  attribution: string | null;
  flights?: readonly MapFlight[];
  /** The stretches on which a delay starts. */
  delaySections?: readonly { holeNumbers: number[] }[];
  staff?: readonly MapStaffMember[];
  helpCalls?: readonly MapHelpCall[];
  selectedFlightId?: string | null;
  /** Highlighted and framed. */
  selectedHoleNumber?: number | null;
  /** Marks each green centre with a pin. */
  showsPins?: boolean;
  /** The viewer's own position. */
  position?: LatLng | null;
  /** See `MapViewProps.editor`. */
  editor?: ReactNode;
  onFlightPress?: (flightId: string) => void;
  onPress?: (position: LatLng) => void;
}

const ZOOM_FACTOR = 2;
const NO_SHAPES: readonly never[] = [];

/** The whole course with its flights. Fills its parent. */
export default function CourseMap({
  courseId,
  holes,
  scenery = NO_SHAPES,
  unassignedShapes = NO_SHAPES,
  isNorthUp = false,
  centre = null,
  attribution,
  flights = [],
  delaySections = [],
  staff = [],
  helpCalls = [],
  selectedFlightId = null,
  selectedHoleNumber = null,
  showsPins = false,
  position,
  editor,
  onFlightPress,
  onPress,
}: CourseMapProps): ReactElement {
  const theme = useAppTheme();
  const framing = useMemo(
    () => createCourseFraming(holes, centre, selectedHoleNumber, unassignedShapes),
    [holes, centre, selectedHoleNumber, unassignedShapes],
  );
  const state = useMapState(
    (size) => ({ ...framing, insets: getCourseInsets(size, attribution !== null) }),
    JSON.stringify([courseId, centre, selectedHoleNumber]),
    isNorthUp ? fitCamera : fitRotatedCamera,
  );
  const camera = state.visibleCamera;
  const zoomIn = useLatestCallback(() => state.changeZoom(ZOOM_FACTOR));
  const zoomOut = useLatestCallback(() => state.changeZoom(1 / ZOOM_FACTOR));
  const resetCamera = useLatestCallback(state.resetCamera);

  const [revealedFlightId, setRevealedFlightId] = useState(selectedFlightId);
  if (revealedFlightId !== selectedFlightId) {
    setRevealedFlightId(selectedFlightId);
    const selectedFlight = flights.find(({ id }) => id === selectedFlightId);
    if (selectedFlight) state.revealPosition(selectedFlight.position);
  }

  const delayedHoleNumbers = delaySections.flatMap(({ holeNumbers }) => holeNumbers);
  const { layers, lines } = useCourseShapes(
    { holes, scenery, unassignedShapes, delayedHoleNumbers },
    state,
  );
  const holeNumbers = useMemo(
    () => createHoleNumberMarkers(holes, selectedHoleNumber, camera, theme),
    [holes, selectedHoleNumber, camera, theme],
  );
  const dutyMarkers = [...staff.map(createStaffMarker), ...helpCalls.map(createHelpCallMarker)];
  const flightOverlay = buildFlightOverlay({
    flights,
    selectedFlightId,
    obstacles: [...holeNumbers, ...dutyMarkers].map((marker) => getMarkerBox(marker, camera)),
    camera,
    viewport: state.size,
    theme,
  });
  const pins = showsPins ? createPinMarkers(holes) : [];
  const positionMarkers = position ? [createPositionMarker(position, theme.map)] : [];

  return (
    <MapFrame
      state={state}
      accessibilityLabel="Course map"
      attribution={attribution}
      controlsDirection={getControlsDirection(state.size)}
      backgroundColor={theme.map.course.ground}
      hasNorthArrow
      layers={layers}
      lines={[...lines, ...flightOverlay.lines]}
      markers={[
        ...pins,
        ...holeNumbers,
        ...positionMarkers,
        ...dutyMarkers,
        ...flightOverlay.markers,
      ]}
      editor={editor}
      onPress={onPress}
      onMarkerPress={onFlightPress}
    >
      <MapButton icon="plus" label="Zoom in" isRepeatable onPress={zoomIn} />
      <MapButton icon="minus" label="Zoom out" isRepeatable onPress={zoomOut} />
      <MapButton
        icon="fit-to-screen-outline"
        label={selectedHoleNumber === null ? 'Show the whole course' : 'Show the whole hole'}
        onPress={resetCamera}
      />
    </MapFrame>
  );
}
