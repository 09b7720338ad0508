import type { LatLng } from '@fairpace/domain';

import { useMarshallingStatus } from './useMarshallingStatus';

interface DutyMarkers {
  staff: { id: string; name: string; position: LatLng }[];
  helpCalls: { id: string; position: LatLng }[];
}

/** The staff on duty and the calls for help that have a position. */
export function useDutyMarkers(clubId: string): DutyMarkers {
  const { staffOnDuty = [], helpCalls = [] } = useMarshallingStatus(clubId) ?? {};
  return {
    staff: staffOnDuty.flatMap(({ userId: id, name, position }) =>
      position ? { id, name, position } : [],
    ),
    helpCalls: helpCalls.flatMap(({ id, position }) => (position ? { id, position } : [])),
  };
}
