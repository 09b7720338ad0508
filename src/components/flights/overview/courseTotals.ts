import { calculateActiveMinutes } from '@fairpace/domain';
import { mean, sumBy } from 'es-toolkit';

import type { Course, LiveFlights } from '@/api/generated';
import { formatCount } from '@/utils';

import type { SectionSummary } from '../delays/sectionSummaries';
import type { FlightSummary } from '../flightSummaries';

export interface CourseTotals {
  /** Estimated and inferred groups included. */
  groupCount: number;
  locatedFlightCount: number;
  onPaceFlightCount: number;
  /** The mean forecast of the flights that play the whole course. */
  forecastRoundMinutes: number | null;
  parTimeMinutes: number;
  /** Named flights and delay sections. */
  delayCount: number;
  delayText: string;
}

/** Says "no group late" only when every group is tracked and none is late. */
function describeDelays(
  onCourse: readonly FlightSummary[],
  sections: readonly SectionSummary[],
  { groupCount, locatedFlightCount }: Pick<CourseTotals, 'groupCount' | 'locatedFlightCount'>,
): string {
  const slowFlights = onCourse.filter(({ needsMarshal }) => needsMarshal);
  if (slowFlights.length === 0 && sections.length === 1 && sections[0])
    return sections[0].holesText;
  if (slowFlights.length + sections.length > 0) {
    const blockedFlightCount =
      sumBy(slowFlights, ({ flight }) => flight.pace.blockedFlightCount) +
      sumBy(sections, (section) => section.blockedFlightCount);
    return blockedFlightCount > 0
      ? `holding up ${formatCount(blockedFlightCount, 'flight')}`
      : 'no queue yet';
  }
  const lateCount = onCourse.filter(
    ({ flight }) => flight.isTracked && flight.pace.paceStatus !== 'ok',
  ).length;
  if (lateCount > 0) return `${lateCount} late, no cause found`;
  if (locatedFlightCount === 0) return 'no positions yet';
  return locatedFlightCount < groupCount ? 'no tracked flight late' : 'no group late';
}

export function calculateCourseTotals(
  summaries: readonly FlightSummary[],
  sections: readonly SectionSummary[],
  course: Pick<Course, 'holes'>,
  { suspensions, inferredGroups }: Pick<LiveFlights, 'suspensions' | 'inferredGroups'>,
): CourseTotals {
  const onCourse = summaries.filter(({ isOnCourse }) => isOnCourse);
  const groupCount = onCourse.length + inferredGroups.length;
  const locatedFlightCount = onCourse.filter(({ status }) => status !== 'no_position').length;
  const roundMinutes = onCourse.flatMap(({ flight: { holeCount, holeLogs, pace } }) =>
    holeCount === course.holes.length && holeLogs[0] && pace.forecastFinishAt !== null
      ? calculateActiveMinutes(holeLogs[0].enteredAt, pace.forecastFinishAt, suspensions)
      : [],
  );

  return {
    groupCount,
    locatedFlightCount,
    onPaceFlightCount: onCourse.filter(({ status }) => status === 'ok').length,
    forecastRoundMinutes: roundMinutes.length > 0 ? Math.round(mean(roundMinutes)) : null,
    parTimeMinutes: sumBy(course.holes, ({ parTimeMin }) => parTimeMin),
    delayCount: onCourse.filter(({ needsMarshal }) => needsMarshal).length + sections.length,
    delayText: describeDelays(onCourse, sections, { groupCount, locatedFlightCount }),
  };
}
