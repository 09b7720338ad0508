import type { LatLng } from '@fairpace/domain';
import { sortBy } from 'es-toolkit';

import { PACE_APPEARANCES, type PaceDisplayStatus } from '@/components/common';
import { projectPosition, unprojectOffset } from '@/services/map/camera';
import type { MapCamera, MapMarker, MapViewProps, Size } from '@/services/map/types';
import type { AppTheme } from '@/theme';
import { formatPaceDelta } from '@/utils';

import Dot from './Dot';
import { layOutPills, type PillPlacement } from './flightLayout';
import FlightPill, { calculatePillWidth, PILL_MARGIN, type PillVariant } from './FlightPill';
import type { LabelBox } from './labelBoxes';
import { createCentredBox, MARKER_Z_INDEXES } from './markers';

export interface MapFlight {
  id: string;
  /** A tee time ("7:50") or a shotgun label ("7A"). */
  label: string;
  position: LatLng;
  status: PaceDisplayStatus;
  /** Null before the flight has started. */
  deltaMin: number | null;
  /** Its delay is the fault of a flight ahead. */
  isHeldUp?: boolean;
  /** It is late, and no evidence shows whether by its own pace or by waiting. */
  isCauseUnknown?: boolean;
  /** No phone reports `position`. */
  isEstimated?: boolean;
}

interface FlightOverlayOptions {
  flights: readonly MapFlight[];
  selectedFlightId: string | null;
  obstacles: readonly LabelBox[];
  camera: MapCamera;
  viewport: Size;
  theme: AppTheme;
}

interface PositionedFlight {
  flight: MapFlight;
  text: string;
  isSelected: boolean;
  placement: PillPlacement;
}

const DOT_SIZE = 10;
const SELECTION_HALO_SIZE = 56;

/** Without a sign, "7:30 0" would read as one number. */
function formatSignedDelta(deltaMin: number): string {
  const text = formatPaceDelta(deltaMin);
  return text === '0' ? '±0' : text;
}

function getPillVariant({ isEstimated, isHeldUp, isCauseUnknown }: MapFlight): PillVariant {
  if (isEstimated) return 'dashed';
  if (isHeldUp) return 'outlined';
  return isCauseUnknown ? 'tinted' : 'solid';
}

function positionFlights({
  flights,
  selectedFlightId,
  obstacles,
  camera,
  viewport,
}: FlightOverlayOptions): PositionedFlight[] {
  const requests = flights.map((flight) => {
    const { id, label, position, status, deltaMin } = flight;
    const text = deltaMin === null ? label : `${label} ${formatSignedDelta(deltaMin)}`;
    const isSelected = id === selectedFlightId;
    return {
      flight,
      text,
      isSelected,
      point: projectPosition(position, camera),
      width: calculatePillWidth(text),
      isHighPriority: isSelected || (status === 'behind' && !flight.isHeldUp),
    };
  });
  // The order does not depend on the delta, so that pills do not swap positions as the clock runs.
  return layOutPills(
    sortBy(requests, [({ isHighPriority }) => !isHighPriority, ({ flight }) => flight.id]),
    viewport,
    obstacles,
  );
}

function createPillMarker(
  { flight, text, isSelected, placement }: PositionedFlight,
  camera: MapCamera,
): MapMarker {
  const { isCompact, isDisplaced } = placement;
  const hasPointer = !isCompact && !isDisplaced;
  const { size, anchor } = createCentredBox(
    placement.width + 2 * PILL_MARGIN,
    placement.height + 2 * PILL_MARGIN,
  );
  const descriptions = [
    `Flight ${flight.label}`,
    flight.deltaMin !== null && `${formatPaceDelta(flight.deltaMin)} min`,
    flight.isEstimated ? 'estimated position' : PACE_APPEARANCES[flight.status].label,
    flight.isHeldUp && 'held up',
    flight.isCauseUnknown && 'cause unclear',
    isSelected && 'selected',
  ];
  return {
    id: flight.id,
    position: isDisplaced ? unprojectOffset(placement.centre, camera) : flight.position,
    content: (
      <FlightPill
        status={flight.status}
        variant={getPillVariant(flight)}
        text={isCompact ? null : text}
        hasPointer={hasPointer}
        isSelected={isSelected}
      />
    ),
    size,
    anchor: hasPointer ? { x: anchor.x, y: size.height } : anchor,
    zIndex: MARKER_Z_INDEXES.label,
    accessibilityLabel: descriptions.filter(Boolean).join(', '),
    isPressable: true,
    isAnimated: true,
  };
}

/** A pill for each flight, a leader line to each displaced pill, and the selected flight's halo. */
export function buildFlightOverlay(
  options: FlightOverlayOptions,
): Pick<MapViewProps, 'lines' | 'markers'> {
  const { camera, theme } = options;
  // A constant order keeps the tab order, and lets the phone's map keep its native markers.
  const positionedFlights = sortBy(positionFlights(options), [({ flight }) => flight.id]);
  const getColor = ({ status }: MapFlight): string =>
    theme.tones[PACE_APPEARANCES[status].tone].solid;

  const halos = positionedFlights
    .filter(({ isSelected }) => isSelected)
    .map(({ flight }) => ({
      id: `halo-${flight.id}`,
      position: flight.position,
      content: <Dot color={getColor(flight)} diameter={DOT_SIZE} />,
      ...createCentredBox(SELECTION_HALO_SIZE),
      zIndex: MARKER_Z_INDEXES.halo,
      isAnimated: true,
    }));
  const lines = positionedFlights
    .filter(({ placement }) => placement.isDisplaced)
    .map(({ flight, placement }) => ({
      id: `leader-${flight.id}`,
      points: [flight.position, unprojectOffset(placement.centre, camera)],
      color: getColor(flight),
      width: 2,
      isDashed: false,
    }));
  return {
    lines,
    markers: [...halos, ...positionedFlights.map((flight) => createPillMarker(flight, camera))],
  };
}
