import {
  calculateGreenDistances,
  getDistanceOrigin,
  isNearCourse,
  type LatLng,
  listHazardsAhead,
} from '@fairpace/domain';
import type { ReactElement } from 'react';

import type { Hole } from '@/api/generated';
import type { DistanceUnit } from '@/utils';

import DistanceCard from './DistanceCard';
import HazardList from './HazardList';
import PositionStatusCard from './PositionStatusCard';
import ResetOnBlur from './ResetOnBlur';

interface HoleDistancesProps {
  hole: Hole;
  /** All holes of the course. */
  holes: Hole[];
  teeSetId: string | null;
  unit: DistanceUnit;
  flag: LatLng | null;
  position: LatLng | null;
  /** A browsed hole is measured from its tee, so it needs no position. */
  isBrowsing: boolean;
}

export default function HoleDistances({
  hole,
  holes,
  teeSetId,
  unit,
  flag,
  position,
  isBrowsing,
}: HoleDistancesProps): ReactElement {
  if (!position && !isBrowsing) return <PositionStatusCard status="unavailable" />;
  if (position && !isNearCourse(position, holes)) return <PositionStatusCard status="off_course" />;

  const origin = getDistanceOrigin(hole, teeSetId, position);
  const hazards = listHazardsAhead(origin.point, hole);
  return (
    <>
      <DistanceCard
        distances={calculateGreenDistances(origin.point, hole, flag)}
        unit={unit}
        isFromTee={origin.isTee}
      />
      {hazards.length > 0 && (
        <ResetOnBlur>
          <HazardList hazards={hazards} unit={unit} />
        </ResetOnBlur>
      )}
    </>
  );
}
