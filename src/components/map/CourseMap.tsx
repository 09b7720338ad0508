import type { HoleDraft, LatLng } from '@fairpace/domain';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useAppTheme } from '@/theme';

import { createCourseFraming, getControlsDirection, getCourseInsets } from './courseFraming';
import { buildCentreLines, buildCourseLayers, toOutlineLayers } from './layers/courseLayers';
import MapButton from './MapButton';
import MapFrame from './MapFrame';
import { createPinMarkers } from './markers/FlagPin';
import { buildFlightOverlay, type MapFlight } from './markers/flightOverlay';
import { createHoleNumberMarkers } from './markers/holeNumberMarkers';
import { createPositionMarker } from './markers/positionMarker';
import { useMapState } from './useMapState';

interface CourseMapProps {
  /** The camera is fitted again when this changes, but not when `holes` are edited. */
  courseId: string;
  /** Published or draft holes. Keep the array's identity between renders. */
  holes: readonly HoleDraft[];
  /** Shown while no hole has a position. Without it, such a course shows the world. */
  centre?: LatLng | null;
  attribution: string | null;
  flights?: readonly MapFlight[];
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

/** The whole course, north up, with its flights. Fills its parent. */
export default function CourseMap({
  courseId,
  holes,
  centre = null,
  attribution,
  flights = [],
  selectedFlightId = null,
  selectedHoleNumber = null,
  showsPins = false,
  position,
  editor,
  onFlightPress,
  onPress,
}: CourseMapProps): ReactElement {
  const theme = useAppTheme();
  const palette = theme.map.course;
  const framing = useMemo(
    () => createCourseFraming(holes, centre, selectedHoleNumber),
    [holes, centre, selectedHoleNumber],
  );
  const state = useMapState(
    (size) => ({ ...framing, insets: getCourseInsets(size, attribution !== null) }),
    JSON.stringify([courseId, centre, selectedHoleNumber]),
  );
  const { showsImagery } = state;
  const zoomIn = useLatestCallback(() => state.changeZoom(ZOOM_FACTOR));
  const zoomOut = useLatestCallback(() => state.changeZoom(1 / ZOOM_FACTOR));
  const resetCamera = useLatestCallback(state.resetCamera);

  const [revealedFlightId, setRevealedFlightId] = useState(selectedFlightId);
  if (revealedFlightId !== selectedFlightId) {
    setRevealedFlightId(selectedFlightId);
    const selectedFlight = flights.find(({ id }) => id === selectedFlightId);
    if (selectedFlight) state.revealPosition(selectedFlight.position);
  }

  const layers = useMemo(() => {
    const courseLayers = buildCourseLayers(holes, palette);
    return showsImagery ? toOutlineLayers(courseLayers) : courseLayers;
  }, [holes, palette, showsImagery]);
  const centreLines = useMemo(() => buildCentreLines(holes, palette), [holes, palette]);
  const { metersPerPoint } = state.visibleCamera;
  const holeNumbers = useMemo(
    () => createHoleNumberMarkers(holes, selectedHoleNumber, metersPerPoint, theme),
    [holes, selectedHoleNumber, metersPerPoint, theme],
  );
  const flightOverlay = buildFlightOverlay({
    flights,
    selectedFlightId,
    camera: state.visibleCamera,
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
      backgroundColor={palette.ground}
      layers={layers}
      lines={[...centreLines, ...flightOverlay.lines]}
      markers={[...pins, ...holeNumbers, ...positionMarkers, ...flightOverlay.markers]}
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
