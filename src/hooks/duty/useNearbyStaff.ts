import { calculateDistanceMeters, type LatLng } from '@fairpace/domain';
import { sortBy } from 'es-toolkit';

import type { StaffOnDuty } from '@/api/generated';
import { formatDistance } from '@/utils';

import { useDistanceUnit } from '../account/usePreferences';
import { useStaffScope } from '../staff/useStaffScope';
import { useMarshallingStatus } from './useMarshallingStatus';

export interface NearbyStaffMember extends StaffOnDuty {
  /** Null when either position is unknown. */
  distanceText: string | null;
}

/** The staff on duty, nearest to `target` first. */
export function useNearbyStaff(target: LatLng | null): NearbyStaffMember[] {
  const staff = useMarshallingStatus(useStaffScope().club.id)?.staffOnDuty ?? [];
  const unit = useDistanceUnit();
  const measureMeters = ({ position }: StaffOnDuty): number =>
    position && target ? calculateDistanceMeters(position, target) : Infinity;

  return sortBy(staff, [measureMeters]).map((member) => {
    const meters = measureMeters(member);
    return {
      ...member,
      distanceText: Number.isFinite(meters) ? formatDistance(meters, unit) : null,
    };
  });
}
