import { calculateGreenDistances, type DistanceOrigin, type LatLng } from '@fairpace/domain';
import type { ReactElement } from 'react';

import type { Hole } from '@/api/generated';
import type { DistanceUnit } from '@/utils';

import DistanceCard from './DistanceCard';
import PositionStatusCard, { type PositionStatus } from '../PositionStatusCard';

interface HoleDistancesProps {
  hole: Hole;
  /** Where to measure from, or why there is no such point. */
  origin: DistanceOrigin | PositionStatus;
  unit: DistanceUnit;
  flag: LatLng | null;
  isCompact: boolean;
}

export default function HoleDistances({
  hole,
  origin,
  unit,
  flag,
  isCompact,
}: HoleDistancesProps): ReactElement {
  if (typeof origin === 'string')
    return <PositionStatusCard status={origin} isCompact={isCompact} />;
  return (
    <DistanceCard
      distances={calculateGreenDistances(origin.point, hole, flag)}
      unit={unit}
      isFromTee={origin.isTee}
      isCompact={isCompact}
    />
  );
}
