import { type DelayFinding, listDelayFindings } from './evidence/delayFindings.ts';
import type { EstimateContext } from './traffic/groupEstimates.ts';
import { createGroup, type Group, listHoleSchedules } from './traffic/groups.ts';
import { type InferredFlight, inferGroups } from './traffic/inferredGroups.ts';
import { calculatePlayingNorms } from './traffic/playingNorms.ts';
import { fitStageNorms } from './evidence/stageNorms.ts';
import { linkVisits } from './traffic/traffic.ts';
import type { CourseSnapshot, PaceFlight } from './types.ts';

/** A snapshot with its groups linked hole by hole, the day's norms and the evidence of delays. */
export interface CourseModel<Flight extends PaceFlight = PaceFlight> extends EstimateContext {
  /** In the order of the snapshot. */
  flightGroups: Group<Flight>[];
  inferredGroups: Group<InferredFlight>[];
  findingsByGroup: ReadonlyMap<Group, DelayFinding[]>;
}

export function buildCourseModel<Flight extends PaceFlight>(
  snapshot: CourseSnapshot<Flight>,
): CourseModel<Flight> {
  const flightGroups = snapshot.flights.map((flight) => createGroup(flight, snapshot));
  const inferredGroups = inferGroups(snapshot).map((flight) => createGroup(flight, snapshot));
  const schedulesByHole = listHoleSchedules([...flightGroups, ...inferredGroups]);
  for (const schedule of schedulesByHole.values()) linkVisits(schedule);

  const norms = calculatePlayingNorms(flightGroups, schedulesByHole);
  const delayNorms = { playing: norms, getStageResiduals: fitStageNorms(flightGroups) };
  const findingsByGroup = new Map(
    flightGroups.map((group) => [group, listDelayFindings(group, delayNorms)]),
  );
  return { flightGroups, inferredGroups, schedulesByHole, norms, findingsByGroup, clock: snapshot };
}
