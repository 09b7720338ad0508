import {
  calculateLineLengthMeters,
  type DelaySection,
  findPointAlongLine,
  type GroupEstimate,
} from '@fairpace/domain';

import type { DayPace } from './coursePace.service.ts';
import type { CourseFlight } from './courseSnapshots.service.ts';
import type { LiveDelaySection, LiveEstimate } from './groups.schemas.ts';

export function getHoleLabel({ course }: CourseFlight, holeNumber: number): string {
  return course.holes[holeNumber - 1]?.label ?? String(holeNumber);
}

/** `flight` gives the course. */
export function describeEstimate(
  { holes, holeProgress, lastSighting }: GroupEstimate,
  flight: CourseFlight,
): LiveEstimate | null {
  const currentHole = holes.at(-1);
  const hole = currentHole && flight.course.holes[currentHole.holeNumber - 1];
  if (!hole) return null;
  const meters = holeProgress * calculateLineLengthMeters(hole.centreLine);
  return {
    holeNumber: hole.number,
    holeLabel: hole.label,
    position: findPointAlongLine(hole.centreLine, meters),
    hasFinished: currentHole.leftAt !== null,
    lastSighting,
  };
}

/** The flight with `groupId`, or the one whose holes the inferred group with that id plays. */
export function findFlightOfGroup(groupId: string, dayPace: DayPace): CourseFlight | undefined {
  const flightId = dayPace.inferredGroups.find(({ id }) => id === groupId)?.previousFlightId;
  return dayPace.snapshot.flights.find(({ id }) => id === (flightId ?? groupId));
}

export function describeSection(section: DelaySection, dayPace: DayPace): LiveDelaySection | null {
  const flight = findFlightOfGroup(section.id, dayPace);
  if (!flight) return null;
  const holes = section.holeNumbers.flatMap((number) => {
    const hole = flight.course.holes[number - 1];
    return hole ? { id: hole.id, number, label: hole.label } : [];
  });
  return { ...section, courseId: flight.courseId, holes };
}
