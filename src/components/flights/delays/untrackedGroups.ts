import type { GroupEstimate, InferredGroup, LiveFlight, LiveFlights } from '@/api/generated';
import type { MapFlight } from '@/components/map';
import { formatClockTime } from '@/utils';

import { formatFlightLabel } from '../flightWording';

/** A flight without a phone, or a group that only a gap between two starts suggests. */
export interface UntrackedGroup {
  id: string;
  courseId: string;
  label: string;
  /** "Marco Wainwright + 3". */
  playersText: string;
  isInferred: boolean;
  estimate: GroupEstimate;
}

function formatPlayers([firstName, ...otherNames]: readonly string[]): string {
  if (firstName === undefined) return 'No names';
  return otherNames.length > 0 ? `${firstName} + ${otherNames.length}` : firstName;
}

export function toUntrackedGroup(flight: LiveFlight, label: string): UntrackedGroup | null {
  const { id, courseId, estimate, playerNames } = flight;
  const playersText = formatPlayers(playerNames);
  return estimate && { id, courseId, label, playersText, isInferred: false, estimate };
}

export function describeInferredGroup(
  group: InferredGroup,
  utcOffsetMinutes: number,
): UntrackedGroup {
  const label = formatClockTime(group.teeTime, utcOffsetMinutes);
  return { ...group, label, playersText: 'Possible group', isInferred: true };
}

export function findUntrackedGroup(groupId: string, live: LiveFlights): UntrackedGroup | null {
  const flight = live.flights.find(({ id }) => id === groupId);
  if (flight)
    return toUntrackedGroup(
      flight,
      formatFlightLabel(flight, flight.utcOffsetMinutes, live.flights),
    );
  const group = live.inferredGroups.find(({ id }) => id === groupId);
  return group ? describeInferredGroup(group, live.utcOffsetMinutes) : null;
}

export function toEstimatedMarker({ id, label, estimate }: UntrackedGroup): MapFlight {
  return {
    id,
    label,
    position: estimate.position,
    status: 'no_position',
    deltaMin: null,
    isEstimated: true,
  };
}
